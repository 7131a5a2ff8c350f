import { hasErrorCode } from '../../api/apiError';
import type { ApiClient } from '../../api/client';
import { fetchSyncStatus, MAX_PUSH_OPERATIONS, pullPage, pushOperations } from '../../api/sync';
import { isRejected } from '../../domain/operations';
import type { Entitlement, RejectionCode, TableName } from '../../domain/records';
import { applyRecords, EMPTY_TABLE, type SyncRecord, TABLE_NAMES } from '../../domain/recordTable';
import type { Clock } from '../platform/platform';
import type { TableSnapshot } from '../storage/tableFile';
import type { SyncMetadata, UserStorage } from '../storage/userStorage';
import type { LoadedReplica } from './loadReplica';

export interface ServerEntitlement {
  entitlement: Entitlement;
  /** Device time at which the request was sent, in epoch milliseconds. */
  fetchedAt: number;
}

export interface RoundObserver {
  onEntitlement(serverEntitlement: ServerEntitlement): void;
  onRecordsPulled(recordCount: number): void;
}

interface SyncEngineOptions extends LoadedReplica {
  storage: UserStorage;
  api: ApiClient;
  clock: Pick<Clock, 'now'>;
  /** Once it is aborted, a running round rejects without another write. */
  signal: AbortSignal;
}

export interface SyncEngine {
  /** The device's clock, corrected by the last known offset. */
  getServerTime(): number;
  getLastSyncedAt(): number | undefined;
  /** The caller runs one round at a time. A round that fails at any step is safe to repeat. */
  runRound(observer: RoundObserver): Promise<void>;
}

/** Like `Promise.all`, but leaves no task running when it rejects. */
async function waitForAll<Value>(tasks: Promise<Value>[]): Promise<Value[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { replica, storage, api, clock, signal } = options;
  let { metadata } = options;
  // Kept across failed rounds, so that a long queue is not sent from its start again.
  const outcomes = new Map<string, RejectionCode | undefined>();

  function throwIfAborted() {
    if (signal.aborted) throw new Error('sync round was aborted');
  }

  async function saveMetadata(changes: Partial<SyncMetadata>) {
    metadata = { ...metadata, ...changes };
    await storage.writeMetadata(metadata);
    throwIfAborted();
  }

  async function pushBatches() {
    const pending = replica
      .getState()
      .queue.filter((operation) => !isRejected(operation) && !outcomes.has(operation.id));
    for (let start = 0; start < pending.length; start += MAX_PUSH_OPERATIONS) {
      const batch = pending.slice(start, start + MAX_PUSH_OPERATIONS);
      for (const { id, status, code } of await pushOperations(api, batch, signal)) {
        outcomes.set(id, status === 'rejected' ? (code ?? 'VALIDATION_FAILED') : undefined);
      }
    }
  }

  async function pushQueue() {
    try {
      await pushBatches();
    } catch (error) {
      if (!hasErrorCode(error, 'CLOCK_SKEW') || !error.serverTime) throw error;
      throwIfAborted();
      const serverTimeMs = Date.parse(error.serverTime);
      replica.correctTimestamps(serverTimeMs);
      await saveMetadata({ clockOffsetMs: serverTimeMs - clock.now() });
      await pushBatches();
    }
  }

  async function pullTable(table: TableName, observer: RoundObserver): Promise<TableSnapshot> {
    const since = metadata.cursors[table];
    let records: SyncRecord[] = [];
    let page;
    do {
      page = await pullPage(api, { table, since: page?.cursor ?? since }, signal);
      throwIfAborted();
      records = records.concat(page.records);
      observer.onRecordsPulled(page.records.length);
    } while (page.hasMore);

    const base = since ? replica.getState().serverTables[table] : EMPTY_TABLE;
    const snapshot = { cursor: page.cursor, content: applyRecords(base, records) };
    await storage.tables.write(table, snapshot, signal);
    return snapshot;
  }

  /** Table files, then cursors, then the queue: an operation is removed only once it is elsewhere. */
  async function pullChanges(observer: RoundObserver) {
    const fetchedAt = clock.now();
    const status = await fetchSyncStatus(api, signal);
    throwIfAborted();
    metadata = { ...metadata, clockOffsetMs: Date.parse(status.serverTime) - clock.now() };
    observer.onEntitlement({ entitlement: status.entitlement, fetchedAt });

    const tables = { ...replica.getState().serverTables };
    const cursors = { ...metadata.cursors };
    const staleTables = TABLE_NAMES.filter((table) => status.cursors[table] !== cursors[table]);
    await waitForAll(
      staleTables.map(async (table) => {
        const snapshot = await pullTable(table, observer);
        tables[table] = snapshot.content;
        cursors[table] = snapshot.cursor;
      }),
    );
    throwIfAborted();

    const pulledMetadata = { ...metadata, cursors, lastSyncedAt: clock.now() };
    await storage.writeMetadata(pulledMetadata);
    throwIfAborted();
    replica.commitRound(tables, outcomes);
    // The cursors in memory advance only together with the tables in memory.
    metadata = pulledMetadata;
    outcomes.clear();
  }

  async function exchangeChanges(observer: RoundObserver) {
    await pushQueue();
    await pullChanges(observer);
  }

  return {
    getServerTime: () => clock.now() + metadata.clockOffsetMs,
    getLastSyncedAt: () => metadata.lastSyncedAt,
    async runRound(observer) {
      try {
        await exchangeChanges(observer);
      } catch (error) {
        if (!hasErrorCode(error, 'CURSOR_EXPIRED')) throw error;
        throwIfAborted();
        outcomes.clear();
        replica.requeueServerRecords();
        await saveMetadata({ cursors: {} });
        await exchangeChanges(observer);
      }
    },
  };
}
