import { createRange } from '@/helpers/math';
import { hashToUnit } from '@/helpers/noise';

/** The coordinate space of the shapes in `DuskIllustration`. */
export const VIEW_BOX = { x: 0, y: -120, width: 360, height: 320 };

const STAR_COUNT = 170;
const STAR_FIELD_HEIGHT = 270;

export const STARS = createRange(STAR_COUNT).map((index) => {
  const brightness = hashToUnit(3 * index + 3) ** 4;
  return {
    cx: hashToUnit(3 * index + 1) * VIEW_BOX.width,
    cy: VIEW_BOX.y + hashToUnit(3 * index + 2) * STAR_FIELD_HEIGHT,
    r: 0.4 + 0.7 * brightness,
    opacity: 0.4 + 0.6 * brightness,
  };
});

export const MOON_PATH = 'M72 66a10 10 0 1 0 16 10a10.6 10.6 0 0 1-16-10Z';

export const FAR_RIDGE_PATH =
  'M0 158l18-6 14 5 22 4 20-9 12 2 24-17 9 6 8-3 21 16 17-5 23 11 26 3 30-2 28 2 22-11 11 3 21-15 13 9 21 7V200H0Z';

export const MIDDLE_RIDGE_PATH =
  'M0 168l26 5 28-6 34 9 38-10 30 7 52 3 70-3 44-9 38 6V200H0Z';

export const NEAR_RIDGE_PATH =
  'M0 190q70-8 130-3t84-13q30-11 62-1t84 10V200H0Z';

export const TRIPOD_PATH = 'M244 134v36M244 140l-12 31M244 140l12 31';

export const CAMERA_PATH =
  'M237 124h3l2-3h4l2 3h3q2 0 2 2v7q0 2-2 2h-14q-2 0-2-2v-7q0-2 2-2Z';
