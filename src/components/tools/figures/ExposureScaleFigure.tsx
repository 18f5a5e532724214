import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Svg } from 'react-native-svg';

import { describeScene } from '@/calculators/exposure-scenes';
import { formatDecimal } from '@/helpers/format';
import { clamp } from '@/helpers/math';
import { usePalette } from '@/theme/PaletteProvider';

import { Figure } from '../../Figure';
import { Icon } from '../../Icon';
import { SvgLabel } from '../../SvgLabel';

const MIN_VALUE = -9;
const MAX_VALUE = 17;
const ICON_SIZE = 22;
const BAR_Y = 55;
const BAR_RADIUS = 5;
const MARKER_RADIUS = 9;
/** A mark is highlighted if the value is within this many stops of it. */
const HIGHLIGHT_STOPS = 1.5;

const MARKS = [
  { key: 'stars', icon: 'creation', value: -7 },
  { key: 'moon', icon: 'moon-full', value: -3 },
  { key: 'city', icon: 'city-variant-outline', value: 2 },
  { key: 'indoors', icon: 'lamp-outline', value: 6 },
  { key: 'sunset', icon: 'weather-sunset', value: 11 },
  { key: 'sun', icon: 'white-balance-sunny', value: 15 },
] as const;

interface ExposureScaleFigureProps {
  exposureValue: number;
  height: number;
}

export const ExposureScaleFigure = ({
  exposureValue,
  height,
}: ExposureScaleFigureProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const summary = t('calculators.figures.exposureScale', {
    value: formatDecimal(exposureValue, 1),
    scene: describeScene(exposureValue),
  });
  const getMarkColor = (value: number) =>
    Math.abs(value - exposureValue) <= HIGHLIGHT_STOPS ? 'accent' : 'muted';

  const renderScale = (width: number) => {
    const toX = (value: number) =>
      (width * (value - MIN_VALUE)) / (MAX_VALUE - MIN_VALUE);
    const markerX = clamp(
      toX(exposureValue),
      MARKER_RADIUS,
      width - MARKER_RADIUS,
    );
    return (
      <>
        <LinearGradient
          colors={[
            palette.astronomical,
            palette.nautical,
            palette.nautical,
            palette.blue,
            palette.golden,
            palette.day,
          ]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{
            marginTop: BAR_Y - BAR_RADIUS,
            height: 2 * BAR_RADIUS,
            borderRadius: BAR_RADIUS,
          }}
        />
        {MARKS.map(({ key, icon, value }) => (
          <View
            key={key}
            className="absolute top-0"
            style={{ left: toX(value) - ICON_SIZE / 2 }}
          >
            <Icon name={icon} size={ICON_SIZE} color={getMarkColor(value)} />
          </View>
        ))}
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {MARKS.map(({ key, value }) => (
            <G key={key}>
              <SvgLabel
                x={toX(value)}
                y={ICON_SIZE + 14}
                color={getMarkColor(value)}
              >
                {t(`calculators.figures.scaleMarks.${key}`)}
              </SvgLabel>
              <SvgLabel x={toX(value)} y={BAR_Y + 25}>
                {formatDecimal(value)}
              </SvgLabel>
            </G>
          ))}
          <Circle
            cx={markerX}
            cy={BAR_Y}
            r={MARKER_RADIUS}
            fill={palette.primary}
            stroke={palette.page}
            strokeWidth={3}
          />
        </Svg>
      </>
    );
  };

  return (
    <Figure summary={summary} height={height}>
      {({ width }) => renderScale(width)}
    </Figure>
  );
};
