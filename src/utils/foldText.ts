const TURKISH_I_VARIANTS = /[İIı]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower-cases `text` and removes diacritics, with `İ`, `I`, `ı` and `i` all equal. */
export function foldText(text: string): string {
  return text
    .replace(TURKISH_I_VARIANTS, 'i')
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether `text` contains every word of `query`, after folding both. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(' ')
    .every((word) => foldedText.includes(word));
}
