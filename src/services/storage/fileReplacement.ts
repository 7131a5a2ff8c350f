import type { FileStorage } from './fileStorage';

const getTemporaryPath = (path: string) => `${path}.tmp`;

/**
 * Finishes a `replaceFile` that stopped after it deleted `path`. Every write to `path` starts with
 * this, because until then the temporary file is the only copy.
 */
export function completeInterruptedMove(files: FileStorage, path: string): void {
  const temporaryPath = getTemporaryPath(path);
  if (!files.exists(path) && files.exists(temporaryPath)) files.moveFile(temporaryPath, path);
}

/** After a crash or an error at any step, an existing file has its old text or all of `text`. */
export function replaceFile(files: FileStorage, path: string, text: string): void {
  completeInterruptedMove(files, path);
  const temporaryPath = getTemporaryPath(path);
  try {
    files.writeText(temporaryPath, text);
  } catch (error) {
    // On a full disk the partial file holds the space that the next save needs.
    files.deleteFile(temporaryPath);
    throw error;
  }
  files.moveFile(temporaryPath, path);
}

/**
 * Resolves to `undefined` only when the file does not exist. It writes nothing, so the content of an
 * interrupted move is readable even while writes fail.
 */
export async function readReplacedFile(
  files: FileStorage,
  path: string,
): Promise<string | undefined> {
  const existingPath = [path, getTemporaryPath(path)].find((candidate) => files.exists(candidate));
  return existingPath && files.readText(existingPath);
}
