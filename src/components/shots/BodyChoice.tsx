import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Body } from '@/astronomy';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

const BODY_OPTIONS: { body: Body; icon: IconName }[] = [
  { body: 'sun', icon: 'white-balance-sunny' },
  { body: 'moon', icon: 'moon-waning-crescent' },
  { body: 'core', icon: 'creation' },
];

interface BodyChoiceProps {
  value: Body;
  onChange: (body: Body) => void;
}

export const BodyChoice = ({ value, onChange }: BodyChoiceProps) => {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-2">
        {BODY_OPTIONS.map(({ body, icon }) => (
          <Chip
            key={body}
            isStretched
            icon={icon}
            label={t(`common.bodies.${body}`)}
            isSelected={body === value}
            onPress={() => onChange(body)}
          />
        ))}
      </View>
      {value === 'core' && (
        <AppText variant="caption" color="muted" className="ml-1">
          {t('shots.finder.coreHint')}
        </AppText>
      )}
    </>
  );
};
