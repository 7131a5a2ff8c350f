import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type {
  PhotoFiles,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../src/services/photos/photos';
import type { FakeFileStorage } from './fakeFileStorage';
import { SAMPLE_PHOTO_URI } from './samplePhoto';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export interface FakePhotoPicker extends PhotoPicker {
  result: PhotoPickResult;
  requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    result: { status: 'picked', uri: SAMPLE_PHOTO_URI },
    requestedSources: [],
    pickPhoto(source) {
      picker.requestedSources.push(source);
      return Promise.resolve(picker.result);
    },
  };
  return picker;
}

/** Keeps each photo as a data URI in `files`, so that both share one disk, as on a phone. */
export function createFakePhotoFiles(files: FakeFileStorage): PhotoFiles {
  return {
    getUri: (path) => files.contents.get(path) ?? '',
    listFileNames: (directory) =>
      [...files.contents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    copyFromUri: (sourceUri, path) => files.writeText(path, sourceUri),
    readBytes: async (path) =>
      Uint8Array.from(fromBase64((await files.readText(path)).slice(DATA_URI_PREFIX.length))),
    writeBytes: (path, bytes) =>
      files.writeText(path, DATA_URI_PREFIX + toBase64(Uint8Array.from(bytes))),
    moveFile: (sourcePath, destinationPath) => files.moveFile(sourcePath, destinationPath),
    deleteFile: (path) => files.deleteFile(path),
  };
}
