import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computePosition } from '@/astronomy';
import { getNight, getTonightDate } from '@/helpers/almanac';
import {
  formatAngle,
  formatAzimuth,
  formatTime,
  joinFacts,
} from '@/helpers/format';
import { describeCoreWindow } from '@/helpers/plan/headlines';

import { ScoreBadge } from '../ScoreBadge';
import { Stat } from '../Stat';
import { CorePassStats } from './CorePassStats';
import { Headline } from './Headline';
import type { PlanCardProps } from './props';

export const MilkyWaySummary = ({
  site,
  instantMs,
  timeFormat,
}: PlanCardProps) => {
  const { t } = useTranslation();
  const nightDate = getTonightDate(site, instantMs);
  const night = getNight(site, nightDate);
  const headline = useMemo(
    () => describeCoreWindow(night, nightDate, timeFormat),
    [night, nightDate, timeFormat],
  );
  const { azimuthDeg, altitudeDeg } = computePosition('core', site, instantMs);

  return (
    <View testID="core-card" className="gap-2.5 px-3.5 py-3">
      <Headline {...headline} accessory={<ScoreBadge night={night} />} />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <CorePassStats
          site={site}
          nightDate={nightDate}
          timeFormat={timeFormat}
        />
        <View className="min-w-[116px]">
          <Stat
            label={t('plan.azimuthAndAltitude')}
            value={joinFacts(
              formatAzimuth(azimuthDeg),
              formatAngle(altitudeDeg),
            )}
            detail={t('plan.core.atTime', {
              time: formatTime(instantMs, timeFormat),
            })}
          />
        </View>
      </View>
    </View>
  );
};
