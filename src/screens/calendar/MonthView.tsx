import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BestNights } from '@/components/calendar/BestNights';
import { DetailColumn } from '@/components/calendar/DetailColumn';
import { MonthEvents } from '@/components/calendar/MonthEvents';
import { MonthLegend } from '@/components/calendar/MonthLegend';
import { NightCell } from '@/components/calendar/NightCell';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { SwipeArea } from '@/components/calendar/SwipeArea';
import { MonthGrid } from '@/components/MonthGrid';
import { PageScroll } from '@/components/PageScroll';
import { summarizeMonth } from '@/helpers/calendar/month';
import { listMonthNights } from '@/helpers/calendar/ranking';
import { addMonths, getMonth } from '@/helpers/date';
import { formatMonth } from '@/helpers/format';
import { usePreferences, useTimeFormat } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { StaleFixBanner } from '@/screens/shared/StaleFixBanner';
import type { ActiveLocation } from '@/types/location';

import { AdBanner } from '../ads/AdBanner';
import { AdjacentMonthsPrefetch } from './AdjacentMonthsPrefetch';
import { createMonthStep } from './month-step';
import { NightPanel } from './NightPanel';
import { NoCoreNotice } from './NoCoreNotice';
import { useCurrentDates } from './useCurrentDates';
import { useNightSelection } from './useNightSelection';

interface MonthViewProps {
  location: ActiveLocation;
  month: string;
  /** Null returns to the current month. */
  onChangeMonth: (month: string | null) => void;
}

export const MonthView = ({
  location,
  month,
  onChangeMonth,
}: MonthViewProps) => {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const { firstWeekdayIndex } = usePreferences();
  const timeFormat = useTimeFormat(location.timezone);
  const { nowMs, todayDate, tonightDate } = useCurrentDates(location);
  const { selection, selectNight, isPanelVisible, sheetProps } =
    useNightSelection<string>();

  const outlook = summarizeMonth(listMonthNights(location, month), nowMs);
  const panelDate =
    [selection, tonightDate, outlook.bestNights[0]?.date].find((date) =>
      date?.startsWith(month),
    ) ?? `${month}-01`;
  const steps = {
    previous: createMonthStep(
      t('common.previousMonth'),
      addMonths(month, -1),
      onChangeMonth,
    ),
    next: createMonthStep(
      t('common.nextMonth'),
      addMonths(month, 1),
      onChangeMonth,
    ),
  };

  const openLaterNight = (date: string) => {
    onChangeMonth(getMonth(date));
    selectNight(date);
  };
  const renderDate = (date: string) => (
    <NightCell
      key={date}
      site={location}
      date={date}
      isToday={date === todayDate}
      isSelected={isPanelVisible && date === panelDate}
      isLarge={isWide && !isShort}
      onSelect={selectNight}
    />
  );

  return (
    <View className="flex-1 flex-row">
      <PageScroll isFullWidth>
        {location.gpsFix && <StaleFixBanner gpsFix={location.gpsFix} />}
        <View>
          <PeriodHeader
            title={formatMonth(month)}
            steps={steps}
            isCurrent={month === getMonth(todayDate)}
            onShowCurrent={() => onChangeMonth(null)}
          />
          <SwipeArea steps={steps}>
            <MonthGrid
              month={month}
              firstWeekdayIndex={firstWeekdayIndex}
              renderDate={renderDate}
            />
          </SwipeArea>
        </View>
        <MonthLegend />
        {outlook.bestNights.length > 0 ? (
          <BestNights
            outlook={outlook}
            timeFormat={timeFormat}
            onSelect={selectNight}
          />
        ) : (
          <NoCoreNotice
            site={location}
            month={month}
            outlook={outlook}
            onSelect={openLaterNight}
          />
        )}
        <MonthEvents
          site={location}
          month={month}
          timeFormat={timeFormat}
          onSelect={selectNight}
        />
        <AdBanner />
      </PageScroll>
      <DetailColumn>
        <NightPanel site={location} date={panelDate} {...sheetProps} />
      </DetailColumn>
      <AdjacentMonthsPrefetch site={location} month={month} />
    </View>
  );
};
