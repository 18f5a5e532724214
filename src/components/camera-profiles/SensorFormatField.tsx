import { useTranslation } from 'react-i18next';

import {
  findSensorFormat,
  getSensorFormatName,
  SENSOR_FORMATS,
} from '@/calculators/sensor-formats';
import type { SensorSize } from '@/photography';

import { ChoiceField } from '../tools/ChoiceField';

interface SensorFormatFieldProps {
  /** Selects the format of this size, if there is one. */
  sensor: SensorSize | null;
  onSelect: (sensor: SensorSize) => void;
}

export const SensorFormatField = ({
  sensor,
  onSelect,
}: SensorFormatFieldProps) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('cameraProfiles.editor.format')}
      options={SENSOR_FORMATS}
      selectedOption={findSensorFormat(sensor)}
      getLabel={getSensorFormatName}
      onSelect={onSelect}
    />
  );
};
