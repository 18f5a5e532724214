import { Circle, G, Path } from 'react-native-svg';

import { createLitMoonPath } from '@/helpers/moon-shape';
import type { Marker, MoonAppearance } from '@/helpers/sky/markers';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

const DISC_RADIUS = 100;

/** The large maria as x, y and radius, with lunar north at the top. */
const MARIA = [
  [-26, -52, 25],
  [-62, -24, 25],
  [-58, 8, 20],
  [-34, -6, 17],
  [-24, 32, 17],
  [-56, 40, 11],
  [4, -22, 10],
  [27, -44, 18],
  [47, -14, 20],
  [72, 13, 14],
  [52, 27, 9],
  [80, -30, 11],
] as const;

const MARIA_PATH = MARIA.map(
  ([x, y, radius]) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 0 0 ${2 * radius} 0a${radius} ${radius} 0 0 0 ${-2 * radius} 0`,
).join('');

interface MoonDiscProps {
  marker: Marker;
  appearance: MoonAppearance;
}

export const MoonDisc = ({ marker, appearance }: MoonDiscProps) => {
  const { moonDisc, moonMaria } = getSkyPalette(usePalette());
  const scale = marker.radius / DISC_RADIUS;

  return (
    <G
      testID="moon-marker"
      transform={[scale, 0, 0, scale, marker.x, marker.y]}
    >
      <Circle
        r={DISC_RADIUS}
        fill={moonMaria}
        fillOpacity={0.55}
        stroke={moonDisc}
        strokeOpacity={0.3}
        strokeWidth={0.75 / scale}
      />
      <Path
        d={createLitMoonPath(DISC_RADIUS, appearance.illuminatedFraction)}
        transform={`rotate(${appearance.brightLimbAngleDeg.toFixed(1)})`}
        fill={moonDisc}
        fillOpacity={marker.isUp ? 1 : 0.45}
      />
      <Path
        d={MARIA_PATH}
        transform={`rotate(${(appearance.northAngleDeg + 90).toFixed(1)})`}
        fill={moonMaria}
        fillOpacity={0.2}
      />
    </G>
  );
};
