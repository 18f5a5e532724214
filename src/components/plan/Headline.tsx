import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HeadlineText } from '@/helpers/plan/headlines';

import { AppText } from '../AppText';

interface HeadlineProps extends HeadlineText {
  accessory?: ReactNode;
  /** Puts `accessory` beside `subtitle`, which leaves `title` the whole width. */
  isCompact?: boolean;
}

export const Headline = ({
  title,
  subtitle,
  accessory,
  isCompact = false,
}: HeadlineProps) => (
  <View className="gap-0.5">
    <View className="flex-row items-center gap-2">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {!isCompact && accessory}
    </View>
    <View className="flex-row items-center gap-2">
      <AppText color="muted" className="flex-1">
        {subtitle}
      </AppText>
      {isCompact && accessory}
    </View>
  </View>
);
