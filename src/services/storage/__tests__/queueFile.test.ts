import { createFakeFileStorage } from '../../../../dev/fakes/fakeFileStorage';
import { buildVehicle } from '../../../../test/builders';
import type { Operation } from '../../../domain/operations';
import { createQueueFile } from '../queueFile';

const PATH = 'user/queue.jsonl';

function buildOperation(id: string, nickname = 'Corolla'): Operation {
  return { id, table: 'vehicles', record: buildVehicle({ nickname }) };
}

function createQueue() {
  const files = createFakeFileStorage();
  const queue = createQueueFile(files, 'user');
  const readIds = async () => (await queue.read()).map(({ id }) => id);
  return { files, queue, readIds };
}

test('reads a missing file as an empty queue', async () => {
  expect(await createQueue().queue.read()).toEqual([]);
});

test('writes the operations of one save on one line', () => {
  const { files, queue } = createQueue();

  queue.append([buildOperation('1'), buildOperation('2')]);

  expect(files.contents.get(PATH)?.trim().split('\n')).toHaveLength(1);
});

test('ignores a truncated line and keeps the lines around it', async () => {
  const { files, queue, readIds } = createQueue();
  queue.append([buildOperation('1')]);
  files.nextFault = { kind: 'error', afterWrites: 0 };
  expect(() => queue.append([buildOperation('2'), buildOperation('3')])).toThrow();

  queue.append([buildOperation('4')]);

  expect(await readIds()).toEqual(['1', '4']);
});

test('stores any text as ASCII and reads it back unchanged', async () => {
  const { files, queue } = createQueue();
  const operation = buildOperation('1', 'سيارتي 🚗\n\u2028');

  queue.append([operation]);

  expect(files.contents.get(PATH)).toMatch(/^\n[ -~]+$/);
  expect(await queue.read()).toEqual([operation]);
});

test('rejects when the file exists and cannot be read', async () => {
  const { files, queue } = createQueue();
  queue.append([buildOperation('1')]);
  files.unreadablePaths.add(PATH);

  await expect(queue.read()).rejects.toThrow('unreadable');
});

test('rejects a line from a later format version', async () => {
  const { files, queue } = createQueue();
  files.contents.set(PATH, '\n{"formatVersion":2,"operations":[]}');

  await expect(queue.read()).rejects.toThrow('queue has formatVersion 2, expected 1');
});

test.each([
  { step: 'the temporary write', afterWrites: 0, expected: ['1'] },
  { step: 'the deletion of the old file', afterWrites: 1, expected: ['1'] },
  { step: 'the rename', afterWrites: 2, expected: ['2'] },
])('holds one whole queue after a crash in $step', async ({ afterWrites, expected }) => {
  const { files, queue, readIds } = createQueue();
  queue.append([buildOperation('1')]);
  files.nextFault = { kind: 'crash', afterWrites };

  expect(() => queue.replace([buildOperation('2')])).toThrow();
  files.hasCrashed = false;

  expect(await readIds()).toEqual(expected);
});

test('keeps earlier operations when a save follows a failed rename', async () => {
  const { files, queue, readIds } = createQueue();
  files.nextFault = { kind: 'error', afterWrites: 2 };
  expect(() => queue.replace([buildOperation('1')])).toThrow();

  queue.append([buildOperation('2')]);

  expect(await readIds()).toEqual(['1', '2']);
});

test('deletes the partial temporary file on a full disk', () => {
  const { files, queue } = createQueue();
  queue.append([buildOperation('1')]);
  files.isDiskFull = true;

  expect(() => queue.replace([])).toThrow('no space');

  expect([...files.contents.keys()]).toEqual([PATH]);
});
