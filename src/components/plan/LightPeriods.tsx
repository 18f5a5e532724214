import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeFormat } from '@/helpers/format';
import { describeLightPeriods } from '@/helpers/plan/light-periods';
import type { Site } from '@/types/location';

import { Dot } from '../Dot';
import { ValueRow } from '../ValueRow';

interface LightPeriodsProps {
  site: Site;
  date: string;
  timeFormat: TimeFormat;
}

export const LightPeriods = memo(function LightPeriods({
  site,
  date,
  timeFormat,
}: LightPeriodsProps) {
  const { t } = useTranslation();

  return describeLightPeriods(site, date, timeFormat).map(
    ({ lightPhase, times, duration }) => (
      <View key={times} className="flex-row items-center gap-2">
        {/* The dark band's own colour is invisible on the page. */}
        <Dot color={lightPhase === 'dark' ? 'selected' : lightPhase} />
        <View className="flex-1">
          <ValueRow
            label={t(`common.lightPhases.${lightPhase}`)}
            value={times}
            detail={duration}
          />
        </View>
      </View>
    ),
  );
});
