import { useCallback, useMemo, useState } from 'react';

import type { Interval } from '@/astronomy';
import { findShotMatches, listSearchChunks } from '@/helpers/shots/search';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

const NO_CHUNKS: Interval[] = [];

interface Cancellation {
  search: ShotSearch;
  chunkResults: ShotMatch[][];
}

/** Runs `search` in time slices. Cancelling keeps the matches found so far. */
export const useShotMatches = (search: ShotSearch) => {
  const [cancellation, setCancellation] = useState<Cancellation | null>(null);
  const isCancelled = cancellation?.search === search;

  const chunks = useMemo(() => listSearchChunks(search), [search]);
  const searchChunk = useCallback(
    (chunk: Interval) => findShotMatches(search, chunk),
    [search],
  );
  const { results } = useIncrementalResults(
    isCancelled ? NO_CHUNKS : chunks,
    searchChunk,
  );
  const chunkResults = isCancelled ? cancellation.chunkResults : results;

  return {
    matches: chunkResults.flat(),
    /** Undefined once the search is complete. */
    nextChunk: chunks[chunkResults.length],
    completedFraction: chunkResults.length / chunks.length,
    isCancelled,
    cancelSearch: () => setCancellation({ search, chunkResults }),
    restartSearch: () => setCancellation(null),
  };
};
