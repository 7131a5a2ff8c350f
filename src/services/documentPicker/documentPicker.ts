export interface PickedDocument {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves to `undefined` if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}
