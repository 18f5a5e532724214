import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Svg } from 'react-native-svg';

import { formatSensorSize } from '@/calculators/format';
import { FULL_FRAME, type SensorSize } from '@/photography';
import { usePalette } from '@/theme/PaletteProvider';

import { Figure } from '../../Figure';
import { SvgLabel } from '../../SvgLabel';

const LEGEND_WIDTH = 124;
const LEGEND_ROW_HEIGHT = 40;
const STROKE_MARGIN = 2;

interface SensorSizeFigureProps {
  sensor: SensorSize;
  height: number;
}

/** `sensor` and a full-frame sensor, concentric and to one scale. */
export const SensorSizeFigure = ({ sensor, height }: SensorSizeFigureProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const outlines = [
    {
      size: FULL_FRAME,
      name: t('cameraProfiles.formats.fullFrame'),
      style: {
        stroke: palette.muted,
        strokeDasharray: '4 3',
        fill: palette.muted,
        fillOpacity: 0.08,
      },
    },
    {
      size: sensor,
      name: t('calculators.figures.thisSensor'),
      style: {
        stroke: palette.accent,
        strokeWidth: 1.5,
        fill: palette.accent,
        fillOpacity: 0.2,
      },
    },
  ];

  const renderOutlines = (width: number) => {
    const outerWidthMm = Math.max(sensor.sensorWmm, FULL_FRAME.sensorWmm);
    const outerHeightMm = Math.max(sensor.sensorHmm, FULL_FRAME.sensorHmm);
    const scale = Math.min(
      (width - LEGEND_WIDTH - STROKE_MARGIN) / outerWidthMm,
      (height - STROKE_MARGIN) / outerHeightMm,
    );
    const centerX = (width - LEGEND_WIDTH) / 2;
    const legendX = centerX + (scale * outerWidthMm) / 2 + 14;

    return outlines.map(({ size, name, style }, index) => {
      const legendY = height / 2 - 26 + index * LEGEND_ROW_HEIGHT;
      return (
        <G key={name}>
          <Rect
            x={centerX - (scale * size.sensorWmm) / 2}
            y={(height - scale * size.sensorHmm) / 2}
            width={scale * size.sensorWmm}
            height={scale * size.sensorHmm}
            rx={3}
            {...style}
          />
          <Line
            x1={legendX}
            x2={legendX + 12}
            y1={legendY}
            y2={legendY}
            {...style}
          />
          <SvgLabel
            x={legendX + 18}
            y={legendY + 4}
            textAnchor="start"
            color="primary"
            isStrong
          >
            {name}
          </SvgLabel>
          <SvgLabel x={legendX + 18} y={legendY + 19} textAnchor="start">
            {formatSensorSize(size)}
          </SvgLabel>
        </G>
      );
    });
  };

  return (
    <Figure
      summary={t('calculators.figures.sensorSize', {
        size: formatSensorSize(sensor),
      })}
      height={height}
    >
      {({ width }) => (
        <Svg width={width} height={height}>
          {renderOutlines(width)}
        </Svg>
      )}
    </Figure>
  );
};
