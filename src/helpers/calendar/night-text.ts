import {
  computePosition,
  hasVisibleCore,
  type Interval,
  type Night,
  type Observer,
  sumDurationsMs,
} from '@/astronomy';
import { i18n } from '@/i18n';

import { getDayOfMonth, getMonth, getYear } from '../date';
import { HOUR_MS, MINUTE_MS } from '../duration';
import {
  formatAngle,
  formatBearing,
  formatDecimal,
  formatPercent,
  formatShortDate,
  formatShortMonth,
  formatTime,
  formatTimeRanges,
  formatTotalDuration,
  type TimeFormat,
} from '../format';
import { type DatedNight } from './ranking';

interface NightFact {
  label: string;
  value: string;
  detail?: string;
}

/** "7 May" */
export const formatDayAndMonth = (date: string): string =>
  i18n.t('calendar.dayAndMonth', {
    day: getDayOfMonth(date),
    month: formatShortMonth(date),
  });

/** "11–17 May" or "28 May–5 Jun", with the year if it is not that of `todayDate`. */
export const formatDateRange = (dates: string[], todayDate: string): string => {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return '';

  const start =
    getMonth(firstDate) === getMonth(lastDate)
      ? getDayOfMonth(firstDate)
      : formatDayAndMonth(firstDate);
  const range = `${start}–${formatDayAndMonth(lastDate)}`;
  const year = getYear(lastDate);
  return year === getYear(todayDate)
    ? range
    : i18n.t('format.date', { shortDate: range, year });
};

/** "12m", "2.6h", "11h" or, for 0, a dash. It fits a grid cell. */
export const formatNarrowDuration = (durationMs: number): string => {
  if (durationMs === 0) return '–';
  if (durationMs < HOUR_MS) {
    return i18n.t('calendar.narrowMinutes', {
      minutes: formatDecimal(durationMs / MINUTE_MS),
    });
  }
  const hours = Number((durationMs / HOUR_MS).toPrecision(2));
  return i18n.t('calendar.narrowHours', { hours });
};

/** "Core visible for 2 h 35 min" or "No Milky Way core". */
export const describeCoreVisibility = (night: Night): string =>
  hasVisibleCore(night)
    ? i18n.t('calendar.night.coreDuration', {
        duration: formatTotalDuration(night.coreVisibleIntervals),
      })
    : i18n.t('plan.core.notVisible');

/** "Score 44, Core visible for 2 h 35 min", for screen readers. */
export const describeScore = (night: Night): string =>
  `${i18n.t('night.score', { score: night.score })}, ${describeCoreVisibility(night)}`;

/** Sums up a month for screen readers. */
export const describeBestNight = (bestNight: DatedNight | null): string =>
  bestNight
    ? i18n.t('calendar.year.bestOfMonth', {
        date: formatShortDate(bestNight.date),
        score: describeScore(bestNight),
      })
    : i18n.t('plan.core.notVisible');

export const describeMoonInterference = (
  night: Night,
  timeFormat: TimeFormat,
): string => {
  const { darkIntervals, moonInterferenceIntervals } = night;
  const [moonlit] = moonInterferenceIntervals;

  if (darkIntervals.length === 0) {
    return night.noCoreReasons.includes('moonlight')
      ? i18n.t('calendar.moon.interferes')
      : i18n.t('calendar.moon.noDarkness');
  }
  if (!moonlit) {
    return night.moonUpMinutes > 0
      ? i18n.t('calendar.moon.thin')
      : i18n.t('calendar.moon.down');
  }
  if (
    sumDurationsMs(moonInterferenceIntervals) === sumDurationsMs(darkIntervals)
  ) {
    return i18n.t('calendar.moon.allNight');
  }
  if (moonInterferenceIntervals.length === 1) {
    if (moonlit.startMs === darkIntervals[0]?.startMs) {
      return i18n.t('calendar.moon.until', {
        time: formatTime(moonlit.endMs, timeFormat),
      });
    }
    if (moonlit.endMs === darkIntervals.at(-1)?.endMs) {
      return i18n.t('calendar.moon.from', {
        time: formatTime(moonlit.startMs, timeFormat),
      });
    }
  }
  return i18n.t('calendar.moon.during', {
    times: formatTimeRanges(moonInterferenceIntervals, timeFormat),
  });
};

const describeCoreDirection = (
  observer: Observer,
  { startMs, endMs }: Interval,
): string =>
  i18n.t('calendar.night.directionRange', {
    start: formatBearing(computePosition('core', observer, startMs).azimuthDeg),
    end: formatBearing(computePosition('core', observer, endMs).azimuthDeg),
  });

const describeCorePeak = (
  observer: Observer,
  peakMs: number,
  timeFormat: TimeFormat,
): string => {
  const { altitudeDeg } = computePosition('core', observer, peakMs);
  if (altitudeDeg < 0) return i18n.t('calendar.night.belowHorizon');
  return i18n.t('calendar.night.altitudeAtTime', {
    altitude: formatAngle(altitudeDeg, 0),
    time: formatTime(peakMs, timeFormat),
  });
};

const describeWindows = (
  intervals: Interval[],
  timeFormat: TimeFormat,
): Omit<NightFact, 'label'> =>
  intervals.length > 0
    ? {
        value: formatTimeRanges(intervals, timeFormat),
        detail: formatTotalDuration(intervals),
      }
    : { value: i18n.t('calendar.night.none') };

/** Returns the rows of a night's detail. */
export const listNightFacts = (
  night: Night,
  observer: Observer,
  timeFormat: TimeFormat,
): NightFact[] => {
  const facts: NightFact[] = [
    {
      label: i18n.t('common.lightPhases.dark'),
      ...describeWindows(night.darkIntervals, timeFormat),
    },
    {
      label: i18n.t('common.bodies.moon'),
      value: describeMoonInterference(night, timeFormat),
      detail: i18n.t('calendar.moon.lit', {
        illumination: formatPercent(night.moonIlluminatedFraction),
      }),
    },
  ];
  if (hasVisibleCore(night)) {
    facts.push(
      {
        label: i18n.t('calendar.night.coreVisible'),
        ...describeWindows(night.coreVisibleIntervals, timeFormat),
      },
      {
        label: i18n.t('calendar.night.coreDirection'),
        value: night.coreVisibleIntervals
          .map((interval) => describeCoreDirection(observer, interval))
          .join(', '),
      },
    );
  }
  if (night.corePeak) {
    facts.push({
      label: i18n.t('calendar.night.corePeak'),
      value: describeCorePeak(observer, night.corePeak.instantMs, timeFormat),
    });
  }
  return facts;
};
