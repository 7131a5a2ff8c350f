import type { TableName } from '../../domain/records';
import type { RecordTable } from '../../domain/recordTable';
import { readReplacedFile, replaceFile } from './fileReplacement';
import type { FileStorage } from './fileStorage';
import { parseCurrentVersion } from './storedJson';
import { stringifyTable } from './stringifyTable';

/** What the server sent for one table, up to `cursor`. */
export interface TableSnapshot {
  cursor: string;
  content: RecordTable;
}

export interface TableFiles {
  /** Resolves to `undefined` for a missing, damaged or unreadable file, which a pull rebuilds. */
  read(table: TableName): Promise<TableSnapshot | undefined>;
  /** Rejects without a write when `signal` is aborted while a large table is serialized. */
  write(table: TableName, snapshot: TableSnapshot, signal: AbortSignal): Promise<void>;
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
      const stored = parseCurrentVersion<Partial<TableSnapshot>>(text);
      return stored && isSnapshot(stored) ? stored : undefined;
    },
    async write(table, { cursor, content }, signal) {
      const text = await stringifyTable(cursor, content);
      if (signal.aborted) throw new Error(`write of table ${table} was aborted`);
      replaceFile(files, getPath(table), text);
    },
  };
}
