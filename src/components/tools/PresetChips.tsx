import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import type { Preset } from '@/calculators/field-types';

import { Chip } from '../Chip';

/** Keeps the previous chip in view beside the selected one. */
const SELECTED_CHIP_OFFSET = 76;

interface PresetChipsProps {
  fieldLabel: string;
  presets: Preset[];
  selectedPreset?: Preset;
  onSelect: (text: string) => void;
}

/** One scrolling row of common values, which opens at the selected one. */
export const PresetChips = ({
  fieldLabel,
  presets,
  selectedPreset,
  onSelect,
}: PresetChipsProps) => {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - SELECTED_CHIP_OFFSET, 0),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mr-4"
      contentContainerClassName="gap-1.5 pr-4"
    >
      {presets.map((preset) => (
        <View
          key={preset.label}
          onLayout={(event) => preset === selectedPreset && scrollToChip(event)}
        >
          <Chip
            label={preset.label}
            accessibilityLabel={t('calculators.preset', {
              field: fieldLabel,
              value: preset.label,
            })}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset.text)}
          />
        </View>
      ))}
    </ScrollView>
  );
};
