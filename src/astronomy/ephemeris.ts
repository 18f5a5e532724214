import { createBoundedCache } from '@/helpers/cache';
import { DAY_MS } from '@/helpers/duration';
import type { Vector } from '@/helpers/vector';

import { computeEphemerisSample } from './ephemeris-sample';
import type { Body } from './types';

/** Eleven years of daily samples. */
const MAX_SAMPLE_COUNT = 4096;
const MAX_SEGMENT_COUNT = 64;

/** The coefficients of a cubic polynomial, by power. */
interface Cubic {
  constant: number;
  linear: number;
  quadratic: number;
  cubic: number;
}

/** The motion from one sample to the next. */
interface Segment {
  x: Cubic;
  y: Cubic;
  z: Cubic;
}

/**
 * Fits the Hermite cubic from offset 0 to offset 1. Its end slopes are
 * five-point central differences.
 */
const fitCubic = (getValue: (offset: number) => number): Cubic => {
  const previous = getValue(-1);
  const start = getValue(0);
  const end = getValue(1);
  const next = getValue(2);
  const startSlope = (8 * (end - previous) - (next - getValue(-2))) / 12;
  const endSlope = (8 * (next - start) - (getValue(3) - previous)) / 12;
  return {
    constant: start,
    linear: startSlope,
    quadratic: 3 * (end - start) - 2 * startSlope - endSlope,
    cubic: startSlope + endSlope - 2 * (end - start),
  };
};

const evaluateCubic = (
  { constant, linear, quadratic, cubic }: Cubic,
  fraction: number,
): number =>
  constant + fraction * (linear + fraction * (quadratic + fraction * cubic));

const createInterpolator = (body: Body, sampleStepMs: number) => {
  const getCachedSample = createBoundedCache<number, Vector>(MAX_SAMPLE_COUNT);
  const getCachedSegment = createBoundedCache<number, Segment>(
    MAX_SEGMENT_COUNT,
  );
  const computeSample = (index: number) =>
    computeEphemerisSample(body, index * sampleStepMs);

  const fitSegment = (index: number): Segment => {
    const getSample = (offset: number) =>
      getCachedSample(index + offset, computeSample);
    return {
      x: fitCubic((offset) => getSample(offset).x),
      y: fitCubic((offset) => getSample(offset).y),
      z: fitCubic((offset) => getSample(offset).z),
    };
  };

  return (instantMs: number): Vector => {
    const index = Math.floor(instantMs / sampleStepMs);
    const fraction = instantMs / sampleStepMs - index;
    const segment = getCachedSegment(index, fitSegment);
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
