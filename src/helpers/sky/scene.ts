import {
  type Body,
  computeMoonPhase,
  computePosition,
  createHorizonRotation,
  type HorizontalCoordinates,
  type Position,
  toEquatorialVector,
  toHorizontalCoordinates,
  toHorizonVector,
} from '@/astronomy';
import type { Site } from '@/types/location';

import type { TimeFormat } from '../format';
import { computeCrossProduct, computeDotProduct, type Vector } from '../vector';
import { type Arc, getArc } from './arcs';
import { describeBodyHeight } from './descriptions';
import { computeLighting, type Lighting } from './lighting';
import type { FrameAxes } from './projection';

// J2000 directions.
const GALACTIC_ORIGIN = toEquatorialVector(266.405, -28.936);
const GALACTIC_POLE = toEquatorialVector(192.859, 27.128);
const ECLIPTIC_POLE = toEquatorialVector(270, 66.561);

/** Below this, the end of nautical twilight, the sun leaves no colour to show. */
const MIN_SUBJECT_SUN_ALTITUDE_DEG = -12;
const HORIZON_TOLERANCE = 1e-9;

export interface SceneBody extends Position {
  body: Body;
  direction: Vector;
  /** Some of the disc appears above the horizon. */
  isUp: boolean;
  label: string;
  arc: Arc;
}

/** The sky at one place and minute, as horizon vectors. Every view draws from it. */
export interface SkyScene {
  bodies: Record<Body, SceneBody>;
  moonIlluminatedFraction: number;
  lighting: Lighting;
  equatorialAxes: FrameAxes;
  galacticAxes: FrameAxes;
  /** The moon's axis points within 2° of it. */
  eclipticPole: Vector;
  /** Overrides the choice of `selectSubject`. */
  subjectBody?: Body;
}

export const createSkyScene = (
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): SkyScene => {
  const createBody = (body: Body): SceneBody => {
    const position = computePosition(body, site, instantMs);
    return {
      ...position,
      body,
      direction: toHorizonVector(position),
      isUp: position.altitudeDeg + position.semidiameterDeg > 0,
      label: describeBodyHeight(body, position.altitudeDeg),
      arc: getArc(body, site, instantMs, timeFormat),
    };
  };
  const sun = createBody('sun');
  const moon = createBody('moon');
  const { illuminatedFraction } = computeMoonPhase(instantMs);
  const rotateToHorizon = createHorizonRotation(site, instantMs);

  return {
    bodies: { sun, moon, core: createBody('core') },
    moonIlluminatedFraction: illuminatedFraction,
    lighting: computeLighting(
      sun.geometricAltitudeDeg,
      moon.altitudeDeg,
      illuminatedFraction,
    ),
    equatorialAxes: {
      x: rotateToHorizon({ x: 1, y: 0, z: 0 }),
      y: rotateToHorizon({ x: 0, y: 1, z: 0 }),
      z: rotateToHorizon({ x: 0, y: 0, z: 1 }),
    },
    galacticAxes: {
      x: rotateToHorizon(GALACTIC_ORIGIN),
      y: rotateToHorizon(computeCrossProduct(GALACTIC_POLE, GALACTIC_ORIGIN)),
      z: rotateToHorizon(GALACTIC_POLE),
    },
    eclipticPole: rotateToHorizon(ECLIPTIC_POLE),
  };
};

/**
 * Returns the body worth facing: the sun by day and twilight, else the core,
 * else the moon, else whichever is closest below the horizon.
 */
export const selectSubject = ({ bodies, subjectBody }: SkyScene): SceneBody => {
  if (subjectBody) return bodies[subjectBody];
  const { sun, moon, core } = bodies;
  if (sun.altitudeDeg > MIN_SUBJECT_SUN_ALTITUDE_DEG) return sun;
  if (core.isUp) return core;
  return [sun, moon, core].reduce((highest, candidate) =>
    candidate.altitudeDeg > highest.altitudeDeg ? candidate : highest,
  );
};

/** The sun's twilight glow follows it below the horizon. The others are met where they rise or set. */
export const getFacingDirection = ({
  body,
  isUp,
  direction,
  arc,
}: SceneBody): HorizontalCoordinates => {
  if (isUp || body === 'sun') return toHorizontalCoordinates(direction);
  const [nearest = direction] = arc.segments
    .flatMap(({ start, end }) => [start, end])
    .filter(({ z }) => z < HORIZON_TOLERANCE)
    .sort(
      (first, second) =>
        computeDotProduct(second, direction) -
        computeDotProduct(first, direction),
    );
  return toHorizontalCoordinates(nearest);
};

/** Returns the subject, then the other bodies. */
export const listBodiesByPriority = (scene: SkyScene): SceneBody[] => [
  ...new Set([selectSubject(scene), ...Object.values(scene.bodies)]),
];
