import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/theme/PaletteProvider';

import { AppText, MAX_FONT_SCALE } from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shown beside the input box, which then takes a third of the row. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  unit,
  hint,
  error,
  accessory,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';
  const message = error ?? hint;

  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label" className="ml-1">
        {label}
      </AppText>
      <View className="flex-row items-center gap-2">
        <View
          className={`flex-1 flex-row items-center rounded-lg border bg-input ${accessory ? 'min-w-32' : ''} ${error ? 'border-error' : validBorderClass}`}
        >
          <TextInput
            aria-label={label}
            accessibilityHint={message ?? unit}
            autoCapitalize="none"
            autoCorrect={false}
            disableFullscreenUI
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={palette.muted}
            selectionColor={palette.horizon}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-primary ${inputProps.multiline ? 'min-h-28' : 'min-h-12'}`}
            // The enclosing border shows the focus.
            style={{ outlineWidth: 0, outlineStyle: 'solid' }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {unit !== undefined && (
            <AppText variant="item" color="muted" className="pr-3.5">
              {unit}
            </AppText>
          )}
        </View>
        {accessory && <View className="flex-[2]">{accessory}</View>}
      </View>
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : 'muted'}
          className="ml-1"
        >
          {message}
        </AppText>
      )}
    </View>
  );
};
