import { toDegrees } from '../math';
import { computeDotProduct, type Vector } from '../vector';
import { containsPoint } from './labels';
import {
  type Point,
  projectDirection,
  type Rectangle,
  type SkyView,
} from './projection';
import { movePoint } from './svg-path';

export const EDGE_ARROW_SIZE = 44;

export interface EdgeArrow extends Point {
  /** Clockwise from the right of the screen. */
  angleDeg: number;
}

const placeArrow = (
  direction: Vector,
  view: SkyView,
  area: Rectangle,
): EdgeArrow => {
  // This also gives the shortest turn to a direction behind the camera.
  const angleRad = Math.atan2(
    -computeDotProduct(direction, view.up),
    computeDotProduct(direction, view.right),
  );
  const step = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  const distance = Math.min(
    (area.width - EDGE_ARROW_SIZE) / 2 / Math.abs(step.x),
    Math.max(area.height - EDGE_ARROW_SIZE, 1) / 2 / Math.abs(step.y),
  );
  const center = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
  return {
    ...movePoint(center, step, distance),
    angleDeg: toDegrees(angleRad),
  };
};

/** Returns an arrow on the edge of `area` for each of `targets` that is outside it. */
export const placeEdgeArrows = <Target extends { direction: Vector }>(
  targets: Target[],
  view: SkyView,
  area: Rectangle,
): (EdgeArrow & { target: Target })[] => {
  const arrows: (EdgeArrow & { target: Target })[] = [];
  for (const target of targets) {
    const point = projectDirection(target.direction, view);
    if (point && containsPoint({ ...area, x: 0, width: view.width }, point))
      continue;

    const arrow = placeArrow(target.direction, view, area);
    const inwardSign = arrow.x > view.center.x ? -1 : 1;
    // An arrow that would cover another slides sideways until they just touch.
    for (const other of arrows) {
      if (Math.hypot(arrow.x - other.x, arrow.y - other.y) >= EDGE_ARROW_SIZE)
        continue;
      arrow.x =
        other.x +
        inwardSign * Math.sqrt(EDGE_ARROW_SIZE ** 2 - (arrow.y - other.y) ** 2);
    }
    arrows.push({ ...arrow, target });
  }
  return arrows;
};
