import { getDocumentAsync } from 'expo-document-picker';

import { moveToTemporaryDirectory } from '../temporaryFiles/expoTemporaryFiles';
import type { DocumentPicker } from './documentPicker';

export function createExpoDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // File providers report many MIME types for CSV, so a type filter would hide valid files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return undefined;

      const file = await moveToTemporaryDirectory(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
