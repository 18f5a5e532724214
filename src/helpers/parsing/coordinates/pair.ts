import {
  acceptValue,
  type ErrorKey,
  type ParseResult,
  rejectInput,
} from '../result';
import { type Axis, matchCoordinate, resolveCoordinate } from './axis';
import { normalizeNotation } from './notation';
import { hasAmbiguousSecondLetter } from './second-letter';
import { findSplits, isPlausibleSplit, type Split } from './split';

export type Coordinates = Record<Axis, number>;

/** Notations whose digits must never be read as degrees. */
const REJECTED_FORMATS: readonly [RegExp, ErrorKey][] = [
  [/^[+-]?\d+,\d+$/, 'ambiguousComma'],
  // KML has longitude, latitude, altitude; GPS loggers put latitude first.
  [/^[\d.+-]+,[\d.+-]+,[\d.+-]+$/, 'threeNumbers'],
  [/^(?=.*\.)[+-]?[\d.]+(?:(?:[,;] ?| )[+-]?[\d.]+){2} ?m?$/, 'threeNumbers'],
  [/^(?:\/{3})?[^\d ./]+\.[^\d ./]+\.[^\d ./]+$/, 'what3words'],
  [/(?:^| )[2-9cfghjmpqrvwx]{4,8}\+[2-9cfghjmpqrvwx]{2,3}\b/, 'plusCode'],
  [/^(?:mgrs:? )?\d\d? ?[c-x] ?[a-z]{2} ?\d{2,5} ?\d{2,5}$/, 'mgrs'],
  [/\butm\b|\b\d\d? ?[c-x],? \d{6}\D.{0,10}\d{6}/, 'utm'],
];

/** GeoJSON arrays put longitude first; other arrays put latitude first. */
const ARRAY_NOTATION = /\[[^[\]]+\]/;

const resolveSplit = (
  text: string,
  { first, second }: Split,
): ParseResult<Coordinates> => {
  if (first.axis && first.axis === second.axis) return rejectInput('sameAxis');

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const latToken = isLongitudeFirst ? second : first;
  const lonToken = isLongitudeFirst ? first : second;
  const lat = resolveCoordinate(latToken, 'lat');
  const lon = resolveCoordinate(lonToken, 'lon');
  if (!lat.ok) {
    const isValidWhenSwapped =
      resolveCoordinate(first, 'lon').ok && resolveCoordinate(second, 'lat').ok;
    return isValidWhenSwapped ? rejectInput('swappedCoordinates') : lat;
  }
  if (hasAmbiguousSecondLetter(text, latToken, lonToken)) {
    return rejectInput('ambiguousSecondLetter');
  }
  return lon.ok ? acceptValue({ lat: lat.value, lon: lon.value }) : lon;
};

/** Parses a written latitude and longitude that have exactly one reading. */
export const parsePair = (text: string): ParseResult<Coordinates> => {
  const notation = normalizeNotation(text);
  const [, errorKey] =
    REJECTED_FORMATS.find(([pattern]) => pattern.test(notation)) ?? [];
  if (errorKey) return rejectInput(errorKey);

  const splits = findSplits(notation);
  const [split, alternativeSplit] = splits.filter(isPlausibleSplit);
  if (split && !alternativeSplit) {
    return ARRAY_NOTATION.test(text) && !split.first.axis
      ? rejectInput('ambiguousOrder')
      : resolveSplit(text, split);
  }
  if (matchCoordinate(notation)) return rejectInput('singleCoordinate');
  return rejectInput(
    splits.length > 0 ? 'ambiguousSplit' : 'invalidCoordinates',
  );
};
