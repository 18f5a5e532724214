// The rules of each text field in the place form.
import type { Observer } from '@/astronomy';
import { i18n } from '@/i18n';
import { MAX_PLACE_NAME_LENGTH, type Place } from '@/types/location';
import type { Units } from '@/types/settings';

import { formatElevation } from '../format';
import { parseCoordinates, parseHeight, type ParseResult } from '../parsing';
import { acceptValue, rejectWithMessage } from '../parsing/result';
import { METRES_PER_FOOT } from '../units';

/** About 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;

// Just beyond the shore of the Dead Sea and the summit of Everest.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** Returns the first of "Place 1", "Place 2", … that is not in use. */
export const createDefaultName = (places: Place[]): string => {
  const usedNames = new Set(places.map(({ name }) => name));
  for (let number = 1; ; number += 1) {
    const name = i18n.t('locations.form.defaultName', { number });
    if (!usedNames.has(name)) return name;
  }
};

export const parseNameField = (
  text: string,
  defaultName: string,
): ParseResult<string> => {
  const name = text.replace(/\s+/g, ' ').trim() || defaultName;
  return name.length > MAX_PLACE_NAME_LENGTH
    ? rejectWithMessage(
        i18n.t('parsing.tooLong', { maxLength: MAX_PLACE_NAME_LENGTH }),
      )
    : acceptValue(name);
};

/** "38.73, -109.59" */
export const formatCoordinatesField = ({ lat, lon }: Observer): string =>
  [lat, lon]
    .map((angleDeg) => Number(angleDeg.toFixed(COORDINATE_DIGIT_COUNT)))
    .join(', ');

/** While `text` still shows `stored`, returns that value without rounding. */
export const parseCoordinatesField = (
  text: string,
  stored: Observer | null,
): ParseResult<Observer> =>
  stored && text === formatCoordinatesField(stored)
    ? acceptValue({ lat: stored.lat, lon: stored.lon })
    : parseCoordinates(text);

/** Whole metres or feet, without the unit. */
export const formatElevationField = (
  elevationM: number | null,
  units: Units,
): string => {
  if (elevationM === null) return '';
  const unitLengthM = units === 'imperial' ? METRES_PER_FOOT : 1;
  return String(Math.round(elevationM / unitLengthM));
};

/** While `text` still shows `storedM`, returns that value without rounding. */
export const parseElevationField = (
  text: string,
  storedM: number | null,
  units: Units,
): ParseResult<number | null> => {
  if (text === formatElevationField(storedM, units))
    return acceptValue(storedM);
  if (text.trim() === '') return acceptValue(null);

  const result = parseHeight(text, units);
  const isOutOfRange =
    result.ok &&
    (Math.round(result.value) < MIN_ELEVATION_M ||
      Math.round(result.value) > MAX_ELEVATION_M);
  if (!isOutOfRange) return result;
  return rejectWithMessage(
    i18n.t('locations.form.elevationOutOfRange', {
      min: formatElevation(MIN_ELEVATION_M, units),
      max: formatElevation(MAX_ELEVATION_M, units),
    }),
  );
};
