import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, View } from 'react-native';

import { FONT_FAMILIES } from '@/theme/font-families';
import { RED_PALETTE } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

import { Chip } from './Chip';

declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    /** Missing from the typings. On Android these are the accessibility labels. */
    testIDS?: string[];
  }
}

// The control's default bold weight would select a system font on Android.
const FONT_STYLE = {
  fontFamily: FONT_FAMILIES.medium,
  fontSize: 14,
  fontWeight: 'normal',
} as const;

interface SegmentedChoiceProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedChoice = <Value,>({
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>) => {
  const palette = usePalette();
  const labels = options.map(({ label }) => label);

  // UISegmentedControl draws a grey layer over any `backgroundColor`.
  if (Platform.OS === 'ios' && palette === RED_PALETTE) {
    return (
      <View className="flex-row gap-1">
        {options.map((option) => (
          <Chip
            key={option.label}
            isStretched
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    );
  }
  return (
    <SegmentedControl
      values={labels}
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      appearance="dark"
      backgroundColor={palette.panel}
      tintColor={palette.selected}
      fontStyle={{ ...FONT_STYLE, color: palette.muted }}
      activeFontStyle={{ ...FONT_STYLE, color: palette.primary }}
      // On iOS the control's wrapper view also takes `backgroundColor`.
      style={{ height: 44, borderRadius: 9 }}
      tabStyle={{ alignSelf: 'stretch' }}
    />
  );
};
