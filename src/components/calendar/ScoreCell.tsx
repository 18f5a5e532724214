import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { hasVisibleCore, type Night } from '@/astronomy';
import { getScoreColor } from '@/helpers/calendar/score';
import { usePalette } from '@/theme/PaletteProvider';

import { AppText } from '../AppText';

const HALF_CELL_GAP = 2;

interface ScoreCellProps {
  night: Night;
  accessibilityLabel: string;
  /** Outlines today, or the best night of a comparison. */
  isMarked: boolean;
  isSelected: boolean;
  onPress: () => void;
  header?: ReactNode;
  /** Shown below the score. */
  caption?: string;
  /** An icon on the bottom right corner. */
  badge?: ReactNode;
}

/** A night's score on its colour. The number is thin and muted without a visible core. */
export const ScoreCell = ({
  night,
  accessibilityLabel,
  isMarked,
  isSelected,
  onPress,
  header,
  caption,
  badge,
}: ScoreCellProps) => {
  const palette = usePalette();
  const hasCore = hasVisibleCore(night);
  const color = hasCore ? 'primary' : 'muted';
  const unselectedBorderClass = isMarked
    ? 'border-primary'
    : 'border-transparent';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={HALF_CELL_GAP}
      onPress={() => onPress()}
      className={`min-h-12 grow justify-center rounded-lg border-2 active:opacity-70 ${isSelected ? 'border-accent' : unselectedBorderClass}`}
      style={{ backgroundColor: getScoreColor(night.score, palette) }}
    >
      {header}
      <AppText
        variant={hasCore ? 'subheading' : 'body'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        isTabular
        className="text-center"
      >
        {night.score}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="mb-0.5 text-center"
        >
          {caption}
        </AppText>
      )}
      {badge && (
        <View className="absolute -bottom-1.5 -right-1.5 size-[18px] items-center justify-center rounded-full bg-page">
          {badge}
        </View>
      )}
    </Pressable>
  );
};
