import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceNight } from '@/helpers/calendar/compare';
import {
  describeScore,
  formatNarrowDuration,
} from '@/helpers/calendar/night-text';
import { hasCoreEnded } from '@/helpers/calendar/ranking';
import { formatShortDate } from '@/helpers/format';

import { AppText } from '../AppText';
import { ScoreCell } from './ScoreCell';

interface CompareRowProps {
  placeName: string;
  /** Undefined until they are computed. */
  nights: PlaceNight[] | undefined;
  /** The dates of the nights to show. */
  pageDates: string[];
  /** Null unless this row has the best night of all places. */
  bestDate: string | null;
  selectedDate: string | null;
  nowMs: number;
  onSelect: (night: PlaceNight) => void;
}

export const CompareRow = memo(function CompareRow({
  placeName,
  nights,
  pageDates,
  bestDate,
  selectedDate,
  nowMs,
  onSelect,
}: CompareRowProps) {
  const { t } = useTranslation();

  const renderNight = (night: PlaceNight) => (
    <View key={night.date} className="flex-1">
      <ScoreCell
        night={night}
        accessibilityLabel={[
          placeName,
          formatShortDate(night.date),
          describeScore(night),
        ].join(', ')}
        isMarked={night.date === bestDate}
        isSelected={night.date === selectedDate}
        onPress={() => onSelect(night)}
        caption={
          hasCoreEnded(night, nowMs)
            ? t('calendar.compare.ended')
            : formatNarrowDuration(night.displayedCoreMs)
        }
      />
    </View>
  );

  return (
    <View className="gap-1 pt-2.5">
      <AppText variant="label" color="secondary" numberOfLines={1}>
        {placeName}
      </AppText>
      <View
        className={`min-h-12 flex-row gap-1 rounded-lg ${nights ? 'bg-page' : 'bg-panel'}`}
      >
        {nights
          ?.filter(({ date }) => pageDates.includes(date))
          .map(renderNight)}
      </View>
    </View>
  );
});
