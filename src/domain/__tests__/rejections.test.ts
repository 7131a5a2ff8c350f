import { buildFuelEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { applyOperations, type Operation } from '../operations';
import { EMPTY_TABLE, mapTables } from '../recordTable';
import { applyPushOutcomes, discardRejected, retryRejected } from '../rejections';

const LATER = '2026-06-01T00:00:00.000Z';
const EMPTY_TABLES = mapTables(() => EMPTY_TABLE);

const vehicle: Operation = { id: 'vehicle', table: 'vehicles', record: buildVehicle() };
const fuel: Operation = { id: 'fuel', table: 'fuelEntries', record: buildFuelEntry() };
const rejectedVehicle: Operation = { ...vehicle, rejectionCode: 'LIMIT_REACHED' };
const rejectedFuel: Operation = { ...fuel, rejectionCode: 'VEHICLE_NOT_FOUND' };
const vehicleDeletion: Operation = {
  id: 'deletion',
  table: 'vehicles',
  record: { id: VEHICLE_ID, updatedAt: LATER, deletedAt: LATER },
};

const buildTables = (...operations: Operation[]) => applyOperations(EMPTY_TABLES, operations);

describe('applyPushOutcomes', () => {
  test('removes acknowledged operations and keeps those saved during the round', () => {
    const outcomes = new Map([['vehicle', undefined]]);

    expect(applyPushOutcomes([vehicle, fuel], outcomes, buildTables(vehicle))).toEqual([fuel]);
  });

  test('marks a rejected operation with its code', () => {
    const outcomes = new Map([['vehicle', 'LIMIT_REACHED' as const]]);

    expect(applyPushOutcomes([vehicle], outcomes, EMPTY_TABLES)).toEqual([rejectedVehicle]);
  });

  test('drops a rejected operation when the server holds a version that is as new', () => {
    expect(applyPushOutcomes([rejectedFuel], new Map(), buildTables(fuel))).toEqual([]);
  });

  test('drops an operation that was retried during the round that deleted its record', () => {
    const record = { id: fuel.record.id, updatedAt: LATER, deletedAt: LATER };
    const deletion: Operation = { id: 'deletion', table: 'fuelEntries', record };
    const outcomes = new Map([['deletion', undefined]]);

    expect(applyPushOutcomes([fuel, deletion], outcomes, buildTables(deletion))).toEqual([]);
  });

  test('drops the rejected entries of a vehicle that this device deleted', () => {
    const outcomes = new Map([['deletion', undefined]]);
    const queue = [rejectedFuel, vehicleDeletion];

    expect(applyPushOutcomes(queue, outcomes, buildTables(vehicleDeletion))).toEqual([]);
  });

  test('keeps the rejected entries of a vehicle that another device deleted', () => {
    const tables = buildTables(vehicleDeletion);

    expect(applyPushOutcomes([rejectedFuel], new Map(), tables)).toEqual([rejectedFuel]);
  });
});

describe('retryRejected', () => {
  test("clears the marks of a vehicle's entries with its own", () => {
    expect(retryRejected([rejectedVehicle, rejectedFuel], ['vehicle'])).toEqual([vehicle, fuel]);
  });

  test('leaves other records rejected', () => {
    expect(retryRejected([rejectedVehicle, rejectedFuel], ['fuel'])).toEqual([
      rejectedVehicle,
      fuel,
    ]);
  });
});

describe('discardRejected', () => {
  test('removes a vehicle that never synced together with its entries', () => {
    expect(discardRejected([rejectedVehicle, rejectedFuel], ['vehicle'], EMPTY_TABLES)).toEqual([]);
  });

  test('keeps the entries when only an edit of a synced vehicle is discarded', () => {
    const queue = [rejectedVehicle, rejectedFuel];

    expect(discardRejected(queue, ['vehicle'], buildTables(vehicle))).toEqual([rejectedFuel]);
  });

  test('removes the earlier rejected versions of the record too', () => {
    const queue = [rejectedFuel, { ...rejectedFuel, id: 'edit' }];

    expect(discardRejected(queue, ['edit'], EMPTY_TABLES)).toEqual([]);
  });

  test('ignores the id of a pending operation', () => {
    expect(discardRejected([fuel], ['fuel'], EMPTY_TABLES)).toEqual([fuel]);
  });
});
