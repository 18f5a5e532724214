import * as Engine from 'astronomy-engine';

import { type Observer, toHorizontalCoordinates } from '@/astronomy';
import type { Sightline } from '@/types/shot-search';

import { toDegrees } from '../math';
import { METRES_PER_KILOMETRE } from '../units';
import {
  computeLength,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../vector';

const MEAN_EARTH_RADIUS_M = 6_371_000;

/** The curvature of a light ray near the ground, relative to the Earth's. */
const REFRACTION_COEFFICIENT = 0.13;

/** Any time gives the same result, because both points turn with the Earth. */
const REFERENCE_TIME = new Date(0);

/** Returns the geocentric position of `point` in metres, on the horizon axes of `camera`. */
const computeEllipsoidVector = (
  camera: Observer,
  point: Observer,
  heightM: number,
): Vector => {
  const {
    x: north,
    y: west,
    z: up,
  } = Engine.RotateVector(
    Engine.Rotation_EQD_HOR(
      REFERENCE_TIME,
      new Engine.Observer(camera.lat, camera.lon, 0),
    ),
    Engine.ObserverVector(
      REFERENCE_TIME,
      new Engine.Observer(point.lat, point.lon, heightM),
      true,
    ),
  );
  return scaleVector(
    { x: -west, y: north, z: up },
    Engine.KM_PER_AU * METRES_PER_KILOMETRE,
  );
};

/**
 * `heightM` is the elevation of the landmark's top minus that of the camera.
 * Uses the ellipsoid, because a spherical bearing is up to 0.2° off.
 */
export const computeSightline = (
  camera: Observer,
  landmark: Observer,
  heightM: number,
): Sightline => {
  const origin = computeEllipsoidVector(camera, camera, 0);
  const base = computeEllipsoidVector(camera, landmark, 0);
  const top = computeEllipsoidVector(camera, landmark, heightM);
  const lineOfSight = subtractVectors(top, origin);

  const { azimuthDeg, altitudeDeg } = toHorizontalCoordinates(lineOfSight);
  const groundDistanceM = computeLength(subtractVectors(base, origin));
  const refractionRad =
    (REFRACTION_COEFFICIENT * groundDistanceM) / (2 * MEAN_EARTH_RADIUS_M);

  return {
    azimuthDeg,
    altitudeDeg: altitudeDeg + toDegrees(refractionRad),
    groundDistanceM,
    slantDistanceM: computeLength(lineOfSight),
  };
};

/** Returns the largest bearing error that `positionErrorM` at the camera causes. */
export const computeBearingErrorDeg = (
  { groundDistanceM }: Sightline,
  positionErrorM: number,
): number => toDegrees(Math.atan2(positionErrorM, groundDistanceM));
