import { toDegrees } from './math';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const computeDotProduct = (first: Vector, second: Vector): number =>
  first.x * second.x + first.y * second.y + first.z * second.z;

export const computeCrossProduct = (first: Vector, second: Vector): Vector => ({
  x: first.y * second.z - first.z * second.y,
  y: first.z * second.x - first.x * second.z,
  z: first.x * second.y - first.y * second.x,
});

export const computeLength = ({ x, y, z }: Vector): number =>
  Math.sqrt(x * x + y * y + z * z);

export const addVectors = (first: Vector, second: Vector): Vector => ({
  x: first.x + second.x,
  y: first.y + second.y,
  z: first.z + second.z,
});

export const scaleVector = ({ x, y, z }: Vector, factor: number): Vector => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

export const subtractVectors = (first: Vector, second: Vector): Vector =>
  addVectors(first, scaleVector(second, -1));

export const normalizeVector = (vector: Vector): Vector =>
  scaleVector(vector, 1 / computeLength(vector));

/** Returns the angle between two vectors of any length, 0° to 180°. */
export const computeSeparationDeg = (first: Vector, second: Vector): number =>
  toDegrees(
    Math.atan2(
      computeLength(computeCrossProduct(first, second)),
      computeDotProduct(first, second),
    ),
  );
