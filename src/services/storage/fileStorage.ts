/**
 * Text files in the app's private directory. Paths are relative and use `/`. Writes are synchronous
 * and not atomic: a crash or a full disk can leave any prefix of `text`.
 */
export interface FileStorage {
  exists(path: string): boolean;
  /** Rejects when the file is missing or unreadable. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): void;
  /** Creates the file when it is missing. */
  appendText(path: string, text: string): void;
  /** Deletes `destinationPath`, then renames `sourcePath`. A crash can fall between the two. */
  moveFile(sourcePath: string, destinationPath: string): void;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): void;
  /** Creates missing parents too. Does nothing when the directory exists. */
  createDirectory(path: string): void;
  /** Deletes the contents too. Does nothing when the directory is missing. */
  deleteDirectory(path: string): void;
}
