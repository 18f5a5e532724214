import {
  type Body,
  computePosition,
  type HorizontalCoordinates,
  toHorizonVector,
} from '@/astronomy';
import type { ShotSearch } from '@/types/shot-search';

import { computeDotProduct } from '../vector';

/** A unit vector on the axes of a level camera that is aimed at the target. */
export interface FrameDirection {
  right: number;
  up: number;
  forward: number;
}

export const computeFrameDirection = (
  body: Body,
  { site, target }: ShotSearch,
  instantMs: number,
): FrameDirection => {
  const { azimuthDeg, altitudeDeg } = target;
  const direction = toHorizonVector(computePosition(body, site, instantMs));
  const projectOnAxis = (axis: HorizontalCoordinates) =>
    computeDotProduct(direction, toHorizonVector(axis));

  return {
    right: projectOnAxis({ azimuthDeg: azimuthDeg + 90, altitudeDeg: 0 }),
    up: projectOnAxis({ azimuthDeg, altitudeDeg: altitudeDeg + 90 }),
    forward: projectOnAxis(target),
  };
};
