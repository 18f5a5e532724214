// A horizon vector has x to the east, y to the north and z to the zenith.
import { normalizeDegrees, toDegrees, toRadians } from '@/helpers/math';
import type { Vector } from '@/helpers/vector';

import type { HorizontalCoordinates } from './types';

export const toHorizontalCoordinates = ({
  x,
  y,
  z,
}: Vector): HorizontalCoordinates => ({
  azimuthDeg: normalizeDegrees(toDegrees(Math.atan2(x, y))),
  altitudeDeg: toDegrees(Math.atan2(z, Math.sqrt(x * x + y * y))),
});

/** Returns a unit vector. */
export const toHorizonVector = ({
  azimuthDeg,
  altitudeDeg,
}: HorizontalCoordinates): Vector => {
  const azimuthRad = toRadians(azimuthDeg);
  const altitudeRad = toRadians(altitudeDeg);
  return {
    x: Math.cos(altitudeRad) * Math.sin(azimuthRad),
    y: Math.cos(altitudeRad) * Math.cos(azimuthRad),
    z: Math.sin(altitudeRad),
  };
};
