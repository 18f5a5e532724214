import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { toHorizontalCoordinates } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { describeDirection } from '@/helpers/sky/descriptions';
import type { Attitude } from '@/helpers/sky/projection';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { type SkyViewState, useSkyViewStore } from '@/stores/sky-view.store';

const roundToTenth = (angleDeg: number): number =>
  Math.round(angleDeg * 10) / 10;

interface FindShotButtonProps {
  getAttitude: (state: SkyViewState) => Attitude | null;
}

/** Reads out the crosshair's true direction, and sends it to the shot finder. */
export const FindShotButton = ({ getAttitude }: FindShotButtonProps) => {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const attitude = getAttitude(useSkyViewStore());
  if (!attitude) return null;

  const direction = toHorizontalCoordinates(attitude.forward);
  const readout = describeDirection(direction);
  const openShotFinder = () =>
    router.navigate({
      pathname: '/find-shot',
      params: {
        azimuthDeg: roundToTenth(direction.azimuthDeg) % 360,
        altitudeDeg: roundToTenth(direction.altitudeDeg),
      },
    });

  return (
    <Pressable
      role="button"
      aria-label={t('sky.findShot')}
      accessibilityHint={readout}
      onPress={openShotFinder}
      className="min-h-12 shrink flex-row items-center gap-2.5 rounded-3xl bg-translucent px-4 active:opacity-70"
    >
      {!isNarrow && <Icon name="image-search-outline" color="accent" />}
      <View className="shrink">
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {t('sky.findShot')}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          isTabular
        >
          {readout}
        </AppText>
      </View>
    </Pressable>
  );
};
