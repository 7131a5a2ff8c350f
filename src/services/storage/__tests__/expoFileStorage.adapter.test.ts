import { createExpoFileStorage } from '../expoFileStorage';

const mockExistingUris = new Set<string>();
const mockCall = jest.fn<unknown, unknown[]>();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    text = () => mockCall('text', this.uri);
    write = (...parameters: unknown[]) => mockCall('write', this.uri, ...parameters);
    moveSync = (destination: Entry, options: unknown) =>
      mockCall('moveSync', this.uri, destination.uri, options);
    create = (options: unknown) => mockCall('create', this.uri, options);
    delete = () => mockCall('delete', this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents' } };
});

const files = createExpoFileStorage();

beforeEach(() => {
  mockExistingUris.clear();
  mockCall.mockReset();
});

test('reads from the documents directory', async () => {
  mockCall.mockReturnValue(Promise.resolve('text'));

  expect(await files.readText('a.json')).toBe('text');
  expect(mockCall).toHaveBeenCalledWith('text', 'documents/a.json');
});

test('writes without the append option', () => {
  files.writeText('a.json', 'text');

  expect(mockCall).toHaveBeenCalledWith('write', 'documents/a.json', 'text');
});

test('appends with the append option', () => {
  files.appendText('a.json', 'text');

  expect(mockCall).toHaveBeenCalledWith('write', 'documents/a.json', 'text', { append: true });
});

test('propagates a failed write', () => {
  mockCall.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  expect(() => files.appendText('a.json', 'text')).toThrow('ENOSPC');
});

test('moves synchronously over the destination', () => {
  files.moveFile('a', 'b');

  expect(mockCall).toHaveBeenCalledWith('moveSync', 'documents/a', 'documents/b', {
    overwrite: true,
  });
});

test('creates a directory with its parents, even if it exists', () => {
  files.createDirectory('users/1');

  expect(mockCall).toHaveBeenCalledWith('create', 'documents/users/1', {
    intermediates: true,
    idempotent: true,
  });
});

test.each(['deleteFile', 'deleteDirectory'] as const)('%s skips a missing path', (method) => {
  mockExistingUris.add('documents/present');

  files[method]('missing');
  files[method]('present');

  expect(mockCall.mock.calls).toEqual([['delete', 'documents/present']]);
});
