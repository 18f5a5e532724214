import type { Interval } from '@/astronomy';
import type { Site } from '@/types/location';

import { getNight, getTonightDate } from './almanac';
import { DAY_MS, roundToMinute } from './duration';
import { getSurroundingLightBands } from './light-bands';
import { getLocalDate } from './timezone';

export interface Opportunity extends Interval {
  kind: 'golden' | 'blue' | 'core';
}

/**
 * Returns the golden hour, blue hour or core window that is in progress at
 * `instantMs` or starts next, or null if none starts within 24 hours.
 */
export const findNextOpportunity = (
  site: Site,
  instantMs: number,
): Opportunity | null => {
  const lightOpportunities = getSurroundingLightBands(
    site,
    getLocalDate(instantMs, site.timezone),
  ).flatMap(({ lightPhase, startMs, endMs }): Opportunity[] =>
    lightPhase === 'golden' || lightPhase === 'blue'
      ? [{ kind: lightPhase, startMs, endMs }]
      : [],
  );
  const coreOpportunities = getNight(
    site,
    getTonightDate(site, instantMs),
  ).coreVisibleIntervals.map((interval): Opportunity => ({
    ...interval,
    kind: 'core',
  }));

  const next = [...lightOpportunities, ...coreOpportunities]
    .sort((first, second) => first.startMs - second.startMs)
    .find(({ endMs }) => roundToMinute(endMs) > instantMs);
  return next && next.startMs < instantMs + DAY_MS ? next : null;
};
