/**
 * Reduces text to lower-case words without accents or punctuation, with "saint" spelled "st", so that
 * "Saint Thomas", "St. Thomas" and " st  thomas" compare equal.
 */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}
