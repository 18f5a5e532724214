import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/PaletteProvider';

import { AXIS_HEIGHT, BAND_HEIGHT } from './AltitudeChart';

const CURSOR_WIDTH = 20;
const FADE_WIDTH = 22;

interface ScrubberOverlayProps {
  height: number;
}

/** The fixed cursor, and fades that hide half-visible hour labels at the edges. */
export const ScrubberOverlay = memo(function ScrubberOverlay({
  height,
}: ScrubberOverlayProps) {
  const { panel, primary } = usePalette();
  const centerX = CURSOR_WIDTH / 2;
  const knobY = height - AXIS_HEIGHT - BAND_HEIGHT / 2;

  const renderFade = (opaqueX: 0 | 1) => (
    <LinearGradient
      colors={[panel, panel, `${panel}00`]}
      start={{ x: opaqueX, y: 0 }}
      end={{ x: 1 - opaqueX, y: 0 }}
      style={{ width: FADE_WIDTH, height: AXIS_HEIGHT }}
    />
  );

  return (
    <View className="flex-row items-end justify-between">
      {renderFade(0)}
      <Svg width={CURSOR_WIDTH} height={height}>
        <Line
          x1={centerX}
          x2={centerX}
          y2={knobY}
          stroke={primary}
          strokeDasharray="3 3"
        />
        <Circle
          cx={centerX}
          cy={knobY}
          r={8}
          fill={primary}
          stroke={panel}
          strokeWidth={2}
        />
      </Svg>
      {renderFade(1)}
    </View>
  );
});
