import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type ComparePage,
  listPageDates,
  NIGHT_FILTERS,
  WEEKS_PER_PAGE,
} from '@/helpers/calendar/compare';
import { formatDateRange } from '@/helpers/calendar/night-text';

import { Chip } from '../Chip';
import { PeriodHeader, type PeriodStep } from './PeriodHeader';

interface CompareControlsProps {
  page: ComparePage;
  tonightDate: string;
  onChangePage: (page: ComparePage) => void;
  /** Shown between the filter and the arrows. */
  children: ReactNode;
}

export const CompareControls = ({
  page,
  tonightDate,
  onChangePage,
  children,
}: CompareControlsProps) => {
  const { t } = useTranslation();
  const weekCount = WEEKS_PER_PAGE[page.filter];
  const createStep = (label: string, weekIndex: number): PeriodStep => ({
    label,
    isDisabled:
      weekIndex < 0 ||
      listPageDates(tonightDate, { ...page, weekIndex }).length === 0,
    onPress: () => onChangePage({ ...page, weekIndex }),
  });

  return (
    <View className="gap-1 pt-2">
      <View className="mb-1.5 flex-row flex-wrap gap-2">
        {NIGHT_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`calendar.compare.filters.${filter}`)}
            isSelected={filter === page.filter}
            onPress={() => onChangePage({ ...page, filter })}
          />
        ))}
      </View>
      {children}
      <PeriodHeader
        title={formatDateRange(listPageDates(tonightDate, page), tonightDate)}
        steps={{
          previous: createStep(
            t('calendar.compare.earlier'),
            page.weekIndex - weekCount,
          ),
          next: createStep(
            t('calendar.compare.later'),
            page.weekIndex + weekCount,
          ),
        }}
        isCurrent={page.weekIndex < weekCount}
        onShowCurrent={() => onChangePage({ ...page, weekIndex: 0 })}
      />
    </View>
  );
};
