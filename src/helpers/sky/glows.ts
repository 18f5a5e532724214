// Soft ellipses on the celestial sphere: the Milky Way and the twilight glow.
import { toEquatorialVector } from '@/astronomy';
import { MILKY_WAY_ROWS, type MilkyWayTint } from '@/content/milky-way';

import { toRadians } from '../math';
import { computeDotProduct, type Vector } from '../vector';
import { computeRamp } from './lighting';
import {
  createLevelAttitude,
  type Point,
  projectDirection,
  rotateToward,
  type SkyView,
  transformView,
} from './projection';
import type { SkyScene } from './scene';

/** The radius of the circle that `ProjectedGlow.matrix` transforms. */
export const GLOW_RADIUS = 100;

const MAX_MILKY_WAY_GLOW_COUNT = 48;
const TWILIGHT_WIDTH_RADIUS_DEG = 42;
const TWILIGHT_HEIGHT_RADIUS_DEG = 17;

export type GlowTint = MilkyWayTint | 'twilightGlow';

type AxisEnds = [Vector, Vector];

interface Glow {
  id: string;
  tint: GlowTint;
  opacity: number;
  center: Vector;
  longAxis: AxisEnds;
  shortAxis: AxisEnds;
}

export interface ProjectedGlow extends Pick<Glow, 'id' | 'tint' | 'opacity'> {
  matrix: [number, number, number, number, number, number];
}

const createAxisEnds = (
  center: Vector,
  tangent: Vector,
  radiusDeg: number,
): AxisEnds => [
  rotateToward(center, tangent, toRadians(radiusDeg)),
  rotateToward(center, tangent, -toRadians(radiusDeg)),
];

const MILKY_WAY_GLOWS = MILKY_WAY_ROWS.map((row, index) => {
  const [tint, lonDeg, latDeg, longDeg, shortDeg, tiltDeg, opacity] = row;
  // Galactic coordinates convert to a vector just as equatorial ones do.
  const center = toEquatorialVector(lonDeg, latDeg);
  const east = toEquatorialVector(lonDeg + 90, 0);
  const north = toEquatorialVector(lonDeg, latDeg + 90);
  const getTangent = (angleDeg: number) =>
    rotateToward(east, north, toRadians(angleDeg));
  return {
    id: String(index),
    tint,
    opacity,
    center,
    longAxis: createAxisEnds(center, getTangent(tiltDeg), longDeg),
    shortAxis: createAxisEnds(center, getTangent(tiltDeg + 90), shortDeg),
    radiusSine: Math.sin(toRadians(longDeg)),
  };
});

/** Perspective stretches the outer half of an axis, so this measures the inner. */
const projectSemiAxis = (
  ends: AxisEnds,
  center: Point,
  view: SkyView,
): Point | null => {
  const isFirstInner =
    computeDotProduct(ends[0], view.forward) >
    computeDotProduct(ends[1], view.forward);
  const end = projectDirection(isFirstInner ? ends[0] : ends[1], view);
  return end && { x: end.x - center.x, y: end.y - center.y };
};

const projectGlow = (
  glow: Glow,
  view: SkyView,
  strength: number,
): ProjectedGlow[] => {
  if (strength === 0) return [];
  // An ellipse fades out before its centre passes behind the camera.
  const depth = computeDotProduct(glow.center, view.forward) + view.eyeDistance;
  const opacity = glow.opacity * strength * computeRamp(depth, 0.1, 0.35);
  const center = opacity > 0 && projectDirection(glow.center, view);
  if (!center) return [];
  const long = projectSemiAxis(glow.longAxis, center, view);
  const short = projectSemiAxis(glow.shortAxis, center, view);
  if (!long || !short) return [];

  const reachX = view.width / 2 + Math.hypot(long.x, short.x);
  const reachY = view.height / 2 + Math.hypot(long.y, short.y);
  if (Math.abs(center.x - view.width / 2) > reachX) return [];
  if (Math.abs(center.y - view.height / 2) > reachY) return [];

  const matrix: ProjectedGlow['matrix'] = [
    long.x / GLOW_RADIUS,
    long.y / GLOW_RADIUS,
    short.x / GLOW_RADIUS,
    short.y / GLOW_RADIUS,
    center.x,
    center.y,
  ];
  return [{ id: glow.id, tint: glow.tint, opacity, matrix }];
};

export const projectMilkyWay = (
  scene: SkyScene,
  view: SkyView,
  opacity: number,
): ProjectedGlow[] => {
  const galacticView = transformView(view, scene.galacticAxes);
  return MILKY_WAY_GLOWS.flatMap((glow) => {
    const altitudeSine = computeDotProduct(glow.center, galacticView.zenith);
    const horizonFade = computeRamp(altitudeSine, -glow.radiusSine, 0);
    return projectGlow(glow, galacticView, opacity * horizonFade);
  }).slice(0, MAX_MILKY_WAY_GLOW_COUNT);
};

/** Returns the glow on the horizon at the sun's azimuth, if it is in view. */
export const projectTwilightGlow = (
  { bodies, lighting }: SkyScene,
  view: SkyView,
): ProjectedGlow[] => {
  const { forward, right, up } = createLevelAttitude({
    azimuthDeg: bodies.sun.azimuthDeg,
    altitudeDeg: 0,
  });
  const glow: Glow = {
    id: 'twilight',
    tint: 'twilightGlow',
    opacity: 0.85,
    center: forward,
    longAxis: createAxisEnds(forward, right, TWILIGHT_WIDTH_RADIUS_DEG),
    shortAxis: createAxisEnds(forward, up, TWILIGHT_HEIGHT_RADIUS_DEG),
  };
  return projectGlow(glow, view, lighting.twilightGlowOpacity);
};
