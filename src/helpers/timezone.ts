// The only module that reads time zone rules. They are bundled because Hermes
// rejects some zone names in Intl, and a phone's own rules can be stale.
import moment from 'moment-timezone';

import type { Interval } from '@/astronomy';

import {
  addDays,
  MAX_DATE,
  MIN_DATE,
  toUtcDate,
  toUtcMidnightMs,
} from './date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

const MIDNIGHT: TimeOfDay = { hour: 0, minute: 0 };
const NOON: TimeOfDay = { hour: 12, minute: 0 };

const getZone = (timezone: string) => {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError(`Unknown IANA timezone "${timezone}"`);
  return zone;
};

export const isKnownTimezone = (timezone: string): boolean =>
  moment.tz.zone(timezone) !== null;

export const listTimezones = (): string[] => moment.tz.names();

/** Returns the offset from UTC, positive to the east. */
export const getUtcOffsetMinutes = (
  instantMs: number,
  timezone: string,
): number =>
  // moment's zone offsets are positive to the west. Subtraction avoids −0.
  0 - getZone(timezone).utcOffset(instantMs);

const toWallClockMs = (instantMs: number, timezone: string): number =>
  instantMs + getUtcOffsetMinutes(instantMs, timezone) * MINUTE_MS;

export const getLocalDate = (instantMs: number, timezone: string): string =>
  toUtcDate(toWallClockMs(instantMs, timezone));

export const getLocalTime = (
  instantMs: number,
  timezone: string,
): TimeOfDay => {
  const wallClock = new Date(toWallClockMs(instantMs, timezone));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
};

/**
 * A time that a clock change skips moves forward by the length of the gap. A
 * time that occurs twice resolves to its first occurrence.
 */
export const getInstantMs = (
  date: string,
  { hour, minute }: TimeOfDay,
  timezone: string,
): number => {
  const wallClockMs =
    toUtcMidnightMs(date) + hour * HOUR_MS + minute * MINUTE_MS;
  return wallClockMs + getZone(timezone).parse(wallClockMs) * MINUTE_MS;
};

/** Returns the instant on `date` with the same local time as `instantMs`. */
export const moveToDate = (
  instantMs: number,
  date: string,
  timezone: string,
): number => getInstantMs(date, getLocalTime(instantMs, timezone), timezone);

export const getDayInterval = (date: string, timezone: string): Interval => ({
  startMs: getInstantMs(date, MIDNIGHT, timezone),
  endMs: getInstantMs(addDays(date, 1), MIDNIGHT, timezone),
});

/** Returns local noon on `date` to local noon on the next date. */
export const getNightInterval = (date: string, timezone: string): Interval => ({
  startMs: getInstantMs(date, NOON, timezone),
  endMs: getInstantMs(addDays(date, 1), NOON, timezone),
});

/** Returns the date whose night interval contains `instantMs`. */
export const getNightDate = (instantMs: number, timezone: string): string =>
  toUtcDate(toWallClockMs(instantMs, timezone) - DAY_MS / 2);

/** Returns the first and the last minute of the supported dates. */
export const getSupportedRange = (timezone: string) => ({
  minMs: getDayInterval(MIN_DATE, timezone).startMs,
  maxMs: getDayInterval(MAX_DATE, timezone).endMs - MINUTE_MS,
});

/** Returns the instants in `interval` at which the local minute is 0. */
export const listWholeHours = (
  { startMs, endMs }: Interval,
  timezone: string,
): { instantMs: number; hour: number }[] => {
  const wholeHours = [];
  let instantMs = startMs;
  while (instantMs < endMs) {
    const wallClockMs = toWallClockMs(instantMs, timezone);
    const pastHourMs =
      wallClockMs - Math.floor(wallClockMs / HOUR_MS) * HOUR_MS;
    if (pastHourMs === 0) {
      wholeHours.push({ instantMs, hour: new Date(wallClockMs).getUTCHours() });
    }
    instantMs += HOUR_MS - pastHourMs;
  }
  return wholeHours;
};
