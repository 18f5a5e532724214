import type { Night, NoCoreReason } from '@/astronomy';

import { addMonths, isSupportedDate, listDates } from '../date';
import { type DatedNight, hasCoreEnded, rankNights } from './ranking';

const BEST_NIGHT_COUNT = 5;
const DAYS_PER_LEAP_YEAR = 366;

const SEASONAL_REASONS: NoCoreReason[] = [
  'coreTooLow',
  'noDarkness',
  'outOfSeason',
];

export interface MonthOutlook {
  /** `remaining` leaves out the core windows of the current month that have ended. */
  scope: 'whole' | 'remaining';
  bestNights: DatedNight[];
  /** Why the other nights in scope have no visible core. */
  noCoreReasons: NoCoreReason[];
}

/** Every month has moonlit nights, so the moon counts only as a night's sole reason. */
const listNoCoreReasons = (nights: Night[]): NoCoreReason[] => {
  const reasons = SEASONAL_REASONS.filter((reason) =>
    nights.some(({ noCoreReasons }) => noCoreReasons.includes(reason)),
  );
  const isMoonSoleReason = nights.some(
    ({ noCoreReasons }) =>
      noCoreReasons.length === 1 && noCoreReasons[0] === 'moonlight',
  );
  return isMoonSoleReason ? [...reasons, 'moonlight'] : reasons;
};

/** `nights` are those of one month. */
export const summarizeMonth = (
  nights: DatedNight[],
  nowMs: number,
): MonthOutlook => {
  const remainingNights = nights.filter(
    (night) => night.interval.endMs > nowMs && !hasCoreEnded(night, nowMs),
  );
  const isPartlyOver =
    remainingNights.length > 0 &&
    nights.some((night) => hasCoreEnded(night, nowMs));
  const nightsInScope = isPartlyOver ? remainingNights : nights;
  return {
    scope: isPartlyOver ? 'remaining' : 'whole',
    bestNights: rankNights(nightsInScope).slice(0, BEST_NIGHT_COUNT),
    noCoreReasons: listNoCoreReasons(nightsInScope),
  };
};

/** Returns the supported dates of the twelve months after `month`. */
export const listFollowingDates = (month: string): string[] =>
  listDates(`${addMonths(month, 1)}-01`, DAYS_PER_LEAP_YEAR).filter(
    isSupportedDate,
  );
