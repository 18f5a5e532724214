import { Circle, G, Path } from 'react-native-svg';

import { createLitMoonPath } from '@/helpers/moon-shape';
import type { Marker, MoonAppearance } from '@/helpers/sky/markers';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

const DISC_RADIUS = 100;

/** A sketch of the near side, with lunar north at the top. */
const MARIA_PATH = [
  // Imbrium, Procellarum, Humorum and Nubium
  'M-4-52C-4-74-36-78-50-62C-68-62-90-32-88-4C-86 14-70 16-62 26C-74 38-62 54-50 46C-44 40-42 36-36 42C-24 54-6 44-12 28C-16 18-30 18-26 6C-10 4-6-12-18-18C-22-28-4-34-4-52Z',
  // Serenitatis, Tranquillitatis, Fecunditatis and Nectaris
  'M10-46C10-66 42-66 44-44C44-32 58-32 62-18C66-8 82-6 82 12C82 32 66 28 62 12C56 6 54 12 58 20C62 36 42 36 44 20C44 8 30 4 30-12C30-22 22-24 14-18C2-12-2-28 10-30C16-34 10-38 10-46Z',
  // Crisium
  'M72-32C70-48 86-46 89-30C92-14 74-14 72-32Z',
  // Frigoris
  'M-38-82C-14-94 20-90 34-76C12-82-12-82-38-82Z',
].join('');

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
