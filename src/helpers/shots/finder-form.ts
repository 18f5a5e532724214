import type { Observer } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';
import type { FinderForm, ShotTarget } from '@/types/shot-search';

import { formatAngle, formatElevation, formatGroundDistance } from '../format';
import {
  parseAngle,
  parseCoordinates,
  parseHeight,
  type ParseResult,
} from '../parsing';
import { rejectWithMessage } from '../parsing/result';
import { parseAzimuth } from './parse-azimuth';
import { computeSightline } from './sightline';

/** Above the rounding error of coordinates with four decimals. */
const MIN_DISTANCE_M = 10;
const MAX_DISTANCE_M = 500_000;
const MAX_HEIGHT_M = 9000;
/** The dip of the horizon from a summit of about 4,500 m. */
const MIN_ALTITUDE_DEG = -2;
const MAX_ALTITUDE_DEG = 90;

export type TargetField = Extract<keyof FinderForm, `${string}Text`>;

export type TargetErrors = Partial<Record<TargetField, string>>;

export interface ParsedTarget {
  /** Null if `errors` holds a message. */
  target: ShotTarget | null;
  errors: TargetErrors;
}

export const DEFAULT_FINDER_FORM: FinderForm = {
  body: 'moon',
  targetKind: 'landmark',
  coordinatesText: '',
  heightText: '',
  heightUnits: 'metric',
  azimuthText: '',
  altitudeText: '',
  toleranceDeg: 1,
  period: 'twoYears',
};

const getError = (result: ParseResult<unknown>): string | undefined =>
  result.ok ? undefined : result.error;

const parseAltitude = (text: string): ParseResult<number> => {
  const angle = parseAngle(text);
  if (!angle.ok) return angle;
  if (angle.value >= MIN_ALTITUDE_DEG && angle.value <= MAX_ALTITUDE_DEG)
    return angle;
  return rejectWithMessage(
    i18n.t('shots.errors.range', {
      min: formatAngle(MIN_ALTITUDE_DEG, 0),
      max: formatAngle(MAX_ALTITUDE_DEG, 0),
    }),
  );
};

const parseLandmarkHeight = (
  text: string,
  units: Units,
): ParseResult<number> => {
  const height = parseHeight(text, units);
  if (!height.ok || Math.abs(height.value) <= MAX_HEIGHT_M) return height;
  return rejectWithMessage(
    i18n.t('shots.errors.range', {
      min: formatElevation(-MAX_HEIGHT_M, units),
      max: formatElevation(MAX_HEIGHT_M, units),
    }),
  );
};

const parseLandmarkCoordinates = (
  text: string,
  camera: Observer,
  units: Units,
): ParseResult<Observer> => {
  const coordinates = parseCoordinates(text);
  if (!coordinates.ok) return coordinates;

  const { groundDistanceM } = computeSightline(camera, coordinates.value, 0);
  if (groundDistanceM < MIN_DISTANCE_M)
    return rejectWithMessage(i18n.t('shots.errors.ownPosition'));
  if (groundDistanceM > MAX_DISTANCE_M) {
    const max = formatGroundDistance(MAX_DISTANCE_M, units);
    return rejectWithMessage(i18n.t('shots.errors.tooFar', { max }));
  }
  return coordinates;
};

const parseLandmarkTarget = (
  { coordinatesText, heightText, heightUnits }: FinderForm,
  camera: Observer,
  units: Units,
): ParsedTarget => {
  const coordinates = parseLandmarkCoordinates(coordinatesText, camera, units);
  const height = parseLandmarkHeight(heightText, heightUnits);
  if (!coordinates.ok || !height.ok) {
    const errors = {
      coordinatesText: getError(coordinates),
      heightText: getError(height),
    };
    return { target: null, errors };
  }

  const sightline = computeSightline(camera, coordinates.value, height.value);
  const { azimuthDeg, altitudeDeg } = sightline;
  if (altitudeDeg < MIN_ALTITUDE_DEG) {
    const angle = formatAngle(-altitudeDeg);
    const errors = { heightText: i18n.t('shots.errors.tooLow', { angle }) };
    return { target: null, errors };
  }
  const landmark = { ...coordinates.value, ...sightline };
  return { target: { azimuthDeg, altitudeDeg, landmark }, errors: {} };
};

const parseDirectionTarget = (form: FinderForm): ParsedTarget => {
  const azimuth = parseAzimuth(form.azimuthText);
  const altitude = parseAltitude(form.altitudeText);
  if (!azimuth.ok || !altitude.ok) {
    const errors = {
      azimuthText: getError(azimuth),
      altitudeText: getError(altitude),
    };
    return { target: null, errors };
  }
  const target = {
    azimuthDeg: azimuth.value,
    altitudeDeg: altitude.value,
    landmark: null,
  };
  return { target, errors: {} };
};

/** Parses the fields of `form.targetKind`. Errors give distances in `units`. */
export const parseTarget = (
  form: FinderForm,
  camera: Observer,
  units: Units,
): ParsedTarget =>
  form.targetKind === 'landmark'
    ? parseLandmarkTarget(form, camera, units)
    : parseDirectionTarget(form);
