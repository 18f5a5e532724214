import type { HorizontalCoordinates } from '@/astronomy';

import { clamp, normalizeDegrees, toDegrees, toRadians } from '../math';
import {
  type Attitude,
  createLevelAttitude,
  type Point,
  type Rectangle,
  RECTILINEAR,
  type SkyView,
  STEREOGRAPHIC,
  type Viewport,
} from './projection';

const COMPASS_AXIS_HEIGHT = 25;
const MIN_TOP_ALTITUDE_DEG = 42;
const HEADROOM_DEG = 19;

const CAMERA_ASPECT_RATIO = 4 / 3;
const MAX_MAP_ALTITUDE_DEG = 89;

/** The map's focal length as a multiple of its long side: 150° to 3° across. */
const MAP_SCALE = { min: 0.13, max: 20 };

const MAX_INITIAL_MAP_WIDTH_DEG = 115;
const MAX_INITIAL_MAP_HEIGHT_DEG = 86;
const MIN_LENS_FRAME_HEIGHT = 120;

/** Faces `subject`, and widens as it climbs so that the horizon stays in view. */
export const createPreviewView = (
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  { width, height }: Viewport,
): SkyView => {
  const skyHeight = height - COMPASS_AXIS_HEIGHT;
  const topAltitudeRad = toRadians(
    Math.max(altitudeDeg + HEADROOM_DEG, MIN_TOP_ALTITUDE_DEG),
  );
  return {
    ...createLevelAttitude({ azimuthDeg, altitudeDeg: 0 }),
    width,
    height,
    center: { x: width / 2, y: skyHeight },
    focalLengthPx: skyHeight / (2 * Math.tan(topAltitudeRad / 2)),
    eyeDistance: STEREOGRAPHIC,
  };
};

/** Returns the length that `angleDeg` spans on screen at a focal length of 1. */
export const computeSpan = (angleDeg: number): number =>
  2 * Math.tan(toRadians(angleDeg / 2));

export const createRectilinearView = (
  attitude: Attitude,
  { width, height }: Viewport,
  focalLengthPx: number,
): SkyView => ({
  ...attitude,
  width,
  height,
  center: { x: width / 2, y: height / 2 },
  focalLengthPx,
  eyeDistance: RECTILINEAR,
});

/** Matches an image that spans `fieldOfViewDeg` on its long side and is cropped to fill `viewport`. */
export const createCameraView = (
  attitude: Attitude,
  viewport: Viewport,
  fieldOfViewDeg: number,
): SkyView => {
  const { width, height } = viewport;
  const imageLongSide = Math.max(
    width,
    height,
    Math.min(width, height) * CAMERA_ASPECT_RATIO,
  );
  return createRectilinearView(
    attitude,
    viewport,
    imageLongSide / computeSpan(fieldOfViewDeg),
  );
};

/** The angles that a lens covers across and up the screen. */
export interface LensCoverage {
  widthDeg: number;
  heightDeg: number;
}

export const clampMapFocalLength = (
  focalLengthPx: number,
  { width, height }: Viewport,
): number => {
  const longSide = Math.max(width, height);
  return clamp(
    focalLengthPx,
    MAP_SCALE.min * longSide,
    MAP_SCALE.max * longSide,
  );
};

/** Returns the map's focal length before any pinch. */
export const getInitialMapFocalLength = ({ width, height }: Viewport): number =>
  Math.max(
    width / computeSpan(MAX_INITIAL_MAP_WIDTH_DEG),
    height / computeSpan(MAX_INITIAL_MAP_HEIGHT_DEG),
  );

/** Returns the focal length at which the centred frame of `lens` fits `clearArea`. */
export const fitLensFocalLength = (
  viewport: Viewport,
  clearArea: Rectangle,
  lens: LensCoverage,
): number => {
  const centerOffset = viewport.height / 2 - clearArea.y;
  const clearHeight =
    2 * Math.min(centerOffset, clearArea.height - centerOffset);
  return Math.min(
    clearArea.width / computeSpan(lens.widthDeg),
    Math.max(clearHeight, MIN_LENS_FRAME_HEIGHT) / computeSpan(lens.heightDeg),
  );
};

/** Returns where a level map faces after its sky is dragged by `drag`. */
export const panDirection = (
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  drag: Point,
  focalLengthPx: number,
): HorizontalCoordinates => {
  // Meridians converge on the zenith. The floor keeps the map from spinning there.
  const azimuthScale = Math.max(Math.cos(toRadians(altitudeDeg)), 0.4);
  return {
    azimuthDeg: normalizeDegrees(
      azimuthDeg - toDegrees(drag.x / focalLengthPx) / azimuthScale,
    ),
    altitudeDeg: clamp(
      altitudeDeg + toDegrees(drag.y / focalLengthPx),
      -MAX_MAP_ALTITUDE_DEG,
      MAX_MAP_ALTITUDE_DEG,
    ),
  };
};
