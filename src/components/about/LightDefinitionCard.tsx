import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LightPhase } from '@/astronomy';
import { usePalette } from '@/theme/PaletteProvider';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ValueRow } from '../ValueRow';

const LIGHT_PHASES: LightPhase[] = [
  'day',
  'golden',
  'blue',
  'nautical',
  'astronomical',
  'dark',
];

export const LightDefinitionCard = () => {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Card
      title={t('about.light.title')}
      icon={<Icon name="weather-sunset" size={20} color="golden" />}
    >
      <AppText color="secondary">{t('about.light.intro')}</AppText>
      <View className="mt-1.5 overflow-hidden rounded-lg border border-outline bg-panel">
        {LIGHT_PHASES.map((lightPhase) => (
          <View key={lightPhase} className="flex-row">
            <View
              className="w-6"
              style={{ backgroundColor: palette[lightPhase] }}
            />
            <View className="flex-1 px-3 py-1.5">
              <ValueRow
                label={t(`common.lightPhases.${lightPhase}`)}
                value={t(`about.light.ranges.${lightPhase}`)}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
};
