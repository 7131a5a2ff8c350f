import type { TableName } from '../../domain/records';
import type { RecordTable } from '../../domain/recordTable';
import { readReplacedFile, replaceFile } from './fileReplacement';
import type { FileStorage } from './fileStorage';
import { FORMAT_VERSION, parseVersioned, stringifyVersioned } from './storedJson';

/** What the server sent for one table, up to `cursor`. */
export interface TableSnapshot {
  cursor: string;
  content: RecordTable;
}

export interface TableFiles {
  /** Resolves to `undefined` for a missing, damaged or unreadable file, which a pull rebuilds. */
  read(table: TableName): Promise<TableSnapshot | undefined>;
  write(table: TableName, snapshot: TableSnapshot): void;
}

function isSnapshot(stored: Partial<TableSnapshot>): stored is TableSnapshot {
  return (
    typeof stored.cursor === 'string' &&
    typeof stored.content?.groups === 'object' &&
    Array.isArray(stored.content.tombstones)
  );
}

export function createTableFiles(files: FileStorage, directory: string): TableFiles {
  const getPath = (table: TableName) => `${directory}/${table}.json`;
  return {
    async read(table) {
      const text = await readReplacedFile(files, getPath(table)).catch(() => undefined);
      const stored = text ? parseVersioned<Partial<TableSnapshot>>(text) : undefined;
      return stored?.formatVersion === FORMAT_VERSION && isSnapshot(stored) ? stored : undefined;
    },
    write: (table, snapshot) => replaceFile(files, getPath(table), stringifyVersioned(snapshot)),
  };
}
