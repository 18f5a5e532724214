import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Preset } from '@/calculators/field-types';
import { clamp } from '@/helpers/math';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { MAX_FONT_SCALE } from '../AppText';
import { Chip } from '../Chip';

const CHIP_GAP = 6;
const CHIP_PADDING = 8;
const MIN_CHIP_WIDTH = 44;
/** The width of a digit in a chip's label. */
const CHARACTER_WIDTH = 9.5;

/** Returns one width for all chips, such that a whole number of them fills the row. */
const computeChipWidth = (
  presets: Preset[],
  fontScale: number,
  rowWidth?: number,
): number => {
  const maxLabelLength = Math.max(...presets.map(({ label }) => label.length));
  const labelWidth =
    maxLabelLength * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const minWidth = Math.max(labelWidth + CHIP_PADDING, MIN_CHIP_WIDTH);
  if (rowWidth === undefined) return minWidth;

  const fittingCount = Math.floor(
    (rowWidth + CHIP_GAP) / (minWidth + CHIP_GAP),
  );
  return (
    (rowWidth + CHIP_GAP) / clamp(fittingCount, 1, presets.length) - CHIP_GAP
  );
};

interface PresetChipProps {
  fieldLabel: string;
  preset: Preset;
  width: number;
  isSelected: boolean;
  onSelect: (text: string) => void;
}

const PresetChip = memo(function PresetChip({
  fieldLabel,
  preset: { label, text },
  width,
  isSelected,
  onSelect,
}: PresetChipProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row" style={{ width }}>
      <Chip
        isStretched
        label={label}
        accessibilityLabel={t('calculators.preset', {
          field: fieldLabel,
          value: label,
        })}
        isSelected={isSelected}
        onPress={() => onSelect(text)}
      />
    </View>
  );
});

interface PresetChipsProps {
  fieldLabel: string;
  presets: Preset[];
  selectedPreset?: Preset;
  onSelect: (text: string) => void;
}

/** A scrolling row of common values. The next chip shows in the page's margin. */
export const PresetChips = memo(function PresetChips({
  fieldLabel,
  presets,
  selectedPreset,
  onSelect,
}: PresetChipsProps) {
  const { fontScale } = useWindowDimensions();
  const { size, onLayout } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  const chipWidth = computeChipWidth(presets, fontScale, size?.width);
  const chipPitch = chipWidth + CHIP_GAP;

  const revealSelectedChip = () => {
    if (!selectedPreset || !size) return;
    const index = presets.indexOf(selectedPreset);
    const visibleCount = Math.round(size.width / chipPitch);
    if (index < visibleCount) return;
    const firstIndex = index - Math.floor(visibleCount / 2);
    scrollRef.current?.scrollTo({ x: firstIndex * chipPitch, animated: false });
  };

  return (
    <View onLayout={onLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        snapToInterval={chipPitch}
        onContentSizeChange={revealSelectedChip}
        className="-mr-4"
      >
        <View className="flex-row pr-4" style={{ gap: CHIP_GAP }}>
          {presets.map((preset) => (
            <PresetChip
              key={preset.label}
              fieldLabel={fieldLabel}
              preset={preset}
              width={chipWidth}
              isSelected={preset === selectedPreset}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
});
