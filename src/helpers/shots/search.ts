import {
  type Alignment,
  computeLightPhase,
  containsInstant,
  findAlignments,
  getDurationMs,
  type Interval,
} from '@/astronomy';
import type { NamedSite, Site } from '@/types/location';
import type {
  FinderForm,
  SearchPeriod,
  ShotMatch,
  ShotSearch,
  ShotTarget,
} from '@/types/shot-search';

import { getNight } from '../almanac';
import { DAY_MS, roundToMinute } from '../duration';
import { createRange } from '../math';
import { getLocalDate, getNightDate, getSupportedRange } from '../timezone';

const PERIOD_DAY_COUNTS: Record<SearchPeriod, number> = {
  threeMonths: 92,
  oneYear: 366,
  twoYears: 731,
  fiveYears: 1827,
};

/** Short enough to search within one frame. */
const CHUNK_DURATION_MS = 14 * DAY_MS;

export const createShotSearch = (
  { body, toleranceDeg, period }: FinderForm,
  target: ShotTarget,
  site: NamedSite,
  nowMs: number,
): ShotSearch => ({
  body,
  site,
  target: { ...target, toleranceDeg },
  period,
  interval: {
    startMs: nowMs,
    endMs: Math.min(
      nowMs + PERIOD_DAY_COUNTS[period] * DAY_MS,
      getSupportedRange(site.timezone).maxMs,
    ),
  },
});

/** Returns consecutive intervals that cover the search interval exactly. */
export const listSearchChunks = ({ interval }: ShotSearch): Interval[] =>
  createRange(Math.ceil(getDurationMs(interval) / CHUNK_DURATION_MS)).map(
    (index) => {
      const startMs = interval.startMs + index * CHUNK_DURATION_MS;
      const endMs = Math.min(startMs + CHUNK_DURATION_MS, interval.endMs);
      return { startMs, endMs };
    },
  );

const isCoreVisible = (site: Site, instantMs: number): boolean =>
  getNight(
    site,
    getNightDate(instantMs, site.timezone),
  ).coreVisibleIntervals.some((visible) => containsInstant(visible, instantMs));

const createMatch = (
  { body, site }: ShotSearch,
  alignment: Alignment,
): ShotMatch => {
  const minuteMs = roundToMinute(alignment.instantMs);
  const lightPhase = computeLightPhase(site, minuteMs);
  return {
    ...alignment,
    minuteMs,
    date: getLocalDate(minuteMs, site.timezone),
    lightPhase,
    // The test of `lightPhase` avoids computing most nights.
    isVisible:
      body !== 'core' ||
      (lightPhase === 'dark' && isCoreVisible(site, minuteMs)),
  };
};

export const findShotMatches = (
  search: ShotSearch,
  chunk: Interval,
): ShotMatch[] =>
  findAlignments(search.body, search.site, search.target, chunk).map(
    (alignment) => createMatch(search, alignment),
  );
