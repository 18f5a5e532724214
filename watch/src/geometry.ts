// Pages are laid out for the smallest watch, and scaled to the real screen.
import { toRadians } from '@/helpers/math';

export const PAGE_SIZE = 192;
export const PAGE_VIEW_BOX = `0 0 ${PAGE_SIZE} ${PAGE_SIZE}`;

/** `angleDeg` runs clockwise from the top of the page. */
export const toPagePoint = (angleDeg: number, radius: number) => ({
  x: PAGE_SIZE / 2 + radius * Math.sin(toRadians(angleDeg)),
  y: PAGE_SIZE / 2 - radius * Math.cos(toRadians(angleDeg)),
});

/** Draws two halves, because one SVG arc cannot span a full circle. */
export const createArcPath = (
  startDeg: number,
  endDeg: number,
  radius: number,
): string => {
  const formatPoint = (angleDeg: number) => {
    const { x, y } = toPagePoint(angleDeg, radius);
    return `${x.toFixed(4)} ${y.toFixed(4)}`;
  };
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${formatPoint(startDeg)} ${arc} ${formatPoint((startDeg + endDeg) / 2)} ${arc} ${formatPoint(endDeg)}`;
};
