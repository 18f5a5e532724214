import { toEquatorialVector } from '@/astronomy';
import catalog from '@/content/stars.json';

import { clamp, createRange } from '../math';
import { computeDotProduct, type Vector } from '../vector';
import { computeRamp } from './lighting';
import {
  type Point,
  projectIfVisible,
  type SkyView,
  transformView,
} from './projection';
import type { SkyScene } from './scene';
import { createDotPath } from './svg-path';

/** A star reaches full opacity this far above the limiting magnitude. */
const FADE_MAGNITUDE_RANGE = 3;
const MIN_VISIBLE_OPACITY = 0.25;
/** At shorter focal lengths the stars crowd, so they are drawn smaller and fewer. */
const FULL_DETAIL_FOCAL_LENGTH_PX = 420;

/** Brightest first. `direction` is a J2000 equatorial vector. */
export const NAMED_STARS = catalog.namedStars.map((star) => ({
  name: star.name,
  magnitude: star.magnitude,
  direction: toEquatorialVector(star.rightAscensionDeg, star.declinationDeg),
}));

const STAR_GROUPS = catalog.groups.map(({ coordinatePairsDeg, ...group }) => ({
  ...group,
  directions: createRange(coordinatePairsDeg.length / 2).map((index) =>
    toEquatorialVector(
      coordinatePairsDeg[2 * index] ?? 0,
      coordinatePairsDeg[2 * index + 1] ?? 0,
    ),
  ),
}));

export interface StarBatch {
  id: number;
  path: string;
  diameter: number;
  opacity: number;
  isOrange: boolean;
  hasHalo: boolean;
}

/** Returns the cosine of the angle from `forward` to the farthest corner. */
const computeMinCosine = (view: SkyView): number => {
  const { center, width, height, focalLengthPx, eyeDistance } = view;
  const cornerDistance = Math.hypot(
    Math.max(center.x, width - center.x),
    Math.max(center.y, height - center.y),
  );
  const factor = 1 + eyeDistance;
  return Math.cos(
    factor * Math.atan(cornerDistance / (factor * focalLengthPx)),
  );
};

const createStarPath = (
  directions: Vector[],
  view: SkyView & { zenith: Vector },
): string => {
  const minCosine = computeMinCosine(view);
  const { x, y, z } = view.forward;
  let path = '';
  for (const star of directions) {
    // This rejects most stars, so it avoids the cost of a call.
    if (star.x * x + star.y * y + star.z * z < minCosine) continue;
    if (computeDotProduct(star, view.zenith) < 0) continue;
    const point = projectIfVisible(star, view);
    if (point) path += createDotPath(point);
  }
  return path;
};

/** Returns one path per group of similar stars that are visible in `view`. */
export const projectStars = (scene: SkyScene, view: SkyView): StarBatch[] => {
  const equatorialView = transformView(view, scene.equatorialAxes);
  const detail = clamp(view.focalLengthPx / FULL_DETAIL_FOCAL_LENGTH_PX, 0, 1);
  const limitingMagnitude = Math.min(
    scene.lighting.limitingMagnitude,
    4.6 + 3.2 * detail,
  );

  return STAR_GROUPS.flatMap(({ maxMagnitude, isOrange, directions }, id) => {
    const opacity = computeRamp(
      limitingMagnitude - maxMagnitude,
      0,
      FADE_MAGNITUDE_RANGE,
    );
    const path =
      opacity >= MIN_VISIBLE_OPACITY &&
      createStarPath(directions, equatorialView);
    if (!path) return [];
    const diameter = 7 * 0.72 ** maxMagnitude * (0.6 + 0.4 * detail);
    const hasHalo = maxMagnitude < 2;
    return [{ id, path, diameter, opacity, isOrange, hasHalo }];
  });
};

export const projectNamedStars = (
  scene: SkyScene,
  view: SkyView,
): { name: string; point: Point }[] => {
  const equatorialView = transformView(view, scene.equatorialAxes);
  if (scene.lighting.limitingMagnitude < FADE_MAGNITUDE_RANGE) return [];

  return NAMED_STARS.flatMap(({ name, direction }) => {
    const isUp = computeDotProduct(direction, equatorialView.zenith) > 0;
    const point = isUp && projectIfVisible(direction, equatorialView);
    return point ? [{ name, point }] : [];
  });
};
