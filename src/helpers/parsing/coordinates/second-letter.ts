import { countSecondLetters } from '../angle';
import { normalizeText } from '../normalize';
import type { CoordinateToken } from './axis';

/**
 * Returns true if the "s" that ends a latitude such as "24d30m36s" could mean
 * seconds or south. `lat` and `lon` are the tokens that were read from `text`.
 */
export const hasAmbiguousSecondLetter = (
  text: string,
  lat: CoordinateToken,
  lon?: CoordinateToken,
): boolean => {
  const hasSeconds = lat.components.length === 3;
  if (!hasSeconds || lat.hemisphere || lat.sign) return false;

  const letterCount = countSecondLetters(normalizeText(text));
  // A longitude cannot be south, so one that also ends in "s" proves the unit.
  const isUnitInLongitude = letterCount === 2 && !lon?.hemisphere;
  return letterCount > 0 && !isUnitInLongitude;
};
