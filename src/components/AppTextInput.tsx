import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/PaletteProvider';

import { MAX_FONT_SCALE } from './AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input in the palette's colours. Its parent draws the border and the focus. */
export const AppTextInput = ({
  className = '',
  ...inputProps
}: AppTextInputProps) => {
  const { accent, muted, selected } = usePalette();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={muted}
      cursorColor={accent}
      selectionHandleColor={accent}
      // Android draws this colour opaque behind the text. iOS uses it for the
      // cursor and fades it for the highlight.
      selectionColor={Platform.OS === 'ios' ? accent : selected}
      className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-primary ${className}`}
      style={{ outlineWidth: 0, outlineStyle: 'solid' }}
      {...inputProps}
    />
  );
};
