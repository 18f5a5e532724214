import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LightPhase } from '@/astronomy';
import { mixColors } from '@/helpers/color';
import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

const SKY_GRADIENTS: Record<
  LightPhase,
  { top: ColorToken; bottom: ColorToken }
> = {
  day: { top: 'blue', bottom: 'day' },
  golden: { top: 'nautical', bottom: 'golden' },
  blue: { top: 'nautical', bottom: 'blue' },
  nautical: { top: 'astronomical', bottom: 'nautical' },
  astronomical: { top: 'dark', bottom: 'nautical' },
  dark: { top: 'dark', bottom: 'astronomical' },
};

/** Keeps the sun and the moon brighter than every sky. */
const DIMMING_FRACTION = 0.22;

interface SkyTileProps {
  lightPhase: LightPhase;
  size: number;
  children: ReactNode;
}

/** A square in the colours of `lightPhase`, with `children` at its centre. */
export const SkyTile = ({ lightPhase, size, children }: SkyTileProps) => {
  const palette = usePalette();
  const { top, bottom } = SKY_GRADIENTS[lightPhase];
  const dimColor = (token: ColorToken) =>
    mixColors(palette[token], palette.dark, DIMMING_FRACTION);

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-lg border border-outline"
    >
      <LinearGradient
        colors={[dimColor(top), dimColor(bottom)]}
        style={{
          width: size,
          height: size,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        {children}
      </LinearGradient>
    </View>
  );
};
