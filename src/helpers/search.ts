const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s_/-]+/g;

/** Removes case, accents and differences in word separators. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .toLowerCase();
