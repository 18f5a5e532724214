import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  computeMoonPhase,
  computePosition,
  type Observer,
  toHorizonVector,
} from '@/astronomy';
import {
  computeLighting,
  computeSkyColors,
  computeSunwardFraction,
} from '@/helpers/sky/lighting';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

interface SkyTileProps {
  observer: Observer;
  instantMs: number;
  /** The direction faced. */
  azimuthDeg: number;
  size: number;
  /** From the top of the tile; its bottom edge by default. */
  horizonY?: number;
  children: ReactNode;
}

/** A square in the colours of the sky, with `children` at its centre. */
export const SkyTile = ({
  observer,
  instantMs,
  azimuthDeg,
  size,
  horizonY = size,
  children,
}: SkyTileProps) => {
  const palette = usePalette();
  const sun = computePosition('sun', observer, instantMs);
  const lighting = computeLighting(
    sun.geometricAltitudeDeg,
    computePosition('moon', observer, instantMs).altitudeDeg,
    computeMoonPhase(instantMs).illuminatedFraction,
  );
  const sunwardFraction = computeSunwardFraction(
    sun.azimuthDeg,
    toHorizonVector({ azimuthDeg, altitudeDeg: 0 }),
  );
  // The type of `colors` requires at least two elements.
  const [
    firstColor = palette.dark,
    secondColor = palette.dark,
    ...otherColors
  ] = computeSkyColors(lighting, sunwardFraction, getSkyPalette(palette));

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg border border-outline"
      style={{ width: size, height: size }}
    >
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={{
          position: 'absolute',
          top: 0,
          width: size,
          height: Math.min(horizonY, size),
        }}
      />
      <View>{children}</View>
    </View>
  );
};
