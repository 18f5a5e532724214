import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';

import { getDurationMs, type LightBand } from '@/astronomy';
import { mixColors } from '@/helpers/color';
import { usePalette } from '@/theme/PaletteProvider';

/** How far the edge of a twilight band takes on its neighbour's colour. */
const EDGE_BLEND = 0.2;

interface LightBarProps {
  lightBands: LightBand[];
}

export const LightBar = memo(function LightBar({ lightBands }: LightBarProps) {
  const palette = usePalette();

  return (
    <View className="h-4 flex-row overflow-hidden rounded-full border border-outline">
      {lightBands.map((band, index) => {
        const color = palette[band.lightPhase];
        const isTwilight =
          band.lightPhase !== 'day' && band.lightPhase !== 'dark';
        const blendEdge = (neighbour: LightBand = band) =>
          mixColors(
            color,
            palette[neighbour.lightPhase],
            isTwilight ? EDGE_BLEND : 0,
          );
        return (
          <LinearGradient
            key={band.startMs}
            colors={[
              blendEdge(lightBands[index - 1]),
              color,
              blendEdge(lightBands[index + 1]),
            ]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ flex: getDurationMs(band) }}
          />
        );
      })}
    </View>
  );
});
