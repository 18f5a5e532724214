import { parseField } from './normalize';
import { readGroupedNumber, readSignedValue } from './number';
import { readQuantity, requirePositive, type Unit } from './quantity';
import {
  acceptValue,
  type ErrorKey,
  type ParseResult,
  rejectInput,
} from './result';

const TIME_UNITS: readonly Unit[] = [
  { pattern: /^(?:h|hrs?|hours?)$/, factor: 3600, subunitFactor: 60 },
  { pattern: /^(?:m|mins?|minutes?|')$/, factor: 60, subunitFactor: 1 },
  { pattern: /^(?:s|secs?|seconds?|")$/, factor: 1 },
  { pattern: /^(?:ms|msecs?|milliseconds?)$/, factor: 0.001 },
];

const FRACTION =
  /^(\d+) ?\/ ?([\d ,.]+?)(?:th)? ?(?:(?:s|secs?|seconds?)\.?|")?$/;
/** Canon cameras display 0.5 s as 0"5. */
const QUOTE_AS_DECIMAL_POINT = /^(\d+)"(\d)$/;
const COLON_TIME = /^\d+ ?: ?\d/;
const BULB = /^(?:b|bulb)$/;

const readSeconds = (
  text: string,
  invalidKey: ErrorKey,
): ParseResult<number> => {
  if (BULB.test(text)) return rejectInput('bulb');
  if (COLON_TIME.test(text)) return rejectInput('ambiguousColon');

  const [, numeratorText, denominatorText] = FRACTION.exec(text) ?? [];
  if (denominatorText) {
    const denominator = readGroupedNumber(denominatorText, invalidKey);
    return denominator.ok && denominator.value > 0
      ? acceptValue(Number(numeratorText) / denominator.value)
      : rejectInput(invalidKey);
  }
  return readQuantity(text.replace(QUOTE_AS_DECIMAL_POINT, '$1.$2'), {
    unitSystems: [TIME_UNITS],
    defaultFactor: 1,
    invalidKey,
  });
};

const parseSeconds = (
  text: string,
  invalidKey: ErrorKey,
): ParseResult<number> =>
  parseField(text, (normalizedText) =>
    readSignedValue(normalizedText, (unsignedText) =>
      readSeconds(unsignedText, invalidKey),
    ),
  );

/** Parses an exposure time into seconds, above 0. A bare number is seconds. */
export const parseShutter = (text: string): ParseResult<number> =>
  requirePositive(parseSeconds(text, 'invalidShutter'));

/** Like `parseShutter`, but 0 is valid. */
export const parseDuration = (text: string): ParseResult<number> => {
  const result = parseSeconds(text, 'invalidDuration');
  return result.ok && result.value < 0 ? rejectInput('negative') : result;
};
