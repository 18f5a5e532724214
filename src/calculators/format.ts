import { formatShutter } from '@/helpers/format/exposure';
import { formatDecimal } from '@/helpers/format/number';
import { formatQuantity, formatSignificant } from '@/helpers/format/quantity';
import { i18n } from '@/i18n';
import { findNearestShutterSettingS, type SensorSize } from '@/photography';

/** "1 stop" or "8.64 stops". */
export const formatStops = (stops: number): string =>
  i18n.t('calculators.stops', { count: Number(stops.toFixed(2)) });

/** "2 stops darker". `stops` is positive for a brighter picture. */
export const formatStopChange = (stops: number): string => {
  const magnitude = Math.abs(Number(stops.toFixed(1)));
  if (magnitude === 0) return i18n.t('calculators.unchanged');
  return i18n.t(stops > 0 ? 'calculators.brighter' : 'calculators.darker', {
    stops: formatStops(magnitude),
  });
};

export const formatFrameCount = (count: number): string =>
  i18n.t('calculators.frames', { count });

/** "1.53×" */
export const formatCropFactor = (cropFactor: number): string =>
  `${formatDecimal(cropFactor, 2)}×`;

/** "36 × 24 mm" */
export const formatSensorSize = (sensor: SensorSize): string =>
  `${formatSignificant(sensor.sensorWmm)}\u00a0×\u00a0${formatQuantity(sensor.sensorHmm, 'mm')}`;

/** The nearest third-stop setting, or what to do if the camera has none. */
export const formatNearestSetting = (shutterS: number): string => {
  const settingS = findNearestShutterSettingS(shutterS);
  if (settingS !== null) return formatShutter(settingS);
  return i18n.t(shutterS > 1 ? 'calculators.bulb' : 'calculators.tooFast');
};
