import type { HorizontalCoordinates } from '@/astronomy';

import { toRadians } from '../math';
import {
  createLevelAttitude,
  type SkyView,
  STEREOGRAPHIC,
  type Viewport,
} from './projection';

const COMPASS_AXIS_HEIGHT = 25;
const MIN_TOP_ALTITUDE_DEG = 42;
const HEADROOM_DEG = 19;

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
