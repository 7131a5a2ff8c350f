import { readReplacedFile, replaceFile } from './fileReplacement';
import type { FileStorage } from './fileStorage';
import { parseCurrentVersion, stringifyVersioned } from './storedJson';
import { getUserDirectory } from './userStorage';

/** A small value that stays on this device and is removed with the user's records. */
export interface UserDocument<Value> {
  /** Resolves to undefined when the file is missing or damaged. */
  read(): Promise<Value | undefined>;
  write(value: Value): void;
}

export function openUserDocument<Value>(
  files: FileStorage,
  userId: string,
  name: string,
): UserDocument<Value> {
  const path = `${getUserDirectory(userId)}/${name}.json`;
  return {
    async read() {
      return parseCurrentVersion<{ value: Value }>(await readReplacedFile(files, path))?.value;
    },
    write: (value) => replaceFile(files, path, stringifyVersioned({ value })),
  };
}
