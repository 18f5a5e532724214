import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { computePosition } from '@/astronomy';
import {
  formatAngle,
  formatAzimuth,
  formatTime,
  joinFacts,
} from '@/helpers/format';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { Stat } from '../Stat';
import { ValueRow } from '../ValueRow';
import { CorePassStats } from './CorePassStats';
import type { PlanCardProps } from './props';

/** Fits three 24-hour times and the position at a font scale of 1. */
const MIN_SINGLE_ROW_WIDTH = 300;

interface CoreStatsProps extends PlanCardProps {
  nightDate: string;
}

/** The core's rise, transit and set, with its position beside or below them. */
export const CoreStats = ({
  site,
  instantMs,
  timeFormat,
  nightDate,
}: CoreStatsProps) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const isSingleRow =
    timeFormat.clockFormat === '24' &&
    (!size || size.width >= MIN_SINGLE_ROW_WIDTH * fontScale);

  const { azimuthDeg, altitudeDeg } = computePosition('core', site, instantMs);
  const position = {
    label: t('plan.azimuthAndAltitude'),
    value: joinFacts(formatAzimuth(azimuthDeg), formatAngle(altitudeDeg)),
  };

  return (
    <View className="gap-2.5" onLayout={onLayout}>
      <View className="flex-row justify-between gap-3">
        <CorePassStats
          site={site}
          nightDate={nightDate}
          timeFormat={timeFormat}
        />
        {isSingleRow && (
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
      {!isSingleRow && <ValueRow {...position} />}
    </View>
  );
};
