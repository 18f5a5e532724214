import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

interface OfferLayoutProps {
  controls: ReactNode;
  children: ReactNode;
}

/** Scrolls `children` and keeps `controls` in view, below or beside them. */
export const OfferLayout = ({ controls, children }: OfferLayoutProps) => {
  const { isLandscape, isShort, isWide } = useWindowLayout();
  const content = <View className="gap-4 px-4 pb-4">{children}</View>;

  if (isLandscape && isShort) {
    return (
      <View className="flex-1 flex-row">
        <ScrollView className="flex-1">{content}</ScrollView>
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow justify-center px-4"
        >
          {controls}
        </ScrollView>
      </View>
    );
  }

  return (
    <View className="w-full max-w-[560px] flex-1 self-center">
      <ScrollView className={isWide ? 'grow-0' : 'grow'}>{content}</ScrollView>
      <View className="px-4 pb-1.5 pt-2.5">{controls}</View>
    </View>
  );
};
