const RADIANS_PER_DEGREE = Math.PI / 180;

export const toRadians = (angleDeg: number): number =>
  angleDeg * RADIANS_PER_DEGREE;

export const toDegrees = (angleRad: number): number =>
  angleRad / RADIANS_PER_DEGREE;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Wraps `angleDeg` into [0, 360). */
export const normalizeDegrees = (angleDeg: number): number =>
  ((angleDeg % 360) + 360) % 360;

/** Wraps `angleDeg` into [−180, 180). */
export const normalizeSignedDegrees = (angleDeg: number): number =>
  normalizeDegrees(angleDeg + 180) - 180;

/** Returns the integers from 0 to `length` − 1. */
export const createRange = (length: number): number[] =>
  Array.from({ length }, (_, index) => index);
