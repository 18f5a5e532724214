import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SCORE_PARTS, type ScoreParts } from '@/astronomy';
import { roundScoreParts, SCORE_PART_NAMES } from '@/helpers/calendar/score';

import { AppText } from '../AppText';

interface ScoreBreakdownProps {
  scoreParts: ScoreParts;
}

export const ScoreBreakdown = ({ scoreParts }: ScoreBreakdownProps) => {
  const { t } = useTranslation();
  const roundedParts = roundScoreParts(scoreParts);

  return (
    <View className="flex-row gap-3 rounded-xl border border-outline p-3">
      {SCORE_PART_NAMES.map((name) => {
        const part = t(`calendar.score.parts.${name}`);
        const points = roundedParts[name];
        const maxPoints = MAX_SCORE_PARTS[name];
        return (
          <View
            key={name}
            accessible
            aria-label={t('calendar.score.pointsLabel', {
              part,
              points,
              maxPoints,
            })}
            className="flex-1 justify-end gap-0.5"
          >
            <AppText variant="caption" color="muted">
              {part}
            </AppText>
            <AppText variant="item">
              {points}{' '}
              <AppText variant="caption" color="muted">
                {t('calendar.score.outOf', { maxPoints })}
              </AppText>
            </AppText>
            <View className="mt-1 h-1 overflow-hidden rounded-full bg-selected">
              <View
                className="h-1 bg-accent"
                style={{ width: `${(100 * points) / maxPoints}%` }}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
};
