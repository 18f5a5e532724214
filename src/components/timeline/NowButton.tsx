import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from '../Badge';

interface NowButtonProps {
  isFollowingClock: boolean;
  onPress: () => void;
}

export const NowButton = memo(function NowButton({
  isFollowingClock,
  onPress,
}: NowButtonProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('scrubber.now')}
      aria-selected={isFollowingClock}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <Badge
        label={t('scrubber.now')}
        dotColor={isFollowingClock ? 'accent' : undefined}
      />
    </Pressable>
  );
});
