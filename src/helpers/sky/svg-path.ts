import type { Point } from './projection';

const formatPoint = ({ x, y }: Point): string =>
  `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A round line cap draws this as a disc as wide as the stroke. */
export const createDotPath = (point: Point): string =>
  `M${formatPoint(point)}h.01`;

export const createLinePath = (...points: Point[]): string =>
  `M${points.map(formatPoint).join('L')}`;

/** Returns `point` moved by `factor` times `step`. */
export const movePoint = (
  point: Point,
  step: Point,
  factor: number,
): Point => ({
  x: point.x + step.x * factor,
  y: point.y + step.y * factor,
});
