export const LEFT_TO_RIGHT_ISOLATE = '\u2066';
export const FIRST_STRONG_ISOLATE = '\u2068';
export const POP_ISOLATE = '\u2069';
export const RIGHT_TO_LEFT_MARK = '\u200f';

const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes the invisible marks that text copied from a right-to-left paragraph often carries. */
export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}
