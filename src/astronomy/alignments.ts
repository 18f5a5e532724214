import { HOUR_MS, SECOND_MS } from '@/helpers/duration';
import { clamp, toRadians } from '@/helpers/math';
import {
  computeDotProduct,
  computeSeparationDeg,
  subtractVectors,
  type Vector,
} from '@/helpers/vector';

import { toHorizonVector } from './horizon';
import { findHourAngleTimesMs } from './hour-angle';
import { containsInstant } from './intervals';
import { computePosition } from './position';
import type { Body, HorizontalCoordinates, Interval, Observer } from './types';

/** Covers the parallax and refraction that the hour angle estimate ignores. */
const ESTIMATE_MARGIN_DEG = 2;
const MAX_STEP_RATIO = 0.7;
const TIME_TOLERANCE_MS = 500;

/** `altitudeDeg` is apparent: it is compared with the refracted altitude. */
export interface AlignmentTarget extends HorizontalCoordinates {
  toleranceDeg: number;
}

export interface Alignment {
  instantMs: number;
  /** The angle between the body's centre and the target. */
  separationDeg: number;
}

const computeHourAngleRad = (
  { x, y, z }: Vector,
  observer: Observer,
): number => {
  const latitudeRad = toRadians(observer.lat);
  return Math.atan2(-x, z * Math.cos(latitudeRad) - y * Math.sin(latitudeRad));
};

/**
 * Gauss-Newton steps along the body's path towards `targetDirection`. Where
 * refraction bends the path, full steps oscillate, so each step is limited to
 * a fraction of the previous one.
 */
const findClosestApproachMs = (
  computeDirection: (instantMs: number) => Vector,
  targetDirection: Vector,
  estimateMs: number,
): number => {
  let instantMs = estimateMs;
  let maxStepMs = HOUR_MS;
  while (maxStepMs > TIME_TOLERANCE_MS) {
    const direction = computeDirection(instantMs);
    const velocity = subtractVectors(
      computeDirection(instantMs + SECOND_MS),
      direction,
    );
    const offset = subtractVectors(targetDirection, direction);
    const fullStepMs =
      (SECOND_MS * computeDotProduct(offset, velocity)) /
      computeDotProduct(velocity, velocity);
    const stepMs = clamp(fullStepMs, -maxStepMs, maxStepMs);
    instantMs += stepMs;
    maxStepMs = Math.abs(stepMs) * MAX_STEP_RATIO;
  }
  return Math.round(instantMs);
};

/**
 * Returns the closest approach of each pass of `body` that comes within
 * `target.toleranceDeg` of the target, in chronological order.
 */
export const findAlignments = (
  body: Body,
  observer: Observer,
  target: AlignmentTarget,
  interval: Interval,
): Alignment[] => {
  const targetDirection = toHorizonVector(target);
  const computeDirection = (instantMs: number) =>
    toHorizonVector(computePosition(body, observer, instantMs));
  const computeTargetSeparationDeg = (instantMs: number) =>
    computeSeparationDeg(computeDirection(instantMs), targetDirection);

  // A pass is closest to the target near the target's own hour angle.
  const estimatesMs = findHourAngleTimesMs(
    body,
    observer,
    computeHourAngleRad(targetDirection, observer),
    { startMs: interval.startMs - HOUR_MS, endMs: interval.endMs + HOUR_MS },
  );

  return estimatesMs
    .filter(
      (estimateMs) =>
        computeTargetSeparationDeg(estimateMs) <=
        target.toleranceDeg + ESTIMATE_MARGIN_DEG,
    )
    .map((estimateMs) => {
      const instantMs = findClosestApproachMs(
        computeDirection,
        targetDirection,
        estimateMs,
      );
      return {
        instantMs,
        separationDeg: computeTargetSeparationDeg(instantMs),
      };
    })
    .filter(
      ({ instantMs, separationDeg }) =>
        separationDeg <= target.toleranceDeg &&
        containsInstant(interval, instantMs),
    );
};
