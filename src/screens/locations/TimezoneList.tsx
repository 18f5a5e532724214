import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { Spinner } from '@/components/Spinner';
import { formatTime, formatUtcOffset, joinFacts } from '@/helpers/format';
import { splitTimezoneName } from '@/helpers/locations/timezone-search';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';

import { useTimezoneSearch } from './useTimezoneSearch';

interface TimezoneListProps {
  selectedTimezone: string | null;
  onSelect: (timezone: string) => void;
}

export const TimezoneList = ({
  selectedTimezone,
  onSelect,
}: TimezoneListProps) => {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { clockFormat } = usePreferences();
  const [query, setQuery] = useState('');
  const { matches, isComplete } = useTimezoneSearch(query, selectedTimezone);

  const renderRow = (timezone: string) => {
    const { city, region } = splitTimezoneName(timezone);
    const isSelected = timezone === selectedTimezone;
    return (
      <ListRow
        title={city}
        subtitle={joinFacts(
          region,
          formatUtcOffset(nowMs, timezone),
          formatTime(nowMs, { timezone, clockFormat }),
        )}
        isSelected={isSelected}
        trailingIcon={isSelected ? 'check' : null}
        onPress={() => onSelect(timezone)}
      />
    );
  };

  return (
    <View className="h-[540px] shrink gap-2.5">
      <SearchField
        label={t('locations.timezone.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        keyExtractor={({ timezone }) => timezone}
        renderItem={({ item }) => renderRow(item.timezone)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListFooterComponent={isComplete ? null : <Spinner />}
        ListEmptyComponent={
          isComplete ? (
            <AppText color="muted" className="py-6 text-center">
              {t('locations.timezone.noMatch')}
            </AppText>
          ) : null
        }
      />
    </View>
  );
};
