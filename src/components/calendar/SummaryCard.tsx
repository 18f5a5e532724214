import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const CARD_CLASSES =
  'flex-row items-center gap-3 rounded-xl border border-outline py-3 pl-3.5 pr-2';

interface SummaryCardProps {
  /** An icon, or a spinner while the answer is computed. */
  symbol: ReactNode;
  /** Shown above `title`. */
  caption?: string;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

/** The answer that leads a view. */
export const SummaryCard = ({
  symbol,
  caption,
  title,
  subtitle,
  onPress,
}: SummaryCardProps) => {
  const content = (
    <>
      <View className="w-6 items-center">{symbol}</View>
      <View className="flex-1 gap-0.5">
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
        <AppText variant="subheading">{title}</AppText>
        <AppText color="muted">{subtitle}</AppText>
      </View>
    </>
  );
  if (!onPress) return <View className={CARD_CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      className={`${CARD_CLASSES} active:opacity-70`}
    >
      {content}
      <Icon name="chevron-right" />
    </Pressable>
  );
};
