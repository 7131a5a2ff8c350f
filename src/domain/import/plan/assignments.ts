import type { VehicleHistory } from '../../records';
import { toVehicleKey } from '../formats/namedVehicles';
import { ImportError } from '../importError';
import { MAX_VEHICLE_COUNT } from '../limits';
import type { SourceFile, SourceRow, SourceVehicle } from '../sourceFile';
import { buildRecord } from './buildRecord';
import { getDuplicateKey, indexSavedRecords } from './duplicates';
import { proposeVehicle, type ProposalContext, type VehicleProposal } from './newVehicle';

export type VehicleTarget =
  { type: 'new' } | { type: 'existing'; vehicleId: string } | { type: 'skip' };

/** One vehicle of the file, and where its rows go. */
export interface VehicleAssignment extends VehicleProposal {
  source: SourceVehicle;
  rows: readonly SourceRow[];
  target: VehicleTarget;
}

const OVERLAP_SAMPLE_SIZE = 12;

/** Counts the rows, of an evenly spaced sample, that `history` already has. */
function countSavedRows(
  rows: readonly SourceRow[],
  history: VehicleHistory,
  { answers, today }: ProposalContext,
): number {
  const savedRecords = indexSavedRecords(history);
  const context = { vehicle: history.vehicle, answers, today, currency: '', createId: () => '' };
  const step = Math.ceil(rows.length / OVERLAP_SAMPLE_SIZE);
  return rows.filter((row, index) => {
    if (index % step !== 0 && index !== rows.length - 1) return false;
    const result = buildRecord(row, context);
    return 'write' in result && savedRecords.has(getDuplicateKey(result.write));
  }).length;
}

/** Finds the saved vehicle that the file describes: by its details, or else by its records. */
function findSavedVehicle(
  { source, vehicle, rows }: Omit<VehicleAssignment, 'target'>,
  histories: readonly VehicleHistory[],
  context: ProposalContext,
): VehicleHistory | undefined {
  const sameNameHistories = histories.filter(
    (history) =>
      source.cells.nickname &&
      toVehicleKey(history.vehicle.nickname) === toVehicleKey(source.cells.nickname),
  );
  const describedVehicle =
    sameNameHistories.find((history) => history.vehicle.createdAt === vehicle.createdAt) ??
    histories.find((history) => vehicle.vin && history.vehicle.vin === vehicle.vin) ??
    (sameNameHistories.length === 1 ? sameNameHistories[0] : undefined);
  if (describedVehicle) return describedVehicle;

  const savedRowCounts = histories.map((history) => countSavedRows(rows, history, context));
  const bestCount = Math.max(0, ...savedRowCounts);
  return bestCount > 0 ? histories[savedRowCounts.indexOf(bestCount)] : sameNameHistories[0];
}

/**
 * Suggests a target for each vehicle of the file: the one of `histories` that it matches, so that
 * a second import adds nothing, or else a new vehicle.
 */
export function suggestAssignments(
  file: SourceFile,
  histories: readonly VehicleHistory[],
  context: ProposalContext,
): VehicleAssignment[] {
  if (file.vehicles.length > MAX_VEHICLE_COUNT) throw new ImportError('tooManyVehicles');
  const rowsByVehicle = new Map(file.vehicles.map(({ key }): [string, SourceRow[]] => [key, []]));
  for (const row of file.rows) rowsByVehicle.get(row.vehicleKey)?.push(row);

  let candidates = histories;
  return file.vehicles.map((source): VehicleAssignment => {
    const rows = rowsByVehicle.get(source.key) ?? [];
    const proposal = { source, rows, ...proposeVehicle(source, rows, context) };
    const match = findSavedVehicle(proposal, candidates, context);
    if (!match) return { ...proposal, target: { type: 'new' } };
    candidates = candidates.filter((history) => history !== match);
    return { ...proposal, target: { type: 'existing', vehicleId: match.vehicle.id } };
  });
}

export function countNewVehicles(assignments: readonly VehicleAssignment[]): number {
  return assignments.filter(({ target }) => target.type === 'new').length;
}
