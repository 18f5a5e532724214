import type { Body } from '@/astronomy';

import { DAY_MS } from '../duration';
import { ARC_STEP_MS } from './arcs';
import {
  isInViewport,
  type Point,
  projectDirection,
  projectIfVisible,
  type SkyView,
} from './projection';
import type { SceneBody } from './scene';
import { createDotPath, createLinePath, movePoint } from './svg-path';

const SEGMENT_ANGLE_RAD = (2 * Math.PI * ARC_STEP_MS) / DAY_MS;

/** At shorter focal lengths the dots are smaller and only even hours are labelled. */
const MAX_COMPACT_FOCAL_LENGTH_PX = 170;

/** Solid, dashed and dotted, so that the arcs differ without colour. */
const DASH_PATTERNS = {
  sun: { periodPx: Infinity, drawnFraction: 1 },
  moon: { periodPx: 11, drawnFraction: 0.45 },
  core: { periodPx: 7, drawnFraction: 0.06 },
};

export interface ProjectedArc {
  body: Body;
  path: string;
  hourDotsPath: string;
  hourDotDiameter: number;
  /** Each label belongs on the side of `point` that `sideAngleRad` points to. */
  hourLabels: { point: Point; sideAngleRad: number; text: string }[];
}

// `strokeDasharray` counts from the first visible point, so its dashes would
// slide along the arc as the view turns. These are fixed to the sky.
const createArcPath = ({ body, arc }: SceneBody, view: SkyView): string => {
  const { periodPx, drawnFraction } = DASH_PATTERNS[body];
  const dashCount = Math.max(
    1,
    Math.round((view.focalLengthPx * SEGMENT_ANGLE_RAD) / periodPx),
  );

  let path = '';
  for (const segment of arc.segments) {
    const start = projectDirection(segment.start, view);
    const end = projectDirection(segment.end, view);
    if (!start || !end) continue;
    const step = movePoint(end, start, -1);
    if (!isInViewport(start, view, Math.hypot(step.x, step.y))) continue;
    for (let index = 0; index < dashCount; index += 1) {
      path += createLinePath(
        movePoint(start, step, index / dashCount),
        movePoint(start, step, (index + drawnFraction) / dashCount),
      );
    }
  }
  return path;
};

export const projectArc = (
  sceneBody: SceneBody,
  view: SkyView,
): ProjectedArc => {
  const isCompact = view.focalLengthPx < MAX_COMPACT_FOCAL_LENGTH_PX;
  const hourLabels: ProjectedArc['hourLabels'] = [];
  let hourDotsPath = '';
  for (const { direction, labelSide, hour, label } of sceneBody.arc.hourMarks) {
    const point = projectIfVisible(direction, view);
    const side = point && projectDirection(labelSide, view);
    if (!point || !side) continue;
    hourDotsPath += createDotPath(point);
    if (isCompact && hour % 2 === 1) continue;
    const sideAngleRad = Math.atan2(side.y - point.y, side.x - point.x);
    hourLabels.push({ point, sideAngleRad, text: label });
  }
  return {
    body: sceneBody.body,
    path: createArcPath(sceneBody, view),
    hourDotsPath,
    hourDotDiameter: isCompact ? 4 : 5.5,
    hourLabels,
  };
};
