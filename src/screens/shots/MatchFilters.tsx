import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Body } from '@/astronomy';
import { Chip } from '@/components/Chip';
import { FILTERS_BY_BODY } from '@/helpers/shots/filters';
import {
  toggleMatchFilter,
  useShotFinderStore,
} from '@/stores/shot-finder.store';

interface MatchFiltersProps {
  body: Body;
}

export const MatchFilters = ({ body }: MatchFiltersProps) => {
  const { t } = useTranslation();
  const filters = useShotFinderStore((finder) => finder.selectedFilters);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {FILTERS_BY_BODY[body].map((filter) => (
        <Chip
          key={filter}
          label={t(`shots.results.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleMatchFilter(filter)}
        />
      ))}
    </ScrollView>
  );
};
