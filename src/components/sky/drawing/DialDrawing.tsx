import { Fragment, useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { formatAngle } from '@/helpers/format';
import {
  BEZEL_WIDTH,
  computeRadiusFraction,
  type DialFrame,
} from '@/helpers/sky/dial';
import { computeSkyColors } from '@/helpers/sky/lighting';
import { createLinePath } from '@/helpers/sky/svg-path';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette, GRADIENT_ALTITUDES_DEG } from '@/theme/sky-palette';

import { SvgLabel } from '../../SvgLabel';
import { ArcLayer } from './ArcLayer';
import { CompassLabels } from './CompassLabels';
import { GlowLayer } from './GlowLayer';
import { HaloLayer } from './HaloLayer';
import { BASELINE_OFFSET, LabelLayer } from './LabelLayer';
import { MarkerLayer } from './MarkerLayer';
import { SkyCanvas } from './SkyCanvas';
import { StarLayer } from './StarLayer';
import { Stroke } from './Stroke';

/** The dial shows all azimuths, and the twilight glow marks the sun's side. */
const SUNWARD_FRACTION = 0.2;

interface DialProps {
  frame: DialFrame;
}

const DialSky = ({ frame: { view, horizonRadius, lighting } }: DialProps) => {
  const id = useId();
  const colors = computeSkyColors(
    lighting,
    SUNWARD_FRACTION,
    getSkyPalette(usePalette()),
  );
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {GRADIENT_ALTITUDES_DEG.map((altitudeDeg, index) => (
            <Stop
              key={altitudeDeg}
              offset={computeRadiusFraction(altitudeDeg)}
              stopColor={colors[index]}
            />
          )).reverse()}
        </RadialGradient>
      </Defs>
      <Circle
        cx={view.center.x}
        cy={view.center.y}
        r={horizonRadius}
        fill={`url(#${id})`}
      />
    </>
  );
};

const DialScales = ({ frame }: DialProps) => {
  const palette = usePalette();
  const { view, horizonRadius } = frame;
  const ring = { cx: view.center.x, cy: view.center.y, fill: 'none' };

  return (
    <>
      {/* Covers the glows that reach below the horizon, out to the corners. */}
      <Circle
        {...ring}
        r={horizonRadius + view.width / 4}
        stroke={palette.page}
        strokeWidth={view.width / 2}
      />
      <Circle
        {...ring}
        r={horizonRadius + BEZEL_WIDTH / 2}
        stroke={palette.panel}
        strokeWidth={BEZEL_WIDTH}
      />
      <Circle {...ring} r={horizonRadius} stroke={palette.horizon} />
      <Stroke path={frame.ticksPath} color={palette.horizon} width={1} />
      <CompassLabels labels={frame.compassLabels} />
      <Path
        d={`M${view.center.x} ${BEZEL_WIDTH - 12}l6 12h-12Z`}
        fill={palette.accent}
      />
      {frame.altitudeRings.map(({ altitudeDeg, radius, labelPoint }) => (
        <Fragment key={altitudeDeg}>
          <Circle
            {...ring}
            r={radius}
            stroke={palette.primary}
            strokeOpacity={0.2}
          />
          <SvgLabel
            x={labelPoint.x}
            y={labelPoint.y + BASELINE_OFFSET}
            color="primary"
            fontSize={10}
          >
            {formatAngle(altitudeDeg, 0)}
          </SvgLabel>
        </Fragment>
      ))}
    </>
  );
};

export const DialDrawing = ({ frame }: DialProps) => {
  const palette = usePalette();
  const { view, markers, lighting } = frame;

  const background = (
    <>
      <DialSky frame={frame} />
      <GlowLayer glows={frame.glows} />
      <HaloLayer markers={markers} lighting={lighting} />
    </>
  );

  return (
    <SkyCanvas viewport={view} background={background}>
      <StarLayer batches={frame.starBatches} />
      <DialScales frame={frame} />
      {markers.map((marker) => (
        <Stroke
          key={marker.body}
          path={createLinePath(view.center, marker)}
          color={palette[marker.body]}
          width={1}
          opacity={marker.isUp ? 0.7 : 0.2}
        />
      ))}
      <ArcLayer arcs={frame.arcs} />
      <MarkerLayer markers={markers} moon={frame.moon} />
      <LabelLayer labels={frame.labels} darkness={lighting.darkness} />
    </SkyCanvas>
  );
};
