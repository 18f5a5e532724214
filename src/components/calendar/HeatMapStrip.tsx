import { Path, Svg } from 'react-native-svg';

import { hasVisibleCore } from '@/astronomy';
import type { HeatMapNight } from '@/helpers/calendar/year';
import { getDayOfMonth } from '@/helpers/date';
import { usePalette } from '@/theme/PaletteProvider';

import { HeatMapCell, MOON_MARK_HEIGHT } from './HeatMapCell';

export const COLUMN_COUNT = 31;

const CELL_GAP = 1;
/** As a share of the width of a cell. */
const BAR_WIDTH_FRACTION = 0.45;

interface HeatMapStripProps {
  /** The nights of one month that are computed so far. */
  nights: HeatMapNight[];
  /** The core time that a bar of full height stands for. */
  maxCoreMs: number;
  width: number;
  height: number;
}

/** One cell per night in its score's colour, with a bar for its core time. */
export const HeatMapStrip = ({
  nights,
  maxCoreMs,
  width,
  height,
}: HeatMapStripProps) => {
  const palette = usePalette();
  const columnWidth = width / COLUMN_COUNT;
  const cellWidth = columnWidth - CELL_GAP;
  const getCellX = (date: string) => (getDayOfMonth(date) - 1) * columnWidth;
  const barPaths = nights
    .filter(hasVisibleCore)
    .map(({ date, coreVisibleMs }) => {
      const barHeight =
        ((height - MOON_MARK_HEIGHT) * coreVisibleMs) / maxCoreMs;
      return `M${getCellX(date) + cellWidth / 2} ${height}V${height - barHeight}`;
    });

  return (
    <Svg width={width} height={height}>
      {nights.map((night) => (
        <HeatMapCell
          key={night.date}
          night={night}
          x={getCellX(night.date)}
          width={cellWidth}
          height={height}
        />
      ))}
      <Path
        d={barPaths.join('')}
        stroke={palette.accent}
        strokeWidth={cellWidth * BAR_WIDTH_FRACTION}
      />
    </Svg>
  );
};
