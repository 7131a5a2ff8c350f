import { createFakeFileStorage } from '../../../../dev/fakes/fakeFileStorage';
import { readReplacedFile } from '../fileReplacement';

test('the content of an interrupted move is readable while writes fail', async () => {
  const files = createFakeFileStorage();
  // A failure between the deletion and the rename leaves only the temporary file.
  files.writeText('table.json.tmp', 'new');
  files.nextFault = { afterWrites: 0, kind: 'error' };

  expect(await readReplacedFile(files, 'table.json')).toBe('new');
});
