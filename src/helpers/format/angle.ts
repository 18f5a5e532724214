import type { Observer } from '@/astronomy';

import { normalizeDegrees } from '../math';
import { getListedName } from './names';
import { formatDecimal } from './number';

const COMPASS_POINT_COUNT = 16;
const COORDINATE_DIGIT_COUNT = 4;

export const formatAngle = (angleDeg: number, fractionDigitCount = 1): string =>
  `${formatDecimal(angleDeg, fractionDigitCount)}°`;

/** Like `formatAngle`, but an azimuth that rounds to 360° reads 0°. */
export const formatAzimuth = (
  azimuthDeg: number,
  fractionDigitCount = 1,
): string =>
  formatAngle(
    normalizeDegrees(Number(azimuthDeg.toFixed(fractionDigitCount))),
    fractionDigitCount,
  );

export const formatCompassPoint = (azimuthDeg: number): string => {
  const index = Math.round(
    (normalizeDegrees(azimuthDeg) / 360) * COMPASS_POINT_COUNT,
  );
  return getListedName('compassPoints', index % COMPASS_POINT_COUNT);
};

/** "162° SSE" */
export const formatBearing = (azimuthDeg: number): string =>
  `${formatAzimuth(azimuthDeg, 0)} ${formatCompassPoint(azimuthDeg)}`;

const formatCoordinate = (
  angleDeg: number,
  positiveAzimuthDeg: number,
): string => {
  const hemisphere = formatCompassPoint(
    angleDeg < 0 ? positiveAzimuthDeg + 180 : positiveAzimuthDeg,
  );
  return `${formatAngle(Math.abs(angleDeg), COORDINATE_DIGIT_COUNT)} ${hemisphere}`;
};

/** "38.7300° N, 109.5900° W" */
export const formatCoordinates = ({ lat, lon }: Observer): string =>
  `${formatCoordinate(lat, 0)}, ${formatCoordinate(lon, 90)}`;
