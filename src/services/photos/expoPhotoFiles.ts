import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photos';

const getFile = (path: string) => new File(Paths.document, path);

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoPhotoFiles: PhotoFiles = {
  getUri: (path) => getFile(path).uri,
  listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  copyFromUri: (sourceUri, path) =>
    new File(sourceUri).copySync(prepareDestination(path), { overwrite: true }),
  readBytes: (path) => getFile(path).bytes(),
  writeBytes: (path, bytes) => prepareDestination(path).write(bytes),
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).moveSync(prepareDestination(destinationPath), { overwrite: true }),
  deleteFile: (path) => getFile(path).delete(),
};
