import { findBodyEvents, type Interval } from '@/astronomy';
import { cacheBySiteAndDate } from '@/helpers/almanac';
import { DAY_MS, roundToMinute } from '@/helpers/duration';
import { getSurroundingLightBands } from '@/helpers/light-bands';
import { getDayInterval, getLocalDate } from '@/helpers/timezone';
import type { Site } from '@/types/location';

/** At the poles the sun rises and sets once a year. */
const MAX_SEARCH_DAY_COUNT = 384;

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  /** Rounded to the minute. */
  instantMs: number;
}

/** Lists the events from `date` on, up to a sunrise and a sunset after it. */
const getUpcomingSunEvents = cacheBySiteAndDate((site, date): SunEvent[] => {
  const { startMs, endMs } = getDayInterval(date, site.timezone);

  const findEvents = (dayCount: number): SunEvent[] => {
    const { riseTimesMs, setTimesMs } = findBodyEvents('sun', site, {
      startMs,
      endMs: startMs + dayCount * DAY_MS,
    });
    const toEvents = (kind: SunEvent['kind'], timesMs: number[]) =>
      timesMs.map((timeMs) => ({ kind, instantMs: roundToMinute(timeMs) }));
    const events = [
      ...toEvents('sunrise', riseTimesMs),
      ...toEvents('sunset', setTimesMs),
    ];
    const laterEvents = events.filter(({ instantMs }) => instantMs >= endMs);
    return laterEvents.length >= 2 || dayCount >= MAX_SEARCH_DAY_COUNT
      ? events.sort((first, second) => first.instantMs - second.instantMs)
      : findEvents(dayCount * 2);
  };
  return findEvents(3);
});

/** Returns the next sunrise and the next sunset, in chronological order. */
export const findNextSunEvents = (
  site: Site,
  instantMs: number,
): [SunEvent, SunEvent] => {
  const [first, second] = getUpcomingSunEvents(
    site,
    getLocalDate(instantMs, site.timezone),
  ).filter((event) => event.instantMs > instantMs);
  if (!first || !second) {
    throw new RangeError(
      `No sunrise and sunset within ${MAX_SEARCH_DAY_COUNT} days of instantMs=${instantMs} at lat=${site.lat}`,
    );
  }
  return [first, second];
};

/** Returns the band in progress or the next one, or null if none starts within 24 hours. */
export const findNextLightBand = (
  lightPhase: 'golden' | 'blue',
  site: Site,
  instantMs: number,
): Interval | null =>
  getSurroundingLightBands(site, getLocalDate(instantMs, site.timezone)).find(
    (band) =>
      band.lightPhase === lightPhase &&
      roundToMinute(band.endMs) > instantMs &&
      band.startMs < instantMs + DAY_MS,
  ) ?? null;
