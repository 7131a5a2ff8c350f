import { EXPORT_COLUMNS, RECORD_KINDS, unescapeFormulaText } from '../../export/exportFormat';
import { findDistanceUnit, findVolumeUnit } from '../cells/unitNames';
import { toKey } from '../cells/words';
import type { CsvRow } from '../csv/parseCsv';
import { findTable, listFields, listIgnoredColumns, readTableRows } from '../csv/table';
import type { SourceFile, SourceRow, SourceVehicle } from '../sourceFile';

const TABLE_BY_KIND = new Map(
  listFields(RECORD_KINDS).map((table) => [toKey(RECORD_KINDS[table]), table]),
);

export function parseSijil(csvRows: readonly CsvRow[]): SourceFile | undefined {
  const table = findTable(csvRows, EXPORT_COLUMNS, ['kind', 'vehicle', 'date', 'distanceUnit']);
  if (!table) return undefined;

  const vehicles = new Map<string, SourceVehicle>();
  const rows: SourceRow[] = [];
  for (const { cells, origin, problem } of readTableRows(table)) {
    for (const field of listFields(cells)) cells[field] = unescapeFormulaText(cells[field] ?? '');
    const key = cells.vehicle ?? '';
    const recordTable = TABLE_BY_KIND.get(toKey(cells.kind ?? ''));

    if (recordTable === 'vehicles' && !problem) {
      vehicles.set(key, { key, origin, cells: { ...cells, nickname: cells.title ?? key } });
      continue;
    }
    if (!vehicles.has(key)) vehicles.set(key, { key, cells: { nickname: cells.vehicle } });
    const isRecord = recordTable !== undefined && recordTable !== 'vehicles';
    rows.push({
      origin,
      problem: problem ?? (isRecord ? undefined : 'unknownRecord'),
      table: isRecord ? recordTable : 'expenseEntries',
      vehicleKey: key,
      distanceUnit: findDistanceUnit(cells.distanceUnit),
      volumeUnit: findVolumeUnit(cells.volumeUnit),
      cells,
    });
  }
  const ignoredColumns = listIgnoredColumns(table);
  return { format: 'sijil', vehicles: [...vehicles.values()], rows, ignoredColumns };
}
