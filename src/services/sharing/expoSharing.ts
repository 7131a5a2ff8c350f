import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { openTemporaryDirectory } from '../temporaryFiles/expoTemporaryFiles';
import type { Sharing } from './sharing';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
/** In points. iOS takes margins from this option, and Android from the document's `@page` rule. */
const PAGE_MARGINS = { top: 45, bottom: 45, left: 40, right: 40 };
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

/**
 * Removes the previously shared file and returns the location of the next one. A file outlives its
 * share sheet because on Android the receiving app reads it after the sheet has closed.
 */
function prepareSharedFile(fileName: string): File {
  const directory = openTemporaryDirectory('shared');
  directory.list().forEach((file) => file.delete());
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export function createExpoSharing(): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const file = prepareSharedFile(fileName);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html }) {
      const printed = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS, margins: PAGE_MARGINS });
      const file = prepareSharedFile(fileName);
      await new File(printed.uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
