import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailColumn } from '@/components/calendar/DetailColumn';
import { Page } from '@/components/Page';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { getMonth } from '@/helpers/date';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { LocationHeader } from '@/screens/shared/LocationHeader';
import type { ActiveLocation } from '@/types/location';

import { CompareView } from './CompareView';
import { MonthView } from './MonthView';
import { useCurrentDates } from './useCurrentDates';
import { YearView } from './YearView';

const VIEWS = ['month', 'year', 'compare'] as const;

interface LocationCalendarProps {
  location: ActiveLocation;
}

export const LocationCalendar = ({ location }: LocationCalendarProps) => {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { todayDate } = useCurrentDates(location);
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  // Null follows the clock.
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? getMonth(todayDate);

  const openMonth = (nextMonth: string) => {
    setSelectedMonth(nextMonth);
    setView('month');
  };

  return (
    <Page>
      <View className={isWide ? 'flex-row items-center' : 'pb-1'}>
        <View className={isWide ? 'flex-1' : ''}>
          <LocationHeader location={location} />
        </View>
        <DetailColumn>
          <View className={isWide ? '' : 'px-4'}>
            <SegmentedChoice
              options={VIEWS.map((value) => ({
                value,
                label: t(`calendar.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
        </DetailColumn>
      </View>
      {view === 'month' && (
        <MonthView
          location={location}
          month={month}
          onChangeMonth={setSelectedMonth}
        />
      )}
      {view === 'year' && (
        <YearView
          site={location}
          month={month}
          onChangeMonth={setSelectedMonth}
          onOpenMonth={openMonth}
        />
      )}
      {view === 'compare' && <CompareView activeSite={location} />}
    </Page>
  );
};
