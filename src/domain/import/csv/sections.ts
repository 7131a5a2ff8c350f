import { toKey } from '../cells/words';
import type { CsvRow } from './parseCsv';

/** The rows below a marker such as `## Log`. */
export interface Section {
  title: string;
  /** The title as a key, such as `log`. */
  key: string;
  rows: CsvRow[];
}

/** Rows above the first marker belong to no section. */
export function splitSections(rows: readonly CsvRow[]): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const [firstCell = ''] = row.cells;
    if (firstCell.startsWith('##') && !row.cells.slice(1).some(Boolean)) {
      const title = firstCell.replace(/^#+\s*/, '');
      sections.push({ title, key: toKey(title), rows: [] });
    } else {
      sections.at(-1)?.rows.push(row);
    }
  }
  return sections;
}
