import type { DocumentPicker } from '../../src/services/documentPicker/documentPicker';

export interface FakeDocument {
  name: string;
  /** Text, which is encoded as UTF-8, or raw bytes. */
  content: string | number[];
  /** Overrides the reported size. */
  byteCount?: number;
  shouldFailToRead?: boolean;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** The document that the user picks. `undefined` cancels the picker. */
  nextDocument: FakeDocument | undefined;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const fake: FakeDocumentPicker = {
    nextDocument: undefined,
    pickDocument() {
      if (!fake.nextDocument) return Promise.resolve(undefined);

      const { name, content, byteCount, shouldFailToRead } = fake.nextDocument;
      const bytes =
        typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content);
      return Promise.resolve({
        name,
        byteCount: byteCount ?? bytes.length,
        readBytes: () =>
          shouldFailToRead
            ? Promise.reject(new Error('FakeDocumentPicker: shouldFailToRead is true'))
            : Promise.resolve(bytes),
      });
    },
  };
  return fake;
}
