import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExpoSharing } from '../expoSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'Sijil.csv', mimeType: 'text/csv', text: '\ufeffسجل,1' };

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('shares the text as a file with its name and type', async () => {
  await createExpoSharing().shareTextFile({ ...CSV_FILE, text: 'سجل,1' });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Sijil\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getSharedFile().text()).toBe('سجل,1');
});

it('keeps a name with path separators inside its directory', async () => {
  await createExpoSharing().shareTextFile({ ...CSV_FILE, fileName: 'a/../b.csv' });

  expect(getSharedFile().uri).toMatch(/\/shared\/a-\.\.-b\.csv$/);
});

it('removes the previously shared file', async () => {
  const sharing = createExpoSharing();
  await sharing.shareTextFile(CSV_FILE);

  await sharing.shareTextFile({ ...CSV_FILE, fileName: 'Next.csv' });

  expect(
    getSharedFile()
      .parentDirectory.list()
      .map(({ name }) => name),
  ).toEqual(['Next.csv']);
});

it('prints HTML on A4 pages and shares the PDF under its name', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  await createExpoSharing().sharePdf({ fileName: 'History.pdf', html: '<p>Oil</p>' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Oil</p>',
    width: 595,
    height: 842,
    margins: { top: 45, bottom: 45, left: 40, right: 40 },
  });
  expect(getSharedFile().name).toBe('History.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

it('rejects when the share sheet cannot open', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error('Another share request is being processed'));

  await expect(createExpoSharing().shareTextFile(CSV_FILE)).rejects.toThrow(
    'Another share request',
  );
});

it("replaces brackets, which Android's URI parser refuses", async () => {
  await createExpoSharing().shareTextFile({ ...CSV_FILE, fileName: 'Camry[old].csv' });

  expect(getSharedFile().name).toBe('Camry-old-.csv');
});
