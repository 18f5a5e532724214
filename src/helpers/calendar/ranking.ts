import { hasVisibleCore, type Night, sumRoundedDurationsMs } from '@/astronomy';
import type { Site } from '@/types/location';

import { getNight } from '../almanac';
import { listMonthDates } from '../date';

export interface DatedNight extends Night {
  date: string;
  /** `coreVisibleMs` as displayed: with each window's ends rounded to the minute. */
  displayedCoreMs: number;
}

export const getDatedNight = (site: Site, date: string): DatedNight => {
  const night = getNight(site, date);
  return {
    ...night,
    date,
    displayedCoreMs: sumRoundedDurationsMs(night.coreVisibleIntervals),
  };
};

export const listMonthNights = (site: Site, month: string): DatedNight[] =>
  listMonthDates(month).map((date) => getDatedNight(site, date));

/** Returns whether the last core window of `night` has ended. False if it has none. */
export const hasCoreEnded = (night: Night, nowMs: number): boolean =>
  (night.coreVisibleIntervals.at(-1)?.endMs ?? Infinity) <= nowMs;

/** Duration comes first, because 12 minutes of core can score 93. */
const compareNights = (first: DatedNight, second: DatedNight): number =>
  second.displayedCoreMs - first.displayedCoreMs || second.score - first.score;

/** Returns the nights with a visible core, best first. */
export const rankNights = <Candidate extends DatedNight>(
  nights: Candidate[],
): Candidate[] => nights.filter(hasVisibleCore).sort(compareNights);

/** Returns the first night of `rankNights`, in linear time. */
export const findBestNight = <Candidate extends DatedNight>(
  nights: Candidate[],
): Candidate | null => {
  let bestNight: Candidate | null = null;
  for (const night of nights.filter(hasVisibleCore)) {
    if (!bestNight || compareNights(night, bestNight) < 0) bestNight = night;
  }
  return bestNight;
};
