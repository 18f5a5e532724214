import { G, Path } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import { createStarPath } from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

import { Glow } from './Glow';
import { SkyGradient } from './SkyGradient';
import { StarField } from './StarField';

// The band's shapes lie along the x axis, with the core at the origin.
const BAND_TRANSFORM = 'translate(400 96) rotate(27)';
const BAND = [{ cx: -70, cy: 0, rx: 380, ry: 84 }];
const BULGE = [
  { cx: 0, cy: 0, rx: 170, ry: 62 },
  { cx: -150, cy: 2, rx: 120, ry: 30 },
];
const STAR_CLOUDS = [
  { cx: 8, cy: 14, rx: 84, ry: 28 },
  { cx: -4, cy: -16, rx: 70, ry: 20 },
  { cx: -92, cy: 10, rx: 52, ry: 15 },
  { cx: -170, cy: 8, rx: 56, ry: 12 },
  { cx: 96, cy: 6, rx: 50, ry: 14 },
];
const DUST_LANES = [
  { cx: -170, cy: -7, rx: 90, ry: 14 },
  { cx: -84, cy: -7, rx: 60, ry: 15 },
  { cx: -40, cy: 0, rx: 50, ry: 10 },
  { cx: 0, cy: -1, rx: 44, ry: 8 },
  { cx: 34, cy: -5, rx: 40, ry: 12 },
  { cx: 80, cy: 2, rx: 56, ry: 10 },
  { cx: -24, cy: -16, rx: 22, ry: 20 },
];
const BAND_STARS =
  createStarPath(160, { x: -260, y: -50, width: 420, height: 100 }) +
  createStarPath(150, { x: -260, y: -22, width: 420, height: 48 });

const FAR_MESAS =
  'M0 172l40-3 8-9h52l9 10 90 3 70-4 30 1 8-10 4-7h34l4 8 14 11 70 2 40-4 8-7h50l10 8 70 1 9-11h46l8 9 46 3V200H0Z';
const NEAR_BUTTES =
  'M0 186l150-2 34-9 26-19 3-40 5-5 24-1 5 4 2 30 4 1 1-30 4-2 2 4 2 39 26 18 44 11 130 2 34-9 17-14 2-30 4-4 9 1 2 9 5 2 2 23 22 13 40 7 121 2V200H0Z';

export const MilkyWayDrawing = () => {
  const { astronomical, blue, core, dark, moon, primary, sun } = usePalette();
  const zenithColor = mixColors(dark, astronomical, 0.3);

  return (
    <>
      <SkyGradient
        colors={[
          zenithColor,
          mixColors(dark, astronomical, 0.75),
          mixColors(astronomical, moon, 0.25),
        ]}
      />
      <G transform={BAND_TRANSFORM}>
        <Glow
          color={mixColors(blue, moon, 0.45)}
          opacity={0.42}
          ellipses={BAND}
        />
        <Glow color={core} opacity={0.46} ellipses={BULGE} />
        <Glow
          color={mixColors(sun, primary, 0.62)}
          opacity={0.62}
          ellipses={STAR_CLOUDS}
        />
        <Glow color={zenithColor} opacity={0.46} ellipses={DUST_LANES} />
        <Path
          d={BAND_STARS}
          stroke={primary}
          strokeLinecap="round"
          strokeOpacity={0.6}
          strokeWidth={0.7}
        />
      </G>
      <StarField opacity={1} />
      <Path d={FAR_MESAS} fill={mixColors(dark, astronomical, 0.55)} />
      <Path d={NEAR_BUTTES} fill={dark} />
    </>
  );
};
