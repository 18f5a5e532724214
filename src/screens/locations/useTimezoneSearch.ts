import { useCallback, useState } from 'react';

import {
  createTimezoneEntries,
  parseOffsetQuery,
  type TimezoneEntry,
} from '@/helpers/locations/timezone-search';
import { filterByWords } from '@/helpers/locations/word-search';
import { getUtcOffsetMinutes } from '@/helpers/timezone';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import { useNowMs } from '@/hooks/useNowMs';

const NO_ENTRIES: TimezoneEntry[] = [];

/** Finds the time zones whose name or current UTC offset matches `query`. */
export const useTimezoneSearch = (
  query: string,
  selectedTimezone: string | null,
) => {
  // Fixed at mount, so that neither a selection nor a new minute resets the rows.
  const [entries] = useState(() => createTimezoneEntries(selectedTimezone));
  const [mountTimeMs] = useState(useNowMs());
  const offsetMinutes = parseOffsetQuery(query);

  const getOffsetMinutes = useCallback(
    ({ timezone }: TimezoneEntry) => getUtcOffsetMinutes(mountTimeMs, timezone),
    [mountTimeMs],
  );
  // The first read of a zone unpacks its rules; all at once would block typing.
  const { results: offsetsMinutes, isComplete } = useIncrementalResults(
    offsetMinutes === null ? NO_ENTRIES : entries,
    getOffsetMinutes,
  );

  const matches =
    offsetMinutes === null
      ? filterByWords(entries, query)
      : entries.filter((_, index) => offsetsMinutes[index] === offsetMinutes);
  return { matches, isComplete };
};
