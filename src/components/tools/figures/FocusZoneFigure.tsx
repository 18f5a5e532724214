import { useTranslation } from 'react-i18next';
import { Line, Path, Rect } from 'react-native-svg';

import { formatLength } from '@/helpers/format/length';
import type { FocusZone } from '@/photography';
import { usePalette } from '@/theme/PaletteProvider';
import type { Units } from '@/types/settings';

import { Figure } from '../../Figure';
import { SvgLabel } from '../../SvgLabel';
import { createLogScale } from './log-scale';
import { LABEL_HEIGHT, SideView } from './SideView';

/** A fir 36 points high, with the foot of its trunk at the origin. */
const TREE_PATH = 'M-2 0v-5h-11l8-10h-5l7-9h-4l7-12l7 12h-4l7 9h-5l8 10h-11v5Z';
/** Where the small trees stand, as fractions of the width. */
const TREE_POSITIONS = [0.2, 0.32, 0.44, 0.56, 0.68, 0.8, 0.93];
const MIN_TREE_SPACING = 22;
const MIN_LABEL_SPACING = 60;

interface FocusZoneFigureProps {
  zone: FocusZone;
  hyperfocalM: number;
  units: Units;
  height: number;
}

export const FocusZoneFigure = ({
  zone: { nearM, focusM, farM },
  hyperfocalM,
  units,
  height,
}: FocusZoneFigureProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const groundY = height - LABEL_HEIGHT;
  const labelY = height - 5;
  const isInfinite = farM === Infinity;
  const farthestM = isInfinite ? 2 * focusM : Math.max(farM, hyperfocalM);
  const summary = t('calculators.figures.focusZone', {
    focus: formatLength(focusM, units),
    near: formatLength(nearM, units),
    far: formatLength(farM, units),
  });

  const renderScene = (width: number) => {
    // The margins hold the "Near" and "Far" labels.
    const toX = createLogScale([nearM, farthestM], [0.3 * width, width - 36]);
    const nearX = toX(nearM);
    const focusX = toX(focusM);
    const farX = isInfinite ? width - 0.5 : Math.max(toX(farM), nearX + 2);
    const hyperfocalX = toX(hyperfocalM);
    const treeXs = TREE_POSITIONS.map((fraction) => fraction * width).filter(
      (x) => Math.abs(x - focusX) > MIN_TREE_SPACING,
    );

    return (
      <SideView width={width} height={height}>
        <Rect
          x={nearX}
          y={0.5}
          width={farX - nearX}
          height={groundY - 0.5}
          rx={5}
          fill={palette.accent}
          fillOpacity={0.16}
          stroke={palette.accent}
          strokeOpacity={0.45}
        />
        <Line
          x1={hyperfocalX}
          x2={hyperfocalX}
          y1={2}
          y2={groundY}
          stroke={palette.horizon}
          strokeDasharray="4 3"
        />
        {treeXs.map((x) => (
          <Path
            key={x}
            d={TREE_PATH}
            transform={`translate(${x} ${groundY}) scale(0.55)`}
            fill={x >= nearX && x <= farX ? palette.horizon : palette.selected}
          />
        ))}
        <Path
          d={TREE_PATH}
          transform={`translate(${focusX} ${groundY})`}
          fill={palette.accent}
        />
        <SvgLabel x={nearX - 6} y={14} textAnchor="end">
          {t('calculators.figures.near')}
        </SvgLabel>
        {isInfinite ? (
          <SvgLabel x={width - 16} y={18} fontSize={16} color="accent">
            {formatLength(farM, units)}
          </SvgLabel>
        ) : (
          <SvgLabel x={farX + 6} y={14} textAnchor="start">
            {t('calculators.figures.far')}
          </SvgLabel>
        )}
        <SvgLabel x={focusX} y={labelY} color="primary" isStrong>
          {formatLength(focusM, units)}
        </SvgLabel>
        {Math.abs(hyperfocalX - focusX) > MIN_LABEL_SPACING && (
          <SvgLabel x={hyperfocalX} y={labelY}>
            {t('calculators.figures.hyperfocal')}
          </SvgLabel>
        )}
      </SideView>
    );
  };

  return (
    <Figure summary={summary} height={height}>
      {({ width }) => renderScene(width)}
    </Figure>
  );
};
