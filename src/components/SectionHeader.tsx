import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export const SectionHeader = ({ title, accessory }: SectionHeaderProps) => (
  <View className="mt-1.5 flex-row items-center gap-2">
    <AppText role="heading" variant="subheading" className="flex-1">
      {title}
    </AppText>
    {accessory}
  </View>
);
