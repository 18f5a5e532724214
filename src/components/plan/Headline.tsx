import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HeadlineText } from '@/helpers/plan/headlines';

import { AppText } from '../AppText';

interface HeadlineProps extends HeadlineText {
  accessory?: ReactNode;
}

export const Headline = ({ title, subtitle, accessory }: HeadlineProps) => (
  <View className="gap-0.5">
    <View className="flex-row items-center gap-2">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {accessory}
    </View>
    <AppText color="muted">{subtitle}</AppText>
  </View>
);
