import { buildFuelEntry, buildHistory, buildModification } from '../../../../test/builders';
import { clampToBucket } from '../buckets';
import { resolvePeriod } from '../periods';

describe('resolvePeriod', () => {
  it('starts a preset on the first day of its earliest month', () => {
    const { range } = resolvePeriod('sixMonths', [], '2027-01-10');
    expect(range).toEqual({ from: '2026-08-01', to: '2027-01-10' });
  });

  it('compares a preset with the same days of the months before', () => {
    const { previousRange } = resolvePeriod('sixMonths', [], '2027-01-10');
    expect(previousRange).toEqual({ from: '2026-02-01', to: '2026-07-10' });
  });

  it('ends the previous range on the last day of a shorter month', () => {
    const { previousRange } = resolvePeriod('threeMonths', [], '2026-05-31');
    expect(previousRange).toEqual({ from: '2025-12-01', to: '2026-02-28' });
  });

  it('compares a custom range with as many days before it', () => {
    const range = { from: '2026-03-01', to: '2026-03-10' };
    const { previousRange } = resolvePeriod(range, [], '2027-01-10');
    expect(previousRange).toEqual({ from: '2026-02-19', to: '2026-02-28' });
  });

  it('extends all time to the oldest and the newest record, with nothing to compare', () => {
    const history = buildHistory({
      modifications: [buildModification({ installedDate: '2017-04-02' })],
      fuelEntries: [buildFuelEntry({ date: '2027-01-11' })],
    });
    expect(resolvePeriod('all', [history], '2027-01-10')).toEqual({
      range: { from: '2017-04-02', to: '2027-01-11' },
    });
  });
});

describe('clampToBucket', () => {
  it('keeps the part of the range that lies in the year', () => {
    const range = { from: '2017-04-02', to: '2027-01-10' };
    expect(clampToBucket(range, '2017')).toEqual({ from: '2017-04-02', to: '2017-12-31' });
  });

  it('ends a month on its last day', () => {
    const range = { from: '2017-04-02', to: '2027-01-10' };
    expect(clampToBucket(range, '2024-02')).toEqual({ from: '2024-02-01', to: '2024-02-29' });
  });
});
