import { type ReactElement, useCallback, useMemo } from 'react';
import { FlatList } from 'react-native';

import { openPlanAtSite, openShot } from '@/actions/shot-navigation';
import { openNewShot } from '@/actions/shots';
import { PAGE_CONTENT_CLASSES } from '@/components/PageScroll';
import { MatchRow } from '@/components/shots/MatchRow';
import { createMatchDraft } from '@/helpers/shots/match-text';
import { findShotAt } from '@/helpers/shots/saved-shots';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { useHydration } from '@/hooks/useHydration';
import { usePreferences } from '@/hooks/usePreferences';
import { shotsStore } from '@/stores/shots.store';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

const INITIAL_ROW_COUNT = 6;
/** In screen heights. Each row holds a drawing, so the default of 21 is slow. */
const RENDER_WINDOW_SIZE = 5;

interface MatchListProps {
  search: ShotSearch;
  matches: ShotMatch[];
  header: ReactElement;
  emptyState: ReactElement | null;
}

export const MatchList = ({
  search,
  matches,
  header,
  emptyState,
}: MatchListProps) => {
  const { site } = search;
  const { units, clockFormat } = usePreferences();
  const activeLocation = useActiveLocation();
  useHydration(shotsStore);
  const shots = shotsStore.useData((data) => data.shots);
  const format = useMemo(
    () => ({ timezone: site.timezone, clockFormat, units }),
    [site.timezone, clockFormat, units],
  );

  const openMatch = useCallback(
    (match: ShotMatch) => openPlanAtSite(site, match.minuteMs, activeLocation),
    [site, activeLocation],
  );
  const bookmarkMatch = useCallback(
    (match: ShotMatch) => {
      const savedShot = findShotAt(shots, search.site, match.minuteMs);
      if (savedShot) openShot(savedShot.id);
      else void openNewShot(createMatchDraft(search, match, format));
    },
    [shots, search, format],
  );

  return (
    <FlatList
      // A new search starts at the top of the list.
      key={search.interval.startMs}
      data={matches}
      keyExtractor={({ instantMs }) => String(instantMs)}
      renderItem={({ item: match }) => (
        <MatchRow
          search={search}
          match={match}
          format={format}
          isSaved={findShotAt(shots, site, match.minuteMs) !== undefined}
          onPress={openMatch}
          onBookmarkPress={bookmarkMatch}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={PAGE_CONTENT_CLASSES}
    />
  );
};
