import fc from 'fast-check';

import { createValueAxis, findNearestIndex, selectSpacedLabels } from '../axis';

describe('createValueAxis', () => {
  it.each([
    { min: 0, max: 980, minStep: 1, expected: [0, 500, 1000] },
    { min: 6.8, max: 7.6, minStep: 0.5, expected: [6.5, 7, 7.5, 8] },
    { min: 2.33, max: 2.35, minStep: 0.01, expected: [2.33, 2.34, 2.35] },
    { min: 7, max: 7, minStep: 0.5, expected: [6.5, 7, 7.5] },
    { min: 0, max: 0, minStep: 1, expected: [0, 1] },
  ])('has the ticks $expected for $min to $max', ({ min, max, minStep, expected }) => {
    expect(createValueAxis(min, max, minStep).ticks).toEqual(expected);
  });

  it('encloses any values with two to five ticks', () => {
    const value = fc.nat(1_000_000_000).map((cents) => cents / 100);
    const property = fc.property(value, value, (first, second) => {
      const [min, max] = [Math.min(first, second), Math.max(first, second)];
      const axis = createValueAxis(min, max, 0.01);
      expect(axis.min <= min && axis.max >= max).toBe(true);
      expect([2, 3, 4, 5]).toContain(axis.ticks.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('selectSpacedLabels', () => {
  it('drops the labels that would overlap and keeps the last', () => {
    const labels = [0, 0.25, 0.5, 0.75].map((position) => ({ position, text: String(position) }));
    expect(selectSpacedLabels(labels, 0.3).map(({ text }) => text)).toEqual(['0.25', '0.75']);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-0.2, 0],
    [0.45, 1],
    [1.3, 2],
  ])('maps %d to index %d', (target, expected) => {
    expect(findNearestIndex([0.1, 0.5, 0.9], target)).toBe(expected);
  });
});
