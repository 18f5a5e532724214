import { Circle, Line, Path, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/PaletteProvider';

import { createArcPath, PAGE_VIEW_BOX, toPagePoint } from '../geometry';
import type { Ring } from '../glance/ring';

const RING_RADIUS = 89;
const RING_WIDTH = 8;
const CORE_ARC_WIDTH = 3.5;
const TICK_OUTER_RADIUS = 83;
const HOURS_PER_MAJOR_TICK = 6;

interface LightRingProps {
  ring: Ring;
  diameter: number;
}

export const LightRing = ({ ring, diameter }: LightRingProps) => {
  const palette = usePalette();
  const marker = toPagePoint(ring.nowDeg, RING_RADIUS);

  return (
    <Svg width={diameter} height={diameter} viewBox={PAGE_VIEW_BOX}>
      {ring.lightArcs.map(({ startDeg, endDeg, lightPhase }) => (
        <Path
          key={startDeg}
          d={createArcPath(startDeg, endDeg, RING_RADIUS)}
          fill="none"
          // The dark band's own colour is invisible on the screen.
          stroke={palette[lightPhase === 'dark' ? 'panel' : lightPhase]}
          strokeWidth={RING_WIDTH}
        />
      ))}
      {ring.coreArcs.map(({ startDeg, endDeg }) => (
        <Path
          key={startDeg}
          d={createArcPath(startDeg, endDeg, RING_RADIUS)}
          fill="none"
          stroke={palette.core}
          strokeWidth={CORE_ARC_WIDTH}
          strokeLinecap="round"
        />
      ))}
      {ring.hourMarks.map(({ hour, angleDeg }) => {
        const isMajor = hour % HOURS_PER_MAJOR_TICK === 0;
        const outer = toPagePoint(angleDeg, TICK_OUTER_RADIUS);
        const inner = toPagePoint(
          angleDeg,
          TICK_OUTER_RADIUS - (isMajor ? 3.5 : 2),
        );
        return (
          <Line
            key={angleDeg}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={palette.muted}
            strokeOpacity={isMajor ? 1 : 0.45}
          />
        );
      })}
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={6}
        fill={palette.primary}
        stroke={palette.dark}
        strokeWidth={2}
      />
    </Svg>
  );
};
