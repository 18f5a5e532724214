import { getDistance } from 'geolib';

import { computeLightPhase, type Observer } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';
import type { ClockFormat, Units } from '@/types/settings';

import { formatGroundDistance, formatTime, joinFacts } from '../format';

/** About the error of an ordinary GPS fix. */
const MAX_ON_SITE_DISTANCE_M = 30;

export interface SummaryContext {
  /** Where the distance is measured from. */
  origin: Observer | null;
  nowMs: number;
  units: Units;
  clockFormat: ClockFormat;
}

const formatDistance = (distanceM: number, units: Units): string =>
  distanceM <= MAX_ON_SITE_DISTANCE_M
    ? i18n.t('locations.list.here')
    : formatGroundDistance(distanceM, units);

/** Returns the current light and local time at `site`, and how far away it is. */
export const summarizePlace = (
  site: Site,
  { origin, nowMs, units, clockFormat }: SummaryContext,
) => {
  const lightPhase = computeLightPhase(site, nowMs);
  return {
    conditions: joinFacts(
      formatTime(nowMs, { timezone: site.timezone, clockFormat }),
      i18n.t(`common.lightPhases.${lightPhase}`),
    ),
    distance: origin && formatDistance(getDistance(origin, site), units),
  };
};
