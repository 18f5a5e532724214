import { SECOND_MS } from '@/helpers/duration';
import {
  normalizeDegrees,
  normalizeSignedDegrees,
  toDegrees,
  toRadians,
} from '@/helpers/math';
import {
  computeDotProduct,
  computeLength,
  subtractVectors,
} from '@/helpers/vector';

import { computeGeocentricVector } from './ephemeris';
import { getMidpointMs } from './intervals';
import { findRoot } from './root-finding';
import type { Body, Interval } from './types';

export type PrincipalPhaseName =
  'new' | 'firstQuarter' | 'full' | 'lastQuarter';

export type MoonPhaseName =
  | PrincipalPhaseName
  | 'waxingCrescent'
  | 'waxingGibbous'
  | 'waningGibbous'
  | 'waningCrescent';

export interface MoonPhase {
  /** The lit part of the disc as seen from the Earth's centre, 0 to 1. */
  illuminatedFraction: number;
  isWaxing: boolean;
}

export interface PrincipalPhase {
  name: PrincipalPhaseName;
  instantMs: number;
}

/** The value in 2035. It drifts by less than 0.01° from 1970 to 2100. */
const OBLIQUITY_RAD = toRadians(23.4347);

const PRINCIPAL_PHASES: { name: PrincipalPhaseName; elongationDeg: number }[] =
  [
    { name: 'new', elongationDeg: 0 },
    { name: 'firstQuarter', elongationDeg: 90 },
    { name: 'full', elongationDeg: 180 },
    { name: 'lastQuarter', elongationDeg: 270 },
  ];

const computeEclipticLongitudeDeg = (body: Body, instantMs: number): number => {
  const { x, y, z } = computeGeocentricVector(body, instantMs);
  const eclipticY = y * Math.cos(OBLIQUITY_RAD) + z * Math.sin(OBLIQUITY_RAD);
  return toDegrees(Math.atan2(eclipticY, x));
};

/** Returns the moon's ecliptic longitude east of the sun, in [0, 360). */
const computeElongationDeg = (instantMs: number): number =>
  normalizeDegrees(
    computeEclipticLongitudeDeg('moon', instantMs) -
      computeEclipticLongitudeDeg('sun', instantMs),
  );

export const computeIlluminatedFraction = (instantMs: number): number => {
  const earthToMoon = computeGeocentricVector('moon', instantMs);
  const sunToMoon = subtractVectors(
    earthToMoon,
    computeGeocentricVector('sun', instantMs),
  );
  const cosPhaseAngle =
    computeDotProduct(earthToMoon, sunToMoon) /
    (computeLength(earthToMoon) * computeLength(sunToMoon));
  return (1 + cosPhaseAngle) / 2;
};

export const computeMoonPhase = (instantMs: number): MoonPhase => ({
  illuminatedFraction: computeIlluminatedFraction(instantMs),
  isWaxing: computeElongationDeg(instantMs) < 180,
});

/** Returns the principal phase within `interval`, which is under six days long. */
export const findPrincipalPhase = ({
  startMs,
  endMs,
}: Interval): PrincipalPhase | null => {
  const startElongationDeg = computeElongationDeg(startMs);
  const endElongationDeg = computeElongationDeg(endMs);

  for (const { name, elongationDeg } of PRINCIPAL_PHASES) {
    const toOffsetDeg = (angleDeg: number) =>
      normalizeSignedDegrees(angleDeg - elongationDeg);
    const start = { input: startMs, output: toOffsetDeg(startElongationDeg) };
    const end = { input: endMs, output: toOffsetDeg(endElongationDeg) };
    if (start.output <= 0 && end.output > 0) {
      const instantMs = findRoot(
        (timeMs) => toOffsetDeg(computeElongationDeg(timeMs)),
        start,
        end,
        SECOND_MS,
      );
      return { name, instantMs: Math.round(instantMs) };
    }
  }
  return null;
};

/** Names a principal phase only on the `day` that contains its instant. */
export const findMoonPhaseName = (day: Interval): MoonPhaseName => {
  const principalPhase = findPrincipalPhase(day);
  if (principalPhase) return principalPhase.name;

  const { illuminatedFraction, isWaxing } = computeMoonPhase(
    getMidpointMs(day),
  );
  if (illuminatedFraction < 0.5) {
    return isWaxing ? 'waxingCrescent' : 'waningCrescent';
  }
  return isWaxing ? 'waxingGibbous' : 'waningGibbous';
};
