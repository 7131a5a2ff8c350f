import { FIELD_LIMITS } from '../../fieldLimits.gen';
import { calculateFuelTotal, calculateFuelVolume, calculateUnitPrice } from '../../money';
import type { FuelType } from '../../records';
import { toLitres, toPricePerLitre, type FuelUnit } from '../../units';
import { parseUngroupedNumberCell } from '../cells/numberCell';
import { joinLines } from '../cells/textCell';
import { getStatedVolumeUnit } from '../questions';
import type { SourceFuel } from '../sourceFile';
import type { ImportedWrite, RecordIds } from './importedRecord';
import type { RowReader } from './rowReader';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

/** The fuels that no vehicle can have, by a name that reads the same in both languages. */
const UNSUPPORTED_FUEL_NAMES: Partial<Record<SourceFuel, string>> = {
  cng: 'CNG',
  adBlue: 'AdBlue',
  hydrogen: 'H₂',
};
const UNIT_SYMBOLS = { litre: 'L', usGallon: 'gal', ukGallon: 'gal', kWh: 'kWh', kg: 'kg' };

function getVolumeUnit({ row, answers }: RowReader): FuelUnit | 'kg' {
  const unit = getStatedVolumeUnit(row);
  if (unit === undefined) return row.fuel === 'cng' ? 'kg' : answers.volumeUnit;
  return unit === 'gallon' ? answers.volumeUnit : unit;
}

/** Any two of volume, unit price and total give the third. A total in the file is kept as it is. */
function readAmounts(reader: RowReader) {
  const readPrice = (meaning: 'total' | 'unitPrice') =>
    reader.readDecimal(meaning) ??
    (reader.answers.priceMeaning === meaning ? reader.readDecimal('price') : undefined);
  const total = readPrice('total');
  const unitPrice = readPrice('unitPrice');
  const volume =
    reader.readDecimal('volume') ?? (total && unitPrice && calculateFuelVolume(total, unitPrice));
  return {
    volume,
    unitPrice: unitPrice ?? (total && volume && calculateUnitPrice(total, volume)),
    total: reader.toCost(total ?? (volume && unitPrice && calculateFuelTotal(volume, unitPrice))),
  };
}

/** A location of 0, 0 is none. */
function readLocation(reader: RowReader): { lat: number; lng: number } | undefined {
  const { latitude, longitude } = reader.row.cells;
  if (!latitude && !longitude) return undefined;

  const lat = Number(parseUngroupedNumberCell(latitude ?? ''));
  const lng = Number(parseUngroupedNumberCell(longitude ?? ''));
  if (lat === 0 && lng === 0) return undefined;
  if (Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= MAX_LONGITUDE) return { lat, lng };
  reader.notices.push('ignoredLocation');
  return undefined;
}

function readFullTank(reader: RowReader): boolean {
  const isPartial = reader.readBoolean('partialFill');
  const isFull =
    reader.readBoolean('fullTank') ?? (isPartial === undefined ? undefined : !isPartial);
  if (isFull === undefined) reader.notices.push('assumedFullTank');
  return isFull ?? true;
}

/** A fuel that is not the vehicle's keeps its cost and stays out of the consumption. */
function buildFuelExpense(
  reader: RowReader,
  { id, vehicleId }: RecordIds,
  date: string,
): ImportedWrite {
  const { fuel, cells } = reader.row;
  const { volume, total } = readAmounts(reader);
  const quantity = volume && `${volume} ${UNIT_SYMBOLS[getVolumeUnit(reader)]}`;
  const summary = [fuel && UNSUPPORTED_FUEL_NAMES[fuel], quantity].filter(Boolean).join(' ');
  const notes = joinLines(summary, cells.place, cells.notes);
  return {
    table: 'expenseEntries',
    record: {
      id,
      vehicleId,
      date,
      odometer: reader.readDistance('odometer'),
      category: 'other',
      amount: total,
      notes: reader.readText('notes', FIELD_LIMITS.LongText, notes),
    },
  };
}

export function buildFuelRecord(
  reader: RowReader,
  ids: RecordIds,
  date: string,
  vehicleFuel: FuelType,
): ImportedWrite {
  const { fuel, isSecondFuel } = reader.row;
  const rowUnit = getVolumeUnit(reader);
  if (rowUnit === 'kg' || (fuel && UNSUPPORTED_FUEL_NAMES[fuel])) {
    reader.notices.push('unsupportedFuel');
    return buildFuelExpense(reader, ids, date);
  }
  const isElectric = vehicleFuel === 'electric';
  const isOtherEnergy = isElectric ? fuel !== undefined && fuel !== 'electric' : rowUnit === 'kWh';
  if (isSecondFuel || isOtherEnergy) {
    reader.notices.push('secondFuel');
    return buildFuelExpense(reader, ids, date);
  }
  // Apps without electric vehicles get kWh typed into their litres or gallons column.
  if (isElectric && rowUnit !== 'kWh') reader.notices.push('volumeAsEnergy');
  const unit = isElectric ? 'kWh' : rowUnit;

  const odometer = reader.require('odometer', reader.readDistance('odometer'));
  const { volume, unitPrice = '0', total } = readAmounts(reader);
  const litres = reader.checkAmount('volume', toLitres(reader.require('volume', volume), unit));
  if (litres === '0') reader.reject('missingValue', 'volume');
  const location = readLocation(reader);
  return {
    table: 'fuelEntries',
    record: {
      id: ids.id,
      vehicleId: ids.vehicleId,
      date,
      odometer,
      litres,
      pricePerLitre: reader.checkAmount('unitPrice', toPricePerLitre(unitPrice, unit)),
      total,
      fullTank: readFullTank(reader),
      hasMissedFill: reader.readBoolean('missedFill'),
      station: reader.readText('place', FIELD_LIMITS.ShortText),
      lat: location?.lat,
      lng: location?.lng,
      notes: reader.readText('notes', FIELD_LIMITS.LongText),
    },
  };
}
