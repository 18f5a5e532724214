import type { Interval } from '@/astronomy';
import { addDays } from '@/helpers/date';
import { DAY_MS, roundToMinute } from '@/helpers/duration';
import {
  formatShortDate,
  formatTime,
  formatTimeRange,
  type TimeFormat,
} from '@/helpers/format';
import { getLocalDate } from '@/helpers/timezone';
import { i18n } from '@/i18n';

/** "21:05" or "9:05p". */
export const formatNarrowTime = (
  instantMs: number,
  timeFormat: TimeFormat,
): string =>
  formatTime(instantMs, timeFormat)
    .replace(`\u00a0${i18n.t('format.am')}`, i18n.t('format.narrowAm'))
    .replace(`\u00a0${i18n.t('format.pm')}`, i18n.t('format.narrowPm'));

/** "Today", "Tomorrow" or "Wed 25 Aug". */
export const formatEventDate = (
  eventMs: number,
  instantMs: number,
  timezone: string,
): string => {
  const today = getLocalDate(instantMs, timezone);
  const date = getLocalDate(roundToMinute(eventMs), timezone);
  if (date === today) return i18n.t('watch.today');
  if (date === addDays(today, 1)) return i18n.t('watch.tomorrow');
  return formatShortDate(date);
};

/** Near the poles a band can outlast the search, which truncates its `endMs`. */
export const isOpenEnded = ({ startMs, endMs }: Interval, instantMs: number) =>
  endMs - Math.max(startMs, instantMs) > DAY_MS;

/** "19:42–20:39", then "Until 20:39". If open-ended: "From 19:42", then "All day". */
export const formatPeriod = (
  period: Interval,
  instantMs: number,
  timeFormat: TimeFormat,
): string => {
  const hasStarted = roundToMinute(period.startMs) <= instantMs;
  if (isOpenEnded(period, instantMs)) {
    return hasStarted
      ? i18n.t('plan.light.allDay')
      : i18n.t('plan.light.from', {
          time: formatTime(period.startMs, timeFormat),
        });
  }
  return hasStarted
    ? i18n.t('plan.light.until', { time: formatTime(period.endMs, timeFormat) })
    : formatTimeRange(period, timeFormat);
};
