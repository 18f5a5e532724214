import { i18n } from '@/i18n';

import { normalizeText, parseField } from './normalize';
import {
  acceptValue,
  type ErrorKey,
  type ParseResult,
  rejectInput,
  rejectWithMessage,
} from './result';

export const SIGN = /^([+-]) ?/;
/** A trailing separator is valid, so "2." shows no error on the way to "2.8". */
const DECIMAL = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ ,.'])\d{3}(?:\1\d{3})*$/;
const GROUPED_DECIMAL =
  /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** "1,234" and "1.200", but not "23.976": only a final 0 makes a point suspect. */
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}(?:,\d{3}|\.\d\d0)$/;
const NUMBER_WITH_SUFFIX = /^(.*\d[.,]?) ?([^\d ,.]\D*)$/;
const NON_DIGITS = /\D/g;

export const removeSeparators = (text: string): string =>
  text.replace(NON_DIGITS, '');

/** Converts digits with an optional decimal comma or point and no grouping. */
export const convertDecimal = (text: string): number =>
  Number(text.replace(',', '.'));

/** Subtracts from 0 because unary minus would return −0. */
export const negateValue = (value: number): number => 0 - value;

/** Reads an unsigned number; rejects any other text with `invalidKey`. */
export const readNumber = (
  text: string,
  invalidKey: ErrorKey,
): ParseResult<number> => {
  if (THOUSANDS_OR_DECIMAL.test(text)) {
    return rejectWithMessage(
      i18n.t('parsing.ambiguousNumber', {
        thousands: removeSeparators(text),
        decimal: convertDecimal(text),
      }),
    );
  }
  if (DECIMAL.test(text)) return acceptValue(convertDecimal(text));

  const [, integerPart, , fractionPart = ''] = GROUPED_DECIMAL.exec(text) ?? [];
  return integerPart
    ? acceptValue(Number(`${removeSeparators(integerPart)}.${fractionPart}`))
    : rejectInput(invalidKey);
};

/** Like `readNumber`, for values where "1,200" and "1.200" can only be 1200. */
export const readGroupedNumber = (
  text: string,
  invalidKey: ErrorKey,
): ParseResult<number> =>
  readNumber(
    GROUPED_INTEGER.test(text) ? removeSeparators(text) : text,
    invalidKey,
  );

export const readInteger = (text: string): ParseResult<number> => {
  const result = readGroupedNumber(text, 'invalidInteger');
  return result.ok && !Number.isInteger(result.value)
    ? rejectInput('invalidInteger')
    : result;
};

/** Applies the leading sign of `text` to what `readMagnitude` reads after it. */
export const readSignedValue = (
  text: string,
  readMagnitude: (unsignedText: string) => ParseResult<number>,
): ParseResult<number> => {
  const result = readMagnitude(text.replace(SIGN, ''));
  return result.ok && text.startsWith('-')
    ? acceptValue(negateValue(result.value))
    : result;
};

const parseSuffixedValue = (
  text: string,
  unitSuffixes: readonly string[],
  readMagnitude: (unsignedText: string) => ParseResult<number>,
): ParseResult<number> =>
  parseField(text, (normalizedText) => {
    const [, numberText = normalizedText, suffix] =
      NUMBER_WITH_SUFFIX.exec(normalizedText) ?? [];
    const result = readSignedValue(numberText, readMagnitude);
    const isSuffixValid =
      !suffix ||
      unitSuffixes.some((unit) => normalizeText(unit).toLowerCase() === suffix);
    if (!result.ok || isSuffixValid) return result;

    const [unit] = unitSuffixes;
    return unit
      ? rejectWithMessage(i18n.t('parsing.unknownUnit', { unit }))
      : rejectInput('unexpectedUnit');
  });

/**
 * Parses a signed decimal. `unitSuffixes` are the spellings of the field's unit,
 * matched in any case; the error for another unit names the first.
 */
export const parseNumber = (
  text: string,
  unitSuffixes: readonly string[] = [],
): ParseResult<number> =>
  parseSuffixedValue(text, unitSuffixes, (unsignedText) =>
    readNumber(unsignedText, 'invalidNumber'),
  );

/** Parses a signed integer, with `unitSuffixes` as in `parseNumber`. */
export const parseInteger = (
  text: string,
  unitSuffixes: readonly string[] = [],
): ParseResult<number> => parseSuffixedValue(text, unitSuffixes, readInteger);
