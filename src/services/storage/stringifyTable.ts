import type { RecordTable, SyncRecord } from '../../domain/recordTable';
import { FORMAT_VERSION } from './storedJson';

const RECORDS_PER_FRAGMENT = 500;
/** About 2,000 records, which take a third of a frame to serialize without a JIT compiler. */
const CHARACTERS_PER_TASK = 500_000;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

function* generateArrayFragments(records: readonly SyncRecord[]): Generator<string> {
  yield '[';
  for (let start = 0; start < records.length; start += RECORDS_PER_FRAGMENT) {
    if (start > 0) yield ',';
    yield JSON.stringify(records.slice(start, start + RECORDS_PER_FRAGMENT)).slice(1, -1);
  }
  yield ']';
}

function* generateTableFragments(cursor: string, table: RecordTable): Generator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},"cursor":${JSON.stringify(cursor)},"content":{"groups":{`;
  for (const [index, [groupKey, records]] of Object.entries(table.groups).entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(groupKey)}:`;
    yield* generateArrayFragments(records);
  }
  yield '},"tombstones":';
  yield* generateArrayFragments(table.tombstones);
  yield '}}';
}

/**
 * Resolves to the text of `stringifyVersioned({ cursor, content: table })`. A large table is
 * serialized over several tasks, so that touches and rendering can run between them.
 */
export async function stringifyTable(cursor: string, table: RecordTable): Promise<string> {
  let text = '';
  let lengthAtLastYield = 0;
  for (const fragment of generateTableFragments(cursor, table)) {
    text += fragment;
    if (text.length - lengthAtLastYield >= CHARACTERS_PER_TASK) {
      lengthAtLastYield = text.length;
      await yieldToEventLoop();
    }
  }
  return text;
}
