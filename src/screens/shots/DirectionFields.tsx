import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openSkyFromFinder } from '@/actions/shot-navigation';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { showToast } from '@/stores/toast.store';

import type { GetFieldProps } from './useTargetFields';

interface DirectionFieldsProps {
  getFieldProps: GetFieldProps;
}

export const DirectionFields = ({ getFieldProps }: DirectionFieldsProps) => {
  const { t } = useTranslation();
  const takeFromSky = () => {
    void openSkyFromFinder();
    showToast({ kind: 'info', message: t('shots.finder.takeFromSkyHint') });
  };

  return (
    <>
      <View className="flex-row gap-2.5">
        <TextField
          {...getFieldProps('azimuthText')}
          label={t('shots.finder.azimuth')}
          unit="°"
          hint={t('shots.finder.azimuthHint')}
          className="flex-1"
        />
        <TextField
          {...getFieldProps('altitudeText')}
          label={t('shots.finder.altitude')}
          unit="°"
          hint={t('shots.finder.altitudeHint')}
          className="flex-1"
        />
      </View>
      <Button
        variant="secondary"
        icon="crosshairs"
        label={t('shots.finder.takeFromSky')}
        onPress={takeFromSky}
      />
    </>
  );
};
