import { readFileSync, statSync } from 'node:fs';

import { ImportError } from '../src/domain/import/importError';
import { checkFileSize } from '../src/domain/import/limits';
import { listImportWrites } from '../src/domain/import/plan/changes';
import type { RecordWrite, TableName } from '../src/domain/records';
import { createI18n } from '../src/i18n/createI18n';
import { describeImportError, describeRowError } from '../src/i18n/importMessages';
import { previewImportFile } from './previewImportFile';

const GENERATED_FIELDS = ['id', 'vehicleId', 'reminderId', 'lastServiceId', 'createdAt'];

const { t } = createI18n('en');

function groupByTable(writes: readonly RecordWrite[]) {
  const records: Partial<Record<TableName, object[]>> = {
    vehicles: [],
    odometerReadings: [],
    serviceEntries: [],
    fuelEntries: [],
    expenseEntries: [],
    modifications: [],
    reminders: [],
  };
  for (const { table, record } of writes) {
    const fields = Object.entries(record).filter(([name]) => !GENERATED_FIELDS.includes(name));
    records[table]?.push(Object.fromEntries(fields));
  }
  return records;
}

async function printPreview(path: string | undefined): Promise<void> {
  if (path === undefined) throw new Error('Usage: npm run --silent import:preview -- FILE');
  checkFileSize(statSync(path).size);
  const { source, questions, plans, summary } = await previewImportFile(readFileSync(path));
  const preview = {
    sourceFormat: source.format,
    records: groupByTable(listImportWrites(plans)),
    duplicateCount: summary.duplicateLines.length,
    rowErrors: summary.rowErrors.map((error) => ({
      ...error,
      message: describeRowError(t, error),
    })),
    ambiguousFields: questions.map(({ field }) => field),
  };
  process.stdout.write(`${JSON.stringify(preview, null, 2)}\n`);
}

printPreview(process.argv[2]).catch((error: unknown) => {
  const message = error instanceof ImportError ? describeImportError(t, error) : String(error);
  process.stderr.write(`${message}\n`);
  process.exitCode = 1;
});
