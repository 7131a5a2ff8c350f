export type ImportErrorCode =
  | 'fileTooLarge'
  | 'tooManyLines'
  | 'tooManyColumns'
  | 'tooManyVehicles'
  | 'workbook'
  | 'archive'
  | 'notCsv'
  | 'undecodableText'
  | 'unclosedQuote'
  | 'missingColumns'
  | 'noRows'
  | 'unreadable';

/** The whole file is refused. The app translates `code`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly line?: number,
  ) {
    super(line === undefined ? `Import refused: ${code}` : `Import refused: ${code}, line ${line}`);
    this.name = 'ImportError';
  }
}
