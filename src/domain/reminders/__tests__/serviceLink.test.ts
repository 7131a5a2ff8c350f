import {
  buildFuelEntry,
  buildHistory,
  buildReminder,
  buildServiceEntry,
} from '../../../../test/builders';
import type { RecordChange, ServiceEntry, VehicleHistory } from '../../records';
import { withReminderChanges } from '../serviceLink';

const oilChange = buildReminder({ dueOdometer: 30_000, repeatDistance: 10_000 });
const service = buildServiceEntry({
  date: '2026-09-08',
  odometer: 30_100,
  reminderId: oilChange.id,
});
const rolledOilChange = {
  ...oilChange,
  dueOdometer: 40_100,
  previousDueOdometer: 30_000,
  lastServiceId: service.id,
  lastCompletedDate: '2026-09-08',
  lastCompletedOdometer: 30_100,
};
const rolledHistory = buildHistory({ serviceEntries: [service], reminders: [rolledOilChange] });

function listImpliedChanges(history: VehicleHistory, change: RecordChange) {
  return withReminderChanges(history, [change]).slice(1);
}

function saveService(history: VehicleHistory, record: ServiceEntry) {
  return listImpliedChanges(history, { table: 'serviceEntries', record });
}

describe('withReminderChanges', () => {
  it('rolls the linked reminder forward after the service write', () => {
    const write = { table: 'serviceEntries', record: service } as const;

    expect(withReminderChanges(buildHistory({ reminders: [oilChange] }), [write])).toEqual([
      write,
      { table: 'reminders', record: rolledOilChange },
    ]);
  });

  it('restores the reminder when that service is deleted', () => {
    expect(
      listImpliedChanges(rolledHistory, { table: 'serviceEntries', deletedId: service.id }),
    ).toEqual([{ table: 'reminders', record: oilChange }]);
  });

  it('restores the reminder when that service is unlinked', () => {
    expect(saveService(rolledHistory, { ...service, reminderId: undefined })).toEqual([
      { table: 'reminders', record: oilChange },
    ]);
  });

  it('recomputes the reminder when the odometer of that service is edited', () => {
    expect(saveService(rolledHistory, { ...service, odometer: 29_900 })).toMatchObject([
      { record: { dueOdometer: 39_900, previousDueOdometer: 30_000 } },
    ]);
  });

  it('does not roll twice when the cost of that service is edited', () => {
    expect(saveService(rolledHistory, { ...service, cost: '200.00' })).toEqual([]);
  });

  it('does not roll a due-date repeat twice when the date of that service is edited', () => {
    const inspection = buildReminder({
      ...rolledOilChange,
      repeatMonths: 12,
      repeatFrom: 'dueDate',
      dueDate: '2027-11-03',
      previousDueDate: '2026-11-03',
    });
    const history = buildHistory({ serviceEntries: [service], reminders: [inspection] });

    expect(saveService(history, { ...service, date: '2026-09-09' })).toMatchObject([
      { record: { dueDate: '2027-11-03' } },
    ]);
  });

  it('does not roll backward for a backdated service', () => {
    const backdated = { ...service, id: 'backdated', date: '2025-09-08', odometer: 20_000 };

    expect(saveService(rolledHistory, backdated)).toEqual([]);
  });

  it('does not roll for an edit of a service from an earlier cycle', () => {
    const earlier = { ...service, id: 'earlier', date: '2025-09-08', odometer: 20_000 };
    const history = { ...rolledHistory, serviceEntries: [earlier, service] };

    expect(saveService(history, { ...earlier, date: '2026-09-09', odometer: 30_200 })).toEqual([]);
  });

  it('keeps the reminder when a service from an earlier cycle is deleted', () => {
    expect(
      listImpliedChanges(rolledHistory, { table: 'serviceEntries', deletedId: 'earlier' }),
    ).toEqual([]);
  });

  it('restores one reminder and rolls the other when the link moves', () => {
    const tyres = buildReminder({ dueOdometer: 31_000, repeatDistance: 5000 });
    const history = { ...rolledHistory, reminders: [rolledOilChange, tyres] };

    expect(saveService(history, { ...service, reminderId: tyres.id })).toMatchObject([
      { record: { id: oilChange.id, dueOdometer: 30_000 } },
      { record: { id: tyres.id, dueOdometer: 35_100 } },
    ]);
  });

  it('reopens a reminder without a repeat when its service is deleted', () => {
    const done = buildReminder({ dueOdometer: 30_000, status: 'done', lastServiceId: service.id });

    expect(
      listImpliedChanges(buildHistory({ reminders: [done] }), {
        table: 'serviceEntries',
        deletedId: service.id,
      }),
    ).toMatchObject([{ record: { status: 'upcoming', dueOdometer: 30_000 } }]);
  });

  it('adds nothing for a link to a deleted reminder', () => {
    expect(saveService(buildHistory(), service)).toEqual([]);
  });

  it('adds nothing for another kind of record', () => {
    expect(
      listImpliedChanges(rolledHistory, { table: 'fuelEntries', record: buildFuelEntry() }),
    ).toEqual([]);
  });
});
