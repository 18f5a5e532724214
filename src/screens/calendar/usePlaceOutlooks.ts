import { useCallback, useMemo } from 'react';

import {
  type ComparePage,
  computePlaceOutlook,
  getPeriodIndex,
  listPeriodDates,
} from '@/helpers/calendar/compare';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import type { Place } from '@/types/location';

/** Computes the period of `page` for each place. Paging within a period repeats nothing. */
export const usePlaceOutlooks = (
  places: Place[],
  tonightDate: string,
  { filter, weekIndex }: ComparePage,
) => {
  const periodIndex = getPeriodIndex(weekIndex);
  const periodDates = useMemo(
    () => listPeriodDates(tonightDate, periodIndex, filter),
    [tonightDate, periodIndex, filter],
  );
  const { results: outlooks, isComplete } = useIncrementalResults(
    places,
    useCallback(
      (place: Place) => computePlaceOutlook(place, periodDates),
      [periodDates],
    ),
  );
  return { periodDates, outlooks, isComplete };
};
