import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { ImportError, type ImportErrorCode } from '../importError';

const SIGNATURE_LENGTH = 64;

/** The first bytes, read as Latin-1, of the files that users pick in place of a CSV file. */
const BINARY_SIGNATURES: [RegExp, ImportErrorCode][] = [
  [/^PK\x03\x04[^]*(\[Content_Types]|_rels\/|docProps\/|xl\/|mimetype|Index\/)/, 'workbook'],
  [/^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^(PK\x03\x04|\x1f\x8b)/, 'archive'],
  [/^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|RIFF|SQLite format|[^]{4}ftyp)/, 'notCsv'],
];

/** U+FFFD marks bytes that did not decode, and U+0000 is UTF-16 without a byte order mark. */
const GARBLED_TEXT = /[\ufffd\0]/;

/** Decodes UTF-8, or UTF-16 with a byte order mark, by the WHATWG "decode" algorithm. */
export function decodeText(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const binaryType = BINARY_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (binaryType) throw new ImportError(binaryType[1]);

  const text = legacyHookDecode(bytes);
  if (GARBLED_TEXT.test(text)) throw new ImportError('undecodableText');
  return text;
}
