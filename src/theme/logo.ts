/** An open gauge arc around a check mark, in a square of `size`. */
export const LOGO = {
  size: 100,
  cornerRadius: 24,
  strokeWidth: 7.5,
  path: 'M27.7 73.1A30 30 0 1 1 72.3 73.1M38.5 53.5L47.5 62.5L63.5 42.5',
} as const;
