import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { formatTime, formatUtcOffset, joinFacts } from '@/helpers/format';
import {
  createTimezoneEntries,
  filterTimezoneEntries,
  splitTimezoneName,
} from '@/helpers/locations/timezone-search';
import type { ClockFormat } from '@/types/settings';

import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';

interface TimezoneListProps {
  selectedTimezone: string | null;
  nowMs: number;
  clockFormat: ClockFormat;
  onSelect: (timezone: string) => void;
}

export const TimezoneList = ({
  selectedTimezone,
  nowMs,
  clockFormat,
  onSelect,
}: TimezoneListProps) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that a selection does not reorder the rows.
  const [entries] = useState(() => createTimezoneEntries(selectedTimezone));
  const matches = useMemo(
    () => filterTimezoneEntries(entries, query, nowMs),
    [entries, query, nowMs],
  );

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
        ListEmptyComponent={
          <AppText color="muted" className="py-6 text-center">
            {t('locations.timezone.noMatch')}
          </AppText>
        }
      />
    </View>
  );
};
