import { i18n } from '@/i18n';

import { parseField } from './normalize';
import { convertDecimal, readGroupedNumber } from './number';
import { acceptValue, type ParseResult, rejectWithMessage } from './result';

export const FILTER_FACTOR_RANGE = { min: 2, max: 100_000 };

/** A bare number from this value up cannot be a mistyped stop count. */
const MIN_BARE_FACTOR = 64;
/** Up to here, makers also write stops or density after "ND": ND10, ND3. */
const MAX_AMBIGUOUS_LABEL = 30;
/** B+W writes 100 plus the stops: its ND 110 has 10 stops, not a factor of 110. */
const STOP_CODE_RANGE = { min: 101, max: 120 };
/** Filters are labelled 0.3 for each stop, although log₁₀ 2 is 0.301. */
const DENSITY_PER_STOP = 0.3;
/** ND1000 and ND32000 are rounded names for 2¹⁰ and 2¹⁵: 0.034 stops less. */
const NOMINAL_TOLERANCE_STOPS = 0.05;

const STOPS = /^(?:nd ?)?(\d+(?:[.,]\d*)?)[ -]?(?:stops?|ev)(?: nd)?$/;
const DENSITY = /^(?:nd|od)[ -]?(\d?[.,]\d\d?)$|^(\d?[.,]\d\d?) ?(?:nd|od)$/;
const MULTIPLIER = /^(?:nd[ -]?)?(?:x ?(\d[\d ,.]*)|(\d[\d ,.]*?) ?x)$/;
const LABEL = /^nd[ -]?(\d[\d ,.]*)$/;
const THOUSANDS_SUFFIX = /(\d)k$/;

const rejectFilter = (): ParseResult<never> =>
  rejectWithMessage(i18n.t('calculators.errors.invalidFilter'));

const readNumberAs = (
  text: string,
  convertToStops: (value: number) => ParseResult<number>,
): ParseResult<number> => {
  const result = readGroupedNumber(text, 'invalidNumber');
  return result.ok ? convertToStops(result.value) : rejectFilter();
};

const convertFactor = (factor: number): ParseResult<number> => {
  if (factor < FILTER_FACTOR_RANGE.min || factor > FILTER_FACTOR_RANGE.max) {
    return rejectFilter();
  }
  const stops = Math.log2(factor);
  const wholeStops = Math.round(stops);
  const isNominal = Math.abs(stops - wholeStops) < NOMINAL_TOLERANCE_STOPS;
  return acceptValue(isNominal ? wholeStops : stops);
};

const isAmbiguousLabel = (label: number): boolean => {
  if (label >= STOP_CODE_RANGE.min) return label <= STOP_CODE_RANGE.max;
  const isPowerOfTwo = Number.isInteger(Math.log2(label));
  return label > 0 && label <= MAX_AMBIGUOUS_LABEL && !isPowerOfTwo;
};

const convertLabel = (label: number): ParseResult<number> =>
  isAmbiguousLabel(label)
    ? rejectWithMessage(i18n.t('calculators.errors.ambiguousFilter', { label }))
    : convertFactor(label);

const convertBareNumber = (value: number): ParseResult<number> =>
  value >= MIN_BARE_FACTOR ? convertLabel(value) : acceptValue(value);

const readFilter = (text: string): ParseResult<number> => {
  const matchNumber = (pattern: RegExp) =>
    pattern.exec(text)?.slice(1).join('');

  const stopsText = matchNumber(STOPS);
  if (stopsText) return acceptValue(convertDecimal(stopsText));

  const densityText = matchNumber(DENSITY);
  if (densityText) {
    return acceptValue(convertDecimal(densityText) / DENSITY_PER_STOP);
  }
  const factorText = matchNumber(MULTIPLIER);
  if (factorText) return readNumberAs(factorText, convertFactor);

  const labelText = matchNumber(LABEL);
  return labelText
    ? readNumberAs(labelText, convertLabel)
    : readNumberAs(text, convertBareNumber);
};

const readFilterStack = (text: string): ParseResult<number> => {
  let totalStops = 0;
  for (const part of text.split('+').filter(Boolean)) {
    const result = readFilter(part.trim().replace(THOUSANDS_SUFFIX, '$1,000'));
    if (!result.ok) return result;
    totalStops += result.value;
  }
  return acceptValue(totalStops);
};

/** Parses "10", "ND1000", "1000x", "ND 3.0" or "ND8 + ND64" into stops. */
export const parseFilterStops = (text: string): ParseResult<number> =>
  parseField(text, readFilterStack);
