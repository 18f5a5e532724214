import { type Body, computeMoonPhase } from '@/astronomy';
import type { MatchFilter, ShotMatch } from '@/types/shot-search';

import { getWeekdayIndex } from '../date';

/** About three days on either side of the full moon. */
const MIN_NEAR_FULL_FRACTION = 0.9;
const WEEKEND_INDICES = [6, 0];

const PREDICATES: Record<MatchFilter, (match: ShotMatch) => boolean> = {
  nearFullMoon: ({ minuteMs }) =>
    computeMoonPhase(minuteMs).illuminatedFraction >= MIN_NEAR_FULL_FRACTION,
  goldenOrBlueHour: ({ lightPhase }) =>
    lightPhase === 'golden' || lightPhase === 'blue',
  weekend: ({ date }) => WEEKEND_INDICES.includes(getWeekdayIndex(date)),
};

export const FILTERS_BY_BODY: Record<Body, MatchFilter[]> = {
  sun: ['weekend', 'goldenOrBlueHour'],
  moon: ['nearFullMoon', 'weekend', 'goldenOrBlueHour'],
  core: ['weekend'],
};

/** Applies those of `selectedFilters` that `body` offers. */
export const filterMatches = (
  matches: ShotMatch[],
  body: Body,
  selectedFilters: MatchFilter[],
): ShotMatch[] => {
  const filters = FILTERS_BY_BODY[body].filter((filter) =>
    selectedFilters.includes(filter),
  );
  return matches.filter((match) =>
    filters.every((filter) => PREDICATES[filter](match)),
  );
};
