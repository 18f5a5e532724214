import type { Body } from '@/astronomy';

import { clamp } from '../math';
import type { ProjectedArc } from './arc-projection';
import type { Marker } from './markers';
import type { Point, Rectangle } from './projection';

const MAX_LABEL_COUNT = 14;
const BODY_LABEL_GAP = 9;
const SMALL_LABEL_GAP = 6;
const POINT_CLEARANCE = { width: 26, height: 26 };
/** Wide enough to reserve the whole axis between compass labels. */
const COMPASS_CLEARANCE = { width: 160, height: 26 };

export const BODY_LABEL_HEIGHT = 26;
export const SMALL_LABEL_HEIGHT = 16;

/** A rectangle centred on `x` and `y`. */
interface Box extends Point {
  width: number;
  height: number;
}

export interface SkyLabel extends Box {
  id: string;
  text: string;
  /** A body stands for an hour mark on its arc. */
  kind: 'marker' | 'star' | Body;
}

interface LabelSources {
  markers: Marker[];
  arcs: ProjectedArc[];
  stars: { name: string; point: Point }[];
  /** Text that is already on screen. */
  compassLabels: Point[];
  /** The centres of other small things to keep clear of. */
  reservedPoints: Point[];
}

export const containsPoint = (area: Rectangle, { x, y }: Point): boolean =>
  x >= area.x &&
  x <= area.x + area.width &&
  y >= area.y &&
  y <= area.y + area.height;

const containsBox = (area: Rectangle, { x, y, width, height }: Box): boolean =>
  containsPoint(area, { x: x - width / 2, y: y - height / 2 }) &&
  containsPoint(area, { x: x + width / 2, y: y + height / 2 });

const isOverlapping = (first: Box, second: Box): boolean =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

/** Returns the label above, below, right and left of `marker`, within `area`. */
const listMarkerLabels = (marker: Marker, area: Rectangle): SkyLabel[] => {
  // SVG text cannot be measured before it is drawn, so widths are estimates.
  const width = marker.label.length * 6.1 + 22;
  const height = BODY_LABEL_HEIGHT;
  const distanceX = marker.radius + BODY_LABEL_GAP + width / 2;
  const distanceY = marker.radius + BODY_LABEL_GAP + height / 2;
  return [
    { x: marker.x, y: marker.y - distanceY },
    { x: marker.x, y: marker.y + distanceY },
    { x: marker.x + distanceX, y: marker.y },
    { x: marker.x - distanceX, y: marker.y },
  ].map(({ x, y }) => ({
    id: marker.body,
    kind: 'marker',
    text: marker.label,
    x: clamp(x, area.x + width / 2, area.x + area.width - width / 2),
    y: clamp(y, area.y + height / 2, area.y + area.height - height / 2),
    width,
    height,
  }));
};

const createSmallLabel = (
  kind: SkyLabel['kind'],
  text: string,
  { x, y }: Point,
  sideAngleRad = -Math.PI / 2,
): SkyLabel => {
  const width = text.length * 6 + 10;
  const height = SMALL_LABEL_HEIGHT;
  return {
    id: `${kind} ${text}`,
    kind,
    text,
    x: x + Math.cos(sideAngleRad) * (width / 2 + 2 * SMALL_LABEL_GAP),
    y: y + Math.sin(sideAngleRad) * (height / 2 + SMALL_LABEL_GAP),
    width,
    height,
  };
};

/**
 * Labels each marker in `area`, then the hours and the stars that fit without
 * covering anything. No label covers a marker or another label.
 */
export const layOutLabels = (
  { markers, arcs, stars, compassLabels, reservedPoints }: LabelSources,
  area: Rectangle,
  hasMarkerLabels: boolean,
): SkyLabel[] => {
  const markerBoxes = markers.map(({ x, y, radius }) => ({
    x,
    y,
    width: 2 * radius,
    height: 2 * radius,
  }));
  const obstacles: Box[] = [
    ...markerBoxes,
    ...compassLabels.map(({ x, y }) => ({ x, y, ...COMPASS_CLEARANCE })),
    ...reservedPoints.map(({ x, y }) => ({ x, y, ...POINT_CLEARANCE })),
  ];
  const labels: SkyLabel[] = [];
  const isClearOf = (boxes: Box[], label: SkyLabel) =>
    !boxes.some((box) => isOverlapping(box, label)) &&
    !labels.some(
      (other) => other.id === label.id || isOverlapping(other, label),
    );

  for (const marker of hasMarkerLabels ? markers : []) {
    if (!containsPoint(area, marker)) continue;
    const options = listMarkerLabels(marker, area);
    const label =
      options.find((option) => isClearOf(obstacles, option)) ??
      // Beside a low marker, a label hides less of the compass than below it.
      options.findLast((option) => isClearOf(markerBoxes, option));
    if (label) labels.push(label);
  }

  const [subjectHours = [], ...otherHours] = arcs.map(({ body, hourLabels }) =>
    hourLabels.map(({ text, point, sideAngleRad }) =>
      createSmallLabel(body, text, point, sideAngleRad),
    ),
  );
  const candidates = [
    ...subjectHours,
    ...stars.map(({ name, point }) => createSmallLabel('star', name, point)),
    ...otherHours.flat(),
  ];
  for (const label of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    if (containsBox(area, label) && isClearOf(obstacles, label))
      labels.push(label);
  }
  return labels;
};
