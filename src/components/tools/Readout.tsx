import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText, MAX_FONT_SCALE } from '../AppText';

/** Captures each unit, which follows its number after a no-break space. */
const UNIT = /(\u00a0[^\s\d]+)/;

/** The line height of each text variant, plus the card's bottom padding. */
const VALUE_HEIGHTS = { readout: 58, title: 36 };

interface ReadoutProps {
  label: string;
  /** Absent for invalid input. */
  value?: string;
}

/** The answer. Its height is the same for every `value`. */
export const Readout = ({ label, value }: ReadoutProps) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isShort, isLandscape } = useWindowLayout();
  // A short portrait window must also fit a field and the keyboard.
  const isCompact = isShort && !isLandscape;
  const variant = isCompact ? 'title' : 'readout';
  const height = VALUE_HEIGHTS[variant] * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View
      accessible
      aria-label={`${label}, ${value ?? t('calculators.noResult')}`}
      aria-live="polite"
      testID="readout"
      className={`rounded-xl border border-outline bg-panel px-3.5 ${isCompact ? 'pt-2' : 'pt-3'}`}
    >
      <AppText color="muted" numberOfLines={1}>
        {label}
      </AppText>
      <View style={{ height }}>
        {value === undefined ? (
          <AppText variant={variant} color="muted">
            {t('calculators.noResult')}
          </AppText>
        ) : (
          <AppText
            variant={variant}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value.split(UNIT).map((part, index) =>
              UNIT.test(part) ? (
                // A nested `AppText` would override the line height.
                <Text
                  key={index}
                  className="font-regular text-[18px] text-muted"
                >
                  {part}
                </Text>
              ) : (
                part
              ),
            )}
          </AppText>
        )}
      </View>
    </View>
  );
};
