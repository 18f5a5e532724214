import {
  type Body,
  computePosition,
  findLightBands,
  getDurationMs,
  intersectIntervals,
  type Interval,
  type LightBand,
} from '@/astronomy';
import type { Site } from '@/types/location';

import { cacheBySiteAndDate, getDay, getNight } from './almanac';
import { addDays } from './date';
import { createRange } from './math';
import { listWholeHours } from './timezone';

/** One sample every 15 minutes of a 24-hour interval. */
const CURVE_STEP_COUNT = 96;

/** What an altitude chart draws. */
export interface Timeline {
  interval: Interval;
  lightBands: LightBand[];
  coreVisibleIntervals: Interval[];
  /** Evenly spaced from the start to the end of `interval`. */
  altitudesDeg: Record<Body, number[]>;
  wholeHours: { instantMs: number; hour: number }[];
}

const sampleAltitudesDeg = (
  site: Site,
  interval: Interval,
): Timeline['altitudesDeg'] => {
  const stepMs = getDurationMs(interval) / CURVE_STEP_COUNT;
  const sampleBody = (body: Body) =>
    createRange(CURVE_STEP_COUNT + 1).map(
      (index) =>
        computePosition(body, site, interval.startMs + index * stepMs)
          .altitudeDeg,
    );
  return {
    sun: sampleBody('sun'),
    moon: sampleBody('moon'),
    core: sampleBody('core'),
  };
};

/** Midnight to midnight. */
export const getDayTimeline = cacheBySiteAndDate((site, date): Timeline => {
  const { interval, lightBands } = getDay(site, date);
  const coreVisibleIntervals = [addDays(date, -1), date].flatMap(
    (nightDate) => getNight(site, nightDate).coreVisibleIntervals,
  );
  return {
    interval,
    lightBands,
    coreVisibleIntervals: intersectIntervals(coreVisibleIntervals, [interval]),
    altitudesDeg: sampleAltitudesDeg(site, interval),
    wholeHours: listWholeHours(interval, site.timezone),
  };
});

/** Noon to noon. */
export const getNightTimeline = cacheBySiteAndDate((site, date): Timeline => {
  const { interval, coreVisibleIntervals } = getNight(site, date);
  return {
    interval,
    lightBands: findLightBands(site, interval),
    coreVisibleIntervals,
    altitudesDeg: sampleAltitudesDeg(site, interval),
    wholeHours: listWholeHours(interval, site.timezone),
  };
});
