import { Pressable } from 'react-native';

import { getDayOfMonth } from '@/helpers/date';
import { formatDate } from '@/helpers/format';

import { AppText } from '../AppText';

interface DateCellProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export const DateCell = ({
  date,
  isSelected,
  isToday,
  onPress,
}: DateCellProps) => (
  <Pressable
    role="button"
    aria-label={formatDate(date)}
    aria-selected={isSelected}
    onPress={onPress}
    className={`h-11 items-center justify-center rounded-lg border active:opacity-70 ${isSelected ? 'bg-button' : 'bg-panel'} ${isToday ? 'border-primary' : 'border-transparent'}`}
  >
    <AppText variant={isSelected ? 'subheading' : 'item'} isTabular>
      {getDayOfMonth(date)}
    </AppText>
  </Pressable>
);
