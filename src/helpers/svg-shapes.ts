import { createRange, toRadians } from './math';
import { hashToUnit } from './noise';
import type { Point } from './sky/projection';
import { createDotPath } from './sky/svg-path';

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** An SVG arc whose ends coincide draws nothing. */
const MAX_SWEEP_DEG = 359.5;

/** Returns a circular arc. Angles run clockwise from the positive x axis. */
export const createArcPath = (
  center: Point,
  radius: number,
  middleDeg: number,
  sweepDeg: number,
): string => {
  const halfSweepDeg = Math.min(sweepDeg, MAX_SWEEP_DEG) / 2;
  const formatArcPoint = (angleDeg: number) => {
    const x = center.x + radius * Math.cos(toRadians(angleDeg));
    const y = center.y + radius * Math.sin(toRadians(angleDeg));
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const start = formatArcPoint(middleDeg - halfSweepDeg);
  const end = formatArcPoint(middleDeg + halfSweepDeg);
  const radiusText = radius.toFixed(2);
  const largeArcFlag = sweepDeg > 180 ? 1 : 0;
  return `M${start}A${radiusText} ${radiusText} 0 ${largeArcFlag} 1 ${end}`;
};

/** Returns `count` points in the unit square. Each `count` has its own sequence. */
export const createRandomPoints = (count: number): Point[] =>
  createRange(count).map((index) => ({
    x: hashToUnit(count + index * 12.9898),
    y: hashToUnit(count * 2 + index * 78.233),
  }));

/** Returns one path of dots, which a stroke with round caps makes visible. */
export const createStarPath = (starCount: number, bounds: Rectangle): string =>
  createRandomPoints(starCount)
    .map(({ x, y }) => ({
      x: bounds.x + x * bounds.width,
      y: bounds.y + y * bounds.height,
    }))
    .map(createDotPath)
    .join('');
