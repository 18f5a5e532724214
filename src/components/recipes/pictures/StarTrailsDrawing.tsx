import { Circle, G, Path } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import {
  createTrailPath,
  createTreePath,
  PICTURE_BOUNDS,
} from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

import { SkyGradient } from '../../pictures/SkyGradient';

const POLE = { x: 420, y: 72 };
const FAINT_TRAILS = createTrailPath(420, POLE);
const BRIGHT_TRAILS = createTrailPath(130, POLE);
const WARM_TRAILS = createTrailPath(75, POLE);

const GROUND = 'M0 182q180-8 360 2t360-4V200H0Z';
const TREES = [
  { x: 40, height: 40 },
  { x: 96, height: 30 },
  { x: 150, height: 46 },
  { x: 186, height: 64 },
  { x: 214, height: 88 },
  { x: 244, height: 58 },
  { x: 270, height: 36 },
  { x: 292, height: 24 },
  { x: 474, height: 22 },
  { x: 496, height: 38 },
  { x: 524, height: 56 },
  { x: 552, height: 42 },
  { x: 622, height: 52 },
  { x: 654, height: 76 },
  { x: 690, height: 48 },
]
  .map(({ x, height }) => createTreePath({ x, y: 188 }, height))
  .join('');

export const StarTrailsDrawing = () => {
  const { astronomical, core, dark, day, nautical, primary, sun } =
    usePalette();

  return (
    <>
      <SkyGradient
        bounds={PICTURE_BOUNDS}
        colors={[
          mixColors(dark, astronomical, 0.4),
          astronomical,
          mixColors(nautical, core, 0.4),
        ]}
      />
      <G fill="none" strokeLinecap="round">
        <Path
          d={FAINT_TRAILS}
          stroke={day}
          strokeOpacity={0.4}
          strokeWidth={0.7}
        />
        <Path d={BRIGHT_TRAILS} stroke={primary} strokeOpacity={0.8} />
        <Path d={WARM_TRAILS} stroke={sun} strokeOpacity={0.7} />
      </G>
      <Circle cx={POLE.x} cy={POLE.y} r={1.6} fill={primary} />
      <Path d={TREES} fill={dark} />
      <Path d={GROUND} fill={dark} />
    </>
  );
};
