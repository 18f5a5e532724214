import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

interface DetailColumnProps {
  children: ReactNode;
}

/** The right column of a wide window. It reserves no width in a narrow one. */
export const DetailColumn = ({ children }: DetailColumnProps) => {
  const { isWide } = useWindowLayout();
  return (
    <View className={isWide ? 'mr-4 w-[44%] max-w-[440px]' : ''}>
      {children}
    </View>
  );
};
