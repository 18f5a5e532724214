import { toRadians } from '@/helpers/math';
import { computeLength } from '@/helpers/vector';

import { findMonotonicIntervals } from './hour-angle';
import { containsInstant, getMidpointMs } from './intervals';
import { createTrack } from './position';
import { findRoot } from './root-finding';
import type { Body, Interval, Observer } from './types';

/** 0.14 s midway between culminations, before the final secant step. */
const COSINE_TOLERANCE = 1e-5;

export interface AltitudeThreshold {
  /** Geometric and topocentric. Beyond ±18°, a grazing crossing can be missed. */
  altitudeDeg: number;
  /** The body's radius, if its upper limb is tested instead of its centre. */
  limbOffsetKm?: number;
}

export interface Crossing {
  instantMs: number;
  isRising: boolean;
}

type Clearance = (instantMs: number) => number;

/** Returns a function that is positive while `body` is above the threshold. */
const createClearance = (
  body: Body,
  observer: Observer,
  { altitudeDeg, limbOffsetKm = 0 }: AltitudeThreshold,
): Clearance => {
  const computeVector = createTrack(body, observer);
  const sinThreshold = Math.sin(toRadians(altitudeDeg));
  return (instantMs) => {
    const vector = computeVector(instantMs);
    return (vector.z + limbOffsetKm) / computeLength(vector) - sinThreshold;
  };
};

/**
 * Between two culminations the clearance is nearly half a cosine wave. As a
 * function of that cosine it is nearly linear, so few steps find the root.
 */
const findCrossing = (
  computeClearance: Clearance,
  { startMs, endMs }: Interval,
): Crossing | null => {
  const start = { input: 1, output: computeClearance(startMs) };
  const end = { input: -1, output: computeClearance(endMs) };
  const isAboveAtStart = start.output > 0;
  const isAboveAtEnd = end.output > 0;
  if (isAboveAtStart === isAboveAtEnd) return null;

  const toInstantMs = (cosine: number) =>
    startMs + ((endMs - startMs) * Math.acos(cosine)) / Math.PI;
  const rootCosine = findRoot(
    (cosine) => computeClearance(toInstantMs(cosine)),
    start,
    end,
    COSINE_TOLERANCE,
  );
  return {
    instantMs: Math.round(toInstantMs(rootCosine)),
    isRising: isAboveAtEnd,
  };
};

/** Returns every crossing of `threshold` in `interval`, in order. */
export const findCrossings = (
  body: Body,
  observer: Observer,
  threshold: AltitudeThreshold,
  interval: Interval,
): Crossing[] => {
  const computeClearance = createClearance(body, observer, threshold);
  const crossings: Crossing[] = [];
  for (const bracket of findMonotonicIntervals(body, observer, interval)) {
    const crossing = findCrossing(computeClearance, bracket);
    if (crossing && containsInstant(interval, crossing.instantMs)) {
      crossings.push(crossing);
    }
  }
  return crossings;
};

/** Splits `interval` into the parts with `body` above and below `threshold`. */
export const partitionByAltitude = (
  body: Body,
  observer: Observer,
  threshold: AltitudeThreshold,
  interval: Interval,
): { above: Interval[]; below: Interval[] } => {
  const crossings = findCrossings(body, observer, threshold, interval);
  const above: Interval[] = [];
  const below: Interval[] = [];

  let { startMs } = interval;
  for (const { instantMs, isRising } of crossings) {
    (isRising ? below : above).push({ startMs, endMs: instantMs });
    startMs = instantMs;
  }
  const isAboveAtEnd =
    crossings.at(-1)?.isRising ??
    createClearance(body, observer, threshold)(getMidpointMs(interval)) > 0;
  (isAboveAtEnd ? above : below).push({ startMs, endMs: interval.endMs });

  return { above, below };
};
