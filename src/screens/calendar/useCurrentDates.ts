import { getTonightDate } from '@/helpers/almanac';
import { getLocalDate } from '@/helpers/timezone';
import { useNowMs } from '@/hooks/useNowMs';
import type { Site } from '@/types/location';

/** Between midnight and sunrise at `site`, `tonightDate` precedes `todayDate`. */
export const useCurrentDates = (site: Site) => {
  const nowMs = useNowMs();
  return {
    nowMs,
    todayDate: getLocalDate(nowMs, site.timezone),
    tonightDate: getTonightDate(site, nowMs),
  };
};
