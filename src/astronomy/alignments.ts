import { HOUR_MS } from '@/helpers/duration';
import { toRadians } from '@/helpers/math';
import { computeSeparationDeg, type Vector } from '@/helpers/vector';

import { toHorizonVector } from './horizon';
import { findHourAngleTimesMs } from './hour-angle';
import { containsInstant } from './intervals';
import { computePosition } from './position';
import type { Body, HorizontalCoordinates, Interval, Observer } from './types';

/** Covers the parallax and refraction that the hour angle estimate ignores. */
const ESTIMATE_MARGIN_DEG = 2;

/** Each grid extends one step of the previous grid to either side. */
const GRID_STEPS_MS = [128_000, 16_000, 2000, 250];
const GRID_RADIUS = 8;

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
 * Scans successively finer grids around `estimateMs`. Refraction puts corners
 * in the path, at which a gradient method can stop short of the minimum.
 */
const findClosestApproach = (
  computeTargetSeparationDeg: (instantMs: number) => number,
  estimateMs: number,
): Alignment => {
  let closest = { instantMs: estimateMs, separationDeg: Infinity };
  for (const stepMs of GRID_STEPS_MS) {
    const centerMs = closest.instantMs;
    for (let index = -GRID_RADIUS; index <= GRID_RADIUS; index += 1) {
      const instantMs = centerMs + index * stepMs;
      const separationDeg = computeTargetSeparationDeg(instantMs);
      if (separationDeg < closest.separationDeg)
        closest = { instantMs, separationDeg };
    }
  }
  return closest;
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
    .map((estimateMs) =>
      findClosestApproach(computeTargetSeparationDeg, estimateMs),
    )
    .filter(
      ({ instantMs, separationDeg }) =>
        separationDeg <= target.toleranceDeg &&
        containsInstant(interval, instantMs),
    );
};
