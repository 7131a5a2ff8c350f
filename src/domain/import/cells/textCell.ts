/** Joins the parts that exist, one on each line, without repeating a part. */
export function joinLines(...parts: (string | undefined)[]): string | undefined {
  return [...new Set(parts.filter(Boolean))].join('\n') || undefined;
}

/** Counts code points, as the server does. */
export function isWithinLength(text: string, { maxLength }: { maxLength: number }): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}
