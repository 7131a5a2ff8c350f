export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** The picked photo is a temporary, resized JPEG without metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** JPEG files, by path relative to the app's document directory. Writes create the directory. */
export interface PhotoFiles {
  getUri(path: string): string;
  /** Empty when the directory does not exist. */
  listFileNames(directory: string): string[];
  copyFromUri(sourceUri: string, path: string): void;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array): void;
  moveFile(sourcePath: string, destinationPath: string): void;
  deleteFile(path: string): void;
}
