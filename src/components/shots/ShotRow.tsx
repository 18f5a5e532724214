import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { joinFacts } from '@/helpers/format';
import { formatCountdown, formatShotTime } from '@/helpers/shots/shot-text';
import type { ClockFormat } from '@/types/settings';
import type { Shot } from '@/types/shot';

import { AppText } from '../AppText';
import { LightThumbnail } from '../LightThumbnail';

interface ShotRowProps {
  shot: Shot;
  nowMs: number;
  clockFormat: ClockFormat;
  isSelected?: boolean;
  onPress: (shotId: string) => void;
}

export const ShotRow = memo(function ShotRow({
  shot,
  nowMs,
  clockFormat,
  isSelected = false,
  onPress,
}: ShotRowProps) {
  const time = formatShotTime(shot, clockFormat);
  const details = joinFacts(formatCountdown(shot, nowMs), shot.site.name);

  return (
    <Pressable
      role="button"
      aria-label={shot.title}
      accessibilityHint={joinFacts(time, details)}
      aria-selected={isSelected}
      onPress={() => onPress(shot.id)}
      className={`flex-row items-center gap-3 rounded-xl border bg-panel p-2.5 active:opacity-70 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <LightThumbnail
        observer={shot.site}
        instantMs={shot.instantMs}
        body={shot.body}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="subheading" numberOfLines={2}>
          {shot.title}
        </AppText>
        <AppText color="secondary">{time}</AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {details}
        </AppText>
      </View>
    </Pressable>
  );
});
