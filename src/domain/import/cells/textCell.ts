/** Joins the parts that exist, one on each line, without repeating a part. */
export function joinLines(...parts: (string | undefined)[]): string | undefined {
  return [...new Set(parts.filter(Boolean))].join('\n') || undefined;
}

/** White space as the server defines it, which includes U+0085. */
export function isBlank(text: string): boolean {
  return !/[^\s\u0085]/.test(text);
}

/** Counts code points, as the server does. */
export function isWithinLength(text: string, { maxLength }: { maxLength: number }): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}
