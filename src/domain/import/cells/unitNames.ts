import type { DistanceUnit } from '../../records';
import type { FuelUnit } from '../../units';
import { createKeywordMatcher } from './words';

/** `gallon` does not say which gallon. No vehicle keeps fuel in `kg`. */
export type SourceVolumeUnit = FuelUnit | 'gallon' | 'kg';

export const findDistanceUnit = createKeywordMatcher<DistanceUnit>([
  ['km', 'km kms kilometre kilometres kilometer kilometers км كم كيلومتر كيلومترات'],
  ['mi', 'mi mile miles ميل أميال'],
]);

const findVolumeWord = createKeywordMatcher<SourceVolumeUnit>([
  ['usGallon', 'usgallon usgal'],
  ['ukGallon', 'ukgallon ukgal'],
  ['gallon', 'gal gals gallon gallons galon galones جالون جالونات غالون غالونات'],
  ['kWh', 'kwh كيلوواط كيلووات'],
  ['kg', 'kg كجم كغ'],
  ['litre', 'l lt ltr ltrs litre litres liter liters litro litros л لتر لترات'],
]);

const findGallon = createKeywordMatcher<FuelUnit>([
  ['usGallon', 'us أمريكي'],
  ['ukGallon', 'uk imp imperial بريطاني إمبراطوري'],
]);

export function findVolumeUnit(text: string | undefined): SourceVolumeUnit | undefined {
  const unit = findVolumeWord(text);
  return unit === 'gallon' ? (findGallon(text) ?? unit) : unit;
}

export function isUnitName(text: string): boolean {
  return (findDistanceUnit(text) ?? findVolumeWord(text) ?? findGallon(text)) !== undefined;
}
