import SegmentedControl from '@react-native-segmented-control/segmented-control';

import { FONT_FAMILIES } from '@/theme/font-families';
import { usePalette } from '@/theme/PaletteProvider';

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
      style={{ height: 44 }}
      tabStyle={{ alignSelf: 'stretch' }}
    />
  );
};
