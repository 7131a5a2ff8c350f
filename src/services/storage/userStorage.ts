import type { TableName } from '../../domain/records';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import { createQueueFile, type QueueFile } from './queueFile';
import { parseCurrentVersion, stringifyVersioned } from './storedJson';
import { createTableFiles, type TableFiles } from './tableFile';

export type Cursors = Partial<Record<TableName, string>>;

export interface SyncMetadata {
  cursors: Cursors;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time of the last complete round, in epoch milliseconds. */
  lastSyncedAt?: number;
}

/** Everything that the device stores of one user's records. */
export interface UserStorage {
  queue: QueueFile;
  tables: TableFiles;
  readMetadata(): Promise<SyncMetadata>;
  writeMetadata(metadata: SyncMetadata): Promise<void>;
  remove(): Promise<void>;
}

export interface StorageServices {
  files: FileStorage;
  keyValueStorage: KeyValueStorage;
}

/** Signing out deletes this directory with everything in it. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function openUserStorage(
  { files, keyValueStorage }: StorageServices,
  userId: string,
): UserStorage {
  const directory = getUserDirectory(userId);
  const metadataKey = `sync.${userId}`;
  files.createDirectory(directory);
  return {
    queue: createQueueFile(files, directory),
    tables: createTableFiles(files, directory),
    async readMetadata() {
      const text = await keyValueStorage.getItem(metadataKey);
      return parseCurrentVersion<SyncMetadata>(text) ?? { cursors: {}, clockOffsetMs: 0 };
    },
    writeMetadata: (metadata) => keyValueStorage.setItem(metadataKey, stringifyVersioned(metadata)),
    async remove() {
      files.deleteDirectory(directory);
      await keyValueStorage.removeItem(metadataKey);
    },
  };
}
