import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shown beside the input box, which then takes a third of the row. */
  accessory?: ReactNode;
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
          <AppTextInput
            aria-label={label}
            accessibilityHint={message ?? unit}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={`px-3.5 ${inputProps.multiline ? 'min-h-28' : 'min-h-12'}`}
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
          accessibilityLiveRegion="polite"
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
