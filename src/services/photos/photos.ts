export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** The picked photo is a temporary, resized JPEG without metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** JPEG files, by path relative to the app's document directory. */
export interface PhotoFiles {
  /** The URI to display, or undefined if the file does not exist. */
  findUri(path: string): string | undefined;
  listFileNames(directory: string): string[];
  copyFromUri(sourceUri: string, path: string): void;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array): void;
  move(sourcePath: string, destinationPath: string): void;
  remove(path: string): void;
  removeDirectory(directory: string): void;
}
