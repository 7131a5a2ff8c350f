const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes the invisible marks that text copied from a right-to-left paragraph often carries. */
export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}
