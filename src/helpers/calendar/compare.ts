// Places are compared over periods of four weeks, which always include a dark
// moon. A page shows one week of a period, or all of its weekends.
import type { Place } from '@/types/location';

import {
  addDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  isSupportedDate,
  listDates,
  toUtcMidnightMs,
} from '../date';
import { DAY_MS } from '../duration';
import {
  type DatedNight,
  findBestNight,
  getDatedNight,
  hasCoreEnded,
  rankNights,
} from './ranking';

export const NIGHT_FILTERS = ['all', 'weekends'] as const;

export type NightFilter = (typeof NIGHT_FILTERS)[number];

const WEEKS_PER_PERIOD = 4;

export const WEEKS_PER_PAGE = { all: 1, weekends: WEEKS_PER_PERIOD };

/** Friday and Saturday. */
const WEEKEND_NIGHT_INDEXES = [5, 6];

export interface ComparePage {
  filter: NightFilter;
  /** A week that the page shows. Week 0 starts tonight. */
  weekIndex: number;
}

export interface PlaceNight extends DatedNight {
  place: Place;
}

export interface PlaceOutlook {
  nights: PlaceNight[];
  rankedNights: PlaceNight[];
}

const isWeekendNight = (date: string): boolean =>
  WEEKEND_NIGHT_INDEXES.includes(getWeekdayIndex(date));

const listWeekDates = (
  tonightDate: string,
  weekIndex: number,
  weekCount: number,
): string[] =>
  listDates(
    addDays(tonightDate, weekIndex * DAYS_PER_WEEK),
    weekCount * DAYS_PER_WEEK,
  ).filter(isSupportedDate);

export const getWeekIndex = (tonightDate: string, date: string): number =>
  Math.floor(
    (toUtcMidnightMs(date) - toUtcMidnightMs(tonightDate)) /
      (DAYS_PER_WEEK * DAY_MS),
  );

export const getPeriodIndex = (weekIndex: number): number =>
  Math.floor(weekIndex / WEEKS_PER_PERIOD);

export const listPeriodDates = (
  tonightDate: string,
  periodIndex: number,
  filter: NightFilter,
): string[] => {
  const dates = listWeekDates(
    tonightDate,
    periodIndex * WEEKS_PER_PERIOD,
    WEEKS_PER_PERIOD,
  );
  return filter === 'weekends' ? dates.filter(isWeekendNight) : dates;
};

export const listPageDates = (
  tonightDate: string,
  { filter, weekIndex }: ComparePage,
): string[] =>
  filter === 'weekends'
    ? listPeriodDates(tonightDate, getPeriodIndex(weekIndex), filter)
    : listWeekDates(tonightDate, weekIndex, 1);

export const computePlaceOutlook = (
  place: Place,
  dates: string[],
): PlaceOutlook => {
  const nights = dates.map((date) => ({
    ...getDatedNight(place, date),
    place,
  }));
  return { nights, rankedNights: rankNights(nights) };
};

/** Skips nights that have ended, as tonight can have in another time zone. */
export const findBestPlaceNight = (
  outlooks: PlaceOutlook[],
  nowMs: number,
): PlaceNight | null =>
  findBestNight(
    outlooks.flatMap(
      ({ rankedNights }) =>
        rankedNights.find((night) => !hasCoreEnded(night, nowMs)) ?? [],
    ),
  );
