import fc from 'fast-check';

import { buildFuelEntry } from '../../../test/builders';
import {
  buildIntervals,
  calculateAverageConsumption,
  findClosedInterval,
  listConsumptionIntervals,
  previewFuelUsage,
} from '../consumption';
import type { FuelEntry } from '../records';
import { toLitres } from '../units';

function buildFill(odometer: number, litres: string, overrides: Partial<FuelEntry> = {}) {
  return buildFuelEntry({ odometer, litres, ...overrides });
}

const PARTIAL = { fullTank: false };

const arbitraryFills = fc
  .array(
    fc.record({
      distance: fc.constantFrom(0, 200, 500),
      fullTank: fc.boolean(),
      hasMissedFill: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 1, size: 'medium' },
  )
  .map((steps) => {
    let odometer = 0;
    return steps.map(({ distance, ...flags }) => buildFill((odometer += distance), '30', flags));
  });

describe('listConsumptionIntervals', () => {
  it('equals a full computation after any deletion, insertion or edit', () => {
    fc.assert(
      fc.property(arbitraryFills, fc.nat(), (fills, randomIndex) => {
        const changedIndex = randomIndex % fills.length;
        const withoutFill = fills.filter((_, index) => index !== changedIndex);
        const withEdit = fills.map((fill, index) =>
          index === changedIndex ? { ...fill, litres: '7', fullTank: !fill.fullTank } : fill,
        );
        for (const version of [fills, withoutFill, [...fills], withEdit]) {
          expect(listConsumptionIntervals(version)).toEqual(buildIntervals(version));
        }
      }),
      { seed: 20260908, numRuns: 300 },
    );
  });
});

describe('calculateAverageConsumption', () => {
  it('needs two full fills', () => {
    const fills = [buildFill(1000, '40'), buildFill(1300, '20', PARTIAL)];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBeUndefined();
  });

  it('adds a partial fill to the interval of the next full fill', () => {
    const fills = [buildFill(1000, '40'), buildFill(1300, '20', PARTIAL), buildFill(1700, '30')];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBe(7.1);
  });

  it('divides total distance by total volume instead of averaging the figures', () => {
    const fills = [
      buildFill(0, '40'),
      buildFill(100, toLitres('10', 'usGallon')),
      buildFill(700, toLitres('20', 'usGallon')),
    ];
    expect(calculateAverageConsumption(fills, 'usMpg')).toBe(23.3);
  });

  it('leaves out an interval with a missed fill', () => {
    const fills = [
      buildFill(0, '40'),
      buildFill(500, '40'),
      buildFill(1500, '40', { hasMissedFill: true }),
      buildFill(2000, '40'),
    ];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBe(8);
  });

  it.each([
    [421, '53.8', 'ukMpg', 35.6],
    [421, '53.8', 'usMpg', 29.6],
    [600, '42', 'litresPer100Km', 7],
    [600, '42', 'kmPerLitre', 14.3],
    [300, '54', 'kWhPer100Km', 18],
    [200, '50', 'miPerKWh', 4],
    [1000, '70.5', 'litresPer100Km', 7.1],
  ] as const)('gives a distance of %d on %s in %s as %d', (distance, litres, unit, expected) => {
    const fills = [buildFill(0, '40'), buildFill(distance, litres)];
    expect(calculateAverageConsumption(fills, unit)).toBe(expected);
  });

  it('counts a second full fill at the same odometer toward the next interval', () => {
    const fills = [buildFill(1000, '40'), buildFill(1000, '5'), buildFill(1500, '40')];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBe(9);
  });

  it('ignores a partial fill before the first full one', () => {
    const fills = [buildFill(900, '15', PARTIAL), buildFill(1000, '40'), buildFill(1500, '40')];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBe(8);
  });

  it('leaves out an interval whose odometer decreases', () => {
    const fills = [
      buildFill(9000, '40', { date: '2026-01-01' }),
      buildFill(1000, '40', { date: '2026-02-01' }),
      buildFill(1500, '30', { date: '2026-03-01' }),
    ];
    expect(calculateAverageConsumption(fills, 'litresPer100Km')).toBe(6);
  });
});

describe('findClosedInterval', () => {
  const partialFill = buildFill(1300, '20', PARTIAL);
  const closingFill = buildFill(1700, '30');
  const fills = [buildFill(1000, '40'), partialFill, closingFill];

  it('gives the figure to the closing full fill', () => {
    expect(findClosedInterval(fills, closingFill)).toMatchObject({ distance: 700 });
  });

  it('gives no figure to a partial fill', () => {
    expect(findClosedInterval(fills, partialFill)).toBeUndefined();
  });
});

describe('previewFuelUsage', () => {
  it('replaces the fill being edited', () => {
    const editedFill = buildFill(1500, '40');
    const draft = { ...editedFill, odometer: 1600, litres: '42' };
    expect(
      previewFuelUsage([buildFill(1000, '40'), editedFill], draft, editedFill.id),
    ).toMatchObject({ distance: 600, microlitres: 42_000_000 });
  });

  it('predicts the interval that saving any new fill creates', () => {
    fc.assert(
      fc.property(arbitraryFills, (fills) => {
        const draft = fills.at(-1) ?? buildFuelEntry();
        const expected = listConsumptionIntervals(fills).find(
          ({ closingFill }) => closingFill === draft,
        );
        expect(previewFuelUsage(fills.slice(0, -1), draft)).toEqual(expected);
      }),
      { seed: 20260908, numRuns: 500 },
    );
  });
});
