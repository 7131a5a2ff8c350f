import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../src/services/documentPicker/documentPicker';
import type { Sharing } from '../src/services/sharing/sharing';
import type { FakeDocumentPicker } from './fakes/fakeDocumentPicker';
import type { FakeSharing } from './fakes/fakeSharing';

/** Opens the browser's file chooser, unless a test has set the fake's next document. */
export function createBrowserDocumentPicker(fake: FakeDocumentPicker): DocumentPicker {
  return {
    async pickDocument() {
      if (fake.nextDocument) return fake.pickDocument();
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return undefined;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, byteCount: file.size, readBytes };
    },
  };
}

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would share. A PDF arrives as the HTML that it is printed from. */
export function createBrowserSharing(fake: FakeSharing): Sharing {
  return {
    async shareTextFile(file) {
      await fake.shareTextFile(file);
      downloadText(file.fileName, file.text);
    },
    async sharePdf(pdf) {
      await fake.sharePdf(pdf);
      downloadText(`${pdf.fileName}.html`, pdf.html);
    },
  };
}
