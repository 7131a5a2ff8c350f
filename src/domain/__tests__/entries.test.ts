import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
} from '../../../test/builders';
import { getEntryDate, listEntries, listRecentEntries } from '../entries';

const history = buildHistory({
  fuelEntries: [buildFuelEntry({ date: '2026-01-01' }), buildFuelEntry({ date: '2026-04-01' })],
  expenseEntries: [buildExpenseEntry({ date: '2026-02-01' })],
  modifications: [buildModification({ installedDate: '2026-03-01' })],
});

it('lists the latest entries of all kinds, newest first', () => {
  expect(listRecentEntries(history, 3).map(getEntryDate)).toEqual([
    '2026-04-01',
    '2026-03-01',
    '2026-02-01',
  ]);
});

it('reuses the entries of a table when another table changes', () => {
  const changedHistory = { ...history, expenseEntries: [] };
  expect(listEntries(changedHistory, 'fuelEntries')).toBe(listEntries(history, 'fuelEntries'));
});
