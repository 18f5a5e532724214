import { applyRefraction, getDurationMs } from '@/astronomy';
import { computeDeclinationRad } from '@/astronomy/hour-angle';
import { findRoot } from '@/astronomy/root-finding';
import type { ShotSearch } from '@/types/shot-search';

import { DAY_MS } from '../duration';
import { clamp, createRange, toDegrees, toRadians } from '../math';

const MEAN_HORIZONTAL_PARALLAXES_DEG = { sun: 0, moon: 0.95, core: 0 };
const ALTITUDE_TOLERANCE_DEG = 0.001;

export interface AngleRange {
  minDeg: number;
  maxDeg: number;
}

/** Where a body can be, relative to the altitude of the target. */
export type Reach =
  /** The body sets at 360° minus each of `risingAzimuths`. */
  | { kind: 'crosses'; risingAzimuths: AngleRange }
  | { kind: 'staysBelow' | 'staysAbove'; limitAltitudeDeg: number };

const findDeclinationRange = ({ body, interval }: ShotSearch): AngleRange => {
  const dayCount = Math.ceil(getDurationMs(interval) / DAY_MS);
  const declinationsDeg = createRange(dayCount + 1).map((dayIndex) => {
    const instantMs = interval.startMs + dayIndex * DAY_MS;
    return toDegrees(computeDeclinationRad(body, instantMs));
  });
  return {
    minDeg: Math.min(...declinationsDeg),
    maxDeg: Math.max(...declinationsDeg),
  };
};

const removeRefraction = (apparentAltitudeDeg: number): number => {
  const computeErrorDeg = (altitudeDeg: number) =>
    applyRefraction(altitudeDeg) - apparentAltitudeDeg;
  const createPoint = (input: number) => ({
    input,
    output: computeErrorDeg(input),
  });
  return findRoot(
    computeErrorDeg,
    createPoint(apparentAltitudeDeg - 1),
    createPoint(apparentAltitudeDeg + 1),
    ALTITUDE_TOLERANCE_DEG,
  );
};

/** Returns 0° or 180° if the declination never reaches the geocentric altitude. */
const computeRisingAzimuthDeg = (
  latitudeDeg: number,
  declinationDeg: number,
  altitudeDeg: number,
): number => {
  const latitudeRad = toRadians(latitudeDeg);
  const altitudeRad = toRadians(altitudeDeg);
  const cosAzimuth =
    (Math.sin(toRadians(declinationDeg)) -
      Math.sin(latitudeRad) * Math.sin(altitudeRad)) /
    (Math.cos(latitudeRad) * Math.cos(altitudeRad));
  return toDegrees(Math.acos(clamp(cosAzimuth, -1, 1)));
};

/** Follows from the extreme declinations of the body in the search interval. */
export const computeReach = (search: ShotSearch): Reach => {
  const { body, site, target } = search;
  const { minDeg, maxDeg } = findDeclinationRange(search);
  const computeDeclinationGapDeg = (latitudeDeg: number) =>
    Math.abs(latitudeDeg - clamp(latitudeDeg, minDeg, maxDeg));
  const computeParallaxDeg = (altitudeDeg: number) =>
    MEAN_HORIZONTAL_PARALLAXES_DEG[body] * Math.cos(toRadians(altitudeDeg));
  const toApparentDeg = (altitudeDeg: number) =>
    applyRefraction(altitudeDeg - computeParallaxDeg(altitudeDeg));

  const highestDeg = toApparentDeg(90 - computeDeclinationGapDeg(site.lat));
  const lowestDeg = toApparentDeg(computeDeclinationGapDeg(-site.lat) - 90);
  if (target.altitudeDeg > highestDeg)
    return { kind: 'staysBelow', limitAltitudeDeg: highestDeg };
  if (target.altitudeDeg < lowestDeg)
    return { kind: 'staysAbove', limitAltitudeDeg: lowestDeg };

  const geocentricAltitudeDeg =
    removeRefraction(target.altitudeDeg) +
    computeParallaxDeg(target.altitudeDeg);
  return {
    kind: 'crosses',
    risingAzimuths: {
      minDeg: computeRisingAzimuthDeg(site.lat, maxDeg, geocentricAltitudeDeg),
      maxDeg: computeRisingAzimuthDeg(site.lat, minDeg, geocentricAltitudeDeg),
    },
  };
};
