import { i18n } from '@/i18n';

import { parseField } from './normalize';
import { readInteger, readNumber } from './number';
import { requirePositive } from './quantity';
import { type ParseResult, rejectInput, rejectWithMessage } from './result';

export const APERTURE_RANGE = { min: 0.7, max: 64 };

/** "f/", "f", or the "1:" engraved on lenses. */
const APERTURE_PREFIX = /^(?:[fƒ] ?[/:]?|1 ?:) ?/;
const ZOOM_RANGE = /\d ?(?:-|~|to) ?(?:[fƒ]\/?)?\d/;
const T_STOP = /^t ?\/? ?\d/;
const ISO_LABEL = /^(?:iso|asa)[ :-]*| ?(?:iso|asa)$/;
const THOUSANDS_SUFFIX = /^(\d+)(?:[.,](\d{1,3}))? ?k$/;

const rejectAperture = (): ParseResult<never> =>
  rejectWithMessage(i18n.t('parsing.invalidAperture', APERTURE_RANGE));

const readAperture = (text: string): ParseResult<number> => {
  if (T_STOP.test(text)) return rejectInput('tStop');
  if (ZOOM_RANGE.test(text)) return rejectInput('zoomAperture');

  const { min, max } = APERTURE_RANGE;
  const result = readNumber(text.replace(APERTURE_PREFIX, ''), 'invalidNumber');
  return result.ok && result.value >= min && result.value <= max
    ? result
    : rejectAperture();
};

/** Rewrites "12.8k" as "12800". */
const expandThousands = (text: string): string =>
  text.replace(
    THOUSANDS_SUFFIX,
    (_, integerPart: string, fractionPart: string = '') =>
      integerPart + fractionPart.padEnd(3, '0'),
  );

const readIso = (text: string): ParseResult<number> => {
  const result = readInteger(expandThousands(text.replace(ISO_LABEL, '')));
  return result.ok ? requirePositive(result) : rejectInput('invalidIso');
};

/** Parses an f-number from 0.7 to 64. */
export const parseAperture = (text: string): ParseResult<number> =>
  text.trim() ? parseField(text, readAperture) : rejectAperture();

/** Parses an ISO speed: an integer above 0. */
export const parseIso = (text: string): ParseResult<number> =>
  parseField(text, readIso);
