import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';

interface SearchProgressProps {
  completedFraction: number;
  onCancel: () => void;
}

export const SearchProgress = ({
  completedFraction,
  onCancel,
}: SearchProgressProps) => {
  const { t } = useTranslation();
  const percent = Math.round(completedFraction * 100);

  return (
    <View className="flex-row items-center gap-3">
      <AppText aria-hidden color="muted">
        {t('shots.results.searching')}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('shots.results.searching')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 flex-1 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
};
