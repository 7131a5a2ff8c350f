import { EMPTY_TABLE, mapTables, TABLE_NAMES } from '../../domain/recordTable';
import type { Cursors, SyncMetadata, UserStorage } from '../storage/userStorage';
import { createReplica, type Replica } from './replica';

export interface LoadedReplica {
  replica: Replica;
  metadata: SyncMetadata;
}

/** Rejects when the queue cannot be read. A table without a usable file loses its cursor. */
export async function loadReplica(storage: UserStorage): Promise<LoadedReplica> {
  const [queue, stored, snapshotList] = await Promise.all([
    storage.queue.read(),
    storage.readMetadata(),
    Promise.all(TABLE_NAMES.map(storage.tables.read)),
  ]);
  const snapshots = mapTables((table) => snapshotList[TABLE_NAMES.indexOf(table)]);

  // A crash or a power loss can leave a file and its saved cursor from different rounds. The file's
  // own cursor is the one that describes its content.
  const cursors: Cursors = mapTables((table) => stored.cursors[table] && snapshots[table]?.cursor);
  const tables = mapTables((table) => snapshots[table]?.content ?? EMPTY_TABLE);
  // Without its vehicles the device has nothing to show, as before its first round.
  const lastSyncedAt = snapshots.vehicles && stored.lastSyncedAt;

  return {
    replica: createReplica(storage.queue, tables, queue),
    metadata: { cursors, clockOffsetMs: stored.clockOffsetMs, lastSyncedAt },
  };
}
