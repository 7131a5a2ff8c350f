import type { DateRange } from '../../dates';
import { toCents } from '../../money';
import type { Notice, NoticeCode, RowError } from '../rowReports';
import type { ImportTable } from '../sourceFile';
import type { ConsumptionCheck } from './fills';
import { getRecordCost, getRecordDate } from './importedRecord';
import type { VehiclePlan } from './planImport';

/** What the preview shows. Lines are in ascending order. */
export interface ImportSummary {
  recordCount: number;
  newVehicleCount: number;
  countsByTable: Partial<Record<ImportTable, number>>;
  dateRange?: DateRange;
  totalCents: number;
  duplicateLines: number[];
  rowErrors: RowError[];
  notices: Notice[];
  consumptionCheck: ConsumptionCheck;
}

function sortLines(lines: Iterable<number>): number[] {
  return [...lines].sort((first, second) => first - second);
}

function collectNotices(plans: readonly VehiclePlan[]): Notice[] {
  const linesByCode = new Map<NoticeCode, Set<number>>();
  function addNotice(code: NoticeCode, line: number): void {
    linesByCode.set(code, (linesByCode.get(code) ?? new Set<number>()).add(line));
  }
  for (const { records, ignoredDetailLine } of plans) {
    if (ignoredDetailLine !== undefined) addNotice('ignoredVehicleDetail', ignoredDetailLine);
    for (const { notices, row } of records) {
      for (const code of notices) addNotice(code, row.origin.line);
    }
  }
  return [...linesByCode].map(([code, lines]) => ({ code, lines: sortLines(lines) }));
}

export function summarizePlans(plans: readonly VehiclePlan[]): ImportSummary {
  const records = plans.flatMap((plan) => plan.records);
  const countsByTable: ImportSummary['countsByTable'] = {};
  let dateRange: DateRange | undefined;
  let totalCents = 0;
  for (const { write } of records) {
    countsByTable[write.table] = (countsByTable[write.table] ?? 0) + 1;
    totalCents += toCents(getRecordCost(write) ?? '0');
    const date = getRecordDate(write);
    if (!date) continue;
    dateRange ??= { from: date, to: date };
    if (date < dateRange.from) dateRange.from = date;
    if (date > dateRange.to) dateRange.to = date;
  }

  const sumChecks = (field: keyof ConsumptionCheck) =>
    plans.reduce((sum, { consumptionCheck }) => sum + consumptionCheck[field], 0);
  return {
    recordCount: records.length,
    newVehicleCount: plans.filter((plan) => plan.newVehicle).length,
    countsByTable,
    dateRange,
    totalCents,
    duplicateLines: sortLines(plans.flatMap((plan) => plan.duplicateLines)),
    rowErrors: plans
      .flatMap((plan) => plan.rowErrors)
      .sort((first, second) => first.line - second.line),
    notices: collectNotices(plans),
    consumptionCheck: {
      comparedCount: sumChecks('comparedCount'),
      agreedCount: sumChecks('agreedCount'),
    },
  };
}
