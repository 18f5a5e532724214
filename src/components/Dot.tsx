import { View } from 'react-native';

import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

interface DotProps {
  color: ColorToken;
}

export const Dot = ({ color }: DotProps) => {
  const palette = usePalette();
  return (
    <View
      className="size-2 rounded-full"
      style={{ backgroundColor: palette[color] }}
    />
  );
};
