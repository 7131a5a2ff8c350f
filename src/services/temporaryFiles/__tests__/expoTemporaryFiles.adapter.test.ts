import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { createExpoSharing } from '../../sharing/expoSharing';
import { expoTemporaryFiles, moveToTemporaryDirectory } from '../expoTemporaryFiles';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file;
}

it('removes the last shared file', async () => {
  await createExpoSharing().shareTextFile({ fileName: 'a.csv', mimeType: 'text/csv', text: '1' });
  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  expect(sharedFile.exists).toBe(true);

  await expoTemporaryFiles.removeAll();

  expect(sharedFile.exists).toBe(false);
});

it('removes a moved file', async () => {
  const source = writeCacheFile('picked.csv');
  const movedFile = await moveToTemporaryDirectory(source.uri);

  await expoTemporaryFiles.removeAll();

  expect([source.exists, movedFile.exists]).toEqual([false, false]);
});

it('keeps the other files of the cache', async () => {
  const font = writeCacheFile('font.ttf');

  await expoTemporaryFiles.removeAll();

  expect(font.exists).toBe(true);
});

it('clears the images that were cached for display', async () => {
  jest.mocked(Image).clearDiskCache.mockClear();

  await expoTemporaryFiles.removeAll();

  expect(jest.mocked(Image).clearDiskCache.mock.calls).toHaveLength(1);
});
