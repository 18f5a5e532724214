import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeNoAlignment } from '@/helpers/shots/no-match-text';
import { clearMatchFilters } from '@/stores/shot-finder.store';
import type { ShotSearch } from '@/types/shot-search';

interface NoMatchStateProps {
  search: ShotSearch;
  alignmentCount: number;
  /** The number of alignments at which the body is visible, before the filters. */
  visibleCount: number;
  onChangeSearch?: () => void;
}

/** Says why a complete search lists nothing. */
export const NoMatchState = ({
  search,
  alignmentCount,
  visibleCount,
  onChangeSearch,
}: NoMatchStateProps) => {
  const { t } = useTranslation();

  if (visibleCount > 0) {
    return (
      <EmptyState
        icon="filter-remove-outline"
        title={t('shots.noMatch.filteredTitle')}
        message={t('shots.noMatch.filtered', { count: visibleCount })}
      >
        <Button
          label={t('shots.noMatch.clearFilters')}
          onPress={clearMatchFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="compass-off-outline"
      title={t('shots.noMatch.title')}
      message={
        alignmentCount > 0
          ? t('shots.noMatch.coreNotVisible')
          : describeNoAlignment(search)
      }
    >
      {onChangeSearch && (
        <Button
          label={t('shots.noMatch.changeSearch')}
          onPress={onChangeSearch}
        />
      )}
    </EmptyState>
  );
};
