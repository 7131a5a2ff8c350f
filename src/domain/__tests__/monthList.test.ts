import { buildMonthList } from '../monthList';

it('lists rows newest first under a header for each month', () => {
  const lastYear = { date: '2026-01-31' };
  const firstDay = { date: '2027-01-01' };
  const lastDay = { date: '2027-01-31' };

  expect(buildMonthList([lastYear, firstDay, lastDay], (row) => row.date)).toEqual([
    { monthStart: '2027-01-01', rows: [lastDay, firstDay] },
    lastDay,
    firstDay,
    { monthStart: '2026-01-01', rows: [lastYear] },
    lastYear,
  ]);
});

it('has no header without rows', () => {
  expect(buildMonthList<{ date: string }>([], (row) => row.date)).toEqual([]);
});
