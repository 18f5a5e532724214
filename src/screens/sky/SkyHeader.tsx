import { getDistance } from 'geolib';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLocations } from '@/actions/navigation';
import { Badge } from '@/components/Badge';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { BadgeButton } from '@/components/sky/BadgeButton';
import { CompassStatus } from '@/components/sky/CompassStatus';
import { formatGroundDistance } from '@/helpers/format';
import { usePreferences } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RedModeButton } from '@/screens/shared/RedModeButton';
import { setSkyMode, skyStore } from '@/stores/sky.store';
import type { ActiveLocation, GpsFix } from '@/types/location';
import { type CompassAccuracy, SKY_MODES } from '@/types/sky';

import { OffsetBadge } from './OffsetBadge';

/** Over this distance the sky shifts by about 0.1°. */
const MAX_NEARBY_DISTANCE_M = 10_000;

interface SkyHeaderProps {
  location: ActiveLocation;
  deviceFix: GpsFix | null;
  /** Null while the compass is not in use. */
  compassAccuracy: CompassAccuracy | null;
}

export const SkyHeader = ({
  location,
  deviceFix,
  compassAccuracy,
}: SkyHeaderProps) => {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const { isWide } = useWindowLayout();
  const mode = skyStore.useData((sky) => sky.mode);
  const distanceM = deviceFix ? getDistance(deviceFix, location) : 0;

  const badges = (
    <View
      pointerEvents="box-none"
      className={`flex-row flex-wrap items-center gap-1.5 py-2 ${isWide ? 'flex-1' : '-mb-2'}`}
    >
      <BadgeButton
        text={location.name}
        label={t('common.changeLocation', { name: location.name })}
        icon="chevron-down"
        onPress={openLocations}
      />
      {distanceM > MAX_NEARBY_DISTANCE_M && (
        <Badge
          isTranslucent
          label={t('sky.distance', {
            distance: formatGroundDistance(distanceM, units),
          })}
          dotColor="warning"
        />
      )}
      {compassAccuracy && (
        <>
          <CompassStatus accuracy={compassAccuracy} />
          <OffsetBadge />
        </>
      )}
    </View>
  );

  return (
    <View pointerEvents="box-none" className="z-10">
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        <View className={isWide ? 'w-[290px]' : 'flex-1'}>
          <SegmentedChoice
            options={SKY_MODES.map((value) => ({
              value,
              label: t(`sky.modes.${value}`),
            }))}
            value={mode}
            onChange={setSkyMode}
          />
        </View>
        {isWide && badges}
        <RedModeButton variant="translucent" />
      </View>
      {!isWide && badges}
    </View>
  );
};
