import { View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { AppText } from './AppText';
import { Dot } from './Dot';

interface BadgeProps {
  label: string;
  dotColor?: ColorToken;
  /** For use over the sky or the camera image. */
  isTranslucent?: boolean;
}

export const Badge = ({
  label,
  dotColor,
  isTranslucent = false,
}: BadgeProps) => (
  <View
    className={`min-h-7 max-w-full flex-row items-center gap-1.5 rounded-xl px-3 ${isTranslucent ? 'bg-translucent' : 'bg-raised'}`}
  >
    <AppText
      variant="captionStrong"
      color="secondary"
      isTabular
      numberOfLines={1}
      className="shrink"
    >
      {label}
    </AppText>
    {dotColor && <Dot color={dotColor} />}
  </View>
);
