import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Path } from 'react-native-svg';

import { formatFrameCount } from '@/calculators/format';
import { formatFocusDistance, formatLength } from '@/helpers/format/length';
import type { FocusZone } from '@/photography';
import { usePalette } from '@/theme/PaletteProvider';
import type { Units } from '@/types/settings';

import { Figure } from '../../Figure';
import { Stat } from '../../Stat';
import { SvgLabel } from '../../SvgLabel';
import { createLogScale } from './log-scale';
import { LABEL_HEIGHT, SCENE_START_X, SideView } from './SideView';

const FRAME_LIST_HEIGHT = 62;
const STACK_START_X = 2 * SCENE_START_X;
const MIN_NUMBERED_WIDTH = 18;
const BAND_HEIGHT = 26;
const BAND_GAP = 5;

interface FocusStackFigureProps {
  zones: FocusZone[];
  units: Units;
  height: number;
}

/** The sharp zone of each frame, above the list of focus distances. */
export const FocusStackFigure = ({
  zones,
  units,
  height,
}: FocusStackFigureProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const sceneHeight = height - FRAME_LIST_HEIGHT;
  const groundY = sceneHeight - LABEL_HEIGHT;
  const firstZone = zones[0];
  const lastZone = zones.at(-1);
  if (!firstZone || !lastZone) return null;

  const renderScene = (width: number) => {
    const endM = Math.min(lastZone.farM, 1.5 * lastZone.focusM);
    const toX = createLogScale(
      [firstZone.nearM, endM],
      [STACK_START_X, width - 1],
    );
    const bands = zones.map(({ nearM, focusM, farM }, index) => ({
      index,
      // Alternating rows show where the last zone overlaps the one before it.
      y: groundY - (1 + (index % 2)) * (BAND_HEIGHT + BAND_GAP),
      startX: toX(nearM),
      focusX: toX(focusM),
      endX: toX(farM),
    }));
    const wideBands = bands.filter(
      ({ startX, endX }) => endX - startX >= MIN_NUMBERED_WIDTH,
    );

    return (
      <SideView width={width} height={sceneHeight}>
        <Path
          d={bands
            .map(
              ({ startX, endX, y }) =>
                `M${startX} ${y}H${endX}v${BAND_HEIGHT}H${startX}Z`,
            )
            .join('')}
          fill={palette.accent}
          fillOpacity={0.2}
          stroke={palette.accent}
          strokeOpacity={0.6}
          strokeLinejoin="round"
        />
        {wideBands.map(({ index, focusX, y }) => (
          <SvgLabel key={index} x={focusX} y={y + 17} color="primary" isStrong>
            {index + 1}
          </SvgLabel>
        ))}
        <SvgLabel x={STACK_START_X} y={sceneHeight - 5} textAnchor="start">
          {formatLength(firstZone.nearM, units)}
        </SvgLabel>
        <SvgLabel x={width} y={sceneHeight - 5} textAnchor="end">
          {formatLength(lastZone.farM, units)}
        </SvgLabel>
      </SideView>
    );
  };

  return (
    <>
      <Figure
        summary={t('calculators.figures.focusStack', {
          frames: formatFrameCount(zones.length),
        })}
        height={sceneHeight}
      >
        {({ width }) => renderScene(width)}
      </Figure>
      <FlatList
        horizontal
        data={zones}
        windowSize={3}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="-mx-3.5 mt-1"
        contentContainerClassName="gap-1.5 px-3.5"
        renderItem={({ item: zone, index }) => (
          <View className="grow justify-center rounded-lg bg-panel px-3">
            <Stat
              label={t('calculators.figures.frame', { number: index + 1 })}
              value={formatFocusDistance(zone, units)}
            />
          </View>
        )}
      />
    </>
  );
};
