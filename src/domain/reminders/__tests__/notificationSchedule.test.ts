import {
  buildHistory,
  buildOdometerReading,
  buildReminder,
  buildVehicle,
  VEHICLE_ID,
} from '../../../../test/builders';
import { addDays } from '../../dates';
import type { Reminder, VehicleHistory } from '../../records';
import { computeNotificationSchedule, listDistanceEvents } from '../notificationSchedule';

/** Without an offset, the string parses as local time. */
const NOW = Date.parse('2026-09-08T12:00:00');
const archivedVehicle = buildVehicle({ archivedAt: '2026-09-01T00:00:00.000Z' });

/** The vehicle is at 11,000 and covers 50 a day. */
function buildDrivenHistory(reminder: Partial<Reminder>, overrides: Partial<VehicleHistory> = {}) {
  return buildHistory({
    odometerReadings: [
      buildOdometerReading({ date: '2026-08-19', value: 10_000 }),
      buildOdometerReading({ date: '2026-09-08', value: 11_000 }),
    ],
    reminders: [buildReminder({ id: 'reminder', ...reminder })],
    ...overrides,
  });
}

describe('computeNotificationSchedule', () => {
  function listFireTimes(history: VehicleHistory, now = NOW) {
    return computeNotificationSchedule([history], now).map(({ id, fireAt }) => [id, fireAt]);
  }

  it('fires at 09:00 local time 7 days before the due date and on it', () => {
    expect(listFireTimes(buildDrivenHistory({ dueDate: '2026-11-03' }))).toEqual([
      ['reminder:advanceNotice', Date.parse('2026-10-27T09:00:00')],
      ['reminder:dueDate', Date.parse('2026-11-03T09:00:00')],
    ]);
  });

  it('omits a time that has passed', () => {
    expect(listFireTimes(buildDrivenHistory({ dueDate: '2026-09-08' }))).toEqual([]);
  });

  it('includes today before 09:00', () => {
    const history = buildDrivenHistory({ dueDate: '2026-09-08' });

    expect(listFireTimes(history, Date.parse('2026-09-08T08:00:00'))).toEqual([
      ['reminder:dueDate', Date.parse('2026-09-08T09:00:00')],
    ]);
  });

  it('fires 7 days before the forecast date of a distance reminder', () => {
    expect(listFireTimes(buildDrivenHistory({ dueOdometer: 12_000 }))).toEqual([
      ['reminder:forecast', Date.parse('2026-09-21T09:00:00')],
    ]);
  });

  it('omits a forecast that falls after the due date', () => {
    const history = buildDrivenHistory({ dueOdometer: 20_000, dueDate: '2026-10-01' });

    expect(listFireTimes(history).map(([id]) => id)).not.toContain('reminder:forecast');
  });

  it.each([
    ['a reminder with notify off', buildDrivenHistory({ dueDate: '2026-11-03', notify: false })],
    ['a done reminder', buildDrivenHistory({ dueDate: '2026-11-03', status: 'done' })],
    [
      'an archived vehicle',
      buildDrivenHistory({ dueDate: '2026-11-03' }, { vehicle: archivedVehicle }),
    ],
  ])('schedules nothing for %s', (_name, history) => {
    expect(listFireTimes(history)).toEqual([]);
  });

  it('keeps the nearest 60 across vehicles', () => {
    const histories = Array.from({ length: 40 }, (_, index) =>
      buildHistory({
        reminders: [buildReminder({ dueDate: addDays('2026-10-01', (39 - index) * 10) })],
      }),
    );

    const schedule = computeNotificationSchedule(histories, NOW);

    expect(schedule).toHaveLength(60);
    expect(schedule.at(-1)).toMatchObject({ kind: 'dueDate', date: '2027-07-18' });
  });
});

describe('listDistanceEvents', () => {
  it.each([
    ['upcoming to due soon', 11_400, 10_000, ['dueSoon']],
    ['due soon to overdue', 11_000, 10_900, ['overdue']],
    ['upcoming to overdue', 10_900, 10_000, ['overdue']],
    ['within due soon', 11_400, 10_950, []],
    ['within overdue', 10_000, 10_500, []],
    ['within upcoming', 20_000, 10_000, []],
    ['overdue back to due soon', 11_400, 110_000, []],
  ])('for a move %s', (_name, dueOdometer, previousOdometer, expected) => {
    const events = listDistanceEvents([buildDrivenHistory({ dueOdometer })], {
      [VEHICLE_ID]: previousOdometer,
    });

    expect(events.map(({ kind }) => kind)).toEqual(expected);
  });

  it('yields nothing for a vehicle that is seen for the first time', () => {
    expect(listDistanceEvents([buildDrivenHistory({ dueOdometer: 10_500 })], {})).toEqual([]);
  });

  it('yields nothing for an archived vehicle', () => {
    const history = buildDrivenHistory({ dueOdometer: 11_000 }, { vehicle: archivedVehicle });

    expect(listDistanceEvents([history], { [VEHICLE_ID]: 10_000 })).toEqual([]);
  });
});
