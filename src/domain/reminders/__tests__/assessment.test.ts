import {
  buildHistory,
  buildOdometerReading,
  buildReminder,
  buildVehicle,
} from '../../../../test/builders';
import type { Reminder } from '../../records';
import { assessReminders } from '../assessment';
import { calculateHealth } from '../health';
import { calculateProgress } from '../progress';

const TODAY = '2026-09-08';
const ODOMETER = 20_000;

function assessBuiltReminders(...reminders: Partial<Reminder>[]) {
  const history = buildHistory({
    odometerReadings: [buildOdometerReading({ date: TODAY, value: ODOMETER })],
    reminders: reminders.map(buildReminder),
  });
  return assessReminders(history, TODAY);
}

describe('status', () => {
  it.each<[string, Partial<Reminder>, string]>([
    ['due yesterday', { dueDate: '2026-09-07' }, 'overdue'],
    ['due today', { dueDate: TODAY }, 'dueSoon'],
    ['due in 14 days', { dueDate: '2026-09-22' }, 'dueSoon'],
    ['due in 15 days', { dueDate: '2026-09-23' }, 'upcoming'],
    ['with 500 left', { dueOdometer: 20_500 }, 'dueSoon'],
    ['with 501 left', { dueOdometer: 20_501 }, 'upcoming'],
    ['with 0 left', { dueOdometer: 20_000 }, 'overdue'],
    ['past its distance only', { dueDate: '2027-01-01', dueOdometer: 19_000 }, 'overdue'],
    ['past its date only', { dueDate: '2026-01-01', dueOdometer: 90_000 }, 'overdue'],
    ['stored as overdue but due later', { dueDate: '2027-01-01', status: 'overdue' }, 'upcoming'],
  ])('of a reminder %s', (_name, reminder, expected) => {
    expect(assessBuiltReminders(reminder).open[0]?.nearest.status).toBe(expected);
  });

  it('stays upcoming when only the forecast is within 14 days', () => {
    const history = buildHistory({
      odometerReadings: [
        buildOdometerReading({ date: '2026-08-19', value: 10_000 }),
        buildOdometerReading({ date: TODAY, value: 20_000 }),
      ],
      reminders: [buildReminder({ dueOdometer: 21_000 })],
    });

    const { open, health } = assessReminders(history, TODAY);

    expect(open[0]?.nearest).toMatchObject({ status: 'upcoming', forecastDate: '2026-09-10' });
    expect(health.score).toBe(100);
  });

  it('counts from startOdometer when the vehicle has no reading', () => {
    const history = buildHistory({
      vehicle: buildVehicle({ startOdometer: 30_000 }),
      reminders: [buildReminder({ dueOdometer: 29_750 })],
    });

    expect(assessReminders(history, TODAY).open[0]?.nearest).toMatchObject({
      remainingDistance: -250,
    });
  });
});

describe('order', () => {
  it('lists open reminders by status, then by time left', () => {
    const { open } = assessBuiltReminders(
      { title: 'Next year', dueDate: '2027-09-01' },
      { title: 'Due soon', dueDate: '2026-09-10' },
      { title: 'In 1,000 km', dueOdometer: 21_000 },
      { title: 'Overdue', dueOdometer: 19_900 },
    );

    expect(open.map(({ reminder }) => reminder.title)).toEqual([
      'Overdue',
      'Due soon',
      'In 1,000 km',
      'Next year',
    ]);
  });

  it('lists done reminders separately, the latest first', () => {
    const done = { dueDate: '2026-01-01', status: 'done' } as const;

    const { open, completed } = assessBuiltReminders(
      { ...done, title: 'Earlier', lastCompletedDate: '2026-02-01' },
      { ...done, title: 'Later', lastCompletedDate: '2026-03-01' },
    );

    expect(open).toEqual([]);
    expect(completed.map(({ title }) => title)).toEqual(['Later', 'Earlier']);
  });
});

describe('calculateHealth', () => {
  it.each([
    [0, 0, 100, 'good'],
    [1, 0, 75, 'good'],
    [0, 3, 70, 'dueSoon'],
    [1, 1, 65, 'dueSoon'],
    [2, 1, 40, 'dueSoon'],
    [1, 4, 35, 'overdue'],
    [5, 0, 0, 'overdue'],
  ])('scores %i overdue and %i due soon as %i, %s', (overdueCount, dueSoonCount, score, level) => {
    const statuses = [
      ...Array<'overdue'>(overdueCount).fill('overdue'),
      ...Array<'dueSoon'>(dueSoonCount).fill('dueSoon'),
    ];

    expect(calculateHealth(statuses)).toEqual({ score, level, overdueCount, dueSoonCount });
  });
});

describe('calculateProgress', () => {
  it.each<[string, Partial<Reminder>, number]>([
    ['over the repeat distance', { dueOdometer: 22_500, repeatDistance: 10_000 }, 0.75],
    ['from startOdometer without a repeat', { dueOdometer: 21_000, startOdometer: 19_000 }, 0.5],
    ['from startDate without a repeat', { dueDate: '2026-09-18', startDate: '2026-08-29' }, 0.5],
    ['over the repeat months', { dueDate: '2026-10-02', repeatMonths: 1 }, 0.2],
    ['as 1 when overdue', { dueOdometer: 15_000, repeatDistance: 10_000 }, 1],
    ['as 0 before the cycle starts', { dueOdometer: 50_000, repeatDistance: 10_000 }, 0],
    [
      'by the due point that is further along',
      { dueOdometer: 29_000, repeatDistance: 10_000, dueDate: '2026-10-02', repeatMonths: 1 },
      0.2,
    ],
  ])('measures progress %s', (_name, reminder, expected) => {
    expect(calculateProgress(buildReminder(reminder), TODAY, ODOMETER)).toBeCloseTo(expected);
  });
});
