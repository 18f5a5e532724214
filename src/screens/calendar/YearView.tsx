import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { SwipeArea } from '@/components/calendar/SwipeArea';
import { YearHeatMap } from '@/components/calendar/YearHeatMap';
import { YearLegend } from '@/components/calendar/YearLegend';
import { YearSummary } from '@/components/calendar/YearSummary';
import { PageScroll } from '@/components/PageScroll';
import { getHeatMapNight, listYearMonths } from '@/helpers/calendar/year';
import {
  addMonths,
  getYear,
  listMonthDates,
  MONTHS_PER_YEAR,
} from '@/helpers/date';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import type { Site } from '@/types/location';

import { createMonthStep } from './month-step';
import { useCurrentDates } from './useCurrentDates';

interface YearViewProps {
  site: Site;
  /** Its year is shown. */
  month: string;
  /** Null returns to the current month. */
  onChangeMonth: (month: string | null) => void;
  onOpenMonth: (month: string) => void;
}

export const YearView = ({
  site,
  month,
  onChangeMonth,
  onOpenMonth,
}: YearViewProps) => {
  const { t } = useTranslation();
  const { todayDate } = useCurrentDates(site);
  const year = getYear(month);
  const dates = useMemo(
    () => listYearMonths(year).flatMap(listMonthDates),
    [year],
  );
  const { results: nights } = useIncrementalResults(
    dates,
    useCallback((date: string) => getHeatMapNight(site, date), [site]),
  );
  const steps = {
    previous: createMonthStep(
      t('common.previousYear'),
      addMonths(month, -MONTHS_PER_YEAR),
      onChangeMonth,
    ),
    next: createMonthStep(
      t('common.nextYear'),
      addMonths(month, MONTHS_PER_YEAR),
      onChangeMonth,
    ),
  };

  return (
    <PageScroll isFullWidth>
      <View>
        <PeriodHeader
          title={String(year)}
          steps={steps}
          isCurrent={year === getYear(todayDate)}
          onShowCurrent={() => onChangeMonth(null)}
        />
        <YearSummary
          nights={nights}
          nightCount={dates.length}
          onSelectMonth={onOpenMonth}
        />
      </View>
      <SwipeArea steps={steps}>
        <YearHeatMap year={year} nights={nights} onSelectMonth={onOpenMonth} />
      </SwipeArea>
      <YearLegend />
    </PageScroll>
  );
};
