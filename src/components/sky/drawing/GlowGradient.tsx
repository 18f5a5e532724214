import { memo } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

/** Pairs of offset and opacity. */
const FALLOFFS = {
  // Close to a Gaussian, so that overlapping ellipses merge without edges.
  cloud: [
    [0, 1],
    [0.2, 0.86],
    [0.52, 0.35],
    [0.76, 0.09],
    [1, 0],
  ],
  halo: [
    [0.1, 1],
    [0.22, 0.48],
    [0.42, 0.18],
    [0.7, 0.05],
    [1, 0],
  ],
} as const;

interface GlowGradientProps {
  id: string;
  color: string;
  falloff: keyof typeof FALLOFFS;
}

export const GlowGradient = memo(function GlowGradient({
  id,
  color,
  falloff,
}: GlowGradientProps) {
  return (
    <RadialGradient id={id}>
      {FALLOFFS[falloff].map(([offset, opacity]) => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={color}
          stopOpacity={opacity}
        />
      ))}
    </RadialGradient>
  );
});
