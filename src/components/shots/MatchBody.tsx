import { Circle, G, Path } from 'react-native-svg';

import type { Body } from '@/astronomy';
import { createLitMoonPath } from '@/helpers/moon-shape';
import type { MatchPictureLayout } from '@/helpers/shots/match-picture';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

const CORE_RING_RADIUS = 8;
const GLOW_WIDTHS = [1.5, 3, 5, 7, 9, 12];
const GLOW_OPACITY = 0.08;

interface MatchBodyProps {
  body: Body;
  layout: MatchPictureLayout;
}

/** The sun and the moon are drawn to scale; the core is a marker. */
export const MatchBody = ({ body, layout }: MatchBodyProps) => {
  const palette = usePalette();
  const sky = getSkyPalette(palette);
  const { bodyCenter, litSideRotationDeg, moonIlluminatedFraction } = layout;
  const radius = body === 'core' ? CORE_RING_RADIUS : layout.discRadius;
  const glowColors = { sun: sky.sunGlow, moon: sky.moonGlow, core: sky.bulge };
  const brightness = body === 'moon' ? moonIlluminatedFraction / 2 : 1;

  return (
    <G transform={`translate(${bodyCenter.x} ${bodyCenter.y})`}>
      {GLOW_WIDTHS.map((width) => (
        <Circle
          key={width}
          r={radius + width}
          fill={glowColors[body]}
          fillOpacity={GLOW_OPACITY * brightness}
        />
      ))}
      {body === 'sun' && <Circle r={radius} fill={sky.sunDisc} />}
      {body === 'moon' && (
        <G fill={sky.moonDisc} transform={`rotate(${litSideRotationDeg})`}>
          <Circle r={radius} fillOpacity={0.2} />
          <Path d={createLitMoonPath(radius, moonIlluminatedFraction)} />
        </G>
      )}
      {body === 'core' && (
        <Circle
          r={radius}
          fill="none"
          stroke={palette.core}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
};
