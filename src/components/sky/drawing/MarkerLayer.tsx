import { Circle } from 'react-native-svg';

import type { Marker, MoonAppearance } from '@/helpers/sky/markers';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

import { MoonDisc } from './MoonDisc';

interface MarkerLayerProps {
  markers: Marker[];
  moon: MoonAppearance;
  /** Draws rings, which leave the real sun and moon visible behind them. */
  isHollow?: boolean;
}

export const MarkerLayer = ({
  markers,
  moon,
  isHollow = false,
}: MarkerLayerProps) => {
  const palette = usePalette();
  const { sunDisc } = getSkyPalette(palette);

  return markers.map((marker) => {
    const { body, x, y, radius, isUp } = marker;
    if (body === 'moon' && !isHollow) {
      return <MoonDisc key={body} marker={marker} appearance={moon} />;
    }
    const sunColor = isUp ? sunDisc : palette.sun;
    return (
      <Circle
        key={body}
        testID={`${body}-marker`}
        cx={x}
        cy={y}
        r={radius}
        fill={body === 'sun' && !isHollow ? sunColor : 'none'}
        fillOpacity={isUp ? 1 : 0.25}
        stroke={palette[body]}
        strokeWidth={body === 'core' ? 2 : 1.5}
        strokeOpacity={isUp ? 1 : 0.6}
        strokeDasharray={body === 'moon' ? [5, 3] : undefined}
      />
    );
  });
};
