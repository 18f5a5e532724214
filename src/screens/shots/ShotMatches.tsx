import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { PageHeader } from '@/components/PageHeader';
import { PAGE_COLUMN_CLASSES } from '@/components/PageScroll';
import { SectionHeader } from '@/components/SectionHeader';
import { SearchProgress } from '@/components/shots/SearchProgress';
import { TargetStats } from '@/components/shots/TargetStats';
import { formatDate } from '@/helpers/format';
import { filterMatches } from '@/helpers/shots/filters';
import {
  describeMatchCount,
  describeSearch,
} from '@/helpers/shots/search-text';
import { getLocalDate } from '@/helpers/timezone';
import { usePreferences } from '@/hooks/usePreferences';
import { useShotFinderStore } from '@/stores/shot-finder.store';
import type { ShotSearch } from '@/types/shot-search';

import { MatchFilters } from './MatchFilters';
import { MatchList } from './MatchList';
import { NoMatchState } from './NoMatchState';
import { useShotMatches } from './useShotMatches';

interface ShotMatchesProps {
  search: ShotSearch;
  /** Absent while the form is beside the matches. */
  onBack?: () => void;
}

export const ShotMatches = ({ search, onBack }: ShotMatchesProps) => {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const filters = useShotFinderStore((finder) => finder.selectedFilters);
  const {
    matches,
    nextChunk,
    completedFraction,
    isCancelled,
    cancelSearch,
    restartSearch,
  } = useShotMatches(search);
  const visibleMatches = matches.filter(({ isVisible }) => isVisible);
  const listedMatches = filterMatches(visibleMatches, search.body, filters);

  const header = (
    <View className="gap-2.5">
      <TargetStats
        target={search.target}
        units={units}
        caption={describeSearch(search)}
      />
      {(nextChunk || visibleMatches.length > 0) && (
        <MatchFilters body={search.body} />
      )}
      {nextChunk && !isCancelled && (
        <SearchProgress
          completedFraction={completedFraction}
          onCancel={cancelSearch}
        />
      )}
      {nextChunk && isCancelled && (
        <Banner
          icon="stop-circle-outline"
          message={t('shots.results.cancelled', {
            date: formatDate(
              getLocalDate(nextChunk.startMs, search.site.timezone),
            ),
          })}
          actions={[
            { label: t('shots.results.restart'), onPress: restartSearch },
          ]}
        />
      )}
      {!nextChunk && listedMatches.length > 0 && (
        <SectionHeader
          title={describeMatchCount(
            listedMatches.length,
            visibleMatches.length,
          )}
        />
      )}
    </View>
  );

  return (
    <View className={PAGE_COLUMN_CLASSES}>
      <PageHeader
        title={t(`shots.results.titles.${search.body}`)}
        onBack={onBack}
      />
      <MatchList
        search={search}
        matches={listedMatches}
        header={header}
        emptyState={
          nextChunk ? null : (
            <NoMatchState
              search={search}
              alignmentCount={matches.length}
              visibleCount={visibleMatches.length}
              onChangeSearch={onBack}
            />
          )
        }
      />
    </View>
  );
};
