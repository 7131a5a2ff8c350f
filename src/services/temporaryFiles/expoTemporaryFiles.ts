import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { TemporaryFiles } from './temporaryFiles';

const getRootDirectory = () => new Directory(Paths.cache, 'temporary');

/** Returns a directory that `removeAll` deletes, and creates it if it is missing. */
export function openTemporaryDirectory(name: string): Directory {
  const directory = new Directory(getRootDirectory(), name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Moves a file that a library left in the cache to where `removeAll` deletes it. */
export async function moveToTemporaryDirectory(uri: string): Promise<File> {
  const source = new File(uri);
  const destination = new File(openTemporaryDirectory('picked'), source.name);
  await source.move(destination);
  return destination;
}

export const expoTemporaryFiles: TemporaryFiles = {
  async removeAll() {
    const directory = getRootDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  },
};
