import { computePosition } from '@/astronomy';
import { findRoot } from '@/astronomy/root-finding';
import type { ShotSearch, Sightline } from '@/types/shot-search';

import { HOUR_MS, SECOND_MS } from '../duration';
import { toRadians } from '../math';
import { computeFrameDirection } from './target-frame';

/** A crossing further from the closest approach is a different shot. */
const MAX_TIME_SHIFT_MS = HOUR_MS;

export interface SideStep {
  /** Square to the sightline; negative to the left. */
  rightM: number;
  /** When the body is centred on the landmark, seen from the new position. */
  instantMs: number;
}

/**
 * A sideways step moves the landmark only sideways in the frame, so it applies
 * to the instant at which the body is level with the landmark. Returns null if
 * the pass around `closestApproachMs` has no such instant.
 */
export const findSideStep = (
  search: ShotSearch,
  { slantDistanceM }: Sightline,
  closestApproachMs: number,
): SideStep | null => {
  const computeDirection = (instantMs: number) =>
    computeFrameDirection(search.body, search, instantMs);
  const computeUp = (instantMs: number) => computeDirection(instantMs).up;
  const createPoint = (input: number) => ({ input, output: computeUp(input) });

  const start = createPoint(closestApproachMs);
  const [shortestStep] = [-MAX_TIME_SHIFT_MS, MAX_TIME_SHIFT_MS]
    .map((shiftMs) => createPoint(closestApproachMs + shiftMs))
    .filter((end) => start.output * end.output <= 0)
    .map((end) => {
      const instantMs = findRoot(computeUp, start, end, SECOND_MS);
      const { right, forward } = computeDirection(instantMs);
      // A step to the left moves the landmark to the right.
      return { rightM: (-slantDistanceM * right) / forward, instantMs };
    })
    .sort((first, second) => Math.abs(first.rightM) - Math.abs(second.rightM));
  return shortestStep ?? null;
};

/** Returns the width that the disc covers at the landmark; 0 for the core. */
export const computeDiscWidthM = (
  { body, site }: ShotSearch,
  { slantDistanceM }: Sightline,
  instantMs: number,
): number => {
  const { semidiameterDeg } = computePosition(body, site, instantMs);
  return 2 * slantDistanceM * Math.tan(toRadians(semidiameterDeg));
};
