import { buildFuelEntry, buildHistory, buildReminder, buildVehicle } from '../../../test/builders';
import { findVinError, getModelYearLimits, listReinterpretations, normalizeVin } from '../vehicle';

describe('normalizeVin', () => {
  it('removes spaces and hyphens, and uses capitals and Western digits', () => {
    expect(normalizeVin(' ١hg-cm8263 3a004352 ')).toBe('1HGCM82633A004352');
  });

  it('removes the direction marks of a VIN copied from Arabic text', () => {
    expect(normalizeVin('\u202a1HGCM82633A004352\u202c')).toBe('1HGCM82633A004352');
  });
});

describe('findVinError', () => {
  it('accepts 17 digits and letters', () => {
    expect(findVinError('1HGCM82633A004352')).toBeUndefined();
  });

  it.each(['1HGCM82633A00435', '1HGCM82633A0043521'])('refuses the length of %s', (vin) => {
    expect(findVinError(vin)).toBe('length');
  });

  it.each(['I', 'O', 'Q', '#', 'ب'])('refuses the character %s', (character) => {
    expect(findVinError(`1HGCM82633A00435${character}`)).toBe('characters');
  });
});

describe('getModelYearLimits', () => {
  it('runs from 1900 to next year', () => {
    expect(getModelYearLimits('2026-12-31')).toEqual({ minimum: 1900, maximum: 2027 });
  });
});

describe('listReinterpretations', () => {
  const historyWithFill = buildHistory({ fuelEntries: [buildFuelEntry()] });

  it('is empty for a vehicle without records', () => {
    const edited = buildVehicle({ unit: 'mi', fuelType: 'electric' });
    expect(listReinterpretations(buildHistory(), edited)).toEqual([]);
  });

  it('reports a new distance unit when only a reminder exists', () => {
    const history = buildHistory({ reminders: [buildReminder({ dueOdometer: 30_000 })] });
    expect(listReinterpretations(history, buildVehicle({ unit: 'mi' }))).toEqual(['distance']);
  });

  it('reports a change to electric when fills exist', () => {
    const edited = buildVehicle({ fuelType: 'electric' });
    expect(listReinterpretations(historyWithFill, edited)).toEqual(['energy']);
  });

  it('ignores a change between liquid fuels', () => {
    expect(listReinterpretations(historyWithFill, buildVehicle({ fuelType: 'lpg' }))).toEqual([]);
  });
});
