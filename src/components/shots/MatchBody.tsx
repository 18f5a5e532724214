import { Circle, G, Path } from 'react-native-svg';

import type { Body } from '@/astronomy';
import { createLitMoonPath } from '@/helpers/moon-shape';
import type { MatchPictureLayout } from '@/helpers/shots/match-picture';
import { usePalette } from '@/theme/PaletteProvider';

const CORE_RING_RADIUS = 8;
const GLOW_WIDTHS = [2, 4, 6, 8, 10, 12];
const GLOW_OPACITY = 0.06;

interface MatchBodyProps {
  body: Body;
  layout: MatchPictureLayout;
}

/** The sun and the moon are drawn to scale; the core is a marker. */
export const MatchBody = ({ body, layout }: MatchBodyProps) => {
  const color = usePalette()[body];
  const { bodyCenter, litSideRotationDeg, moonIlluminatedFraction } = layout;
  const radius = body === 'core' ? CORE_RING_RADIUS : layout.discRadius;
  const brightness = body === 'moon' ? moonIlluminatedFraction / 2 : 1;

  return (
    <G transform={`translate(${bodyCenter.x} ${bodyCenter.y})`} fill={color}>
      {GLOW_WIDTHS.map((width) => (
        <Circle
          key={width}
          r={radius + width}
          fillOpacity={GLOW_OPACITY * brightness}
        />
      ))}
      <Circle r={radius} fillOpacity={body === 'sun' ? 1 : 0.2} />
      {body === 'moon' && (
        <Path
          d={createLitMoonPath(radius, moonIlluminatedFraction)}
          transform={`rotate(${litSideRotationDeg})`}
        />
      )}
      {body === 'core' && (
        <Circle r={radius} fill="none" stroke={color} strokeWidth={1.5} />
      )}
    </G>
  );
};
