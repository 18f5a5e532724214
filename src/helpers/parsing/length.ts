import {
  METRES_PER_FOOT,
  METRES_PER_INCH,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
  METRES_PER_YARD,
} from '@/helpers/units';
import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';

import { normalizeText, parseField } from './normalize';
import { readSignedValue, removeSeparators } from './number';
import { readQuantity, requirePositive, type Unit } from './quantity';
import {
  acceptValue,
  type ParseResult,
  rejectInput,
  rejectWithMessage,
} from './result';

const METRIC_UNITS: readonly Unit[] = [
  { pattern: /^(?:mm|millimet(?:re|er)s?)$/, factor: 0.001 },
  { pattern: /^(?:cm|centimet(?:re|er)s?)$/, factor: 0.01 },
  { pattern: /^(?:m|met(?:re|er)s?)$/, factor: 1 },
  { pattern: /^(?:km|kilomet(?:re|er))s?$/, factor: METRES_PER_KILOMETRE },
];

const IMPERIAL_UNITS: readonly Unit[] = [
  { pattern: /^(?:in|inch|inches|")$/, factor: METRES_PER_INCH },
  {
    pattern: /^(?:ft|foot|feet|')$/,
    factor: METRES_PER_FOOT,
    subunitFactor: METRES_PER_INCH,
  },
  { pattern: /^(?:yd|yard)s?$/, factor: METRES_PER_YARD },
  { pattern: /^(?:mi|miles?)$/, factor: METRES_PER_MILE },
];

const INFINITY = /^(?:∞|inf|infinity)$/;
/** "2.962 m" is how much of Europe writes a summit of 2962 m. */
const POINT_GROUPED_HEIGHT = /^([1-9]\d?\.\d{3}) ?(?:m|met\w+|ft|feet)?$/;

const readMetres = (text: string, units: Units): ParseResult<number> =>
  readSignedValue(text, (unsignedText) =>
    readQuantity(unsignedText, {
      unitSystems: [METRIC_UNITS, IMPERIAL_UNITS],
      defaultFactor: units === 'imperial' ? METRES_PER_FOOT : 1,
      invalidKey: 'invalidLength',
    }),
  );

/** Parses a length into metres, above 0. A bare number is m or ft, by `units`. */
export const parseDistance = (
  text: string,
  units: Units,
): ParseResult<number> =>
  parseField(text, (normalizedText) =>
    INFINITY.test(normalizedText)
      ? rejectInput('infiniteDistance')
      : requirePositive(readMetres(normalizedText, units)),
  );

/** Like `parseDistance`, but "∞", "inf" and "infinity" are valid. */
export const parseDistanceOrInfinity = (
  text: string,
  units: Units,
): ParseResult<number> =>
  INFINITY.test(normalizeText(text).toLowerCase())
    ? acceptValue(Infinity)
    : parseDistance(text, units);

/** Like `parseDistance`, but 0 and negative values are valid. */
export const parseHeight = (text: string, units: Units): ParseResult<number> =>
  parseField(text, (normalizedText) => {
    const [, ambiguousText] = POINT_GROUPED_HEIGHT.exec(normalizedText) ?? [];
    return ambiguousText
      ? rejectWithMessage(
          i18n.t('parsing.ambiguousNumber', {
            thousands: removeSeparators(ambiguousText),
            decimal: Number(ambiguousText).toFixed(2),
          }),
        )
      : readMetres(normalizedText, units);
  });
