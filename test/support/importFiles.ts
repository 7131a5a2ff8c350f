import { previewImportFile, type PreviewOptions } from '../../dev/previewImportFile';
import { ImportError } from '../../src/domain/import/importError';
import { listImportWrites } from '../../src/domain/import/plan/changes';
import type { VehiclePlan } from '../../src/domain/import/plan/planImport';
import type { RecordByTable, TableName, VehicleHistory } from '../../src/domain/records';
import { buildHistory } from '../builders';

const NOW = '2026-10-01T12:00:00.000Z';

/** Returns the records of `table` as the store would hold them after the import. */
export function listPlannedRecords<Table extends TableName>(
  plans: readonly VehiclePlan[],
  table: Table,
): RecordByTable[Table][] {
  return listImportWrites(plans)
    .filter((write) => write.table === table)
    .map(({ record }) => ({ ...record, updatedAt: NOW }) as RecordByTable[Table]);
}

/** Returns the history of each vehicle that the import creates, with records in file order. */
export function listPlannedHistories(plans: readonly VehiclePlan[]): VehicleHistory[] {
  return plans.map((plan) =>
    buildHistory({
      vehicle: listPlannedRecords([plan], 'vehicles')[0],
      fuelEntries: listPlannedRecords([plan], 'fuelEntries'),
      serviceEntries: listPlannedRecords([plan], 'serviceEntries'),
      expenseEntries: listPlannedRecords([plan], 'expenseEntries'),
      modifications: listPlannedRecords([plan], 'modifications'),
      odometerReadings: listPlannedRecords([plan], 'odometerReadings'),
      reminders: listPlannedRecords([plan], 'reminders'),
    }),
  );
}

/** Previews a file, given as its lines, its text or its bytes, on 1 October 2026. */
export async function previewFile(
  content: string[] | string | Uint8Array,
  options?: PreviewOptions,
) {
  const text = Array.isArray(content) ? content.join('\n') : content;
  const bytes = typeof text === 'string' ? new TextEncoder().encode(text) : text;
  const preview = await previewImportFile(bytes, { nowMs: Date.parse(NOW), ...options });
  const { plans } = preview;
  return {
    ...preview,
    ...preview.summary,
    questionFields: preview.questions.map(({ field }) => field),
    vehicles: listPlannedRecords(plans, 'vehicles'),
    fills: listPlannedRecords(plans, 'fuelEntries'),
    services: listPlannedRecords(plans, 'serviceEntries'),
    expenses: listPlannedRecords(plans, 'expenseEntries'),
    modifications: listPlannedRecords(plans, 'modifications'),
    readings: listPlannedRecords(plans, 'odometerReadings'),
    reminders: listPlannedRecords(plans, 'reminders'),
  };
}

/** Resolves to undefined for a refused file, and rejects on any other error. */
export async function previewUnlessRefused(content: string | Uint8Array) {
  try {
    return await previewFile(content);
  } catch (error) {
    if (error instanceof ImportError) return undefined;
    throw error;
  }
}
