import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { formatAngle } from '@/helpers/format';
import { createRange } from '@/helpers/math';
import { createArcPath } from '@/helpers/svg-shapes';
import { usePalette } from '@/theme/PaletteProvider';

import { Figure } from '../../Figure';
import { SkyGradient } from '../../pictures/SkyGradient';

const STAR_COUNT = 150;
/** Successive turns of this angle spread points evenly over a disc. */
const GOLDEN_ANGLE_DEG = 137.508;
/** Keeps a star visible as a dot when it barely moves. */
const MIN_SWEEP_DEG = 0.1;
const STAR_STYLES = [
  { color: 'primary', width: 1.2, opacity: 0.75 },
  { color: 'day', width: 0.9, opacity: 0.55 },
  { color: 'sun', width: 0.7, opacity: 0.45 },
] as const;
/** The skyline's height at equal steps across the width. */
const RIDGE_HEIGHTS = [14, 22, 12, 17, 8, 6, 12, 9, 20, 30, 18, 23, 13];

interface StarTrailsFigureProps {
  rotationDeg: number;
  declinationDeg: number;
  height: number;
}

/** Illustrative stars around the nearer pole. The thick trail is at `declinationDeg`. */
export const StarTrailsFigure = ({
  rotationDeg,
  declinationDeg,
  height,
}: StarTrailsFigureProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const sweepDeg = Math.max(rotationDeg, MIN_SWEEP_DEG);

  const renderSky = (width: number) => {
    const pole = { x: 0.34 * width, y: 0.44 * height };
    const equatorRadius = Math.min(0.5 * width, 1.2 * height);
    const radius = equatorRadius * (1 - Math.abs(declinationDeg) / 90);
    const trails = createRange(STAR_COUNT).map((index) => {
      const starRadius = 0.7 * width * ((index + 1) / STAR_COUNT) ** 0.65;
      return createArcPath(
        pole,
        starRadius,
        index * GOLDEN_ANGLE_DEG,
        sweepDeg,
      );
    });
    const ridgePath = RIDGE_HEIGHTS.map(
      (ridgeHeight, index) =>
        `L${(index * width) / (RIDGE_HEIGHTS.length - 1)} ${height - ridgeHeight}`,
    ).join('');

    return (
      <Svg width={width} height={height}>
        <SkyGradient
          bounds={{ x: 0, y: 0, width, height }}
          colors={[palette.dark, palette.astronomical]}
        />
        {STAR_STYLES.map((style, styleIndex) => (
          <Path
            key={style.color}
            d={trails
              .filter((_, index) => index % STAR_STYLES.length === styleIndex)
              .join('')}
            fill="none"
            stroke={palette[style.color]}
            strokeOpacity={style.opacity}
            strokeWidth={style.width}
            strokeLinecap="round"
          />
        ))}
        <Circle cx={pole.x} cy={pole.y} r={2} fill={palette.primary} />
        <Path
          d={createArcPath(pole, radius, 0, sweepDeg)}
          fill="none"
          stroke={palette.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path d={`M0 ${height}${ridgePath}V${height}Z`} fill={palette.dark} />
      </Svg>
    );
  };

  return (
    <View className="overflow-hidden rounded-lg">
      <Figure
        summary={t('calculators.figures.starTrails', {
          rotation: formatAngle(rotationDeg),
        })}
        height={height}
      >
        {({ width }) => renderSky(width)}
      </Figure>
    </View>
  );
};
