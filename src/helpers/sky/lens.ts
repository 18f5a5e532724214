import { i18n } from '@/i18n';
import { computeFieldOfView, type SensorSize } from '@/photography';
import { FOCAL_LENGTH_RANGE_MM } from '@/types/sky';

import { parseNumber, type ParseResult } from '../parsing';
import { rejectWithMessage } from '../parsing/result';
import type { LensCoverage } from './views';

const COMMON_FOCAL_LENGTHS_MM = [
  8, 10, 12, 14, 16, 20, 24, 28, 35, 50, 70, 85, 105, 135, 200, 300, 400, 600,
  800,
];

export const computeLensCoverage = (
  sensor: SensorSize,
  focalLengthMm: number,
  isPortrait: boolean,
): LensCoverage => {
  const { horizontalDeg, verticalDeg } = computeFieldOfView(
    sensor,
    focalLengthMm,
  );
  return isPortrait
    ? { widthDeg: verticalDeg, heightDeg: horizontalDeg }
    : { widthDeg: horizontalDeg, heightDeg: verticalDeg };
};

/** Returns the common focal lengths on either side; undefined at either end. */
export const getAdjacentFocalLengths = (focalLengthMm: number) => ({
  widerMm: COMMON_FOCAL_LENGTHS_MM.filter(
    (lengthMm) => lengthMm < focalLengthMm,
  ).pop(),
  longerMm: COMMON_FOCAL_LENGTHS_MM.find(
    (lengthMm) => lengthMm > focalLengthMm,
  ),
});

export const parseFrameFocalLength = (text: string): ParseResult<number> => {
  const { min, max } = FOCAL_LENGTH_RANGE_MM;
  const result = parseNumber(text, ['mm']);
  return result.ok && (result.value < min || result.value > max)
    ? rejectWithMessage(i18n.t('sky.lens.outOfRange', { min, max }))
    : result;
};
