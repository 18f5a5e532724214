import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { DuskIllustration } from './DuskIllustration';

interface OfferLayoutProps {
  controls: ReactNode;
  children: ReactNode;
}

/**
 * Scrolls `children` and keeps `controls` in view, below or beside them. An
 * illustration takes the remaining height.
 */
export const OfferLayout = ({ controls, children }: OfferLayoutProps) => {
  const { isLandscape, isShort } = useWindowLayout();

  if (isLandscape && isShort) {
    return (
      <View className="flex-1 flex-row gap-6 px-4">
        <ScrollView className="flex-1" contentContainerClassName="gap-4 pb-4">
          {children}
        </ScrollView>
        <ScrollView className="flex-1" contentContainerClassName="grow gap-2.5">
          <DuskIllustration />
          {controls}
        </ScrollView>
      </View>
    );
  }

  return (
    <View className="max-h-[690px] w-full max-w-[720px] flex-1 self-center">
      <ScrollView contentContainerClassName="grow gap-4 px-4 pb-2.5">
        {!isShort && <DuskIllustration />}
        {children}
      </ScrollView>
      <View className="px-4 pb-1.5 pt-2.5">{controls}</View>
    </View>
  );
};
