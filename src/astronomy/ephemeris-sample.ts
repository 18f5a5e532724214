import * as Engine from 'astronomy-engine';

import { toDegrees } from '@/helpers/math';
import { scaleVector, type Vector } from '@/helpers/vector';

import { computeSiderealAngleRad } from './sidereal-time';
import type { Body } from './types';

// J2000 coordinates: 17h 45m 40s, −29° 00′.
const CORE_RIGHT_ASCENSION_HOURS = 17 + 45 / 60 + 40 / 3600;
const CORE_DECLINATION_DEG = -29;
const CORE_DISTANCE_LIGHT_YEARS = 26_000;

const DEGREES_PER_HOUR = 15;
const POLAR_AXIS_INDEX = 2;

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

/**
 * Returns the apparent geocentric vector of `body` in km, on the true equator
 * of date. The vector absorbs the nonlinear part of apparent sidereal time, so
 * `computeSiderealAngleRad` gives its exact hour angle.
 */
export const computeEphemerisSample = (
  body: Body,
  instantMs: number,
): Vector => {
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
