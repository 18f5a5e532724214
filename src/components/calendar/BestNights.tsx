import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthOutlook } from '@/helpers/calendar/month';
import {
  formatTimeRanges,
  formatTotalDuration,
  type TimeFormat,
} from '@/helpers/format';

import { ScoreBadge } from '../ScoreBadge';
import { SectionHeader } from '../SectionHeader';
import { NightRow } from './NightRow';

interface BestNightsProps {
  outlook: MonthOutlook;
  timeFormat: TimeFormat;
  onSelect: (date: string) => void;
}

export const BestNights = ({
  outlook,
  timeFormat,
  onSelect,
}: BestNightsProps) => {
  const { t } = useTranslation();
  return (
    <View testID="best-nights" className="gap-1.5">
      <SectionHeader title={t(`calendar.month.bestNights.${outlook.scope}`)} />
      {outlook.bestNights.map((night) => (
        <NightRow
          key={night.date}
          date={night.date}
          title={formatTotalDuration(night.coreVisibleIntervals)}
          subtitle={t('calendar.month.coreTimes', {
            times: formatTimeRanges(night.coreVisibleIntervals, timeFormat),
          })}
          accessory={<ScoreBadge night={night} />}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};
