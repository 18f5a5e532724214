import { formatSignificant } from '@/helpers/format/quantity';
import { i18n } from '@/i18n';
import { FULL_FRAME, type SensorSize } from '@/photography';
import type { FieldTexts } from '@/types/calculator';

import { COMMON_FIELDS } from './fields';
import { readField } from './read-field';

export const APS_C: SensorSize = { sensorWmm: 23.5, sensorHmm: 15.6 };

export const SENSOR_FORMATS = [
  { key: 'fullFrame', ...FULL_FRAME },
  { key: 'apsC', ...APS_C },
  { key: 'apsCCanon', sensorWmm: 22.3, sensorHmm: 14.9 },
  { key: 'microFourThirds', sensorWmm: 17.3, sensorHmm: 13 },
  { key: 'oneInch', sensorWmm: 13.2, sensorHmm: 8.8 },
  { key: 'mediumFormat', sensorWmm: 43.8, sensorHmm: 32.9 },
] as const;

type SensorFormat = (typeof SENSOR_FORMATS)[number];

export const getSensorFormatName = ({ key }: SensorFormat): string =>
  i18n.t(`cameraProfiles.formats.${key}`);

export const findSensorFormat = (
  sensor: SensorSize | null,
): SensorFormat | undefined =>
  SENSOR_FORMATS.find(
    ({ sensorWmm, sensorHmm }) =>
      sensorWmm === sensor?.sensorWmm && sensorHmm === sensor.sensorHmm,
  );

export const createSensorTexts = ({ sensorWmm, sensorHmm }: SensorSize) => ({
  sensorWmm: formatSignificant(sensorWmm),
  sensorHmm: formatSignificant(sensorHmm),
});

/** Returns null if either side is absent or invalid. */
export const readSensorSize = (texts: FieldTexts): SensorSize | null => {
  const width = readField(COMMON_FIELDS.sensorWmm, texts.sensorWmm);
  const height = readField(COMMON_FIELDS.sensorHmm, texts.sensorHmm);
  return width.ok && height.ok
    ? { sensorWmm: width.value, sensorHmm: height.value }
    : null;
};
