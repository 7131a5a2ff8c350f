import type { FileStorage } from '../../src/services/storage/fileStorage';

/** The part of the browser's `Storage` that keeps the files across a reload. */
export interface FilePersistence {
  readonly length: number;
  key(index: number): string | null;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface FileFault {
  /** How many writes succeed first. A write, append or delete counts as one, a move as two. */
  afterWrites: number;
  /** An `error` fails one write. After a `crash`, every write fails until `hasCrashed` is reset. */
  kind: 'error' | 'crash';
}

export interface FakeFileStorage extends FileStorage {
  /** Text by path. */
  contents: Map<string, string>;
  /** Every write and append stores half of its text and throws. */
  isDiskFull: boolean;
  unreadablePaths: Set<string>;
  nextFault: FileFault | undefined;
  hasCrashed: boolean;
}

const KEY_PREFIX = 'file:';

function loadContents(persistence: FilePersistence | undefined): Map<string, string> {
  const contents = new Map<string, string>();
  for (let index = 0; persistence && index < persistence.length; index++) {
    const key = persistence.key(index);
    if (key?.startsWith(KEY_PREFIX)) {
      contents.set(key.slice(KEY_PREFIX.length), persistence.getItem(key) ?? '');
    }
  }
  return contents;
}

/** Models expo-file-system: a failed write leaves a prefix, and a move deletes its destination first. */
export function createFakeFileStorage(persistence?: FilePersistence): FakeFileStorage {
  const contents = loadContents(persistence);

  function setContent(path: string, text: string) {
    persistence?.setItem(KEY_PREFIX + path, text);
    contents.set(path, text);
  }

  function removeContent(path: string) {
    persistence?.removeItem(KEY_PREFIX + path);
    contents.delete(path);
  }

  function getContent(path: string): string {
    const text = contents.get(path);
    if (text === undefined) throw new Error(`file ${path} does not exist`);
    return text;
  }

  /** Counts one write, and throws after `writePartially` when the fault is due. */
  function startWrite(path: string, writePartially?: () => void) {
    if (storage.hasCrashed) throw new Error(`write to ${path} after a crash`);
    const fault = storage.nextFault;
    if (!fault) return;
    if (fault.afterWrites > 0) {
      storage.nextFault = { ...fault, afterWrites: fault.afterWrites - 1 };
      return;
    }
    storage.nextFault = undefined;
    storage.hasCrashed = fault.kind === 'crash';
    writePartially?.();
    throw new Error(`injected ${fault.kind} in write to ${path}`);
  }

  function writeAfterPrefix(path: string, prefix: string, text: string) {
    const writeHalf = () => setContent(path, prefix + text.slice(0, text.length / 2));
    startWrite(path, writeHalf);
    if (storage.isDiskFull) {
      writeHalf();
      throw new Error(`no space left on device for ${path}`);
    }
    setContent(path, prefix + text);
  }

  const storage: FakeFileStorage = {
    contents,
    isDiskFull: false,
    unreadablePaths: new Set(),
    nextFault: undefined,
    hasCrashed: false,
    exists: (path) => contents.has(path),
    async readText(path) {
      if (storage.unreadablePaths.has(path)) throw new Error(`file ${path} is unreadable`);
      return getContent(path);
    },
    writeText: (path, text) => writeAfterPrefix(path, '', text),
    appendText: (path, text) => writeAfterPrefix(path, contents.get(path) ?? '', text),
    moveFile(sourcePath, destinationPath) {
      const text = getContent(sourcePath);
      storage.deleteFile(destinationPath);
      startWrite(destinationPath);
      removeContent(sourcePath);
      setContent(destinationPath, text);
    },
    deleteFile(path) {
      startWrite(path);
      removeContent(path);
    },
    createDirectory: () => undefined,
    deleteDirectory(directory) {
      const paths = [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
      paths.forEach((path) => storage.deleteFile(path));
    },
  };
  return storage;
}
