import { G, Path } from 'react-native-svg';

import {
  createStarPath,
  PICTURE_BOUNDS,
} from '@/helpers/recipes/picture-paths';
import { usePalette } from '@/theme/PaletteProvider';

const FAINT_STARS = createStarPath(220, PICTURE_BOUNDS);
const MEDIUM_STARS = createStarPath(70, PICTURE_BOUNDS);
const BRIGHT_STARS = createStarPath(16, PICTURE_BOUNDS);

interface StarFieldProps {
  opacity: number;
}

export const StarField = ({ opacity }: StarFieldProps) => {
  const palette = usePalette();
  return (
    <G stroke={palette.primary} strokeLinecap="round">
      <Path d={FAINT_STARS} strokeWidth={0.8} strokeOpacity={opacity * 0.5} />
      <Path d={MEDIUM_STARS} strokeWidth={1.3} strokeOpacity={opacity * 0.75} />
      <Path d={BRIGHT_STARS} strokeWidth={2.1} strokeOpacity={opacity} />
    </G>
  );
};
