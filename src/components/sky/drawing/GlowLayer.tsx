import { useId } from 'react';
import { Circle, Defs } from 'react-native-svg';

import { GLOW_RADIUS, type ProjectedGlow } from '@/helpers/sky/glows';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

import { GlowGradient } from './GlowGradient';

interface GlowLayerProps {
  glows: ProjectedGlow[];
}

export const GlowLayer = ({ glows }: GlowLayerProps) => {
  const id = useId();
  const skyPalette = getSkyPalette(usePalette());
  const tints = [...new Set(glows.map(({ tint }) => tint))];

  return (
    <>
      <Defs>
        {tints.map((tint) => (
          <GlowGradient
            key={tint}
            id={`${id}${tint}`}
            color={skyPalette[tint]}
            falloff="cloud"
          />
        ))}
      </Defs>
      {glows.map((glow) => (
        <Circle
          key={glow.id}
          r={GLOW_RADIUS}
          transform={glow.matrix}
          fill={`url(#${id}${glow.tint})`}
          fillOpacity={glow.opacity}
        />
      ))}
    </>
  );
};
