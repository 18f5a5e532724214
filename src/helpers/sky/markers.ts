import type { Body } from '@/astronomy';

import { clamp, toDegrees, toRadians } from '../math';
import type { Vector } from '../vector';
import {
  mixDirections,
  type Point,
  projectDirection,
  projectIfVisible,
  type SkyView,
} from './projection';
import type { SceneBody, SkyScene } from './scene';

/** The radius of the glow around the sun or the moon, in marker radii. */
export const HALO_SCALE = 9;

export interface Marker extends Point {
  body: Body;
  label: string;
  isUp: boolean;
  /** Enlarged to be legible, until the zoom reaches the disc's true size. */
  radius: number;
}

/** Angles run clockwise from the right of the screen. */
export interface MoonAppearance {
  illuminatedFraction: number;
  brightLimbAngleDeg: number;
  northAngleDeg: number;
}

export const projectMarker = (
  { body, label, isUp, direction, semidiameterDeg }: SceneBody,
  view: SkyView,
): Marker[] => {
  const radius = Math.max(
    clamp(view.focalLengthPx / 20, 10, 15),
    view.focalLengthPx * toRadians(semidiameterDeg),
  );
  const point = projectIfVisible(direction, view, radius * HALO_SCALE);
  return point ? [{ ...point, body, label, isUp, radius }] : [];
};

/** Returns the direction on screen in which the great circle to `target` leaves `origin`. */
const computeScreenAngleDeg = (
  origin: Vector,
  target: Vector,
  view: SkyView,
): number => {
  const start = projectDirection(origin, view);
  const end = projectDirection(mixDirections(origin, target, 0.01), view);
  if (!start || !end) return 0;
  return toDegrees(Math.atan2(end.y - start.y, end.x - start.x));
};

export const computeMoonAppearance = (
  { bodies: { sun, moon }, eclipticPole, moonIlluminatedFraction }: SkyScene,
  view: SkyView,
): MoonAppearance => ({
  illuminatedFraction: moonIlluminatedFraction,
  brightLimbAngleDeg: computeScreenAngleDeg(
    moon.direction,
    sun.direction,
    view,
  ),
  northAngleDeg: computeScreenAngleDeg(moon.direction, eclipticPole, view),
});
