const WORD_JOINER = '\u2060';

/** Keeps a name such as "UTF-8" on one line. */
export function preventHyphenBreak(text: string): string {
  return text.replace(/-(?=\d)/g, `-${WORD_JOINER}`);
}
