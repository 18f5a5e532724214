import { Fragment, useId } from 'react';
import { Circle, Defs } from 'react-native-svg';

import type { Lighting } from '@/helpers/sky/lighting';
import { HALO_SCALE, type Marker } from '@/helpers/sky/markers';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

import { GlowGradient } from './GlowGradient';

interface HaloLayerProps {
  markers: Marker[];
  lighting: Lighting;
}

/** The glow around the sun and the moon. */
export const HaloLayer = ({ markers, lighting }: HaloLayerProps) => {
  const id = useId();
  const { sunGlow, moonGlow } = getSkyPalette(usePalette());

  return markers
    .filter(({ body }) => lighting.haloOpacities[body] > 0)
    .map(({ body, x, y, radius }) => (
      <Fragment key={body}>
        <Defs>
          <GlowGradient
            id={`${id}${body}`}
            color={body === 'sun' ? sunGlow : moonGlow}
            falloff="halo"
          />
        </Defs>
        <Circle
          cx={x}
          cy={y}
          r={radius * HALO_SCALE}
          fill={`url(#${id}${body})`}
          fillOpacity={lighting.haloOpacities[body]}
        />
      </Fragment>
    ));
};
