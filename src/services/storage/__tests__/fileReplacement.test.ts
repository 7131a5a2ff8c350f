import { createFakeFileStorage } from '../../../../dev/fakes/fakeFileStorage';
import { readReplacedFile, replaceFile } from '../fileReplacement';

/** Leaves only the temporary file, as a failure between the deletion and the rename does. */
function createInterruptedMove() {
  const files = createFakeFileStorage();
  replaceFile(files, 'table.json', 'old');
  files.nextFault = { afterWrites: 2, kind: 'error' };
  expect(() => replaceFile(files, 'table.json', 'new')).toThrow();
  return files;
}

it('reads the content of an interrupted move while writes fail', async () => {
  const files = createInterruptedMove();
  files.nextFault = { afterWrites: 0, kind: 'error' };

  expect(await readReplacedFile(files, 'table.json')).toBe('new');
});
