import { findLongestInterval } from '@/astronomy';
import type { Site } from '@/types/location';

import { getNight, getTonightDate } from '../almanac';
import { roundToMinute } from '../duration';
import { getInstantMs } from '../timezone';

/** Before midnight, so that it belongs to the night of its date at any latitude. */
const LATE_EVENING = { hour: 23, minute: 0 };

/**
 * Returns a minute at which Plan shows the night of `date`: the start of its
 * longest core window, or else of its darkness, or else the late evening.
 */
export const findPlanInstantMs = (site: Site, date: string): number => {
  const { coreVisibleIntervals, darkIntervals } = getNight(site, date);
  const bestInterval =
    findLongestInterval(coreVisibleIntervals) ??
    findLongestInterval(darkIntervals);
  if (bestInterval) {
    const startMs = roundToMinute(bestInterval.startMs);
    // In a zone far from solar time, a window can start after the next sunrise.
    if (getTonightDate(site, startMs) === date) return startMs;
  }
  return getInstantMs(date, LATE_EVENING, site.timezone);
};
