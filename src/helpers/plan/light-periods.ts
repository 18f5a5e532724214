import type { Interval, LightPhase } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';

import { DAY_MS } from '../duration';
import {
  formatTimeFromDate,
  formatTotalDuration,
  type TimeFormat,
} from '../format';
import { getSurroundingLightBands } from '../light-bands';
import { getDayInterval } from '../timezone';

const LISTED_PHASES: LightPhase[] = ['dark', 'blue', 'golden', 'day'];

export interface LightPeriodText {
  lightPhase: LightPhase;
  times: string;
  /** Absent if `times` shows only one end. */
  duration?: string;
}

/** Describes the periods that touch `date`, in chronological order. */
export const describeLightPeriods = (
  site: Site,
  date: string,
  timeFormat: TimeFormat,
): LightPeriodText[] => {
  const day = getDayInterval(date, site.timezone);

  const describeTimes = (period: Interval) => {
    const start = formatTimeFromDate(period.startMs, date, timeFormat);
    const end = formatTimeFromDate(period.endMs, date, timeFormat);
    if (period.startMs < day.startMs) {
      const endsToday = period.endMs < day.endMs;
      return {
        times: endsToday
          ? i18n.t('plan.light.until', { time: end })
          : i18n.t('plan.light.allDay'),
      };
    }
    if (period.endMs > day.endMs + DAY_MS)
      return { times: i18n.t('plan.light.from', { time: start }) };
    return {
      times: `${start}–${end}`,
      duration: formatTotalDuration([period]),
    };
  };

  return getSurroundingLightBands(site, date)
    .filter(
      ({ lightPhase, startMs, endMs }) =>
        LISTED_PHASES.includes(lightPhase) &&
        startMs < day.endMs &&
        endMs > day.startMs,
    )
    .map((band) => ({ lightPhase: band.lightPhase, ...describeTimes(band) }));
};
