import { createBoundedCache } from '@/helpers/cache';
import { DAY_MS } from '@/helpers/duration';
import type { Vector } from '@/helpers/vector';

import { computeEphemerisSample } from './ephemeris-sample';
import type { Body } from './types';

/** Eleven years of daily samples. */
const MAX_SAMPLE_COUNT = 4096;

/** The coefficients of a cubic polynomial, by power. */
interface Cubic {
  constant: number;
  linear: number;
  quadratic: number;
  cubic: number;
}

/** The motion from sample `index` to the next sample. */
interface Segment {
  index: number;
  x: Cubic;
  y: Cubic;
  z: Cubic;
}

/** Fits the cubic through four values at −1, 0, 1 and 2. */
const fitCubic = (
  previous: number,
  start: number,
  end: number,
  next: number,
): Cubic => ({
  constant: start,
  linear: end - previous / 3 - start / 2 - next / 6,
  quadratic: (previous + end) / 2 - start,
  cubic: (next - previous) / 6 + (start - end) / 2,
});

const evaluateCubic = (
  { constant, linear, quadratic, cubic }: Cubic,
  fraction: number,
): number =>
  constant + fraction * (linear + fraction * (quadratic + fraction * cubic));

const createInterpolator = (body: Body, sampleStepMs: number) => {
  const getCachedSample = createBoundedCache<number, Vector>(MAX_SAMPLE_COUNT);
  const computeSample = (index: number) =>
    computeEphemerisSample(body, index * sampleStepMs);

  const fitSegment = (index: number): Segment => {
    const previous = getCachedSample(index - 1, computeSample);
    const start = getCachedSample(index, computeSample);
    const end = getCachedSample(index + 1, computeSample);
    const next = getCachedSample(index + 2, computeSample);
    return {
      index,
      x: fitCubic(previous.x, start.x, end.x, next.x),
      y: fitCubic(previous.y, start.y, end.y, next.y),
      z: fitCubic(previous.z, start.z, end.z, next.z),
    };
  };

  // Consecutive calls nearly always fall in the same segment.
  let segment: Segment | undefined;

  return (instantMs: number): Vector => {
    const index = Math.floor(instantMs / sampleStepMs);
    const fraction = instantMs / sampleStepMs - index;
    if (segment?.index !== index) segment = fitSegment(index);
    return {
      x: evaluateCubic(segment.x, fraction),
      y: evaluateCubic(segment.y, fraction),
      z: evaluateCubic(segment.z, fraction),
    };
  };
};

const INTERPOLATORS = {
  sun: createInterpolator('sun', 4 * DAY_MS),
  moon: createInterpolator('moon', DAY_MS),
  core: createInterpolator('core', 16 * DAY_MS),
};

/**
 * Interpolates `computeEphemerisSample` between cached samples, which serve
 * every observer.
 */
export const computeGeocentricVector = (
  body: Body,
  instantMs: number,
): Vector => INTERPOLATORS[body](instantMs);
