import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCropFactor } from '@/calculators/format';
import type { ProfileReading, ProfileTexts } from '@/calculators/profile-form';
import { createSensorTexts } from '@/calculators/sensor-formats';
import {
  formatQuantity,
  getUnitSymbol,
  type UnitKey,
} from '@/helpers/format/quantity';
import { computeCropFactor, computeDiagonalMm } from '@/photography';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Stat } from '../Stat';
import { TextField } from '../TextField';
import { SensorFormatField } from './SensorFormatField';

interface ProfileFormProps {
  texts: ProfileTexts;
  reading: ProfileReading;
  /** Until the first attempt to save, empty fields show no error. */
  isSubmitted: boolean;
  onChange: (changes: Partial<ProfileTexts>) => void;
}

export const ProfileForm = ({
  texts,
  reading: { errors, sensor, pixelPitchUm },
  isSubmitted,
  onChange,
}: ProfileFormProps) => {
  const { t } = useTranslation();

  const getFieldProps = (fieldId: keyof ProfileTexts) => ({
    value: texts[fieldId],
    error: isSubmitted || texts[fieldId] !== '' ? errors[fieldId] : undefined,
    onChangeText: (text: string) => onChange({ [fieldId]: text }),
  });
  const renderNumberField = (
    fieldId: keyof ProfileTexts,
    label: string,
    unit: UnitKey,
  ) => (
    <TextField
      {...getFieldProps(fieldId)}
      label={label}
      unit={getUnitSymbol(unit)}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      className="flex-1"
    />
  );
  const pitchLabel = t('calculators.fields.pixelPitchUm.label');

  return (
    <>
      <TextField
        {...getFieldProps('name')}
        label={t('cameraProfiles.editor.name')}
        placeholder={t('cameraProfiles.editor.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SensorFormatField
        sensor={sensor}
        onSelect={(size) => onChange(createSensorTexts(size))}
      />
      <View className="flex-row gap-2.5">
        {renderNumberField(
          'sensorWmm',
          t('calculators.fields.sensorWmm.label'),
          'mm',
        )}
        {renderNumberField(
          'sensorHmm',
          t('calculators.fields.sensorHmm.label'),
          'mm',
        )}
      </View>
      <View className="flex-row gap-2.5">
        {renderNumberField(
          'megapixels',
          t('cameraProfiles.editor.megapixels'),
          'mp',
        )}
        {renderNumberField('pixelPitchUm', pitchLabel, 'um')}
      </View>
      <AppText variant="caption" color="muted" className="-mt-1 ml-1">
        {t('cameraProfiles.editor.resolutionHint')}
      </AppText>
      <Card className="flex-row flex-wrap justify-between">
        <Stat
          label={t('calculators.results.cropFactor')}
          value={sensor ? formatCropFactor(computeCropFactor(sensor)) : '—'}
        />
        <Stat
          label={t('calculators.results.diagonal')}
          value={
            sensor ? formatQuantity(computeDiagonalMm(sensor), 'mm', 4) : '—'
          }
        />
        <Stat
          label={pitchLabel}
          value={pixelPitchUm ? formatQuantity(pixelPitchUm, 'um') : '—'}
        />
      </Card>
    </>
  );
};
