import { View } from 'react-native';

import { getDayOfMonth } from '@/helpers/date';
import { formatShortWeekday } from '@/helpers/format';

import { AppText } from '../AppText';

interface CompareDatesProps {
  dates: string[];
}

/** The column headings. Each cell's accessibility label has its own date. */
export const CompareDates = ({ dates }: CompareDatesProps) => (
  <View
    aria-hidden
    className="flex-row gap-1 border-b border-outline bg-page py-1.5"
  >
    {dates.map((date) => (
      <View key={date} className="flex-1 items-center">
        <AppText variant="caption" color="muted">
          {formatShortWeekday(date)}
        </AppText>
        <AppText variant="item" isTabular>
          {getDayOfMonth(date)}
        </AppText>
      </View>
    ))}
  </View>
);
