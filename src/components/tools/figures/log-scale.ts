import { clamp } from '@/helpers/math';

/** Maps `min` to `startX` and `max` to `endX`, and clamps values outside them. */
export const createLogScale =
  ([min, max]: [number, number], [startX, endX]: [number, number]) =>
  (value: number): number =>
    startX +
    (endX - startX) * clamp(Math.log(value / min) / Math.log(max / min), 0, 1);
