import { type Interval, sumRoundedDurationsMs } from '@/astronomy';
import { i18n } from '@/i18n';
import type { ClockFormat } from '@/types/settings';

import { DAY_MS, MINUTE_MS, roundToMinute } from '../duration';
import {
  getLocalDate,
  getLocalTime,
  getUtcOffsetMinutes,
  type TimeOfDay,
} from '../timezone';
import { formatShortWeekday } from './date';

export interface TimeFormat {
  timezone: string;
  clockFormat: ClockFormat;
}

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

const isMorning = ({ hour }: TimeOfDay): boolean => hour < 12;

const toTwelveHour = (hour: number): number => hour % 12 || 12;

/** "21:05", or "9:05" without AM or PM. */
export const formatClockDigits = (
  { hour, minute }: TimeOfDay,
  clockFormat: ClockFormat,
): string => {
  const hourText =
    clockFormat === '24' ? padTwoDigits(hour) : toTwelveHour(hour);
  return `${hourText}:${padTwoDigits(minute)}`;
};

/** "21:05" or "9:05 PM", rounded to the nearest minute. */
export const formatTime = (
  instantMs: number,
  { timezone, clockFormat }: TimeFormat,
): string => {
  const time = getLocalTime(roundToMinute(instantMs), timezone);
  const digits = formatClockDigits(time, clockFormat);
  if (clockFormat === '24') return digits;
  return `${digits}\u00a0${i18n.t(isMorning(time) ? 'format.am' : 'format.pm')}`;
};

/** Adds the weekday if the rounded time is not on `date`: "Thu 00:03". */
export const formatTimeFromDate = (
  instantMs: number,
  date: string,
  timeFormat: TimeFormat,
): string => {
  const time = formatTime(instantMs, timeFormat);
  const eventDate = getLocalDate(roundToMinute(instantMs), timeFormat.timezone);
  return eventDate === date
    ? time
    : `${formatShortWeekday(eventDate)}\u00a0${time}`;
};

/** "01:49–04:23", "1:49–4:23 AM" or "10:07 PM–4:22 AM". */
export const formatTimeRange = (
  { startMs, endMs }: Interval,
  timeFormat: TimeFormat,
): string => {
  const start = getLocalTime(roundToMinute(startMs), timeFormat.timezone);
  const end = getLocalTime(roundToMinute(endMs), timeFormat.timezone);
  const sharesPeriod =
    isMorning(start) === isMorning(end) && endMs - startMs < DAY_MS / 2;
  const startText = sharesPeriod
    ? formatClockDigits(start, timeFormat.clockFormat)
    : formatTime(startMs, timeFormat);
  return `${startText}–${formatTime(endMs, timeFormat)}`;
};

export const formatTimeRanges = (
  intervals: Interval[],
  timeFormat: TimeFormat,
): string =>
  intervals.map((interval) => formatTimeRange(interval, timeFormat)).join(', ');

/** An axis label: "21" or "9p". */
export const formatHour = (hour: number, clockFormat: ClockFormat): string => {
  if (clockFormat === '24') return padTwoDigits(hour);
  const period = i18n.t(hour < 12 ? 'format.narrowAm' : 'format.narrowPm');
  return `${toTwelveHour(hour)}${period}`;
};

/** "45 min", "2 h 34 min" or, from two days up, "3 days". */
export const formatDuration = (durationMs: number): string => {
  if (durationMs >= 2 * DAY_MS) {
    return i18n.t('format.days', { count: Math.round(durationMs / DAY_MS) });
  }
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('format.minutes', { minutes });
  if (minutes === 0) return i18n.t('format.hours', { hours });
  return `${i18n.t('format.hours', { hours })} ${i18n.t('format.minutes', { minutes })}`;
};

/** Sums the rounded ends, so that the total agrees with `formatTimeRanges`. */
export const formatTotalDuration = (intervals: Interval[]): string =>
  formatDuration(sumRoundedDurationsMs(intervals));

/** "UTC−6", "UTC+5:45" or "UTC+0". */
export const formatUtcOffset = (
  instantMs: number,
  timezone: string,
): string => {
  const offsetMinutes = Math.round(getUtcOffsetMinutes(instantMs, timezone));
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minutesText = minutes === 0 ? '' : `:${padTwoDigits(minutes)}`;
  return i18n.t('format.utcOffset', {
    offset: `${sign}${hours}${minutesText}`,
  });
};
