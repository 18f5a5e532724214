import { DAY_MS } from '@/helpers/duration';

import {
  type AltitudeThreshold,
  findCrossings,
  partitionByAltitude,
} from './crossings';
import { findTransitTimesMs } from './hour-angle';
import { BODY_RADII_KM } from './position';
import { SIDEREAL_RATE_RAD_PER_MS } from './sidereal-time';
import type { Body, Interval, Observer } from './types';

const HORIZON_REFRACTION_DEG = 34 / 60;
const HALF_SIDEREAL_DAY_MS = Math.PI / SIDEREAL_RATE_RAD_PER_MS;

/** The US Naval Observatory's definitions of rise and set. */
export const HORIZON_THRESHOLDS: Record<Body, AltitudeThreshold> = {
  // −0.833° already contains the sun's semidiameter.
  sun: { altitudeDeg: -0.833 },
  moon: {
    altitudeDeg: -HORIZON_REFRACTION_DEG,
    limbOffsetKm: BODY_RADII_KM.moon,
  },
  core: { altitudeDeg: -HORIZON_REFRACTION_DEG },
};

export interface BodyEvents {
  riseTimesMs: number[];
  /** Upper meridian transits, including those below the horizon. */
  transitTimesMs: number[];
  setTimesMs: number[];
}

export const findBodyEvents = (
  body: Body,
  observer: Observer,
  interval: Interval,
): BodyEvents => {
  const crossings = findCrossings(
    body,
    observer,
    HORIZON_THRESHOLDS[body],
    interval,
  );
  return {
    riseTimesMs: crossings
      .filter(({ isRising }) => isRising)
      .map(({ instantMs }) => instantMs),
    transitTimesMs: findTransitTimesMs(body, observer, interval),
    setTimesMs: crossings
      .filter(({ isRising }) => !isRising)
      .map(({ instantMs }) => instantMs),
  };
};

/** Returns the parts of `interval` between a rise and a set of `body`. */
export const findUpIntervals = (
  body: Body,
  observer: Observer,
  interval: Interval,
): Interval[] =>
  partitionByAltitude(body, observer, HORIZON_THRESHOLDS[body], interval).above;

export type CorePass =
  | { kind: 'risesAndSets'; riseMs: number; transitMs: number; setMs: number }
  | { kind: 'alwaysUp' | 'neverUp'; transitMs: number };

/** Returns the first pass of the core that transits at or after `startMs`. */
export const findCorePass = (observer: Observer, startMs: number): CorePass => {
  const [transitMs] = findTransitTimesMs('core', observer, {
    startMs,
    endMs: startMs + DAY_MS,
  });
  if (transitMs === undefined) {
    throw new RangeError(`No core transit within 24 h of startMs=${startMs}`);
  }

  const pass = {
    startMs: transitMs - HALF_SIDEREAL_DAY_MS,
    endMs: transitMs + HALF_SIDEREAL_DAY_MS,
  };
  const [upInterval] = findUpIntervals('core', observer, pass);
  if (!upInterval) return { kind: 'neverUp', transitMs };
  if (upInterval.startMs === pass.startMs)
    return { kind: 'alwaysUp', transitMs };
  return {
    kind: 'risesAndSets',
    riseMs: upInterval.startMs,
    transitMs,
    setMs: upInterval.endMs,
  };
};
