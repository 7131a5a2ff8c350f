import type { CalendarDate, Draft, Vehicle, VehicleHistory } from '../../records';
import { toTimestamp } from '../../timestamps';
import type { Answers } from '../questions';
import type { RowError } from '../rowReports';
import type { SourceFormat, SourceRow } from '../sourceFile';
import type { VehicleAssignment } from './assignments';
import { buildRecord } from './buildRecord';
import { fillServiceOdometers, listImportedPoints, resolveLinks } from './completeRecords';
import { matchSavedRecords, removeRepeatedRows } from './duplicates';
import { checkConsumption, flagMissedFills, listFills, type ConsumptionCheck } from './fills';
import type { ImportedRecord } from './importedRecord';
import type { NewVehicle } from './newVehicle';

export interface PlanContext {
  format: SourceFormat;
  answers: Answers;
  histories: ReadonlyMap<string, VehicleHistory>;
  currency: string;
  today: CalendarDate;
  nowMs: number;
  createId: () => string;
  /** Awaited after each batch of rows with a fraction from 0 to 1, so that the caller can render. */
  onProgress?: (progress: number) => Promise<void>;
}

/** What an import adds to one vehicle. */
export interface VehiclePlan {
  vehicle: Pick<Vehicle, 'id' | 'nickname'>;
  /** Present when the import creates the vehicle. */
  newVehicle?: Draft<'vehicles'>;
  /** The line of a new vehicle that had a detail left out. */
  ignoredDetailLine?: number;
  records: ImportedRecord[];
  duplicateLines: number[];
  rowErrors: RowError[];
  consumptionCheck: ConsumptionCheck;
}

/** The vehicle that rows go to. It has either a history or the details to create it from. */
interface Destination {
  vehicle: Pick<Vehicle, 'id' | 'nickname' | 'unit' | 'fuelType'>;
  history?: VehicleHistory;
  assignments: VehicleAssignment[];
}

const PROGRESS_BATCH_SIZE = 500;

/** Several vehicles of the file can go to one saved vehicle. */
function listDestinations(assignments: readonly VehicleAssignment[], context: PlanContext) {
  const destinations = new Map<string, Destination>();
  for (const assignment of assignments) {
    const { target } = assignment;
    if (target.type === 'new') {
      const vehicle = { ...assignment.vehicle, id: context.createId() };
      destinations.set(vehicle.id, { vehicle, assignments: [assignment] });
    } else if (target.type === 'existing') {
      const history = context.histories.get(target.vehicleId);
      if (!history) throw new Error(`histories has no vehicle with id ${target.vehicleId}`);
      const earlier = destinations.get(target.vehicleId)?.assignments ?? [];
      const { vehicle } = history;
      destinations.set(vehicle.id, { vehicle, history, assignments: [...earlier, assignment] });
    }
  }
  return [...destinations.values()];
}

function completeVehicle(
  vehicle: NewVehicle & { id: string },
  records: readonly ImportedRecord[],
  nowMs: number,
): Draft<'vehicles'> {
  const values = listImportedPoints(records).map(({ value }) => value);
  const lowestValue = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  return {
    ...vehicle,
    createdAt: vehicle.createdAt ?? toTimestamp(nowMs),
    startOdometer: vehicle.startOdometer ?? lowestValue,
  };
}

function planVehicle(
  { vehicle, history, assignments: [assignment] }: Destination,
  validRecords: readonly ImportedRecord[],
  rowErrors: RowError[],
  context: PlanContext,
): VehiclePlan {
  // Each row of Sijil's own export is a distinct record.
  const distinctRecords =
    context.format === 'sijil' ? validRecords : removeRepeatedRows(validRecords);
  const fills = listFills(distinctRecords);
  flagMissedFills(fills, context.answers, vehicle.unit);
  fillServiceOdometers(distinctRecords, history);

  const savedIds = history
    ? matchSavedRecords(distinctRecords, history)
    : new Map<ImportedRecord, string>();
  resolveLinks(distinctRecords, savedIds);
  const records = distinctRecords.filter((record) => !savedIds.has(record));
  const keptRecords = new Set(records);

  const isCreated = !history && assignment && (records.length > 0 || assignment.source.origin);
  const detailsRow = assignment?.source.origin ?? assignment?.rows[0]?.origin;
  return {
    vehicle,
    newVehicle: isCreated
      ? completeVehicle({ ...assignment.vehicle, id: vehicle.id }, records, context.nowMs)
      : undefined,
    ignoredDetailLine: isCreated && assignment.hasIgnoredDetail ? detailsRow?.line : undefined,
    records,
    duplicateLines: validRecords
      .filter((record) => !keptRecords.has(record))
      .map(({ row }) => row.origin.line),
    rowErrors,
    consumptionCheck: checkConsumption(fills, validRecords, vehicle.unit),
  };
}

function listRows({ assignments }: Destination): SourceRow[] {
  return assignments.flatMap(({ rows }) => rows);
}

/** Builds every record that the import would add. It saves nothing. */
export async function planImport(
  assignments: readonly VehicleAssignment[],
  context: PlanContext,
): Promise<VehiclePlan[]> {
  const destinations = listDestinations(assignments, context);
  const rowCount = destinations.flatMap(listRows).length;
  const plans: VehiclePlan[] = [];
  let builtCount = 0;

  for (const destination of destinations) {
    const recordContext = { ...context, vehicle: destination.vehicle };
    const records: ImportedRecord[] = [];
    const rowErrors: RowError[] = [];
    for (const row of listRows(destination)) {
      const result = buildRecord(row, recordContext);
      if ('write' in result) records.push(result);
      else rowErrors.push(result);
      builtCount += 1;
      if (builtCount % PROGRESS_BATCH_SIZE === 0) await context.onProgress?.(builtCount / rowCount);
    }
    plans.push(planVehicle(destination, records, rowErrors, context));
  }
  return plans;
}
