import { buildFuelEntry, buildHistory, buildReminder } from '../../../../test/builders';
import type { Reminder } from '../../records';
import { completeReminder, undoCompletion } from '../completion';

function completeBuiltReminder(reminder: Partial<Reminder>, date: string, odometer = 0) {
  return completeReminder(buildHistory(), buildReminder(reminder), { date, odometer });
}

describe('completeReminder', () => {
  it('counts a distance repeat from the completion', () => {
    expect(
      completeBuiltReminder({ dueOdometer: 30_000, repeatDistance: 10_000 }, '2026-02-06', 30_100),
    ).toMatchObject({ dueOdometer: 40_100, status: 'upcoming' });
  });

  it('advances both intervals', () => {
    const reminder = {
      dueDate: '2026-03-01',
      dueOdometer: 6500,
      repeatMonths: 6,
      repeatDistance: 5000,
    };

    expect(completeBuiltReminder(reminder, '2026-02-06', 6540)).toMatchObject({
      dueDate: '2026-08-06',
      dueOdometer: 11_540,
    });
  });

  it('counts from the due date when repeatFrom is dueDate', () => {
    expect(
      completeBuiltReminder(
        { dueDate: '2026-11-03', repeatMonths: 12, repeatFrom: 'dueDate' },
        '2026-10-08',
      ),
    ).toMatchObject({ dueDate: '2027-11-03' });
  });

  it('returns to the 31st after a shorter month', () => {
    const january = { dueDate: '2027-01-31', repeatMonths: 1, repeatFrom: 'dueDate' } as const;

    const february = completeBuiltReminder(january, '2027-01-30');
    const march = completeBuiltReminder(february, '2027-02-27');

    expect([february.dueDate, march.dueDate]).toEqual(['2027-02-28', '2027-03-31']);
  });

  it('marks a reminder without a repeat as done', () => {
    expect(completeBuiltReminder({ dueDate: '2026-03-01' }, '2026-02-06', 6540)).toMatchObject({
      status: 'done',
      dueDate: '2026-03-01',
      lastCompletedDate: '2026-02-06',
      lastCompletedOdometer: 6540,
    });
  });

  it('drops a due date that has no interval', () => {
    const reminder = { dueDate: '2026-01-01', dueOdometer: 5000, repeatDistance: 5000 };

    expect(completeBuiltReminder(reminder, '2026-02-06', 5000).dueDate).toBeUndefined();
  });

  it('brings the due point closer after the interval was shortened', () => {
    expect(
      completeBuiltReminder({ dueOdometer: 40_000, repeatDistance: 5000 }, '2026-02-06', 33_000),
    ).toMatchObject({ dueOdometer: 38_000 });
  });

  it('ignores a completion before the last one', () => {
    const reminder = buildReminder({
      dueDate: '2027-11-03',
      repeatMonths: 12,
      repeatFrom: 'dueDate',
      lastCompletedDate: '2026-10-08',
    });

    expect(completeReminder(buildHistory(), reminder, { date: '2025-10-08', odometer: 0 })).toBe(
      reminder,
    );
  });

  it('does not roll backward for a completion before the reminder was set', () => {
    const reminder = { dueOdometer: 30_000, repeatDistance: 10_000, startDate: '2026-09-01' };

    expect(completeBuiltReminder(reminder, '2025-06-01', 15_000).dueOdometer).toBe(30_000);
  });

  it('does not roll backward for a completion before the latest record', () => {
    const history = buildHistory({ fuelEntries: [buildFuelEntry({ date: '2026-09-01' })] });
    const reminder = buildReminder({ dueDate: '2026-12-01', repeatMonths: 6 });

    expect(completeReminder(history, reminder, { date: '2026-01-01', odometer: 0 }).dueDate).toBe(
      '2026-12-01',
    );
  });

  it('rolls forward for a backdated completion that is past the due point', () => {
    const reminder = { dueOdometer: 30_000, repeatDistance: 10_000, startDate: '2026-09-01' };

    expect(completeBuiltReminder(reminder, '2026-08-30', 30_100).dueOdometer).toBe(40_100);
  });

  it('keeps the due odometer within the limit that the server accepts', () => {
    expect(
      completeBuiltReminder(
        { dueOdometer: 9_999_000, repeatDistance: 10_000 },
        '2026-02-06',
        9_999_000,
      ),
    ).toMatchObject({ dueOdometer: 9_999_999 });
  });
});

describe('undoCompletion', () => {
  it('restores a due point that the completion dropped', () => {
    const reminder = buildReminder({ dueDate: '2026-01-01', dueOdometer: 5000, repeatMonths: 6 });

    expect(undoCompletion(completeBuiltReminder(reminder, '2026-02-06', 5000))).toEqual(reminder);
  });

  it('reopens a done reminder that has no recorded completion', () => {
    expect(undoCompletion(buildReminder({ dueDate: '2026-01-01', status: 'done' }))).toMatchObject({
      dueDate: '2026-01-01',
      status: 'upcoming',
    });
  });
});
