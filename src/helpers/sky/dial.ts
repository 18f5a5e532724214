// The sky as a compass seen from above: the zenith in the middle and the
// horizon on the rim.
import { toHorizonVector } from '@/astronomy';

import { toRadians } from '../math';
import { projectArc, type ProjectedArc } from './arc-projection';
import { projectGlows, type SkyFrame } from './frame';
import {
  COMPASS_TICKS,
  type CompassLabel,
  createCompassLabel,
} from './horizon-projection';
import { layOutLabels, type SkyLabel } from './labels';
import { computeMoonAppearance, projectMarker } from './markers';
import { type Point, type SkyView, STEREOGRAPHIC } from './projection';
import { listBodiesByPriority, type SceneBody, type SkyScene } from './scene';
import { projectStars } from './stars';
import { createLinePath } from './svg-path';

/** The ring around the horizon that holds the ticks and their labels. */
export const BEZEL_WIDTH = 34;

const RING_ALTITUDES_DEG = [30, 60];
const RING_LABEL_INSET = 10;
const LABEL_DISTANCE = 22;
const LABEL_STEP_DEG = 45;

export interface DialFrame extends Omit<
  SkyFrame,
  'style' | 'horizon' | 'sunwardFraction'
> {
  horizonRadius: number;
  /** Labelled toward the celestial pole, where no arc passes. */
  altitudeRings: { altitudeDeg: number; radius: number; labelPoint: Point }[];
  ticksPath: string;
  compassLabels: CompassLabel[];
}

/** Returns the radius at which `altitudeDeg` is drawn, as a fraction of the horizon's. */
export const computeRadiusFraction = (altitudeDeg: number): number =>
  Math.tan(toRadians(90 - altitudeDeg) / 2);

const moveToRimIfDown = (body: SceneBody): SceneBody =>
  body.isUp
    ? body
    : { ...body, direction: toHorizonVector({ ...body, altitudeDeg: 0 }) };

/** Moves the labels from the side of the rim to the side of the zenith. */
const flipHourLabels = (arc: ProjectedArc): ProjectedArc => ({
  ...arc,
  hourLabels: arc.hourLabels.map((label) => ({
    ...label,
    sideAngleRad: label.sideAngleRad + Math.PI,
  })),
});

const createDialView = (diameter: number, headingDeg: number): SkyView => ({
  forward: { x: 0, y: 0, z: 1 },
  up: toHorizonVector({ azimuthDeg: headingDeg, altitudeDeg: 0 }),
  right: toHorizonVector({ azimuthDeg: headingDeg + 90, altitudeDeg: 0 }),
  width: diameter,
  height: diameter,
  center: { x: diameter / 2, y: diameter / 2 },
  focalLengthPx: (diameter / 2 - BEZEL_WIDTH) / 2,
  eyeDistance: STEREOGRAPHIC,
});

const projectScales = (
  scene: SkyScene,
  diameter: number,
  headingDeg: number,
) => {
  const horizonRadius = diameter / 2 - BEZEL_WIDTH;
  const poleAzimuthDeg = scene.equatorialAxes.z.z < 0 ? 180 : 0;
  const getPoint = (azimuthDeg: number, radius: number): Point => ({
    x: diameter / 2 + radius * Math.sin(toRadians(azimuthDeg - headingDeg)),
    y: diameter / 2 - radius * Math.cos(toRadians(azimuthDeg - headingDeg)),
  });

  return {
    horizonRadius,
    altitudeRings: RING_ALTITUDES_DEG.map((altitudeDeg) => {
      const radius = horizonRadius * computeRadiusFraction(altitudeDeg);
      const labelPoint = getPoint(poleAzimuthDeg, radius - RING_LABEL_INSET);
      return { altitudeDeg, radius, labelPoint };
    }),
    ticksPath: COMPASS_TICKS.map(({ azimuthDeg }) =>
      createLinePath(
        getPoint(azimuthDeg, horizonRadius),
        getPoint(azimuthDeg, horizonRadius + (azimuthDeg % 15 === 0 ? 8 : 4)),
      ),
    ).join(''),
    compassLabels: COMPASS_TICKS.filter(
      ({ azimuthDeg }) => azimuthDeg % LABEL_STEP_DEG === 0,
    ).map(({ azimuthDeg }) =>
      createCompassLabel(
        azimuthDeg,
        getPoint(azimuthDeg, horizonRadius + LABEL_DISTANCE),
      ),
    ),
  };
};

/** Projects `scene` onto a dial of `diameter` with `headingDeg` at the top. */
export const projectDial = (
  scene: SkyScene,
  diameter: number,
  headingDeg: number,
): DialFrame => {
  const view = createDialView(diameter, headingDeg);
  const scales = projectScales(scene, diameter, headingDeg);
  const arcs = listBodiesByPriority(scene).map((body) =>
    projectArc(body, view),
  );
  const markers = Object.values(scene.bodies).flatMap((body) =>
    projectMarker(moveToRimIfDown(body), view),
  );
  const labelSources = {
    markers,
    arcs: arcs
      .filter(({ body }, index) => index === 0 || scene.bodies[body].isUp)
      .map(flipHourLabels),
    stars: [],
    compassLabels: [],
    reservedPoints: scales.altitudeRings.map(({ labelPoint }) => labelPoint),
  };
  const area = { x: 0, y: 0, width: diameter, height: diameter };
  const isWithinHorizon = ({ x, y, width }: SkyLabel) =>
    Math.hypot(x - view.center.x, y - view.center.y) + width / 3 <
    scales.horizonRadius;

  return {
    ...scales,
    view,
    lighting: scene.lighting,
    glows: projectGlows(scene, view, 'map'),
    starBatches: projectStars(scene, view),
    arcs,
    markers,
    moon: computeMoonAppearance(scene, view),
    labels: layOutLabels(labelSources, area, false).filter(isWithinHorizon),
  };
};
