import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { PageScroll } from '../PageScroll';

interface CalculatorLayoutProps {
  readout: ReactNode;
  details: ReactNode;
  /** The form. */
  children: ReactNode;
}

/**
 * Pins `readout` outside the scrolling form, where the keyboard cannot cover it:
 * above the form, or beside it on a phone in landscape.
 */
export const CalculatorLayout = ({
  readout,
  details,
  children,
}: CalculatorLayoutProps) => {
  const { isLandscape, isShort } = useWindowLayout();
  const hasColumns = isLandscape && isShort;

  return (
    <View className={`flex-1 ${hasColumns ? 'flex-row' : ''}`}>
      <View className={hasColumns ? 'flex-1 pl-4' : 'z-10 -mb-3 px-4'}>
        <View className="z-10">{readout}</View>
        {hasColumns && (
          <ScrollView className="-mt-3" contentContainerClassName="pb-4">
            {details}
          </ScrollView>
        )}
      </View>
      <View className="flex-1">
        <PageScroll>
          {!hasColumns && details}
          {children}
        </PageScroll>
      </View>
    </View>
  );
};
