import { type Body, computePosition, toHorizonVector } from '@/astronomy';
import type { ShotSearch } from '@/types/shot-search';

import { type Attitude, createLevelAttitude } from '../sky/projection';
import { computeDotProduct } from '../vector';

/** Returns the unit vector to `body` on the axes of a camera aimed at the target. */
export const computeFrameDirection = (
  body: Body,
  { site, target }: ShotSearch,
  instantMs: number,
): Record<keyof Attitude, number> => {
  const direction = toHorizonVector(computePosition(body, site, instantMs));
  const { right, up, forward } = createLevelAttitude(target);
  return {
    right: computeDotProduct(direction, right),
    up: computeDotProduct(direction, up),
    forward: computeDotProduct(direction, forward),
  };
};
