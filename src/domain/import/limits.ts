import { ImportError } from './importError';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_LINE_COUNT = 250_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_VEHICLE_COUNT = 200;

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) throw new ImportError('fileTooLarge');
}
