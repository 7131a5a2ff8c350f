import { countLeading } from '../../binarySearch';
import { compareOdometerPoints, listOdometerPoints, type OdometerPoint } from '../../odometer';
import type { VehicleHistory } from '../../records';
import { getRecordDate, getRecordOdometer, type ImportedRecord } from './importedRecord';

function needsOdometer({ notices }: ImportedRecord): boolean {
  return notices.includes('previousOdometer');
}

/** Returns the odometer values that the file states. */
export function listImportedPoints(records: readonly ImportedRecord[]): OdometerPoint[] {
  const points: OdometerPoint[] = [];
  for (const imported of records) {
    const { write } = imported;
    const date = getRecordDate(write);
    const value = getRecordOdometer(write);
    if (write.table === 'reminders' || !date || value === undefined || needsOdometer(imported))
      continue;
    points.push({ table: write.table, recordId: write.record.id, date, value });
  }
  return points;
}

/** Gives a service without an odometer the latest reading up to its date, or else the earliest. */
export function fillServiceOdometers(
  records: readonly ImportedRecord[],
  history: VehicleHistory | undefined,
): void {
  const services = records.filter(needsOdometer);
  if (services.length === 0) return;

  const savedPoints = history ? listOdometerPoints(history) : [];
  const points = [...listImportedPoints(records), ...savedPoints].sort(compareOdometerPoints);
  for (const { write } of services) {
    if (write.table !== 'serviceEntries') continue;
    const earlierCount = countLeading(points, ({ date }) => date <= write.record.date);
    const point = points[earlierCount - 1] ?? points[0];
    write.record.odometer = point?.value ?? history?.vehicle.startOdometer ?? 0;
  }
}

/** Links services and reminders. A link to a row that is already saved goes to the saved record. */
export function resolveLinks(
  records: readonly ImportedRecord[],
  savedIds: ReadonlyMap<ImportedRecord, string>,
): void {
  const idsByReference = new Map<string, string>();
  for (const imported of records) {
    const { row, write } = imported;
    if (!row.cells.reference) continue;
    idsByReference.set(
      `${write.table}|${row.cells.reference}`,
      savedIds.get(imported) ?? write.record.id,
    );
  }
  for (const { row, write } of records) {
    const { linkedReference } = row.cells;
    if (!linkedReference) continue;
    if (write.table === 'serviceEntries') {
      write.record.reminderId = idsByReference.get(`reminders|${linkedReference}`);
    } else if (write.table === 'reminders') {
      write.record.lastServiceId = idsByReference.get(`serviceEntries|${linkedReference}`);
    }
  }
}
