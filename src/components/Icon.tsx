import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'muted',
}: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
});
