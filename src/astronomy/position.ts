import { toDegrees, toRadians } from '@/helpers/math';
import { computeLength, type Vector } from '@/helpers/vector';

import { computeGeocentricVector } from './ephemeris';
import { toHorizontalCoordinates } from './horizon';
import { applyRefraction } from './refraction';
import { computeSiderealAngleRad } from './sidereal-time';
import type { Body, Observer, Position } from './types';

// The WGS 84 ellipsoid.
const EQUATORIAL_RADIUS_KM = 6378.137;
const ECCENTRICITY_SQUARED = 0.00669438;

export const BODY_RADII_KM = { sun: 695_700, moon: 1737.4, core: 0 };

/**
 * Returns a function from an instant to the horizon vector, in km, from
 * `observer` at sea level to `body`.
 */
export const createTrack = (
  body: Body,
  observer: Observer,
): ((instantMs: number) => Vector) => {
  const longitudeRad = toRadians(observer.lon);
  const sinLatitude = Math.sin(toRadians(observer.lat));
  const cosLatitude = Math.cos(toRadians(observer.lat));

  // The observer's offset from the Earth's centre, in the horizon frame.
  const radiusFactor = Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLatitude ** 2);
  const observerUpKm = EQUATORIAL_RADIUS_KM * radiusFactor;
  const observerNorthKm =
    (-EQUATORIAL_RADIUS_KM * ECCENTRICITY_SQUARED * sinLatitude * cosLatitude) /
    radiusFactor;

  return (instantMs) => {
    const { x, y, z } = computeGeocentricVector(body, instantMs);
    const meridianRad = computeSiderealAngleRad(instantMs) + longitudeRad;
    const sinMeridian = Math.sin(meridianRad);
    const cosMeridian = Math.cos(meridianRad);
    const meridianKm = x * cosMeridian + y * sinMeridian;
    return {
      x: y * cosMeridian - x * sinMeridian,
      y: z * cosLatitude - meridianKm * sinLatitude - observerNorthKm,
      z: z * sinLatitude + meridianKm * cosLatitude - observerUpKm,
    };
  };
};

export const computePosition = (
  body: Body,
  observer: Observer,
  instantMs: number,
): Position => {
  const vector = createTrack(body, observer)(instantMs);
  const { azimuthDeg, altitudeDeg } = toHorizontalCoordinates(vector);
  return {
    azimuthDeg,
    altitudeDeg: applyRefraction(altitudeDeg),
    geometricAltitudeDeg: altitudeDeg,
    semidiameterDeg: toDegrees(BODY_RADII_KM[body] / computeLength(vector)),
  };
};
