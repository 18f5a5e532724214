import * as Engine from 'astronomy-engine';

import { createBoundedCache } from '@/helpers/cache';
import { DAY_MS } from '@/helpers/duration';
import { toDegrees } from '@/helpers/math';
import { addVectors, scaleVector, type Vector } from '@/helpers/vector';

import { computeSiderealAngleRad } from './sidereal-time';
import type { Body } from './types';

// J2000 coordinates: 17h 45m 40s, −29° 00′.
const CORE_RIGHT_ASCENSION_HOURS = 17 + 45 / 60 + 40 / 3600;
const CORE_DECLINATION_DEG = -29;
const CORE_DISTANCE_LIGHT_YEARS = 26_000;

const DEGREES_PER_HOUR = 15;
const POLAR_AXIS_INDEX = 2;

/** 16-point Lagrange interpolation of a midpoint: the weights at ±1, ±3, … ±15. */
const MIDPOINT_WEIGHTS = [
  41409225, -10735725, 3864861, -1254825, 325325, -61425, 7425, -429,
].map((numerator) => numerator / 2 ** 26);
const MAX_MOON_SAMPLE_COUNT = 32;

const ENGINE_BODIES = {
  sun: Engine.Body.Sun,
  moon: Engine.Body.Moon,
  core: Engine.Body.Star1,
};

Engine.DefineStar(
  ENGINE_BODIES.core,
  CORE_RIGHT_ASCENSION_HOURS,
  CORE_DECLINATION_DEG,
  CORE_DISTANCE_LIGHT_YEARS,
);

const computeExactSample = (body: Body, instantMs: number): Vector => {
  const time = Engine.MakeTime(new Date(instantMs));
  const siderealCorrectionDeg =
    toDegrees(computeSiderealAngleRad(instantMs)) -
    Engine.SiderealTime(time) * DEGREES_PER_HOUR;
  const rotation = Engine.Pivot(
    Engine.Rotation_EQJ_EQD(time),
    POLAR_AXIS_INDEX,
    siderealCorrectionDeg,
  );
  const j2000Vector = Engine.GeoVector(ENGINE_BODIES[body], time, true);

  return scaleVector(
    Engine.RotateVector(rotation, j2000Vector),
    Engine.KM_PER_AU,
  );
};

const getCachedMoonSample = createBoundedCache<number, Vector>(
  MAX_MOON_SAMPLE_COUNT,
);

const getExactMoonSample = (instantMs: number): Vector =>
  getCachedMoonSample(instantMs, () => computeExactSample('moon', instantMs));

const interpolateMoonSample = (instantMs: number): Vector =>
  MIDPOINT_WEIGHTS.map((weight, index) => {
    const offsetMs = (2 * index + 1) * DAY_MS;
    const earlier = getExactMoonSample(instantMs - offsetMs);
    const later = getExactMoonSample(instantMs + offsetMs);
    return scaleVector(addVectors(earlier, later), weight);
  }).reduce(addVectors);

/**
 * Returns the apparent geocentric vector of `body` in km, on the true equator
 * of date. The vector absorbs the nonlinear part of apparent sidereal time, so
 * `computeSiderealAngleRad` gives its exact hour angle.
 *
 * The lunar series dominates the cost of a night, so at the start of every
 * second UTC day the moon is interpolated from the days in between.
 */
export const computeEphemerisSample = (
  body: Body,
  instantMs: number,
): Vector => {
  if (body !== 'moon') return computeExactSample(body, instantMs);
  const isStartOfOddDay = instantMs % (2 * DAY_MS) === DAY_MS;
  return isStartOfOddDay
    ? interpolateMoonSample(instantMs)
    : getExactMoonSample(instantMs);
};
