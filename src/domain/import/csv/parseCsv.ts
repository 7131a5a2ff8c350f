import Papa from 'papaparse';

import { findMostCommon } from '../findMostCommon';
import { ImportError } from '../importError';
import { MAX_COLUMN_COUNT, MAX_LINE_COUNT } from '../limits';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
  hasMalformedQuotes: boolean;
}

const DELIMITERS = [',', ';', '\t', '|', '؛', '،'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
const MARKUP_START = /^\s*(<[!?a-z]|\{\s*"|\[\s*[{["])/i;

/** Counts the line breaks of `text` from `start` to `end`, and stops after `MAX_LINE_COUNT`. */
function countLineBreaks(text: string, start: number, end: number): number {
  let count = 0;
  let index = text.indexOf('\n', start);
  while (index !== -1 && index < end && count <= MAX_LINE_COUNT) {
    count += 1;
    index = text.indexOf('\n', index + 1);
  }
  return count;
}

/** papaparse honours a quote only as the first character of a cell, and not after `, `. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  // Each match consumes a whole quoted cell, so the text inside one never changes.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/**
 * Picks the delimiter that splits the most rows into one number of cells. The detection of
 * papaparse compares adjacent rows, which a title or a section marker defeats.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  let best = { delimiter: ',', score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(removeSpacesBeforeQuotes(sample, delimiter), {
      delimiter,
      newline: '\n',
    });
    const width = findMostCommon(data.map((cells) => cells.length).filter((count) => count > 1));
    const score = width ? (width.value - 1) * width.count ** 2 : 0;
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

/** Returns the rows that have at least one value. */
export function parseCsv(input: string): CsvRow[] {
  if (MARKUP_START.test(input)) throw new ImportError('notCsv');
  const lines = input.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  if (countLineBreaks(lines, 0, lines.length) > MAX_LINE_COUNT)
    throw new ImportError('tooManyLines');
  const delimiter = chooseDelimiter(lines);
  const text = removeSpacesBeforeQuotes(lines, delimiter);

  const rows: CsvRow[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // After a quote error, a row that spans lines has absorbed the rows below it.
      const hasMalformedQuotes = errors.length > 0;
      if (hasMalformedQuotes && data.some((cell) => cell.trim().includes('\n'))) {
        throw new ImportError('unclosedQuote', line);
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.slice(MAX_COLUMN_COUNT).some(Boolean))
        throw new ImportError('tooManyColumns', line);
      if (cells.some(Boolean)) rows.push({ line, cells, hasMalformedQuotes });
      line += countLineBreaks(text, offset, meta.cursor);
      offset = meta.cursor;
    },
  });
  return rows;
}
