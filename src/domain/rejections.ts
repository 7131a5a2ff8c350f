import {
  findOperationTargets,
  isOwnedBy,
  isRejected,
  isVehicleDeletion,
  type Operation,
} from './operations';
import type { RejectionCode } from './records';
import { isTombstone, type RecordTables } from './recordTable';

/** The server's answers by operation id: a rejection code, or `undefined` for an acknowledgement. */
export type PushOutcomes = ReadonlyMap<string, RejectionCode | undefined>;

/**
 * Removes acknowledged operations and marks rejected ones. Any operation is dropped when
 * `serverTables` hold a version that is as new, and a rejected one also when this device deleted its
 * vehicle.
 */
export function applyPushOutcomes(
  queue: readonly Operation[],
  outcomes: PushOutcomes,
  serverTables: RecordTables,
): Operation[] {
  const remaining: Operation[] = [];
  const vehicleDeletions: Operation[] = [];
  for (const operation of queue) {
    const rejectionCode = outcomes.get(operation.id);
    if (rejectionCode) remaining.push({ ...operation, rejectionCode });
    else if (!outcomes.has(operation.id)) remaining.push(operation);
    else if (isVehicleDeletion(operation)) vehicleDeletions.push(operation);
  }

  const vehicleVersions = [...findOperationTargets(serverTables, vehicleDeletions).values()];
  const deletedVehicleIds = new Set(vehicleVersions.filter(isTombstone).map(({ id }) => id));
  const serverVersions = findOperationTargets(serverTables, remaining);
  const isObsolete = (operation: Operation) =>
    (serverVersions.get(operation.record.id)?.updatedAt ?? '') >= operation.record.updatedAt ||
    (isRejected(operation) && isOwnedBy(operation.record, deletedVehicleIds));
  return remaining.filter((operation) => !isObsolete(operation));
}

export function clearRejection({ id, table, record }: Operation): Operation {
  return { id, table, record };
}

function selectRejected(queue: readonly Operation[], operationIds: readonly string[]) {
  const selectedIds = new Set(operationIds);
  return queue.filter((operation) => isRejected(operation) && selectedIds.has(operation.id));
}

const collectRecordIds = (operations: readonly Operation[]) =>
  new Set(operations.map(({ record }) => record.id));

/** Clears the rejections of the selected records, and of the entries and photos that they own. */
export function retryRejected(
  queue: readonly Operation[],
  operationIds: readonly string[],
): Operation[] {
  const recordIds = collectRecordIds(selectRejected(queue, operationIds));
  return queue.map((operation) =>
    recordIds.has(operation.record.id) || isOwnedBy(operation.record, recordIds)
      ? clearRejection(operation)
      : operation,
  );
}

/**
 * Removes the rejected operations of the selected records. A record that the server does not hold
 * ceases to exist, so the entries and photos that it owns are removed with it.
 */
export function discardRejected(
  queue: readonly Operation[],
  operationIds: readonly string[],
  serverTables: RecordTables,
): Operation[] {
  const selected = selectRejected(queue, operationIds);
  const recordIds = collectRecordIds(selected);
  const remaining = queue.filter(
    (operation) => !isRejected(operation) || !recordIds.has(operation.record.id),
  );

  const serverVersions = findOperationTargets(serverTables, selected);
  const queuedIds = collectRecordIds(remaining);
  const removedIds = new Set(
    [...recordIds].filter((id) => !serverVersions.has(id) && !queuedIds.has(id)),
  );
  return remaining.filter(({ record }) => !isOwnedBy(record, removedIds));
}
