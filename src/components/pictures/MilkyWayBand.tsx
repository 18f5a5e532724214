import { Path } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import { createStarPath } from '@/helpers/svg-shapes';
import { usePalette } from '@/theme/PaletteProvider';

import { Glow } from './Glow';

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

/** An illustration that lies along the x axis, with the core at the origin. */
export const MilkyWayBand = () => {
  const { astronomical, blue, core, dark, moon, primary, sun } = usePalette();
  return (
    <>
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
      <Glow
        color={mixColors(dark, astronomical, 0.3)}
        opacity={0.46}
        ellipses={DUST_LANES}
      />
      <Path
        d={BAND_STARS}
        stroke={primary}
        strokeLinecap="round"
        strokeOpacity={0.6}
        strokeWidth={0.7}
      />
    </>
  );
};
