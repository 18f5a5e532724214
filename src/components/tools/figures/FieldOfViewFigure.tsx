import { useTranslation } from 'react-i18next';
import { Circle, Path, Svg } from 'react-native-svg';

import { formatAngle } from '@/helpers/format';
import type { Point } from '@/helpers/sky/projection';
import { createArcPath } from '@/helpers/svg-shapes';
import type { FieldOfView } from '@/photography';
import { usePalette } from '@/theme/PaletteProvider';

import { Figure } from '../../Figure';
import { SvgLabel } from '../../SvgLabel';

const LABEL_HEIGHT = 24;

interface WedgeProps {
  apex: Point;
  radius: number;
  angleDeg: number;
  label: string;
}

/** Opens upwards, over a half disc that stands for 180°. */
const Wedge = ({ apex, radius, angleDeg, label }: WedgeProps) => {
  const palette = usePalette();
  const createSectorPath = (sweepDeg: number) =>
    `${createArcPath(apex, radius, -90, sweepDeg)}L${apex.x} ${apex.y}Z`;
  return (
    <>
      <Path
        d={createSectorPath(180)}
        fill={palette.panel}
        stroke={palette.outline}
      />
      <Path
        d={createSectorPath(angleDeg)}
        fill={palette.accent}
        fillOpacity={0.22}
        stroke={palette.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={apex.x} cy={apex.y} r={4} fill={palette.primary} />
      <SvgLabel x={apex.x} y={apex.y + 20} color="secondary">
        {`${label} ${formatAngle(angleDeg)}`}
      </SvgLabel>
    </>
  );
};

interface FieldOfViewFigureProps {
  fieldOfView: FieldOfView;
  height: number;
}

export const FieldOfViewFigure = ({
  fieldOfView: { horizontalDeg, verticalDeg },
  height,
}: FieldOfViewFigureProps) => {
  const { t } = useTranslation();
  const apexY = height - LABEL_HEIGHT;
  const summary = t('calculators.figures.fieldOfView', {
    horizontal: formatAngle(horizontalDeg),
    vertical: formatAngle(verticalDeg),
  });

  return (
    <Figure summary={summary} height={height}>
      {({ width }) => {
        const radius = Math.min(width / 4, apexY) - 4;
        return (
          <Svg width={width} height={height}>
            <Wedge
              apex={{ x: 0.25 * width, y: apexY }}
              radius={radius}
              angleDeg={horizontalDeg}
              label={t('calculators.figures.horizontal')}
            />
            <Wedge
              apex={{ x: 0.75 * width, y: apexY }}
              radius={radius}
              angleDeg={verticalDeg}
              label={t('calculators.figures.vertical')}
            />
          </Svg>
        );
      }}
    </Figure>
  );
};
