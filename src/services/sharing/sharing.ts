export interface SharedTextFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface SharedPdf {
  fileName: string;
  /** A complete HTML document, printed on A4 pages. */
  html: string;
}

/**
 * Hands a file to the system's share sheet. A call resolves when the sheet closes, whether or not
 * the user sent the file, and rejects if the file cannot be written or the sheet cannot open.
 */
export interface Sharing {
  shareTextFile(file: SharedTextFile): Promise<void>;
  sharePdf(document: SharedPdf): Promise<void>;
}
