import { G, Path } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import { PICTURE_BOUNDS } from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

import { MilkyWayBand } from '../../pictures/MilkyWayBand';
import { SkyGradient } from '../../pictures/SkyGradient';
import { StarField } from '../../pictures/StarField';

const FAR_MESAS =
  'M0 172l40-3 8-9h52l9 10 90 3 70-4 30 1 8-10 4-7h34l4 8 14 11 70 2 40-4 8-7h50l10 8 70 1 9-11h46l8 9 46 3V200H0Z';
const NEAR_BUTTES =
  'M0 186l150-2 34-9 26-19 3-40 5-5 24-1 5 4 2 30 4 1 1-30 4-2 2 4 2 39 26 18 44 11 130 2 34-9 17-14 2-30 4-4 9 1 2 9 5 2 2 23 22 13 40 7 121 2V200H0Z';

export const MilkyWayDrawing = () => {
  const { astronomical, dark, moon } = usePalette();

  return (
    <>
      <SkyGradient
        bounds={PICTURE_BOUNDS}
        colors={[
          mixColors(dark, astronomical, 0.3),
          mixColors(dark, astronomical, 0.75),
          mixColors(astronomical, moon, 0.25),
        ]}
      />
      <G transform="translate(400 96) rotate(27)">
        <MilkyWayBand />
      </G>
      <StarField bounds={PICTURE_BOUNDS} opacity={1} />
      <Path d={FAR_MESAS} fill={mixColors(dark, astronomical, 0.55)} />
      <Path d={NEAR_BUTTES} fill={dark} />
    </>
  );
};
