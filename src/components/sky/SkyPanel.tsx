import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface SkyPanelProps {
  title: string;
  children: ReactNode;
}

/** A translucent card over the sky. */
export const SkyPanel = ({ title, children }: SkyPanelProps) => (
  <View className="w-full max-w-[560px] gap-1 self-center rounded-xl bg-translucent p-3.5">
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </View>
);
