import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { createStarPath, type Rectangle } from '@/helpers/svg-shapes';
import { usePalette } from '@/theme/PaletteProvider';

const STAR_GROUPS = [
  { starCount: 220, diameter: 0.8, brightness: 0.5 },
  { starCount: 70, diameter: 1.3, brightness: 0.75 },
  { starCount: 16, diameter: 2.1, brightness: 1 },
];

interface StarFieldProps {
  bounds: Rectangle;
  opacity: number;
}

export const StarField = memo(function StarField({
  bounds,
  opacity,
}: StarFieldProps) {
  const palette = usePalette();
  return (
    <G stroke={palette.primary} strokeLinecap="round">
      {STAR_GROUPS.map(({ starCount, diameter, brightness }) => (
        <Path
          key={diameter}
          d={createStarPath(starCount, bounds)}
          strokeWidth={diameter}
          strokeOpacity={opacity * brightness}
        />
      ))}
    </G>
  );
});
