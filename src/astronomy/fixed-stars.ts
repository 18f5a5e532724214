import * as Engine from 'astronomy-engine';

import { toRadians } from '@/helpers/math';
import type { Vector } from '@/helpers/vector';

import type { Observer } from './types';

/** Returns the unit vector of a J2000 catalogue position. */
export const toEquatorialVector = (
  rightAscensionDeg: number,
  declinationDeg: number,
): Vector => {
  const rightAscensionRad = toRadians(rightAscensionDeg);
  const declinationRad = toRadians(declinationDeg);
  return {
    x: Math.cos(declinationRad) * Math.cos(rightAscensionRad),
    y: Math.cos(declinationRad) * Math.sin(rightAscensionRad),
    z: Math.sin(declinationRad),
  };
};

/**
 * Returns a function that rotates J2000 equatorial vectors to horizon vectors,
 * with precession and nutation but without refraction.
 */
export const createHorizonRotation = (
  observer: Observer,
  instantMs: number,
): ((equatorialVector: Vector) => Vector) => {
  const time = Engine.MakeTime(new Date(instantMs));
  const rotation = Engine.Rotation_EQJ_HOR(
    time,
    new Engine.Observer(observer.lat, observer.lon, 0),
  );
  const rotateAxis = (x: number, y: number, z: number): Vector => {
    const axis = Engine.RotateVector(
      rotation,
      new Engine.Vector(x, y, z, time),
    );
    // astronomy-engine's horizon frame has x to the north and y to the west.
    return { x: -axis.y, y: axis.x, z: axis.z };
  };
  const xAxis = rotateAxis(1, 0, 0);
  const yAxis = rotateAxis(0, 1, 0);
  const zAxis = rotateAxis(0, 0, 1);

  return ({ x, y, z }) => ({
    x: x * xAxis.x + y * yAxis.x + z * zAxis.x,
    y: x * xAxis.y + y * yAxis.y + z * zAxis.y,
    z: x * xAxis.z + y * yAxis.z + z * zAxis.z,
  });
};
