import Big from 'big.js';
import fc from 'fast-check';

import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildServiceEntry,
} from '../../../../test/builders';
import { fromCents } from '../../../../test/support/fromCents';
import { addDays } from '../../dates';
import { calculateCostBreakdown, calculatePercentChange } from '../costBreakdown';

const RANGE = { from: '2026-11-01', to: '2027-01-10' };

describe('calculateCostBreakdown', () => {
  it('has a bucket for every month, also without costs', () => {
    const { buckets } = calculateCostBreakdown([buildHistory()], RANGE);
    expect(buckets.map(({ key, totalCents }) => [key, totalCents])).toEqual([
      ['2026-11', 0],
      ['2026-12', 0],
      ['2027-01', 0],
    ]);
  });

  it("splits a month's cost by kind", () => {
    const date = '2026-12-05';
    const history = buildHistory({
      fuelEntries: [buildFuelEntry({ date, total: '95.18' })],
      serviceEntries: [buildServiceEntry({ date, cost: '180.00' })],
      expenseEntries: [buildExpenseEntry({ date, amount: '40.10' })],
      modifications: [buildModification({ installedDate: date, cost: '450.00' })],
    });
    expect(calculateCostBreakdown([history], RANGE).buckets[1]?.centsByTable).toEqual({
      fuelEntries: 9518,
      serviceEntries: 18_000,
      expenseEntries: 4010,
      modifications: 45_000,
    });
  });

  it('adds up the expenses of all vehicles by category', () => {
    const date = '2026-12-05';
    const history = buildHistory({
      expenseEntries: [
        buildExpenseEntry({ date, category: 'toll', amount: '0.10' }),
        buildExpenseEntry({ date, category: 'tax', amount: '300.00' }),
      ],
    });
    const { centsByExpenseCategory } = calculateCostBreakdown([history, history], RANGE);
    expect(centsByExpenseCategory).toMatchObject({ toll: 20, tax: 60_000, wash: 0 });
  });

  it('includes both ends of the range and nothing beyond them', () => {
    const fuelEntries = ['2026-10-31', '2026-11-01', '2027-01-10', '2027-01-11'].map((date) =>
      buildFuelEntry({ date, total: '10.00' }),
    );
    expect(calculateCostBreakdown([buildHistory({ fuelEntries })], RANGE).totalCents).toBe(2000);
  });

  it('groups ten years by year', () => {
    const { buckets } = calculateCostBreakdown([], { from: '2017-06-01', to: '2026-12-31' });
    expect(buckets.map(({ key }) => key).join()).toBe(
      '2017,2018,2019,2020,2021,2022,2023,2024,2025,2026',
    );
  });

  it('has buckets that add up to the decimal sum of the amounts', () => {
    const costs = fc.array(fc.record({ day: fc.nat(3650), cents: fc.nat(100_000_000) }));
    const property = fc.property(costs, (items) => {
      const expenseEntries = items
        .sort((first, second) => first.day - second.day)
        .map(({ day, cents }) =>
          buildExpenseEntry({ date: addDays('2017-01-01', day), amount: fromCents(cents) }),
        );
      const range = { from: '2017-01-01', to: expenseEntries.at(-1)?.date ?? '2017-01-01' };
      const { buckets } = calculateCostBreakdown([buildHistory({ expenseEntries })], range);

      const expected = expenseEntries.reduce((sum, { amount }) => sum.plus(amount), new Big(0));
      const cents = buckets.reduce((sum, bucket) => sum + bucket.totalCents, 0);
      expect(fromCents(cents)).toBe(expected.toFixed(2));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('calculatePercentChange', () => {
  it.each([
    [9200, 10_000, -8],
    [25_000, 10_000, 150],
    [9999, 10_000, 0],
    [0, 10_000, -100],
    [10_000, 0, undefined],
  ])('of %d against %d is %s', (cents, previousCents, expected) => {
    expect(calculatePercentChange(cents, previousCents)).toBe(expected);
  });
});
