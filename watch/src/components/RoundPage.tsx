import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PAGE_SIZE } from '../geometry';
import { useDiameter } from './Display';

interface RoundPageProps {
  testID: string;
  /** Drawn behind `children` at the screen's own size, so that it stays sharp. */
  background?: ReactNode;
  children: ReactNode;
}

/** One screenful: a centred column of `PAGE_SIZE`, scaled to the screen. */
export const RoundPage = ({ testID, background, children }: RoundPageProps) => {
  const diameter = useDiameter();
  return (
    <View
      testID={testID}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute inset-0">{background}</View>
      <View
        className="items-center justify-center px-4"
        style={{
          width: PAGE_SIZE,
          height: PAGE_SIZE,
          transform: [{ scale: diameter / PAGE_SIZE }],
        }}
      >
        {children}
      </View>
    </View>
  );
};
