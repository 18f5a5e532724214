import { i18n } from '@/i18n';

import { normalizeDegrees, normalizeSignedDegrees } from '../math';
import { parseAngle, type ParseResult } from '../parsing';
import { normalizeText } from '../parsing/normalize';
import { acceptValue, rejectWithMessage } from '../parsing/result';

const TRAILING_WORD = /^(.*?) ?([a-z]*)$/i;

/** "120° E" is as valid as "120° ESE". */
const MAX_COMPASS_DISAGREEMENT_DEG = 45;

const findCompassAzimuthDeg = (word: string): number | null => {
  const points: readonly string[] = i18n.t('format.compassPoints', {
    returnObjects: true,
  });
  const index = points.indexOf(word.toUpperCase());
  return index < 0 ? null : (360 * index) / points.length;
};

const parseDegrees = (text: string): ParseResult<number> => {
  const angle = parseAngle(text);
  if (!angle.ok) return angle;
  return angle.value >= 0 && angle.value <= 360
    ? acceptValue(normalizeDegrees(angle.value))
    : rejectWithMessage(i18n.t('shots.errors.azimuthRange'));
};

/** Parses "118", "ESE" or "118° ESE" into degrees in [0, 360). */
export const parseAzimuth = (text: string): ParseResult<number> => {
  const [, angleText = '', word = ''] =
    TRAILING_WORD.exec(normalizeText(text)) ?? [];
  const compassAzimuthDeg = findCompassAzimuthDeg(word);
  if (compassAzimuthDeg === null) return parseDegrees(text);
  if (angleText === '') return acceptValue(compassAzimuthDeg);

  const azimuth = parseDegrees(angleText);
  if (!azimuth.ok) return azimuth;
  const disagreementDeg = Math.abs(
    normalizeSignedDegrees(azimuth.value - compassAzimuthDeg),
  );
  return disagreementDeg <= MAX_COMPASS_DISAGREEMENT_DEG
    ? azimuth
    : rejectWithMessage(i18n.t('shots.errors.compassConflict'));
};
