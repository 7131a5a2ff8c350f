import { decodeText } from './csv/decodeText';
import { parseCsv } from './csv/parseCsv';
import { parseDrivvo } from './formats/drivvo';
import { parseFuelio } from './formats/fuelio';
import { parseFuelly } from './formats/fuelly';
import { parseLubeLogger } from './formats/lubelogger';
import { parseSijil } from './formats/sijil';
import { findSpreadsheet, type Spreadsheet } from './formats/spreadsheetTable';
import { parseSpritmonitor } from './formats/spritmonitor';
import { ImportError } from './importError';
import { checkFileSize } from './limits';
import type { FormatParser, SourceFile } from './sourceFile';

/** From the most to the least distinctive format. */
const FORMAT_PARSERS: FormatParser[] = [
  parseSijil,
  parseFuelio,
  parseDrivvo,
  parseFuelly,
  parseSpritmonitor,
  parseLubeLogger,
];

/** A plain spreadsheet becomes a `SourceFile` once the user has confirmed its columns. */
export type FileContent = { source: SourceFile } | { spreadsheet: Spreadsheet };

/** Recognizes the format from the content. Throws `ImportError` for a file that it refuses. */
export function readFile(bytes: Uint8Array): FileContent {
  checkFileSize(bytes.length);
  const csvRows = parseCsv(decodeText(bytes));
  if (csvRows.length === 0) throw new ImportError('noRows');

  for (const parseFormat of FORMAT_PARSERS) {
    const source = parseFormat(csvRows);
    if (!source) continue;
    const hasVehicleRow = source.vehicles.some((vehicle) => vehicle.origin);
    if (source.rows.length === 0 && !hasVehicleRow) throw new ImportError('noRows');
    return { source };
  }

  const spreadsheet = findSpreadsheet(csvRows);
  if (!spreadsheet) throw new ImportError('notCsv');
  if (spreadsheet.rows.length === 0) throw new ImportError('noRows');
  return { spreadsheet };
}
