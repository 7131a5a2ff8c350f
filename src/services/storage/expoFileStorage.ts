import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './fileStorage';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function createExpoFileStorage(): FileStorage {
  return {
    exists: (path) => getFile(path).exists,
    readText: (path) => getFile(path).text(),
    writeText: (path, text) => getFile(path).write(text),
    appendText: (path, text) => getFile(path).write(text, { append: true }),
    moveFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true }),
    deleteFile: (path) => deleteIfPresent(getFile(path)),
    createDirectory: (path) => getDirectory(path).create({ intermediates: true, idempotent: true }),
    deleteDirectory: (path) => deleteIfPresent(getDirectory(path)),
  };
}
