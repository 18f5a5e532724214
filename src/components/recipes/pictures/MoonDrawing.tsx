import { Circle, G, Path } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import { PICTURE_BOUNDS } from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

import { Glow } from '../../pictures/Glow';
import { SkyGradient } from '../../pictures/SkyGradient';
import { StarField } from '../../pictures/StarField';

// The moon's shapes are centred on the origin.
const MOON_TRANSFORM = 'translate(424 80)';
const MOON_RADIUS = 48;
const HALO = [{ cx: 0, cy: 0, rx: 150, ry: 150 }];
const MARIA = [
  'M-6-35c7 2 8 9 4 14s-7 6-6 11s5 7 1 11s-1 8 1 13s-2 12-9 11s-5-6-9-3s-9-1-7-7s-4-6-7-12s0-16 4-20s8-2 11-7s9-13 19-11Z',
  'M11-31c7-1 11 4 11 9s7 6 8 12s7 8 8 14s-2 12-6 10s-2-9-6-8s1 9-4 10s-6-5-4-10s-7-6-7-12s-1-6-5-9s-3-15 5-16Z',
  'M34-22c4-1 7 4 7 8s-4 6-7 2s-4-9 0-10Z',
].join('');
const CRATERS = [
  { cx: -4, cy: 35, r: 3 },
  { cx: 9, cy: 26, r: 2 },
  { cx: 17, cy: 33, r: 1.5 },
  { cx: 4, cy: 9, r: 2 },
];

const FAR_RIDGE =
  'M0 140l44-20 30 14 52-34 26 20 18-6 40 26 38-30 14 6 24-22 36 34 20-8 32 18 40-8 22-12 14 4 26-24 20 20 12-4 44 28 46-26 30 16 44-24 48 28V200H0Z';
const MIDDLE_RIDGE =
  'M0 160l60-14 50 14 56-18 48 16 30-10 58 16 54-16 30 10 46 6 58-22 36 16 44 4 60-16 90 18V200H0Z';
const NEAR_RIDGE = 'M0 180q120-14 230-4t220 8t270-10V200H0Z';

export const MoonDrawing = () => {
  const { astronomical, blue, dark, moon, nautical, primary, sun } =
    usePalette();

  return (
    <>
      <SkyGradient
        bounds={PICTURE_BOUNDS}
        colors={[
          mixColors(dark, astronomical, 0.7),
          nautical,
          mixColors(blue, moon, 0.45),
        ]}
      />
      <StarField bounds={PICTURE_BOUNDS} opacity={0.5} />
      <G transform={MOON_TRANSFORM}>
        <Glow color={moon} opacity={0.45} ellipses={HALO} />
        <Circle r={MOON_RADIUS} fill={mixColors(primary, sun, 0.14)} />
        <G fill={astronomical} fillOpacity={0.17}>
          <Path d={MARIA} />
          {CRATERS.map((crater) => (
            <Circle key={crater.cx} {...crater} />
          ))}
        </G>
      </G>
      <Path d={FAR_RIDGE} fill={astronomical} />
      <Path d={MIDDLE_RIDGE} fill={mixColors(dark, astronomical, 0.5)} />
      <Path d={NEAR_RIDGE} fill={dark} />
    </>
  );
};
