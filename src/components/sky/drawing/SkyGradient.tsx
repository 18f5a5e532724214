import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { SkyFrame } from '@/helpers/sky/frame';
import { computeSkyColors } from '@/helpers/sky/lighting';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

interface SkyGradientProps {
  frame: SkyFrame;
  opacity: number;
}

export const SkyGradient = ({ frame, opacity }: SkyGradientProps) => {
  const id = useId();
  const skyPalette = getSkyPalette(usePalette());
  const { view, lighting, sunwardFraction, horizon } = frame;
  const { start, end, offsets } = horizon.gradient;
  const colors = computeSkyColors(lighting, sunwardFraction, skyPalette);

  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
        >
          {colors.map((color, index) => (
            <Stop key={index} offset={offsets[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        width={view.width}
        height={view.height}
        fill={`url(#${id})`}
        fillOpacity={opacity}
      />
    </>
  );
};
