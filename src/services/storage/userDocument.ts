import { readReplacedFile, replaceFile } from './fileReplacement';
import type { FileStorage } from './fileStorage';
import { FORMAT_VERSION, parseVersioned, stringifyVersioned } from './storedJson';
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
      const text = await readReplacedFile(files, path);
      const stored = text ? parseVersioned<{ value: Value }>(text) : undefined;
      return stored?.formatVersion === FORMAT_VERSION ? stored.value : undefined;
    },
    write: (value) => replaceFile(files, path, stringifyVersioned({ value })),
  };
}
