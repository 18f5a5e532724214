import { createRange, toRadians } from '../math';
import { hashToUnit } from '../noise';

/** The coordinate space of the pictures. A phone shows its middle half. */
export const PICTURE_WIDTH = 720;
export const PICTURE_HEIGHT = 200;

interface Point {
  x: number;
  y: number;
}

interface Rectangle extends Point {
  width: number;
  height: number;
}

export const PICTURE_BOUNDS: Rectangle = {
  x: 0,
  y: 0,
  width: PICTURE_WIDTH,
  height: PICTURE_HEIGHT,
};

const TRAIL_SWEEP_RAD = toRadians(34);
const MAX_TRAIL_RADIUS = 470;
const WINDOW_SPACING = 6;
const LIT_WINDOW_FRACTION = 0.42;

const formatPoint = ({ x, y }: Point): string =>
  `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Returns `count` points in the unit square. Each `count` has its own sequence. */
const createRandomPoints = (count: number): Point[] =>
  createRange(count).map((index) => ({
    x: hashToUnit(count + index * 12.9898),
    y: hashToUnit(count * 2 + index * 78.233),
  }));

/** Returns one path of dots, which a stroke with round caps makes visible. */
export const createStarPath = (starCount: number, area: Rectangle): string =>
  createRandomPoints(starCount)
    .map(({ x, y }) => ({
      x: area.x + x * area.width,
      y: area.y + y * area.height,
    }))
    .map((star) => `M${formatPoint(star)}h.01`)
    .join('');

/** Returns one path of arcs around `pole`, all through the same angle. */
export const createTrailPath = (trailCount: number, pole: Point): string =>
  createRandomPoints(trailCount)
    .map(({ x, y }) => {
      const radius = Math.ceil(MAX_TRAIL_RADIUS * x ** 0.85);
      const startRad = 2 * Math.PI * y;
      const formatTrailPoint = (angleRad: number) =>
        formatPoint({
          x: pole.x + radius * Math.cos(angleRad),
          y: pole.y + radius * Math.sin(angleRad),
        });
      return `M${formatTrailPoint(startRad)}A${radius} ${radius} 0 0 1 ${formatTrailPoint(startRad + TRAIL_SWEEP_RAD)}`;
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
      return `M${corners.map(formatPoint).join('L')}Z`;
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
