import type { Operation } from '../../domain/operations';
import { completeInterruptedMove, readReplacedFile, replaceFile } from './fileReplacement';
import type { FileStorage } from './fileStorage';
import { FORMAT_VERSION, parseVersioned, stringifyVersioned } from './storedJson';

/** The only copy of the changes that the server has not accepted: one JSON line per save. */
export interface QueueFile {
  /** Rejects when the file exists and cannot be read, so that it is never taken for empty. */
  read(): Promise<Operation[]>;
  append(operations: readonly Operation[]): void;
  replace(operations: readonly Operation[]): void;
}

const escapeCharacter = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * The leading newline ends a truncated previous line. The line is ASCII, because iOS refuses to read
 * a whole file in which one append stopped inside a multi-byte character.
 */
function formatLine(operations: readonly Operation[]): string {
  return `\n${stringifyVersioned({ operations }).replace(/[\u0080-\uffff]/g, escapeCharacter)}`;
}

function parseLine(line: string): Operation[] {
  const content = parseVersioned<{ operations: Operation[] }>(line);
  // A truncated line belongs to a save that never returned.
  if (!content) return [];
  if (content.formatVersion !== FORMAT_VERSION) {
    throw new Error(`queue has formatVersion ${content.formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return content.operations;
}

export function createQueueFile(files: FileStorage, directory: string): QueueFile {
  const path = `${directory}/queue.jsonl`;
  return {
    async read() {
      const text = (await readReplacedFile(files, path)) ?? '';
      return text.split('\n').filter(Boolean).flatMap(parseLine);
    },
    append(operations) {
      completeInterruptedMove(files, path);
      files.appendText(path, formatLine(operations));
    },
    replace: (operations) => replaceFile(files, path, formatLine(operations)),
  };
}
