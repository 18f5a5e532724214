import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addMonths,
  createMonth,
  getMonth,
  getMonthIndex,
  getYear,
  isSupportedMonth,
  MAX_DATE,
  MIN_DATE,
  MONTHS_PER_YEAR,
} from '@/helpers/date';
import { formatShortMonth } from '@/helpers/format';
import { createRange } from '@/helpers/math';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { MonthGrid } from '../MonthGrid';
import { DateCell } from './DateCell';
import { OptionGrid } from './OptionGrid';

const YEARS_PER_PAGE = 12;

/** How far the arrows move in each view, and their labels. */
const VIEWS = {
  days: {
    monthStep: 1,
    previousKey: 'common.previousMonth',
    nextKey: 'common.nextMonth',
  },
  months: {
    monthStep: MONTHS_PER_YEAR,
    previousKey: 'common.previousYear',
    nextKey: 'common.nextYear',
  },
  years: {
    monthStep: YEARS_PER_PAGE * MONTHS_PER_YEAR,
    previousKey: 'scrubber.date.earlierYears',
    nextKey: 'scrubber.date.laterYears',
  },
} as const;

const clampMonth = (month: string): string => {
  if (isSupportedMonth(month)) return month;
  return getMonth(month < MIN_DATE ? MIN_DATE : MAX_DATE);
};

const listPageYears = (year: number): number[] =>
  createRange(YEARS_PER_PAGE)
    .map(
      (index) => year - ((year - getYear(MIN_DATE)) % YEARS_PER_PAGE) + index,
    )
    .filter((pageYear) => pageYear <= getYear(MAX_DATE));

interface DatePickerProps {
  date: string;
  todayDate: string;
  firstWeekdayIndex: number;
  onSelect: (date: string) => void;
}

export const DatePicker = ({
  date,
  todayDate,
  firstWeekdayIndex,
  onSelect,
}: DatePickerProps) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(date));
  const [view, setView] = useState<keyof typeof VIEWS>('days');
  const year = getYear(month);
  const { monthStep, previousKey, nextKey } = VIEWS[view];

  const showMonth = (nextMonth: string) => {
    setMonth(nextMonth);
    setView('days');
  };

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Chip
          trailingIcon="chevron-down"
          label={formatShortMonth(month)}
          accessibilityLabel={t('scrubber.date.changeMonth', {
            month: formatShortMonth(month),
          })}
          isSelected={view === 'months'}
          onPress={() => setView(view === 'months' ? 'days' : 'months')}
        />
        <Chip
          trailingIcon="chevron-down"
          label={String(year)}
          accessibilityLabel={t('scrubber.date.changeYear', { year })}
          isSelected={view === 'years'}
          onPress={() => setView(view === 'years' ? 'days' : 'years')}
        />
        <View className="-mr-2.5 flex-1 flex-row justify-end">
          <IconButton
            icon="chevron-left"
            label={t(previousKey)}
            isDisabled={month === getMonth(MIN_DATE)}
            onPress={() => setMonth(clampMonth(addMonths(month, -monthStep)))}
          />
          <IconButton
            icon="chevron-right"
            label={t(nextKey)}
            isDisabled={month === getMonth(MAX_DATE)}
            onPress={() => setMonth(clampMonth(addMonths(month, monthStep)))}
          />
        </View>
      </View>
      {/* The height of six weeks keeps the arrows still from month to month. */}
      <View className="min-h-[304px]">
        {view === 'days' && (
          <MonthGrid
            month={month}
            firstWeekdayIndex={firstWeekdayIndex}
            renderDate={(cellDate) => (
              <DateCell
                date={cellDate}
                isSelected={cellDate === date}
                isToday={cellDate === todayDate}
                onPress={() => onSelect(cellDate)}
              />
            )}
          />
        )}
        {view === 'months' && (
          <OptionGrid
            values={createRange(MONTHS_PER_YEAR).map((monthIndex) =>
              createMonth(year, monthIndex),
            )}
            selectedValue={month}
            formatLabel={formatShortMonth}
            onSelect={showMonth}
          />
        )}
        {view === 'years' && (
          <OptionGrid
            values={listPageYears(year)}
            selectedValue={year}
            formatLabel={String}
            onSelect={(selectedYear) =>
              showMonth(createMonth(selectedYear, getMonthIndex(month)))
            }
          />
        )}
      </View>
      <Button
        variant="secondary"
        label={t('scrubber.date.today')}
        onPress={() => onSelect(todayDate)}
      />
    </View>
  );
};
