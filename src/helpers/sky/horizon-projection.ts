// The horizon is a straight line in every rectilinear view, and in a
// stereographic view that faces it.
import { toHorizonVector } from '@/astronomy';
import { GRADIENT_ALTITUDES_DEG } from '@/theme/sky-palette';

import { formatAzimuth, formatCompassPoint } from '../format';
import { clamp, createRange, toRadians } from '../math';
import {
  isInViewport,
  type Point,
  projectIfVisible,
  type SkyView,
} from './projection';
import { createLinePath, movePoint } from './svg-path';

const TICK_STEP_DEG = 5;
const LABEL_STEPS = [
  { minFocalLengthPx: 1200, stepDeg: 5 },
  { minFocalLengthPx: 190, stepDeg: 15 },
];
const COMPASS_POINT_STEP_DEG = 45;
const LABEL_DISTANCE = 14;
const LABEL_HALF_WIDTH = 14;
const MAX_OFF_AXIS_ANGLE_RAD = toRadians(85);

export const COMPASS_TICKS = createRange(360 / TICK_STEP_DEG).map((index) => {
  const azimuthDeg = index * TICK_STEP_DEG;
  const direction = toHorizonVector({ azimuthDeg, altitudeDeg: 0 });
  return { azimuthDeg, direction };
});

export interface CompassLabel extends Point {
  text: string;
  isCompassPoint: boolean;
}

export interface ProjectedHorizon {
  groundPath: string;
  /** The horizon and its ticks. */
  linePath: string;
  compassLabels: CompassLabel[];
  /** `offsets` places `GRADIENT_ALTITUDES_DEG` between `start` and `end`. */
  gradient: { start: Point; end: Point; offsets: number[] };
}

export const createCompassLabel = (
  azimuthDeg: number,
  point: Point,
): CompassLabel => {
  const isCompassPoint = azimuthDeg % COMPASS_POINT_STEP_DEG === 0;
  const text = isCompassPoint
    ? formatCompassPoint(azimuthDeg)
    : formatAzimuth(azimuthDeg, 0);
  return { ...point, text, isCompassPoint };
};

const projectCompass = (view: SkyView, skyward: Point) => {
  const labelStepDeg =
    LABEL_STEPS.find((step) => view.focalLengthPx >= step.minFocalLengthPx)
      ?.stepDeg ?? COMPASS_POINT_STEP_DEG;

  let ticksPath = '';
  const compassLabels: CompassLabel[] = [];
  for (const { azimuthDeg, direction } of COMPASS_TICKS) {
    const point = projectIfVisible(direction, view);
    if (!point) continue;
    const hasLabel = azimuthDeg % labelStepDeg === 0;
    const tickEnd = movePoint(point, skyward, hasLabel ? -5 : -2.5);
    ticksPath += createLinePath(point, tickEnd);
    if (hasLabel && isInViewport(point, view, -LABEL_HALF_WIDTH)) {
      const labelPoint = movePoint(point, skyward, -LABEL_DISTANCE);
      compassLabels.push(createCompassLabel(azimuthDeg, labelPoint));
    }
  }
  return { ticksPath, compassLabels };
};

/** Returns how far skyward of the view's centre `altitudeDeg` is drawn. */
const projectAltitude = (altitudeDeg: number, view: SkyView): number => {
  const angleRad = clamp(
    toRadians(altitudeDeg) - Math.asin(clamp(view.forward.z, -1, 1)),
    -MAX_OFF_AXIS_ANGLE_RAD,
    MAX_OFF_AXIS_ANGLE_RAD,
  );
  const factor = 1 + view.eyeDistance;
  return factor * view.focalLengthPx * Math.tan(angleRad / factor);
};

export const projectHorizon = (view: SkyView): ProjectedHorizon => {
  const rollRad = Math.atan2(view.right.z, view.up.z);
  const skyward = { x: Math.sin(rollRad), y: -Math.cos(rollRad) };
  const along = { x: -skyward.y, y: skyward.x };
  const reach = Math.hypot(view.width, view.height);

  const horizonDistance = projectAltitude(0, view);
  const midpoint = movePoint(
    view.center,
    skyward,
    clamp(horizonDistance, -reach, reach),
  );
  const left = movePoint(midpoint, along, -reach);
  const right = movePoint(midpoint, along, reach);

  const stopHeights = GRADIENT_ALTITUDES_DEG.map(
    (altitudeDeg) => projectAltitude(altitudeDeg, view) - horizonDistance,
  );
  const gradientHeight = Math.max(...stopHeights, 1);
  const gradientStart = movePoint(view.center, skyward, horizonDistance);
  const { ticksPath, compassLabels } = projectCompass(view, skyward);

  return {
    groundPath: createLinePath(
      left,
      right,
      movePoint(right, skyward, -2 * reach),
      movePoint(left, skyward, -2 * reach),
    ),
    linePath: createLinePath(left, right) + ticksPath,
    compassLabels,
    gradient: {
      start: gradientStart,
      end: movePoint(gradientStart, skyward, gradientHeight),
      offsets: stopHeights.map((height) => height / gradientHeight),
    },
  };
};
