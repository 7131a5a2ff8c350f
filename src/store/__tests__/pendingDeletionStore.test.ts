import { createFakeAppLifecycle } from '../../../dev/fakes/fakePlatform';
import { buildHistory, VEHICLE_ID } from '../../../test/builders';
import type { Attachment, RecordChange } from '../../domain/records';
import { createPendingDeletionStore, type PendingDeletion } from '../pendingDeletionStore';

const DELETION: PendingDeletion = {
  table: 'fuelEntries',
  vehicleId: VEHICLE_ID,
  recordId: 'fill',
  message: 'Fill-up deleted',
};
const EXPECTED_CHANGE = { table: 'fuelEntries', deletedId: 'fill' };

function scheduleDeletion(attachments: Attachment[] = []) {
  const appLifecycle = createFakeAppLifecycle();
  const histories = new Map([[VEHICLE_ID, buildHistory({ attachments })]]);
  const saveChanges = jest.fn<undefined, [readonly RecordChange[]]>();
  const records = { getState: () => ({ histories, saveChanges }) };
  const store = createPendingDeletionStore({ appLifecycle, records });
  store.getState().scheduleDeletion(DELETION);
  return { store, appLifecycle, histories, saveChanges };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves nothing during the first 5 seconds', () => {
  const { saveChanges } = scheduleDeletion();
  jest.advanceTimersByTime(4999);
  expect(saveChanges).not.toHaveBeenCalled();
});

it('saves the deletion after 5 seconds', () => {
  const { saveChanges } = scheduleDeletion();
  jest.advanceTimersByTime(5000);
  expect(saveChanges.mock.calls).toEqual([[[EXPECTED_CHANGE]]]);
});

it('saves nothing after undo', () => {
  const { store, saveChanges } = scheduleDeletion();
  store.getState().undoDeletion(DELETION);
  jest.runAllTimers();
  expect(saveChanges).not.toHaveBeenCalled();
});

it.each(['inactive', 'background'] as const)('saves once when the app becomes %s', (state) => {
  const { appLifecycle, saveChanges } = scheduleDeletion();
  appLifecycle.setState(state);
  expect(saveChanges.mock.calls).toEqual([[[EXPECTED_CHANGE]]]);
  expect(jest.getTimerCount()).toBe(0);
});

it('saves when the store closes', () => {
  const { store, saveChanges } = scheduleDeletion();
  store.getState().close();
  expect(saveChanges).toHaveBeenCalledTimes(1);
});

it('gives each deletion its own 5 seconds', () => {
  const { store } = scheduleDeletion();
  jest.advanceTimersByTime(3000);
  store.getState().scheduleDeletion({ ...DELETION, recordId: 'second' });
  jest.advanceTimersByTime(2000);
  expect(store.getState().deletions.map(({ recordId }) => recordId)).toEqual(['second']);
});

it('deletes the photos of the record with it', () => {
  const timestamp = '2026-01-01T08:00:00.000Z';
  const photo = { createdAt: timestamp, updatedAt: timestamp, vehicleId: VEHICLE_ID };
  const { saveChanges } = scheduleDeletion([
    { ...photo, id: 'receipt', ownerTable: 'fuelEntries', ownerId: 'fill' },
    { ...photo, id: 'portrait', ownerTable: 'vehicles', ownerId: VEHICLE_ID },
  ]);
  jest.runAllTimers();
  expect(saveChanges).toHaveBeenCalledWith([
    EXPECTED_CHANGE,
    { table: 'attachments', deletedId: 'receipt' },
  ]);
});

it('saves nothing for a vehicle that was deleted meanwhile', () => {
  const { histories, saveChanges } = scheduleDeletion();
  histories.clear();
  jest.runAllTimers();
  expect(saveChanges).not.toHaveBeenCalled();
});

it('reports a failed save and stops hiding the record', () => {
  const { store, saveChanges } = scheduleDeletion();
  saveChanges.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  jest.runAllTimers();
  expect(store.getState()).toMatchObject({ deletions: [], failedDeletion: DELETION });
});
