import { memo } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { MoonPhase } from '@/astronomy';
import { createLitMoonPath } from '@/helpers/moon-shape';
import { usePalette } from '@/theme/PaletteProvider';

interface MoonGlyphProps extends MoonPhase {
  /** The observer's latitude: the southern hemisphere sees a mirrored moon. */
  lat: number;
  size: number;
}

export const MoonGlyph = memo(function MoonGlyph({
  illuminatedFraction,
  isWaxing,
  lat,
  size,
}: MoonGlyphProps) {
  const palette = usePalette();
  const radius = size / 2;
  const isLitFromRight = lat < 0 ? !isWaxing : isWaxing;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${size} ${size}`}
    >
      <Circle r={radius} fill={palette.moon} fillOpacity={0.22} />
      <Path
        d={createLitMoonPath(radius, illuminatedFraction)}
        fill={palette.moon}
        transform={isLitFromRight ? 'scale(1 1)' : 'scale(-1 1)'}
      />
    </Svg>
  );
});
