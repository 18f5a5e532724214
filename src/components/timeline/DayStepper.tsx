import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { addDays, MAX_DATE, MIN_DATE } from '@/helpers/date';
import { formatCompactDate } from '@/helpers/format';

import { AppText } from '../AppText';
import { DatePicker } from '../date-picker/DatePicker';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';

interface DayStepperProps {
  date: string;
  todayDate: string;
  firstWeekdayIndex: number;
  onChange: (date: string) => void;
}

/** Steps by days; pressing the date opens the date picker. */
export const DayStepper = memo(function DayStepper({
  date,
  todayDate,
  firstWeekdayIndex,
  onChange,
}: DayStepperProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatCompactDate(date, todayDate);

  return (
    <View className="shrink flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('scrubber.previousDay')}
        isDisabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Pressable
        role="button"
        aria-label={t('scrubber.changeDate', { date: label })}
        onPress={() => setIsPickerOpen(true)}
        className="-mx-2 min-h-11 shrink justify-center active:opacity-70"
      >
        <AppText variant="item" numberOfLines={2} className="text-center">
          {label}
        </AppText>
      </Pressable>
      <IconButton
        icon="chevron-right"
        label={t('scrubber.nextDay')}
        isDisabled={date >= MAX_DATE}
        onPress={() => onChange(addDays(date, 1))}
      />
      <Sheet
        isOpen={isPickerOpen}
        title={t('scrubber.date.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <DatePicker
          date={date}
          todayDate={todayDate}
          firstWeekdayIndex={firstWeekdayIndex}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
        />
      </Sheet>
    </View>
  );
});
