import { findOperationTargets, type Operation } from './operations';
import { isTombstone, type RecordTables } from './recordTable';

/** The server refuses a push with an `updatedAt` further ahead than this. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Timestamps are UTC with milliseconds, so their string order is their time order. */
export const toTimestamp = (epochMs: number) => new Date(epochMs).toISOString();

function setTimestamp(operation: Operation, updatedAt: string): Operation {
  const record = isTombstone(operation.record)
    ? { id: operation.record.id, updatedAt, deletedAt: updatedAt }
    : { ...operation.record, updatedAt };
  return { ...operation, record };
}

/**
 * Moves each operation that is not later than its record's previous version, in `tables` or earlier
 * in `operations`, to one millisecond after that version.
 */
export function orderAfterPreviousVersions(
  operations: readonly Operation[],
  tables: RecordTables,
  isMovable: (operation: Operation) => boolean = () => true,
): Operation[] {
  const previousVersions = findOperationTargets(tables, operations);
  return operations.map((operation) => {
    const { id, updatedAt } = operation.record;
    const previous = previousVersions.get(id);
    const ordered =
      previous && previous.updatedAt >= updatedAt && isMovable(operation)
        ? setTimestamp(operation, toTimestamp(Date.parse(previous.updatedAt) + 1))
        : operation;
    if (!previous || ordered.record.updatedAt > previous.updatedAt) {
      previousVersions.set(id, ordered.record);
    }
    return ordered;
  });
}

/** Gives new timestamps to the operations that the server refuses at `serverTimeMs`. */
export function correctClockSkew(
  queue: readonly Operation[],
  serverTables: RecordTables,
  serverTimeMs: number,
): Operation[] {
  const limit = toTimestamp(serverTimeMs + MAX_CLOCK_SKEW_MS);
  const serverTime = toTimestamp(serverTimeMs);
  const skewedIds = new Set(
    queue.filter(({ record }) => record.updatedAt > limit).map(({ id }) => id),
  );
  const isSkewed = (operation: Operation) => skewedIds.has(operation.id);
  const corrected = queue.map((operation) =>
    isSkewed(operation) ? setTimestamp(operation, serverTime) : operation,
  );
  return orderAfterPreviousVersions(corrected, serverTables, isSkewed);
}
