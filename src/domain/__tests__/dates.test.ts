import { execFileSync } from 'node:child_process';

import { addDays, addMonths, countDaysBetween, getMonthKey, isCalendarDate } from '../dates';

/** A process reads `TZ` once, so each time zone needs its own. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `const dates = require(${JSON.stringify(require.resolve('../dates'))});
    process.stdout.write(String(${expression}));`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe.each([
  ['UTC−8', 'Etc/GMT+8', '2026-09-09T07:59:00Z'],
  ['UTC+14', 'Pacific/Kiritimati', '2026-09-07T10:00:00Z'],
])('at %s', (_offset, timeZone, instant) => {
  it('reads 2026-09-08 as 8 September', () => {
    const expression = `dates.toLocalDate('2026-09-08').toDateString()`;
    expect(evaluateInTimeZone(timeZone, expression)).toBe('Tue Sep 08 2026');
  });

  it('takes the local date of an instant', () => {
    const expression = `dates.toCalendarDate(Date.parse('${instant}'))`;
    expect(evaluateInTimeZone(timeZone, expression)).toBe('2026-09-08');
  });
});

describe('isCalendarDate', () => {
  it.each(['1900-01-01', '2024-02-29', '2199-12-31'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each(['', '2026-02-29', '2026-13-01', '2026-9-8', '1899-12-31', '2200-01-01'])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

it('adds days across a year end', () => {
  expect(addDays('2026-12-25', 14)).toBe('2027-01-08');
});

it('clamps the day to a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('returns to the anchor day after a shorter month', () => {
  expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
});

it('counts days backward as negative', () => {
  expect(countDaysBetween('2026-04-01', '2026-03-01')).toBe(-31);
});

it('keys a month by year and month', () => {
  expect(getMonthKey('2026-09-08')).toBe('2026-09');
});
