import { memo } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { type Body, getDurationMs, type Interval } from '@/astronomy';
import { createAltitudePath } from '@/helpers/altitude-path';
import { mixColors } from '@/helpers/color';
import { formatHour } from '@/helpers/format';
import type { Timeline } from '@/helpers/timeline';
import { usePalette } from '@/theme/PaletteProvider';
import type { ClockFormat } from '@/types/settings';

import { SvgLabel } from '../SvgLabel';

export const AXIS_HEIGHT = 20;
export const BAND_HEIGHT = 8;

/** The drawing overhangs each side by this much, for labels on its edges. */
const OVERHANG = 14;
const LABEL_STEP_HOURS = 3;
const BACKDROP_STRENGTH = 0.22;
const BODIES: Body[] = ['sun', 'moon', 'core'];

interface AltitudeChartProps {
  timeline: Timeline;
  clockFormat: ClockFormat;
  width: number;
  /** Includes the hour axis. */
  height: number;
}

/** Light bands, the core's visible window and the altitude of each body. */
export const AltitudeChart = memo(function AltitudeChart({
  timeline,
  clockFormat,
  width,
  height,
}: AltitudeChartProps) {
  const palette = usePalette();
  const plotHeight = height - AXIS_HEIGHT - BAND_HEIGHT;

  const toX = (instantMs: number) =>
    ((instantMs - timeline.interval.startMs) /
      getDurationMs(timeline.interval)) *
    width;
  // The overlap hides antialiasing seams between neighbours.
  const toBand = ({ startMs, endMs }: Interval, color: string) => ({
    extent: { x: toX(startMs), width: toX(endMs) - toX(startMs) + 0.5 },
    color,
  });
  const bands = [
    ...timeline.lightBands.map((band) =>
      toBand(band, palette[band.lightPhase]),
    ),
    ...timeline.coreVisibleIntervals.map((interval) =>
      toBand(interval, palette.accent),
    ),
  ];

  return (
    <Svg
      width={width + 2 * OVERHANG}
      height={height}
      viewBox={`${-OVERHANG} 0 ${width + 2 * OVERHANG} ${height}`}
      style={{ marginLeft: -OVERHANG, marginRight: -OVERHANG }}
    >
      {bands.map(({ extent, color }, index) => (
        <Rect
          key={index}
          {...extent}
          height={plotHeight}
          fill={mixColors(palette.dark, color, BACKDROP_STRENGTH)}
        />
      ))}
      {BODIES.map((body) => (
        <Path
          key={body}
          d={createAltitudePath(timeline.altitudesDeg[body], width, plotHeight)}
          fill="none"
          stroke={palette[body]}
          strokeWidth={body === 'core' ? 2.5 : 1.5}
          strokeDasharray={body === 'moon' ? '4 3' : undefined}
          strokeLinejoin="round"
        />
      ))}
      {bands.map(({ extent, color }, index) => (
        <Rect
          key={index}
          {...extent}
          y={plotHeight}
          height={BAND_HEIGHT}
          fill={color}
        />
      ))}
      {timeline.wholeHours
        .filter(({ hour }) => hour % LABEL_STEP_HOURS === 0)
        .map(({ instantMs, hour }) => (
          <SvgLabel key={instantMs} x={toX(instantMs)} y={height - 3}>
            {formatHour(hour, clockFormat)}
          </SvgLabel>
        ))}
    </Svg>
  );
});
