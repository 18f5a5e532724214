import { useCallback, useMemo } from 'react';

import { getSkyEvents } from '@/helpers/calendar/sky-events';
import { addMonths, isSupportedMonth, listMonthDates } from '@/helpers/date';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import type { Site } from '@/types/location';

interface AdjacentMonthsPrefetchProps {
  site: Site;
  month: string;
}

/**
 * Caches the nights and sky events of the months next to `month`, so that a
 * step to either computes none. It is a component so that its progress renders
 * nothing else.
 */
export const AdjacentMonthsPrefetch = ({
  site,
  month,
}: AdjacentMonthsPrefetchProps) => {
  useIncrementalResults(
    useMemo(
      () =>
        [addMonths(month, 1), addMonths(month, -1)]
          .filter(isSupportedMonth)
          .flatMap(listMonthDates),
      [month],
    ),
    useCallback((date: string) => getSkyEvents(site, date), [site]),
  );
  return null;
};
