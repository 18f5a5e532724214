// Corrects the sensors with one sighting of a body whose direction is known.
import {
  applyRefraction,
  computeMoonPhase,
  computePosition,
  createHorizonRotation,
  type HorizontalCoordinates,
  type Observer,
  toHorizontalCoordinates,
} from '@/astronomy';
import { i18n } from '@/i18n';

import { normalizeSignedDegrees, toDegrees } from '../math';
import { computeDotProduct } from '../vector';
import { rollAttitude } from './attitude';
import { computeRamp } from './lighting';
import { type Attitude, createLevelAttitude } from './projection';
import { NAMED_STARS } from './stars';

/** Gravity gives the altitude within a few degrees. More means the wrong target. */
const MAX_ALTITUDE_OFFSET_DEG = 10;
/** Beyond this the altitude offset fades out, because the zenith has no "higher". */
const FULL_OFFSET_ALTITUDE_DEG = 78;

const MAX_STARLIT_SUN_ALTITUDE_DEG = -6;
/** A thinner moon is hard to find, and close to the sun. */
const MIN_MOON_ILLUMINATED_FRACTION = 0.08;
const MIN_STAR_ALTITUDE_DEG = 10;
/** Near the zenith a small aiming error is a large error of azimuth. */
const MAX_TARGET_ALTITUDE_DEG = 75;
const MAX_STAR_TARGET_COUNT = 5;

/** Added to the direction that the sensors measure. */
export interface AlignmentOffset {
  azimuthDeg: number;
  altitudeDeg: number;
}

export interface SightingTarget extends HorizontalCoordinates {
  kind: 'sun' | 'moon' | 'star';
  name: string;
}

/** Keeps the roll, so that it also suits a phone held sideways with a locked UI. */
export const applyOffset = (
  attitude: Attitude,
  offset: AlignmentOffset,
): Attitude => {
  const { azimuthDeg, altitudeDeg } = toHorizontalCoordinates(attitude.forward);
  const { up, right } = createLevelAttitude({ azimuthDeg, altitudeDeg });
  const rollDeg = toDegrees(
    Math.atan2(
      computeDotProduct(attitude.up, right),
      computeDotProduct(attitude.up, up),
    ),
  );
  const levelAttitude = createLevelAttitude({
    azimuthDeg: azimuthDeg + offset.azimuthDeg,
    altitudeDeg:
      altitudeDeg +
      offset.altitudeDeg *
        computeRamp(Math.abs(altitudeDeg), 90, FULL_OFFSET_ALTITUDE_DEG),
  });
  return rollAttitude(levelAttitude, rollDeg);
};

/**
 * Returns the offset that makes `attitude` face `target`, or null if their
 * altitudes differ by more than `MAX_ALTITUDE_OFFSET_DEG`.
 */
export const computeOffset = (
  attitude: Attitude,
  target: HorizontalCoordinates,
): AlignmentOffset | null => {
  const measured = toHorizontalCoordinates(attitude.forward);
  const altitudeDeg = target.altitudeDeg - measured.altitudeDeg;
  if (Math.abs(altitudeDeg) > MAX_ALTITUDE_OFFSET_DEG) return null;
  return {
    azimuthDeg: normalizeSignedDegrees(target.azimuthDeg - measured.azimuthDeg),
    altitudeDeg,
  };
};

const listStarTargets = (
  observer: Observer,
  instantMs: number,
): SightingTarget[] => {
  const rotateToHorizon = createHorizonRotation(observer, instantMs);
  return NAMED_STARS.map(({ name, direction }): SightingTarget => {
    const { azimuthDeg, altitudeDeg } = toHorizontalCoordinates(
      rotateToHorizon(direction),
    );
    return {
      kind: 'star',
      name,
      azimuthDeg,
      altitudeDeg: applyRefraction(altitudeDeg),
    };
  })
    .filter(
      ({ altitudeDeg }) =>
        altitudeDeg > MIN_STAR_ALTITUDE_DEG &&
        altitudeDeg < MAX_TARGET_ALTITUDE_DEG,
    )
    .slice(0, MAX_STAR_TARGET_COUNT);
};

/** Returns what can be seen and aligned on at `instantMs`, brightest first. */
export const listSightingTargets = (
  observer: Observer,
  instantMs: number,
): SightingTarget[] => {
  const createTarget = (kind: 'sun' | 'moon'): SightingTarget => ({
    ...computePosition(kind, observer, instantMs),
    kind,
    name: i18n.t(`common.bodies.${kind}`),
  });
  const sun = createTarget('sun');
  const isMoonLit =
    computeMoonPhase(instantMs).illuminatedFraction >=
    MIN_MOON_ILLUMINATED_FRACTION;
  const bodies = (isMoonLit ? [sun, createTarget('moon')] : [sun]).filter(
    ({ altitudeDeg }) =>
      altitudeDeg > 0 && altitudeDeg < MAX_TARGET_ALTITUDE_DEG,
  );
  return sun.altitudeDeg > MAX_STARLIT_SUN_ALTITUDE_DEG
    ? bodies
    : [...bodies, ...listStarTargets(observer, instantMs)];
};
