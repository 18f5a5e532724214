import { i18n } from '@/i18n';

import { formatDecimal } from './number';
import { appendUnit, formatSignificant } from './quantity';

/** Cameras show shorter times as fractions. */
const MIN_DECIMAL_TIME_S = 0.3;

/** "f/2.8" or "f/8". */
export const formatAperture = (aperture: number): string =>
  i18n.t('calculators.aperture', { value: formatSignificant(aperture, 3) });

/** The text for a field in seconds: "1/125", "0.5" or "240". */
export const formatShutterInput = (shutterS: number): string => {
  if (shutterS === 0 || shutterS >= MIN_DECIMAL_TIME_S) {
    return formatSignificant(shutterS, 3);
  }
  return `1/${formatSignificant(1 / shutterS, 2)}`;
};

/** Rounds before splitting, so that no part reads 60. Omits parts that are 0. */
const formatLongTime = (timeS: number): string => {
  const roundedS = Math.round(timeS);
  const parts = [
    { unit: 'h', count: Math.floor(roundedS / 3600) },
    { unit: 'min', count: Math.floor(roundedS / 60) % 60 },
    { unit: 's', count: roundedS % 60 },
  ] as const;
  return parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => appendUnit(String(count), unit))
    .join(' ');
};

/** A time that is set on a camera: "1/125 s", "20 s" or "4 min". */
export const formatShutter = (shutterS: number): string =>
  shutterS >= 60
    ? formatLongTime(shutterS)
    : appendUnit(formatShutterInput(shutterS), 's');

/** A calculated time: "1/128 s", "0.53 s", "12.0 s" or "1 h 8 min 16 s". */
export const formatCalculatedTime = (timeS: number): string => {
  if (timeS < MIN_DECIMAL_TIME_S) return formatShutter(timeS);
  const secondsText = formatDecimal(timeS, timeS < 1 ? 2 : 1);
  return Number(secondsText) < 60
    ? appendUnit(secondsText, 's')
    : formatLongTime(timeS);
};
