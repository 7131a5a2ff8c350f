import { getUserDirectory } from '../storage/userStorage';
import type { PhotoFiles } from './photos';

const EXTENSION = '.jpg';

/** `pending` holds the only copy of a photo. `synced` holds what the server has too. */
export type PhotoLocation = 'pending' | 'synced';

/**
 * One user's photo files, by attachment id. A file gets its final name only when it is complete, so
 * a crash or a full disk never leaves a truncated photo.
 */
export function openPhotoLibrary(files: PhotoFiles, userId: string) {
  const directory = `${getUserDirectory(userId)}/photos`;
  const temporaryPath = `${directory}/incoming.tmp`;
  const getPath = (id: string, location: PhotoLocation) =>
    `${directory}/${location}/${id}${EXTENSION}`;

  function listPhotos(location: PhotoLocation) {
    return files
      .listFileNames(`${directory}/${location}`)
      .map((fileName) => [fileName.slice(0, -EXTENSION.length), location] as const);
  }

  return {
    readLocations: () => new Map([...listPhotos('synced'), ...listPhotos('pending')]),
    getUri: (id: string, location: PhotoLocation) => files.getUri(getPath(id, location)),
    readPending: (id: string) => files.readBytes(getPath(id, 'pending')),
    addPending(id: string, sourceUri: string) {
      files.copyFromUri(sourceUri, temporaryPath);
      files.moveFile(temporaryPath, getPath(id, 'pending'));
    },
    addSynced(id: string, jpeg: Uint8Array) {
      files.writeBytes(temporaryPath, jpeg);
      files.moveFile(temporaryPath, getPath(id, 'synced'));
    },
    markSynced: (id: string) => files.moveFile(getPath(id, 'pending'), getPath(id, 'synced')),
    markPending: (id: string) => files.moveFile(getPath(id, 'synced'), getPath(id, 'pending')),
    deletePhoto: (id: string, location: PhotoLocation) => files.deleteFile(getPath(id, location)),
  };
}
