import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CompassAccuracy } from '@/types/sky';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

interface CompassStatusProps {
  accuracy: CompassAccuracy;
}

/** A status badge, or the calibration hint while the accuracy is poor. */
export const CompassStatus = ({ accuracy }: CompassStatusProps) => {
  const { t } = useTranslation();
  if (accuracy !== 'poor') {
    return (
      <Badge
        isTranslucent
        label={t(`sky.compass.${accuracy}`)}
        dotColor={accuracy === 'good' ? 'accent' : 'muted'}
      />
    );
  }

  return (
    <View className="w-full max-w-[320px] flex-row items-center gap-1.5 rounded-xl bg-translucent px-2 py-1.5">
      <Icon name="infinity" size={18} color="warning" />
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        className="flex-1"
      >
        {t('sky.compass.hint')}
      </AppText>
    </View>
  );
};
