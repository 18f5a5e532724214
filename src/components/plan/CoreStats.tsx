import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computePosition } from '@/astronomy';
import {
  formatAngle,
  formatAzimuth,
  formatTime,
  joinFacts,
} from '@/helpers/format';

import { Stat } from '../Stat';
import { ValueRow } from '../ValueRow';
import { CorePassStats } from './CorePassStats';
import type { PlanCardProps } from './props';

interface CoreStatsProps extends PlanCardProps {
  nightDate: string;
  /** Puts the position below the three times instead of beside them. */
  isCompact: boolean;
}

/** The core's rise, transit, set and position. */
export const CoreStats = ({
  site,
  instantMs,
  timeFormat,
  nightDate,
  isCompact,
}: CoreStatsProps) => {
  const { t } = useTranslation();
  const { azimuthDeg, altitudeDeg } = computePosition('core', site, instantMs);
  const position = {
    label: t('plan.azimuthAndAltitude'),
    value: joinFacts(formatAzimuth(azimuthDeg), formatAngle(altitudeDeg)),
  };

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <CorePassStats
          site={site}
          nightDate={nightDate}
          timeFormat={timeFormat}
        />
        {!isCompact && (
          <View className="min-w-[116px]">
            <Stat
              {...position}
              detail={t('plan.core.atTime', {
                time: formatTime(instantMs, timeFormat),
              })}
            />
          </View>
        )}
      </View>
      {isCompact && <ValueRow {...position} />}
    </>
  );
};
