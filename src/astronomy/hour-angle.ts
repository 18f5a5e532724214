// Hour angles in this module are unwrapped: they grow by 2π with each pass
// since J2000. One value therefore identifies one instant, and an event gets
// the same time whichever interval it is searched in.
import { DAY_MS, HOUR_MS } from '@/helpers/duration';
import { clamp, toRadians } from '@/helpers/math';

import { computeGeocentricVector } from './ephemeris';
import { containsInstant } from './intervals';
import {
  computeSiderealAngleRad,
  J2000_MS,
  J2000_SIDEREAL_ANGLE_RAD,
  SIDEREAL_RATE_RAD_PER_MS,
} from './sidereal-time';
import type { Body, Interval, Observer } from './types';

const FULL_TURN_RAD = 2 * Math.PI;

/** No body runs further ahead of or behind its mean motion. */
const MAX_MEAN_MOTION_ERROR_MS = HOUR_MS;

/** Keeps culminations in order near a pole, where the altitude has no extremum. */
const MAX_SIN_SHIFT = 0.99;

const createMeanMotion = (
  j2000LongitudeDeg: number,
  dailyMotionDeg: number,
) => ({
  j2000HourAngleRad: J2000_SIDEREAL_ANGLE_RAD - toRadians(j2000LongitudeDeg),
  rateRadPerMs: SIDEREAL_RATE_RAD_PER_MS - toRadians(dailyMotionDeg) / DAY_MS,
});

const MEAN_MOTIONS = {
  sun: createMeanMotion(280.46, 0.98564736),
  moon: createMeanMotion(218.32, 13.17639648),
  core: createMeanMotion(266.42, 0.0000436),
};

/** One Newton step towards the instant of `greenwichHourAngleRad`. */
const refineInstantMs = (
  body: Body,
  greenwichHourAngleRad: number,
  estimateMs: number,
): number => {
  const { x, y } = computeGeocentricVector(body, estimateMs);
  const errorRad =
    computeSiderealAngleRad(estimateMs) -
    Math.atan2(y, x) -
    greenwichHourAngleRad;
  const wrappedErrorRad =
    errorRad - FULL_TURN_RAD * Math.round(errorRad / FULL_TURN_RAD);
  return estimateMs - wrappedErrorRad / MEAN_MOTIONS[body].rateRadPerMs;
};

const computeMeanHourAngleRad = (body: Body, instantMs: number): number => {
  const { j2000HourAngleRad, rateRadPerMs } = MEAN_MOTIONS[body];
  return j2000HourAngleRad + rateRadPerMs * (instantMs - J2000_MS);
};

/** Returns the instant of `greenwichHourAngleRad` to within 30 s. */
const estimateInstantMs = (
  body: Body,
  greenwichHourAngleRad: number,
): number => {
  const { j2000HourAngleRad, rateRadPerMs } = MEAN_MOTIONS[body];
  const meanInstantMs =
    J2000_MS + (greenwichHourAngleRad - j2000HourAngleRad) / rateRadPerMs;
  return refineInstantMs(body, greenwichHourAngleRad, meanInstantMs);
};

/**
 * Returns the instants in `interval`, one per pass, at which the geocentric
 * hour angle of `body` is `localHourAngleRad`.
 */
export const findHourAngleTimesMs = (
  body: Body,
  observer: Observer,
  localHourAngleRad: number,
  interval: Interval,
): number[] => {
  const offsetRad = localHourAngleRad - toRadians(observer.lon);
  const countPasses = (instantMs: number) =>
    (computeMeanHourAngleRad(body, instantMs) - offsetRad) / FULL_TURN_RAD;
  const firstIndex = Math.ceil(
    countPasses(interval.startMs - MAX_MEAN_MOTION_ERROR_MS),
  );
  const lastIndex = countPasses(interval.endMs + MAX_MEAN_MOTION_ERROR_MS);

  const timesMs: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const hourAngleRad = offsetRad + index * FULL_TURN_RAD;
    const estimateMs = estimateInstantMs(body, hourAngleRad);
    const timeMs = Math.round(refineInstantMs(body, hourAngleRad, estimateMs));
    if (containsInstant(interval, timeMs)) timesMs.push(timeMs);
  }
  return timesMs;
};

export const findTransitTimesMs = (
  body: Body,
  observer: Observer,
  interval: Interval,
): number[] => findHourAngleTimesMs(body, observer, 0, interval);

export const computeDeclinationRad = (
  body: Body,
  instantMs: number,
): number => {
  const { x, y, z } = computeGeocentricVector(body, instantMs);
  return Math.atan2(z, Math.sqrt(x * x + y * y));
};

/**
 * Returns the instant of the altitude maximum (even `index`) or minimum (odd
 * `index`). A changing declination shifts it off the meridian: by 20 minutes
 * for the moon at latitude 78°.
 */
const findCulminationMs = (
  body: Body,
  observer: Observer,
  index: number,
): number => {
  const { rateRadPerMs } = MEAN_MOTIONS[body];
  const meridianMs = estimateInstantMs(
    body,
    index * Math.PI - toRadians(observer.lon),
  );
  const declinationRad = computeDeclinationRad(body, meridianMs);
  const declinationRateRadPerMs =
    (computeDeclinationRad(body, meridianMs + HOUR_MS) - declinationRad) /
    HOUR_MS;
  const latitudeRad = toRadians(index % 2 === 0 ? observer.lat : -observer.lat);
  const sinShift =
    (declinationRateRadPerMs / rateRadPerMs) *
    (Math.tan(latitudeRad) - Math.tan(declinationRad));

  return (
    meridianMs +
    Math.asin(clamp(sinShift, -MAX_SIN_SHIFT, MAX_SIN_SHIFT)) / rateRadPerMs
  );
};

/**
 * Returns consecutive intervals that cover `interval`. Each runs from one
 * culmination to the next, so the altitude is monotonic within it.
 */
export const findMonotonicIntervals = (
  body: Body,
  observer: Observer,
  interval: Interval,
): Interval[] => {
  const localHourAngleRad =
    computeMeanHourAngleRad(body, interval.startMs) + toRadians(observer.lon);
  let index = Math.floor(localHourAngleRad / Math.PI);
  let startMs = findCulminationMs(body, observer, index);
  if (startMs > interval.startMs) {
    index -= 1;
    startMs = findCulminationMs(body, observer, index);
  }

  const intervals: Interval[] = [];
  do {
    index += 1;
    const endMs = findCulminationMs(body, observer, index);
    intervals.push({ startMs, endMs });
    startMs = endMs;
  } while (startMs < interval.endMs);
  return intervals;
};
