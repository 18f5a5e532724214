import { G, Path, Rect } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import {
  createBuildings,
  createRectanglePath,
  createWindowPath,
  PICTURE_BOUNDS,
} from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

import { Glow } from '../../pictures/Glow';
import { SkyGradient } from '../../pictures/SkyGradient';
import { StarField } from '../../pictures/StarField';

const GROUND_Y = 160;
const BUILDINGS = createBuildings(30, GROUND_Y);
const NEAR_SKYLINE = BUILDINGS.map(createRectanglePath).join('');
const WINDOWS = BUILDINGS.map(createWindowPath).join('');
const FAR_SKYLINE = createBuildings(43, GROUND_Y)
  .map(createRectanglePath)
  .join('');
const AFTERGLOW = [{ cx: 400, cy: GROUND_Y, rx: 420, ry: 80 }];

const HEADLIGHT_TRAILS = 'M720 163Q400 162 250 204M720 164Q420 165 284 204';
const TAIL_LIGHT_TRAILS = 'M720 167Q460 168 350 204M720 168Q480 171 390 204';

export const SkylineDrawing = () => {
  const { astronomical, blue, core, dark, golden, nautical, primary, sun } =
    usePalette();
  const lampColor = mixColors(sun, primary, 0.35);

  return (
    <>
      <SkyGradient
        bounds={PICTURE_BOUNDS}
        colors={[astronomical, nautical, mixColors(blue, core, 0.45), core]}
      />
      <Glow color={golden} opacity={0.75} ellipses={AFTERGLOW} />
      <StarField bounds={PICTURE_BOUNDS} opacity={0.3} />
      <Path d={FAR_SKYLINE} fill={astronomical} fillOpacity={0.75} />
      <Path d={NEAR_SKYLINE} fill={mixColors(dark, astronomical, 0.3)} />
      <Path d={WINDOWS} fill={lampColor} fillOpacity={0.85} />
      <Rect {...PICTURE_BOUNDS} y={GROUND_Y} fill={dark} />
      <G fill="none" strokeWidth={1.5}>
        <Path d={HEADLIGHT_TRAILS} stroke={lampColor} />
        <Path d={TAIL_LIGHT_TRAILS} stroke={core} />
      </G>
    </>
  );
};
