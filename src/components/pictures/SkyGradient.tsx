import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Rectangle } from '@/helpers/svg-shapes';

interface SkyGradientProps {
  bounds: Rectangle;
  /** Evenly spaced from the top of `bounds` to its bottom. */
  colors: string[];
}

export const SkyGradient = ({ bounds, colors }: SkyGradientProps) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...bounds} fill={`url(#${gradientId})`} />
    </>
  );
};
