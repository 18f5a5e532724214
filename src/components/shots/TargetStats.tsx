import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAngle, formatGroundDistance } from '@/helpers/format';
import { formatDirection } from '@/helpers/shots/search-text';
import type { Units } from '@/types/settings';
import type { ShotTarget } from '@/types/shot-search';

import { AppText } from '../AppText';
import { Stat } from '../Stat';

/** Below this altitude, a level horizon hides the whole disc. */
const MIN_LEVEL_ALTITUDE_DEG = -0.25;

interface TargetStatsProps {
  target: ShotTarget;
  units: Units;
  caption?: string;
}

export const TargetStats = ({ target, units, caption }: TargetStatsProps) => {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-xl bg-panel px-3.5 py-2.5">
      <View className="flex-row flex-wrap gap-x-9 gap-y-2">
        <Stat
          label={t('shots.finder.azimuth')}
          value={formatDirection(target.azimuthDeg)}
        />
        <Stat
          label={t('shots.finder.altitude')}
          value={formatAngle(target.altitudeDeg, 2)}
        />
        {target.landmark && (
          <Stat
            label={t('shots.finder.distance')}
            value={formatGroundDistance(target.landmark.groundDistanceM, units)}
          />
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
      {target.altitudeDeg < MIN_LEVEL_ALTITUDE_DEG && (
        <AppText variant="caption" color="warning">
          {t('shots.finder.belowHorizon')}
        </AppText>
      )}
    </View>
  );
};
