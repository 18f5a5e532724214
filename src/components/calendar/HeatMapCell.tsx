import { memo } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { getScoreColor } from '@/helpers/calendar/score';
import type { HeatMapNight } from '@/helpers/calendar/year';
import { usePalette } from '@/theme/PaletteProvider';

/** The top of each cell, which the bar of core time leaves free for the moon. */
export const MOON_MARK_HEIGHT = 14;

const MOON_MARK_RADIUS = 2.5;

interface HeatMapCellProps {
  night: HeatMapNight;
  x: number;
  width: number;
  height: number;
}

export const HeatMapCell = memo(function HeatMapCell({
  night,
  x,
  width,
  height,
}: HeatMapCellProps) {
  const palette = usePalette();
  return (
    <>
      <Rect
        x={x}
        width={width}
        height={height}
        rx={2}
        fill={getScoreColor(night.score, palette)}
      />
      {night.moonEvent && (
        <Circle
          cx={x + width / 2}
          cy={MOON_MARK_HEIGHT / 2}
          r={MOON_MARK_RADIUS}
          stroke={palette.moon}
          fill={night.moonEvent.phase === 'full' ? palette.moon : palette.dark}
        />
      )}
    </>
  );
});
