import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDirection } from '@/helpers/sky/descriptions';
import type { SkyScene } from '@/helpers/sky/scene';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { ValueRow } from '../ValueRow';
import { BODY_ICONS } from './body-icons';

interface BodyListProps {
  scene: SkyScene;
}

export const BodyList = ({ scene }: BodyListProps) => {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.values(scene.bodies).map(({ body, ...direction }) => (
        <View key={body} className="flex-row items-center gap-2">
          <Icon name={BODY_ICONS[body]} size={18} color={body} />
          <View className="flex-1">
            <ValueRow
              label={t(`common.bodies.${body}`)}
              value={describeDirection(direction)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
};
