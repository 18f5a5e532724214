import { createRange } from '../math';
import { hashToUnit } from '../noise';
import type { Point } from '../sky/projection';
import { createLinePath } from '../sky/svg-path';
import {
  createArcPath,
  createRandomPoints,
  type Rectangle,
} from '../svg-shapes';

/** The coordinate space of the pictures. A phone shows its middle half. */
export const PICTURE_WIDTH = 720;
export const PICTURE_HEIGHT = 200;

export const PICTURE_BOUNDS: Rectangle = {
  x: 0,
  y: 0,
  width: PICTURE_WIDTH,
  height: PICTURE_HEIGHT,
};

const TRAIL_SWEEP_DEG = 34;
const MAX_TRAIL_RADIUS = 470;
const WINDOW_SPACING = 6;
const LIT_WINDOW_FRACTION = 0.42;

/** Returns one path of arcs around `pole`, all through the same angle. */
export const createTrailPath = (trailCount: number, pole: Point): string =>
  createRandomPoints(trailCount)
    .map(({ x, y }) => {
      const radius = Math.ceil(MAX_TRAIL_RADIUS * x ** 0.85);
      return createArcPath(pole, radius, 360 * y, TRAIL_SWEEP_DEG);
    })
    .join('');

/** Returns a conifer of overlapping triangles that stands on `base`. */
export const createTreePath = (base: Point, height: number): string =>
  createRange(5)
    .map((tierIndex) => {
      const halfWidth = height * (0.09 + 0.035 * tierIndex);
      const top = base.y - height * (1 - 0.17 * tierIndex);
      const bottom = top + height * 0.32;
      const corners = [
        { x: base.x, y: top },
        { x: base.x + halfWidth, y: bottom },
        { x: base.x - halfWidth, y: bottom },
      ];
      return `${createLinePath(...corners)}Z`;
    })
    .join('');

/** Returns a row of buildings that are tallest near the middle of the picture. */
export const createBuildings = (
  buildingCount: number,
  groundY: number,
): Rectangle[] =>
  createRandomPoints(buildingCount).map(({ x, y }, index) => {
    const spacing = PICTURE_WIDTH / buildingCount;
    const centrality = Math.exp(-(((index / buildingCount - 0.56) / 0.2) ** 2));
    const height = Math.round((34 + 86 * centrality) * (0.4 + 0.6 * y));
    return {
      x: Math.round(index * spacing),
      y: groundY - height,
      width: Math.round(spacing * (0.8 + 0.25 * x)),
      height,
    };
  });

export const createRectanglePath = ({
  x,
  y,
  width,
  height,
}: Rectangle): string => `M${x} ${y}h${width}v${height}h${-width}Z`;

/** Returns the lit windows of `building`. */
export const createWindowPath = (building: Rectangle): string => {
  const columnCount = Math.floor((building.width - 3) / WINDOW_SPACING);
  const rowCount = Math.floor((building.height - 5) / WINDOW_SPACING);
  return createRange(columnCount * rowCount)
    .filter(
      (index) => hashToUnit(building.x + index * 7.13) < LIT_WINDOW_FRACTION,
    )
    .map((index) =>
      createRectanglePath({
        x: building.x + 3 + (index % columnCount) * WINDOW_SPACING,
        y: building.y + 5 + Math.floor(index / columnCount) * WINDOW_SPACING,
        width: 3,
        height: 2,
      }),
    )
    .join('');
};
