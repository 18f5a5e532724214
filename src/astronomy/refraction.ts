import { Refraction } from 'astronomy-engine';

const FULL_REFRACTION_ALTITUDE_DEG = -1;
const ZERO_REFRACTION_ALTITUDE_DEG = -3;

/**
 * Returns the apparent altitude in a standard atmosphere. Refraction fades out
 * below the horizon, so that readouts agree with the twilight thresholds.
 */
export const applyRefraction = (geometricAltitudeDeg: number): number => {
  if (geometricAltitudeDeg <= ZERO_REFRACTION_ALTITUDE_DEG) {
    return geometricAltitudeDeg;
  }
  const weight = Math.min(
    (geometricAltitudeDeg - ZERO_REFRACTION_ALTITUDE_DEG) /
      (FULL_REFRACTION_ALTITUDE_DEG - ZERO_REFRACTION_ALTITUDE_DEG),
    1,
  );
  // The 'jplhor' model holds its −1° value at all lower altitudes.
  return (
    geometricAltitudeDeg + weight * Refraction('jplhor', geometricAltitudeDeg)
  );
};
