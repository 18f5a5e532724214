// Picture coordinates are in points from the target, with y downwards.
import { computeMoonPhase, computePosition } from '@/astronomy';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

import { MINUTE_MS } from '../duration';
import { toDegrees, toRadians } from '../math';
import type { Point } from '../sky/projection';
import { computeFrameDirection } from './target-frame';

/** Keeps the whole disc inside the picture at the largest miss. */
const FIELD_MARGIN_FACTOR = 1.15;
const FIELD_MARGIN_DEG = 0.35;
const MIN_DISC_RADIUS = 3;
const SKY_ROTATION_MS_PER_DEG = 4 * MINUTE_MS;

/** Positions along the path, in half-widths of the picture from the body. */
const PATH_OFFSETS = [-2, -1, 0, 1, 2];

export interface MatchPictureLayout {
  bodyCenter: Point;
  discRadius: number;
  /** In chronological order. */
  path: Point[];
  horizonY: number;
  /** Clockwise from the right to the side of the moon that faces the sun. */
  litSideRotationDeg: number;
  moonIlluminatedFraction: number;
}

/** All matches of one search share a scale, set by its tolerance. */
export const computeMatchPictureLayout = (
  search: ShotSearch,
  { instantMs }: ShotMatch,
  size: number,
): MatchPictureLayout => {
  const { body, site, target } = search;
  const halfFieldDeg =
    target.toleranceDeg * FIELD_MARGIN_FACTOR + FIELD_MARGIN_DEG;
  const pointsPerRadian = size / 2 / toRadians(halfFieldDeg);
  const projectBody = (timeMs: number): Point => {
    const { right, up } = computeFrameDirection(body, search, timeMs);
    return { x: right * pointsPerRadian, y: -up * pointsPerRadian };
  };
  const { semidiameterDeg } = computePosition(body, site, instantMs);
  const sun = computeFrameDirection('sun', search, instantMs);

  return {
    bodyCenter: projectBody(instantMs),
    discRadius: Math.max(
      toRadians(semidiameterDeg) * pointsPerRadian,
      MIN_DISC_RADIUS,
    ),
    path: PATH_OFFSETS.map((offset) =>
      projectBody(instantMs + offset * halfFieldDeg * SKY_ROTATION_MS_PER_DEG),
    ),
    // A target below 0° is seen from a height, where the horizon is lower still.
    horizonY: toRadians(Math.max(target.altitudeDeg, 0)) * pointsPerRadian,
    litSideRotationDeg: toDegrees(Math.atan2(-sun.up, sun.right)),
    moonIlluminatedFraction: computeMoonPhase(instantMs).illuminatedFraction,
  };
};
