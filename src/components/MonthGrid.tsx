import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAYS_PER_WEEK, listMonthWeeks } from '@/helpers/date';
import { getListedName } from '@/helpers/format';
import { createRange } from '@/helpers/math';

import { AppText } from './AppText';

interface MonthGridProps {
  month: string;
  /** 0 for Sunday. */
  firstWeekdayIndex: number;
  renderDate: (date: string) => ReactNode;
}

export const MonthGrid = ({
  month,
  firstWeekdayIndex,
  renderDate,
}: MonthGridProps) => (
  <View className="gap-1">
    <View aria-hidden className="flex-row gap-1">
      {createRange(DAYS_PER_WEEK).map((columnIndex) => (
        <AppText
          key={columnIndex}
          variant="caption"
          color="muted"
          className="flex-1 text-center"
        >
          {getListedName(
            'narrowWeekdays',
            (firstWeekdayIndex + columnIndex) % DAYS_PER_WEEK,
          )}
        </AppText>
      ))}
    </View>
    {listMonthWeeks(month, firstWeekdayIndex).map((week, rowIndex) => (
      <View key={rowIndex} className="flex-row gap-1">
        {week.map((date, columnIndex) => (
          <View key={columnIndex} className="flex-1">
            {date !== null && renderDate(date)}
          </View>
        ))}
      </View>
    ))}
  </View>
);
