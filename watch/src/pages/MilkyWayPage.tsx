import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasVisibleCore } from '@/astronomy';
import type { PlanCardProps } from '@/components/plan/props';
import { ScoreBadge } from '@/components/ScoreBadge';
import { getNight, getTonightDate } from '@/helpers/almanac';
import {
  formatNightName,
  formatTimeRanges,
  formatTotalDuration,
} from '@/helpers/format';

import { EventStat } from '../components/EventStat';
import { FittedText } from '../components/FittedText';
import { RoundPage } from '../components/RoundPage';

export const MilkyWayPage = ({
  site,
  instantMs,
  timeFormat,
}: PlanCardProps) => {
  const { t } = useTranslation();
  const nightDate = getTonightDate(site, instantMs);
  const night = getNight(site, nightDate);
  const isVisible = hasVisibleCore(night);
  const times = formatTimeRanges(night.coreVisibleIntervals, timeFormat);

  return (
    <RoundPage testID="milky-way-page">
      <EventStat
        kind="core"
        label={t('watch.events.core')}
        value={isVisible ? times : t('watch.coreNotVisible')}
        detail={formatNightName(nightDate)}
      />
      <View className="mx-4 my-2 h-px self-stretch bg-outline" />
      {isVisible && (
        <View className="items-center gap-1.5">
          <FittedText variant="item">
            {formatTotalDuration(night.coreVisibleIntervals)}
          </FittedText>
          <ScoreBadge night={night} />
        </View>
      )}
      {night.noCoreReasons.map((reason) => (
        <FittedText key={reason} variant="captionStrong" color="secondary">
          {t(`watch.noCoreReasons.${reason}`)}
        </FittedText>
      ))}
    </RoundPage>
  );
};
