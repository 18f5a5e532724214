import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinFacts } from '@/helpers/format';
import {
  describeMatch,
  type MatchFormat,
  type SideStepText,
} from '@/helpers/shots/match-text';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { MatchPicture } from './MatchPicture';

const SIDE_STEP_ICONS: Record<SideStepText['kind'], IconName> = {
  left: 'arrow-left',
  right: 'arrow-right',
  centred: 'check',
  none: 'minus',
};

interface MatchRowProps {
  search: ShotSearch;
  match: ShotMatch;
  format: MatchFormat;
  isSaved: boolean;
  onPress: (match: ShotMatch) => void;
  onBookmarkPress: (match: ShotMatch) => void;
}

export const MatchRow = memo(function MatchRow({
  search,
  match,
  format,
  isSaved,
  onPress,
  onBookmarkPress,
}: MatchRowProps) {
  const { t } = useTranslation();
  const { date, time, miss, light, moon, horizonWarning, sideStep, discWidth } =
    describeMatch(search, match, format);

  return (
    <View className="rounded-xl border border-outline">
      <Pressable
        role="button"
        aria-label={t('shots.results.open', { date, time })}
        accessibilityHint={joinFacts(
          miss,
          light,
          moon,
          horizonWarning,
          sideStep?.text,
          discWidth,
        )}
        onPress={() => onPress(match)}
        className="active:opacity-70"
      >
        <View className="flex-row items-center gap-3 p-2.5">
          <MatchPicture search={search} match={match} />
          <View className="flex-1 gap-0.5">
            <AppText variant="subheading" className="mr-8">
              {date}
            </AppText>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="title" isTabular>
                {time}
              </AppText>
              <AppText color="accent">{miss}</AppText>
            </View>
            <AppText color="secondary">{light}</AppText>
            <AppText color="muted">{moon}</AppText>
            {horizonWarning !== null && (
              <AppText variant="caption" color="warning">
                {horizonWarning}
              </AppText>
            )}
          </View>
        </View>
        {sideStep && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-outline px-3 py-2.5">
            <View className="shrink flex-row items-center gap-1.5">
              <Icon
                name={SIDE_STEP_ICONS[sideStep.kind]}
                size={16}
                color="accent"
              />
              <AppText
                variant="captionStrong"
                color="secondary"
                className="shrink"
              >
                {sideStep.text}
              </AppText>
            </View>
            {discWidth !== null && (
              <AppText variant="caption" color="muted">
                {discWidth}
              </AppText>
            )}
          </View>
        )}
      </Pressable>
      <View className="absolute right-0 top-0">
        <IconButton
          icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
          label={t(`shots.results.${isSaved ? 'viewSaved' : 'save'}`, {
            date,
            time,
          })}
          onPress={() => onBookmarkPress(match)}
        />
      </View>
    </View>
  );
});
