import { Circle } from 'react-native-svg';

import { type HorizontalCoordinates, toHorizonVector } from '@/astronomy';
import { projectIfVisible, type SkyView } from '@/helpers/sky/projection';
import { usePalette } from '@/theme/PaletteProvider';

const RADIUS = 34;

interface TargetRingProps {
  view: SkyView;
  target: HorizontalCoordinates;
}

/** Marks where the sensors expect the star to align on. */
export const TargetRing = ({ view, target }: TargetRingProps) => {
  const palette = usePalette();
  const point = projectIfVisible(toHorizonVector(target), view, RADIUS);
  return (
    point && (
      <Circle
        cx={point.x}
        cy={point.y}
        r={RADIUS}
        fill="none"
        stroke={palette.accent}
        strokeWidth={1.5}
      />
    )
  );
};
