import { clamp, toRadians } from '@/helpers/math';

export interface Point {
  x: number;
  y: number;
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
  const formatPoint = (angleDeg: number) => {
    const x = center.x + radius * Math.cos(toRadians(angleDeg));
    const y = center.y + radius * Math.sin(toRadians(angleDeg));
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const start = formatPoint(middleDeg - halfSweepDeg);
  const end = formatPoint(middleDeg + halfSweepDeg);
  const radiusText = radius.toFixed(2);
  const largeArcFlag = sweepDeg > 180 ? 1 : 0;
  return `M${start}A${radiusText} ${radiusText} 0 ${largeArcFlag} 1 ${end}`;
};

/** Maps `min` to `startX` and `max` to `endX`, and clamps values outside them. */
export const createLogScale =
  ([min, max]: [number, number], [startX, endX]: [number, number]) =>
  (value: number): number =>
    startX +
    (endX - startX) * clamp(Math.log(value / min) / Math.log(max / min), 0, 1);
