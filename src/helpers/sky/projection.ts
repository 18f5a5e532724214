import { type HorizontalCoordinates, toHorizonVector } from '@/astronomy';

import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  type Vector,
} from '../vector';

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export type Rectangle = Point & Viewport;

/** The unit vectors into the screen, to its top and to its right. */
export interface Attitude {
  forward: Vector;
  up: Vector;
  right: Vector;
}

/** What a lens does: straight lines stay straight. */
export const RECTILINEAR = 0;
/** Keeps shapes true over more than a hemisphere. */
export const STEREOGRAPHIC = 1;

export interface SkyView extends Attitude, Viewport {
  /** Where `forward` is drawn. */
  center: Point;
  /** Points per radian at `center`. */
  focalLengthPx: number;
  /** How far the centre of projection lies behind that of the unit sphere. */
  eyeDistance: typeof RECTILINEAR | typeof STEREOGRAPHIC;
}

/** The axes of another reference frame. */
export type FrameAxes = Record<keyof Vector, Vector>;

/** Coordinates grow without bound as the depth approaches 0. */
const MIN_DEPTH = 0.05;

/** Returns null if the unit vector is behind the camera. */
export const projectDirection = (
  { x, y, z }: Vector,
  { forward, up, right, center, focalLengthPx, eyeDistance }: SkyView,
): Point | null => {
  // The dot products are inlined because this runs for each star of a frame.
  const depth = x * forward.x + y * forward.y + z * forward.z + eyeDistance;
  if (depth < MIN_DEPTH) return null;
  const scale = (focalLengthPx * (1 + eyeDistance)) / depth;
  return {
    x: center.x + scale * (x * right.x + y * right.y + z * right.z),
    y: center.y - scale * (x * up.x + y * up.y + z * up.z),
  };
};

export const isInViewport = (
  { x, y }: Point,
  { width, height }: Viewport,
  margin = 0,
): boolean =>
  x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;

/** Like `projectDirection`, but also null beyond `margin` around the viewport. */
export const projectIfVisible = (
  direction: Vector,
  view: SkyView,
  margin = 0,
): Point | null => {
  const point = projectDirection(direction, view);
  return point && isInViewport(point, view, margin) ? point : null;
};

/** Returns the direction drawn at `offset` from the centre of a rectilinear view. */
export const unprojectOffset = (offset: Point, view: SkyView): Vector =>
  normalizeVector(
    addVectors(
      scaleVector(view.forward, view.focalLengthPx),
      addVectors(
        scaleVector(view.right, offset.x),
        scaleVector(view.up, -offset.y),
      ),
    ),
  );

/** Returns the attitude that faces `direction` with a level horizon. */
export const createLevelAttitude = (
  direction: HorizontalCoordinates,
): Attitude => {
  const forward = toHorizonVector(direction);
  const right = toHorizonVector({
    azimuthDeg: direction.azimuthDeg + 90,
    altitudeDeg: 0,
  });
  return { forward, right, up: computeCrossProduct(right, forward) };
};

/**
 * Expresses `view` and the zenith in the frame of `axes`, so that a catalogue
 * in that frame is projected without rotating each entry.
 */
export const transformView = (view: SkyView, axes: FrameAxes) => {
  const transformVector = (vector: Vector): Vector => ({
    x: computeDotProduct(vector, axes.x),
    y: computeDotProduct(vector, axes.y),
    z: computeDotProduct(vector, axes.z),
  });
  return {
    ...view,
    forward: transformVector(view.forward),
    up: transformVector(view.up),
    right: transformVector(view.right),
    zenith: transformVector({ x: 0, y: 0, z: 1 }),
  };
};

/** Turns the unit vector `start` toward the perpendicular unit vector `end`. */
export const rotateToward = (
  start: Vector,
  end: Vector,
  angleRad: number,
): Vector =>
  addVectors(
    scaleVector(start, Math.cos(angleRad)),
    scaleVector(end, Math.sin(angleRad)),
  );

/** Blends two unit vectors; `fraction` 0 gives `start` and 1 gives `end`. */
export const mixDirections = (
  start: Vector,
  end: Vector,
  fraction: number,
): Vector =>
  normalizeVector(
    addVectors(scaleVector(start, 1 - fraction), scaleVector(end, fraction)),
  );
