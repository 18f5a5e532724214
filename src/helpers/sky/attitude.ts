import { toHorizontalCoordinates } from '@/astronomy';

import { clamp, normalizeDegrees, toRadians } from '../math';
import {
  computeCrossProduct,
  computeSeparationDeg,
  normalizeVector,
} from '../vector';
import { type Attitude, mixDirections, rotateToward } from './projection';

/** A turn this large in one sample is followed without smoothing. */
const UNSMOOTHED_TURN_DEG = 8;
const MIN_SAMPLE_WEIGHT = 0.2;
/** About a fifth of a point in the camera view. */
const MIN_VISIBLE_TURN_DEG = 0.02;

export interface MotionSample {
  /** Intrinsic Z-X-Y angles in radians, against magnetic north. */
  rotation: { alpha: number; beta: number; gamma: number };
  /** The edge of the flat phone that points north when all angles are 0. */
  northEdge: 'top' | 'right';
  /** The UI's rotation: +90 with the phone's top edge to the left. */
  screenRotationDeg: number;
}

/** Turns the top of the screen toward its right by `angleDeg`. */
export const rollAttitude = (
  { forward, up, right }: Attitude,
  angleDeg: number,
): Attitude => {
  const rolledUp = rotateToward(up, right, toRadians(angleDeg));
  return {
    forward,
    up: rolledUp,
    right: computeCrossProduct(forward, rolledUp),
  };
};

/** Returns the back camera's attitude from true north. Declination is east positive. */
export const computeAttitude = (
  { rotation, northEdge, screenRotationDeg }: MotionSample,
  declinationDeg: number,
): Attitude => {
  const { alpha, beta, gamma } = rotation;
  const yaw =
    alpha + toRadians((northEdge === 'right' ? 90 : 0) - declinationDeg);
  const right = {
    x:
      Math.cos(yaw) * Math.cos(gamma) -
      Math.sin(yaw) * Math.sin(beta) * Math.sin(gamma),
    y:
      Math.sin(yaw) * Math.cos(gamma) +
      Math.cos(yaw) * Math.sin(beta) * Math.sin(gamma),
    z: -Math.cos(beta) * Math.sin(gamma),
  };
  const up = {
    x: -Math.sin(yaw) * Math.cos(beta),
    y: Math.cos(yaw) * Math.cos(beta),
    z: Math.sin(beta),
  };
  const forward = computeCrossProduct(up, right);
  return rollAttitude({ forward, up, right }, screenRotationDeg);
};

/**
 * Damps hand tremor but follows a quick turn. It blends vectors, because the
 * angles jump at north and at the horizon. Returns `previous` itself if the
 * change would be invisible.
 */
export const smoothAttitude = (
  previous: Attitude,
  next: Attitude,
): Attitude => {
  const turnDeg = Math.max(
    computeSeparationDeg(previous.forward, next.forward),
    computeSeparationDeg(previous.up, next.up),
  );
  if (turnDeg < MIN_VISIBLE_TURN_DEG) return previous;

  const weight = clamp(turnDeg / UNSMOOTHED_TURN_DEG, MIN_SAMPLE_WEIGHT, 1);
  const forward = mixDirections(previous.forward, next.forward, weight);
  const right = normalizeVector(
    computeCrossProduct(forward, mixDirections(previous.up, next.up, weight)),
  );
  return { forward, right, up: computeCrossProduct(right, forward) };
};

/** Returns the azimuth that the user faces, with the phone flat or upright. */
export const computeHeadingDeg = ({ right }: Attitude): number =>
  normalizeDegrees(toHorizontalCoordinates(right).azimuthDeg - 90);
