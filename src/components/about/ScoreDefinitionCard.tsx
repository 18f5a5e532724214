import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SCORE_PARTS } from '@/astronomy';
import { usePalette } from '@/theme/PaletteProvider';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Dot } from '../Dot';
import { Icon } from '../Icon';

const SCORE_PARTS = [
  { part: 'visibility', color: 'accent' },
  { part: 'moon', color: 'moon' },
  { part: 'height', color: 'core' },
] as const;

export const ScoreDefinitionCard = () => {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Card
      title={t('about.score.title')}
      icon={<Icon name="creation" size={20} color="core" />}
    >
      <View className="mt-1 h-2 flex-row gap-1">
        {SCORE_PARTS.map(({ part, color }) => (
          <View
            key={part}
            className="rounded-full"
            style={{
              flex: MAX_SCORE_PARTS[part],
              backgroundColor: palette[color],
            }}
          />
        ))}
      </View>
      {SCORE_PARTS.map(({ part, color }) => (
        <View key={part} accessible className="mt-2 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Dot color={color} />
            <AppText variant="label" className="flex-1">
              {t(`about.score.parts.${part}.name`)}
            </AppText>
            <AppText variant="label">
              {t('about.score.maxPoints', { points: MAX_SCORE_PARTS[part] })}
            </AppText>
          </View>
          <AppText color="muted" className="ml-4">
            {t(`about.score.parts.${part}.rule`)}
          </AppText>
        </View>
      ))}
      <AppText color="secondary" className="mt-2">
        {t('about.score.note')}
      </AppText>
    </Card>
  );
};
