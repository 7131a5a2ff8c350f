import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createExpoDocumentPicker } from '../expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns the name, size and bytes of the picked file', async () => {
  const file = new File(Paths.cache, 'copy');
  file.write(Uint8Array.of(0xff, 0xfe, 0x41));
  const asset = { name: 'fuel.csv', uri: file.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const document = await createExpoDocumentPicker().pickDocument();

  expect(document).toMatchObject({ name: 'fuel.csv', byteCount: 3 });
  expect(await document?.readBytes()).toEqual(Uint8Array.of(0xff, 0xfe, 0x41));
});

it('leaves no copy outside the temporary directory', async () => {
  const file = new File(Paths.cache, 'second-copy');
  file.write('Date,Odometer');
  const asset = { name: 'fuel.csv', uri: file.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await createExpoDocumentPicker().pickDocument();

  expect(file.exists).toBe(false);
});

it('resolves to undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(createExpoDocumentPicker().pickDocument()).resolves.toBeUndefined();
});

it('offers files of every type', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await createExpoDocumentPicker().pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});
