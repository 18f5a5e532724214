import { LinearGradient } from 'expo-linear-gradient';

import { usePalette } from '@/theme/PaletteProvider';

/** The legend symbol for the colours from score 0 to score 100. */
export const ScoreRamp = () => {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.scoreLow, palette.scoreHigh]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ width: 28, height: 10, borderRadius: 3 }}
    />
  );
};
