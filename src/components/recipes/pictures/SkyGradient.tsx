import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PICTURE_BOUNDS } from '@/helpers/recipes/picture-paths';

interface SkyGradientProps {
  /** Evenly spaced from the top of the picture to its bottom. */
  colors: string[];
}

export const SkyGradient = ({ colors }: SkyGradientProps) => {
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
      <Rect {...PICTURE_BOUNDS} fill={`url(#${gradientId})`} />
    </>
  );
};
