import { FIELD_LIMITS } from '../../fieldLimits.gen';
import { AMOUNT_PLACES, MAX_AMOUNT, toAmount } from '../../money';
import { countDecimalPlaces, parseIntegerInput } from '../../numberInput';
import type { CalendarDate, DistanceUnit } from '../../records';
import { convertDistance } from '../../units';
import { parseBooleanCell } from '../cells/booleanCell';
import { parseDateCell } from '../cells/dateCell';
import { parseNumberCell, splitNumberCell } from '../cells/numberCell';
import { isBlank, isWithinLength } from '../cells/textCell';
import { findEnumValue } from '../cells/words';
import { getStatedDistanceUnit, type Answers } from '../questions';
import { CellError, type NoticeCode, type RowErrorCode } from '../rowReports';
import type { SourceField, SourceRow } from '../sourceFile';

export interface Range {
  minimum: number;
  maximum: number;
}

/** What people type in a cell that has no value. */
const PLACEHOLDER = /^[-–—]$/;

/**
 * Validates and converts the cells of one row. Each `read…` method returns undefined for an empty
 * cell, and throws `CellError` for a value that the server would refuse.
 */
export class RowReader {
  readonly notices: NoticeCode[];

  constructor(
    readonly row: SourceRow,
    readonly answers: Answers,
    /** The unit that distances are converted to. */
    private readonly distanceUnit: DistanceUnit,
  ) {
    this.notices = row.notice ? [row.notice] : [];
  }

  reject(code: RowErrorCode, field: SourceField): never {
    throw new CellError(code, field, this.row.cells[field]);
  }

  require<Value>(field: SourceField, value: Value | undefined): Value {
    return value ?? this.reject('missingValue', field);
  }

  private getCell(field: SourceField): string | undefined {
    const cell = this.row.cells[field];
    return cell && !PLACEHOLDER.test(cell) ? cell : undefined;
  }

  readDate(field: SourceField): CalendarDate | undefined {
    const cell = this.getCell(field);
    return (
      cell && (parseDateCell(cell, this.answers.dateOrder) ?? this.reject('invalidDate', field))
    );
  }

  /** Returns a non-negative decimal string. */
  readDecimal(field: SourceField, decimalMark = this.answers.decimalMark): string | undefined {
    const cell = this.getCell(field);
    if (!cell) return undefined;
    const value = parseNumberCell(cell, decimalMark) ?? this.reject('invalidNumber', field);
    return value.startsWith('-') ? this.reject('negativeNumber', field) : value;
  }

  /** Rounds to a whole number. A lone mark groups thousands, unless the file shows otherwise. */
  private readWholeNumber(field: SourceField): number | undefined {
    const { odometerDecimalMark } = this.answers;
    const parts = splitNumberCell(this.getCell(field) ?? '');
    const isPlain = parts && !parts.isNegative && !parts.exponent && !odometerDecimalMark;
    const value =
      (isPlain ? parseIntegerInput(parts.digits) : undefined) ??
      this.readDecimal(field, odometerDecimalMark);
    return value === undefined ? undefined : Math.round(Number(value));
  }

  private checkRange(field: SourceField, value: number, { minimum, maximum }: Range): number {
    return value >= minimum && value <= maximum ? value : this.reject('outOfRange', field);
  }

  readInteger(field: SourceField, range: Range): number | undefined {
    const value = this.readWholeNumber(field);
    return value === undefined ? undefined : this.checkRange(field, value, range);
  }

  /** Converts a distance of this row to the vehicle's unit. */
  toVehicleDistance(distance: number): number {
    const rowUnit = getStatedDistanceUnit(this.row) ?? this.answers.distanceUnit;
    return convertDistance(distance, rowUnit, this.distanceUnit);
  }

  readDistance(field: SourceField, range: Range = FIELD_LIMITS.Odometer): number | undefined {
    const value = this.readInteger(field, { minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
    return value === undefined
      ? undefined
      : this.checkRange(field, this.toVehicleDistance(value), range);
  }

  /** Checks a decimal string that was read or derived from `field`. */
  checkAmount(field: SourceField, value: string): string {
    return Number(value) <= MAX_AMOUNT ? value : this.reject('outOfRange', field);
  }

  /** Returns the stored form of the cost `value`. A missing cost is 0.00. */
  toCost(value: string | undefined): string {
    if (value === undefined) this.notices.push('missingCost');
    else if (countDecimalPlaces(value) > AMOUNT_PLACES) this.notices.push('roundedCost');
    return this.checkAmount('total', toAmount(value ?? '0'));
  }

  readBoolean(field: SourceField): boolean | undefined {
    const cell = this.getCell(field);
    return cell ? (parseBooleanCell(cell) ?? this.reject('invalidValue', field)) : undefined;
  }

  readEnum<Value extends string>(field: SourceField, values: readonly Value[]): Value | undefined {
    const cell = this.getCell(field);
    return cell ? (findEnumValue(values, cell) ?? this.reject('invalidValue', field)) : undefined;
  }

  /** `text` defaults to the cell. Text over the limit rejects the row; it is never cut. */
  readText(
    field: SourceField,
    limit: { maxLength: number },
    text = this.row.cells[field],
  ): string | undefined {
    if (!text || isBlank(text)) return undefined;
    return isWithinLength(text, limit) ? text : this.reject('textTooLong', field);
  }
}
