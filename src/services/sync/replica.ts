import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyOperations, type Operation } from '../../domain/operations';
import type { RecordChange } from '../../domain/records';
import {
  listTableRecords,
  type RecordTables,
  type SyncRecord,
  TABLE_NAMES,
} from '../../domain/recordTable';
import {
  applyPushOutcomes,
  clearRejection,
  discardRejected,
  type PushOutcomes,
  retryRejected,
} from '../../domain/rejections';
import { correctClockSkew, orderAfterPreviousVersions, toTimestamp } from '../../domain/timestamps';
import type { QueueFile } from '../storage/queueFile';

export interface ReplicaState {
  /** Only what the server sent. */
  serverTables: RecordTables;
  queue: readonly Operation[];
  /** `serverTables` with `queue` applied on top. */
  visibleTables: RecordTables;
}

/**
 * The device's copy of one user's records. Each method writes the queue file before it changes the
 * state, and changes nothing when that write throws.
 */
export interface Replica extends Pick<StoreApi<ReplicaState>, 'getState' | 'subscribe'> {
  saveChanges(changes: readonly RecordChange[], serverTimeMs: number): void;
  retryChanges(operationIds: readonly string[]): void;
  discardChanges(operationIds: readonly string[]): void;
  correctTimestamps(serverTimeMs: number): void;
  /** Queues every server record again, for a server that was restored from a backup. */
  requeueServerRecords(): void;
  /** `serverTables` must be on disk and include every write that `outcomes` acknowledges. */
  commitRound(serverTables: RecordTables, outcomes: PushOutcomes): void;
}

function buildState(serverTables: RecordTables, queue: readonly Operation[]): ReplicaState {
  // A vehicle's deletion is final, so a queued edit must not show the vehicle again.
  const deletedVehicleIds = new Set(serverTables.vehicles.tombstones.map(({ id }) => id));
  const applicable = queue.filter(({ record }) => !deletedVehicleIds.has(record.id));
  return { serverTables, queue, visibleTables: applyOperations(serverTables, applicable) };
}

function toRecord(change: RecordChange, updatedAt: string): SyncRecord {
  return 'deletedId' in change
    ? { id: change.deletedId, updatedAt, deletedAt: updatedAt }
    : { ...change.record, updatedAt };
}

export function createReplica(
  queueFile: QueueFile,
  initialTables: RecordTables,
  initialQueue: readonly Operation[],
): Replica {
  const { getState, setState, subscribe } = createStore(() =>
    buildState(initialTables, initialQueue),
  );
  let lastOperationId = initialQueue.reduce((maximum, { id }) => Math.max(maximum, Number(id)), 0);
  const createOperationId = () => String(++lastOperationId);

  function replaceQueue(queue: readonly Operation[], serverTables = getState().serverTables) {
    queueFile.replace(queue);
    setState(buildState(serverTables, queue));
  }

  return {
    getState,
    subscribe,

    saveChanges(changes, serverTimeMs) {
      const { queue, visibleTables } = getState();
      const updatedAt = toTimestamp(serverTimeMs);
      const unordered = changes.map((change) => ({
        id: createOperationId(),
        table: change.table,
        record: toRecord(change, updatedAt),
      }));
      const operations = orderAfterPreviousVersions(unordered, visibleTables);
      queueFile.append(operations);
      setState({
        queue: queue.concat(operations),
        visibleTables: applyOperations(visibleTables, operations),
      });
    },

    retryChanges(operationIds) {
      replaceQueue(retryRejected(getState().queue, operationIds));
    },

    discardChanges(operationIds) {
      const { queue, serverTables } = getState();
      replaceQueue(discardRejected(queue, operationIds, serverTables));
    },

    correctTimestamps(serverTimeMs) {
      const { queue, serverTables } = getState();
      replaceQueue(correctClockSkew(queue, serverTables, serverTimeMs));
    },

    requeueServerRecords() {
      const { queue, serverTables } = getState();
      const restored = TABLE_NAMES.flatMap((table) =>
        listTableRecords(serverTables[table]).map((record) => ({
          id: createOperationId(),
          table,
          record,
        })),
      );
      // Earlier rejections came from a database that no longer exists.
      replaceQueue(restored.concat(queue.map(clearRejection)));
    },

    commitRound(serverTables, outcomes) {
      const state = getState();
      const hasPulled = TABLE_NAMES.some((name) => serverTables[name] !== state.serverTables[name]);
      if (!hasPulled && outcomes.size === 0) return;
      const queue = applyPushOutcomes(state.queue, outcomes, serverTables);
      if (outcomes.size > 0 || queue.length < state.queue.length) replaceQueue(queue, serverTables);
      else setState(buildState(serverTables, state.queue));
    },
  };
}
