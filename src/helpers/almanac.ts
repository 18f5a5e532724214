// Event searches by site and date, cached so that scrubbing repeats none. Keys
// hold coordinates, because a place id would be stale after an edit.
import {
  type BodyEvents,
  computeNight,
  type CorePass,
  findBodyEvents,
  findCorePass,
  findLightBands,
  findMoonPhaseName,
  findUpIntervals,
  type Interval,
  type LightBand,
  type MoonPhaseName,
  type Night,
} from '@/astronomy';
import type { Site } from '@/types/location';

import { createBoundedCache } from './cache';
import {
  getDayInterval,
  getLocalDate,
  getNightDate,
  getNightInterval,
} from './timezone';

export interface DailyEvents extends BodyEvents {
  /** Set if the body neither rises nor sets on this day. */
  allDayState: 'up' | 'down' | null;
}

export interface Day {
  interval: Interval;
  lightBands: LightBand[];
  sun: DailyEvents;
  moon: DailyEvents;
  moonPhaseName: MoonPhaseName;
}

/** Caches `computeValue` by coordinates, time zone and date. */
export const cacheBySiteAndDate = <Value extends object>(
  computeValue: (site: Site, date: string) => Value,
  maxEntryCount = 32,
) => {
  const getCachedValue = createBoundedCache<string, Value>(maxEntryCount);
  return (site: Site, date: string): Value =>
    getCachedValue(`${site.lat} ${site.lon} ${site.timezone} ${date}`, () =>
      computeValue(site, date),
    );
};

const findDailyEvents = (
  body: 'sun' | 'moon',
  site: Site,
  interval: Interval,
): DailyEvents => {
  const events = findBodyEvents(body, site, interval);
  if (events.riseTimesMs.length + events.setTimesMs.length > 0) {
    return { ...events, allDayState: null };
  }
  const isUp = findUpIntervals(body, site, interval).length > 0;
  return { ...events, allDayState: isUp ? 'up' : 'down' };
};

export const getDay = cacheBySiteAndDate((site, date): Day => {
  const interval = getDayInterval(date, site.timezone);
  return {
    interval,
    lightBands: findLightBands(site, interval),
    sun: findDailyEvents('sun', site, interval),
    moon: findDailyEvents('moon', site, interval),
    moonPhaseName: findMoonPhaseName(interval),
  };
});

const MAX_NIGHT_COUNT = 3000;

export const getNight = cacheBySiteAndDate(
  (site, date): Night =>
    computeNight(site, getNightInterval(date, site.timezone)),
  MAX_NIGHT_COUNT,
);

export const getCorePass = cacheBySiteAndDate((site, date): CorePass =>
  findCorePass(site, getNightInterval(date, site.timezone).startMs),
);

/**
 * Returns the date of the night in progress until sunrise (noon where the sun
 * does not rise), and of the coming night afterwards.
 */
export const getTonightDate = (site: Site, instantMs: number): string => {
  const date = getLocalDate(instantMs, site.timezone);
  const hasSunRisen = getDay(site, date).sun.riseTimesMs.some(
    (riseMs) => riseMs <= instantMs,
  );
  return hasSunRisen ? date : getNightDate(instantMs, site.timezone);
};
