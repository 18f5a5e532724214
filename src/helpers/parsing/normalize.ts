import { i18n } from '@/i18n';

import { type ParseResult, rejectInput, rejectWithMessage } from './result';

/** Also keeps every number, product and quotient in a field finite. */
const MAX_FIELD_LENGTH = 100;

const INVISIBLE_MARKS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** The last hexadecimal digit of each code point is the digit's value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Maps typographic and locale variants of a character to one spelling. */
export const normalizeText = (text: string): string =>
  text
    .replace(INVISIBLE_MARKS, '')
    .replace(FULL_WIDTH_CHARACTERS, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u060c\u3001]/g, ',') // Arabic and ideographic commas
    .replace(/[\u2010-\u2015\u2212]/g, '-') // Dashes and the minus sign
    .replace(/[\u2044\u2215]/g, '/') // Fraction and division slashes
    .replace(/[\u00b5\u03bc]/g, 'u') // Micro sign and Greek mu
    .replace(/×/g, 'x')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′ʹʼ´`]/g, "'")
    .replace(/[“”„″ʺ]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Rejects an empty or overlong `text`; otherwise passes it to `readValue`,
 * normalized and in lower case. Every `read…` function expects text in that form.
 */
export const parseField = (
  text: string,
  readValue: (normalizedText: string) => ParseResult<number>,
): ParseResult<number> => {
  if (text.length > MAX_FIELD_LENGTH) {
    return rejectWithMessage(
      i18n.t('parsing.tooLong', { maxLength: MAX_FIELD_LENGTH }),
    );
  }
  const normalizedText = normalizeText(text).toLowerCase();
  return normalizedText ? readValue(normalizedText) : rejectInput('empty');
};
