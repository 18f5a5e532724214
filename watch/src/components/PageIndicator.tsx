import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { createRange } from '@/helpers/math';
import { usePalette } from '@/theme/PaletteProvider';

import { PAGE_VIEW_BOX, toPagePoint } from '../geometry';

const ARC_RADIUS = 90;
const DOT_SPACING_DEG = 5.5;

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

/** Dots along the right edge of the screen. */
export const PageIndicator = ({ pageIndex, pageCount }: PageIndicatorProps) => {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%" viewBox={PAGE_VIEW_BOX}>
        {createRange(pageCount).map((index) => {
          const angleDeg = 90 + (index - (pageCount - 1) / 2) * DOT_SPACING_DEG;
          const { x, y } = toPagePoint(angleDeg, ARC_RADIUS);
          const isCurrent = index === pageIndex;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isCurrent ? 2.75 : 2}
              fill={palette.primary}
              fillOpacity={isCurrent ? 1 : 0.35}
            />
          );
        })}
      </Svg>
    </View>
  );
};
