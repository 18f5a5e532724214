import { Text, type TextProps } from 'react-native-svg';

import { FONT_FAMILIES } from '@/theme/font-families';
import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

interface SvgLabelProps extends Omit<TextProps, 'color'> {
  color?: ColorToken;
  isStrong?: boolean;
}

/** Chart text, centred on `x` by default. `y` is its baseline. */
export const SvgLabel = ({
  color = 'muted',
  isStrong = false,
  ...textProps
}: SvgLabelProps) => {
  const palette = usePalette();
  return (
    <Text
      fill={palette[color]}
      fontFamily={isStrong ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
      fontSize={11}
      textAnchor="middle"
      {...textProps}
    />
  );
};
