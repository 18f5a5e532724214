import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { PAGE_SIZE } from '../geometry';

const DiameterContext = createContext(PAGE_SIZE);

/** Returns the diameter of the screen, in points. */
export const useDiameter = (): number => useContext(DiameterContext);

interface DisplayProps {
  children: ReactNode;
}

/** Fills the screen, measures it and centres `children`. */
export const Display = ({ children }: DisplayProps) => {
  const { size, onLayout } = useLayoutSize();
  const diameter = size ? Math.min(size.width, size.height) : PAGE_SIZE;
  return (
    <View className="flex-1 items-center justify-center" onLayout={onLayout}>
      <DiameterContext value={diameter}>{children}</DiameterContext>
    </View>
  );
};
