import Papa from 'papaparse';

import type { ChildTable, VehicleHistory } from '../records';
import { EXPORT_COLUMNS, FORMULA_TEXT, type ExportField } from './exportFormat';
import { listExportRows, type ExportRow } from './exportRows';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** U+FFFD stands for a character that is already lost, and import refuses a file that has it. */
const REPLACEMENT_CHARACTERS = /\ufffd/g;

const FIELDS = Object.keys(EXPORT_COLUMNS) as ExportField[];

/** Numbers a repeated nickname, so that the `Vehicle` column tells the vehicles apart. */
function takeUniqueLabel(nickname: string, usedLabels: Set<string>): string {
  let label = nickname;
  for (let number = 2; usedLabels.has(label); number += 1) label = `${nickname} (${number})`;
  usedLabels.add(label);
  return label;
}

function formatCell(value: ExportRow[ExportField]): string | number | undefined {
  if (typeof value !== 'boolean') return value;
  return value ? 'yes' : 'no';
}

/** Returns one table with a row for each vehicle and record, in the vehicle's own units. */
export function buildExportCsv(histories: readonly VehicleHistory[], currency: string): string {
  const usedLabels = new Set<string>();
  const data = histories.flatMap((history) => {
    const label = takeUniqueLabel(history.vehicle.nickname, usedLabels);
    return listExportRows(history).map((row) => {
      row.vehicle = label;
      row.distanceUnit = history.vehicle.unit;
      row.currency = row.total === undefined ? undefined : currency;
      return FIELDS.map((field) => formatCell(row[field]));
    });
  });
  const fields = FIELDS.map((field) => EXPORT_COLUMNS[field][0]);
  const csv = Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_TEXT });
  return `${BYTE_ORDER_MARK}${csv.replace(REPLACEMENT_CHARACTERS, '?')}\r\n`;
}

export function countExportedRecords(histories: readonly VehicleHistory[]) {
  const countRecords = (table: ChildTable) =>
    histories.reduce((sum, history) => sum + history[table].length, 0);
  return {
    fuelEntries: countRecords('fuelEntries'),
    serviceEntries: countRecords('serviceEntries'),
    expenseEntries: countRecords('expenseEntries'),
    modifications: countRecords('modifications'),
    odometerReadings: countRecords('odometerReadings'),
    reminders: countRecords('reminders'),
  };
}
