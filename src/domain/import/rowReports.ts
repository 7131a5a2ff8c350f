import type { SourceField } from './sourceFile';

export type RowErrorCode =
  | 'missingValue'
  | 'invalidDate'
  | 'invalidNumber'
  | 'invalidValue'
  | 'negativeNumber'
  | 'outOfRange'
  | 'textTooLong'
  | 'extraCells'
  | 'malformedQuotes'
  | 'template'
  | 'income'
  | 'unknownRecord';

/** A row that is not imported. */
export interface RowError {
  line: number;
  code: RowErrorCode;
  field?: SourceField;
  value?: string;
}

/** Thrown while one row is read, and reported as its `RowError`. */
export class CellError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly field?: SourceField,
    readonly value?: string,
  ) {
    super(`Row rejected: code ${code}, field ${field}`);
    this.name = 'CellError';
  }
}

/** Something that the import assumed or changed in a row that it keeps. */
export type NoticeCode =
  | 'secondFuel'
  | 'unsupportedFuel'
  | 'missingCost'
  | 'roundedCost'
  | 'previousOdometer'
  | 'otherCurrency'
  | 'assumedFullTank'
  | 'assumedExpense'
  | 'volumeAsEnergy'
  | 'missedFill'
  | 'invalidFill'
  | 'ignoredLocation'
  | 'futureDate'
  | 'ignoredVehicleDetail';

export interface Notice {
  code: NoticeCode;
  lines: number[];
}
