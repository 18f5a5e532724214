import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getDayOfMonth } from '@/helpers/date';
import { formatShortDate, formatShortWeekday } from '@/helpers/format';

import { AppText } from '../AppText';

interface NightRowProps {
  date: string;
  title: string;
  subtitle: string;
  accessory: ReactNode;
  onSelect: (date: string) => void;
}

/** A list row that opens the night of `date`. */
export const NightRow = ({
  date,
  title,
  subtitle,
  accessory,
  onSelect,
}: NightRowProps) => (
  <Pressable
    role="button"
    aria-label={`${formatShortDate(date)}, ${title}`}
    accessibilityHint={subtitle}
    onPress={() => onSelect(date)}
    className="flex-row items-center gap-3 rounded-xl bg-panel py-2.5 pr-3.5 active:opacity-70"
  >
    <View className="w-14 items-center border-r border-outline">
      <AppText variant="caption" color="muted">
        {formatShortWeekday(date)}
      </AppText>
      <AppText variant="heading" isTabular>
        {getDayOfMonth(date)}
      </AppText>
    </View>
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="shrink gap-0.5">
        <AppText variant="item">{title}</AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      {accessory}
    </View>
  </Pressable>
);
