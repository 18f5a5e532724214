import { INFINITY_SYMBOL } from '@/helpers/format/length';
import { formatSignificant } from '@/helpers/format/quantity';
import { parseAngle, parseInteger, parseNumber } from '@/helpers/parsing';
import { parseDistanceOrInfinity } from '@/helpers/parsing/length';
import {
  FILTER_FACTOR_RANGE,
  parseFilterStops,
} from '@/helpers/parsing/nd-filter';
import { i18n } from '@/i18n';
import type { FieldId } from '@/types/calculator';
import type { Units } from '@/types/settings';

import {
  APERTURE_FIELD,
  createDistanceField,
  createDurationField,
  createPresets,
  createQuantityField,
  createShutterField,
  type Field,
  ISO_FIELD,
} from './field-types';
import { formatFrameCount, formatStops } from './format';

export const DISTANCE_FIELD_IDS = [
  'farSubjectM',
  'focusM',
  'nearSubjectM',
  'subjectM',
] as const;

type DistanceFieldId = (typeof DISTANCE_FIELD_IDS)[number];

const FILTER_STOPS_RANGE = { min: 1, max: 30 };

/** The f-number that suits each light at a shutter of 1/ISO. */
const LIGHT_CONDITIONS = [
  { key: 'snow', aperture: 22 },
  { key: 'sunny', aperture: 16 },
  { key: 'hazy', aperture: 11 },
  { key: 'overcast', aperture: 8 },
  { key: 'heavyOvercast', aperture: 5.6 },
  { key: 'openShade', aperture: 4 },
] as const;

const LIGHT_PRESETS = LIGHT_CONDITIONS.map(({ key, aperture }) => ({
  label: i18n.t(`calculators.lightConditions.${key}`),
  text: String(aperture),
}));

const DECLINATIONS = [
  { key: 'core', angleDeg: -29 },
  { key: 'equator', angleDeg: 0 },
  { key: 'polar', angleDeg: 80 },
] as const;

const SENSOR_SIDE_FIELD = createQuantityField('mm', {
  min: 1,
  max: 300,
  presets: [],
});

/** The fields that are the same in both unit systems. */
export const COMMON_FIELDS: Record<Exclude<FieldId, DistanceFieldId>, Field> = {
  aperture: APERTURE_FIELD,
  clipLengthS: createDurationField({
    min: 1,
    max: 3600,
    presets: [5, 10, 15, 20, 30, 60],
  }),
  cocMm: {
    ...createQuantityField('mm', {
      min: 0.0005,
      max: 1,
      presets: [0.015, 0.02, 0.03],
    }),
    isFullWidth: true,
  },
  declinationDeg: {
    min: -90,
    max: 90,
    unit: 'deg',
    inputKind: 'text',
    presets: DECLINATIONS.map(({ key, angleDeg }) => ({
      label: i18n.t(`calculators.declinations.${key}`),
      text: String(angleDeg),
    })),
    parseText: parseAngle,
    formatValue: (angleDeg) =>
      `${formatSignificant(angleDeg).replace('-', '−')}°`,
  },
  exposureS: createShutterField([1 / 60, 1, 5, 10, 15, 20, 30, 60, 120, 240]),
  fileSizeMb: createQuantityField('mb', {
    min: 0.1,
    max: 1000,
    presets: [10, 25, 50, 80, 120],
  }),
  filterStops: {
    ...FILTER_STOPS_RANGE,
    rangeText: i18n.t('calculators.filterRange', {
      stops: FILTER_STOPS_RANGE,
      factor: FILTER_FACTOR_RANGE,
    }),
    inputKind: 'text',
    presets: [8, 64, 400, 1000, 32_000, 100_000].map((factor) => ({
      label: `ND${factor}`,
      text: `ND${factor}`,
    })),
    isFullWidth: true,
    parseText: parseFilterStops,
    formatValue: formatStops,
  },
  focalLengthMm: createQuantityField('mm', {
    min: 1,
    max: 5000,
    presets: [14, 16, 20, 24, 35, 50, 85, 135, 200, 400, 600],
  }),
  frameCount: {
    min: 1,
    max: 100_000,
    inputKind: 'integer',
    presets: createPresets([30, 60, 120, 240, 480, 960]),
    parseText: (text) => parseInteger(text, ['frames', 'frame', 'shots', 'x']),
    formatValue: formatFrameCount,
  },
  framesPerSecond: createQuantityField('fps', {
    min: 1,
    max: 240,
    presets: [24, 25, 30, 50, 60],
    unitAliases: ['p'],
  }),
  gapS: createDurationField({ min: 0, max: 3600, presets: [0, 1, 2, 3, 5] }),
  intervalS: createDurationField({
    min: 0.1,
    max: 86_400,
    presets: [1, 2, 5, 10, 15, 20, 30, 60],
  }),
  iso: ISO_FIELD,
  lightAperture: {
    min: 4,
    max: 22,
    inputKind: 'choice',
    presets: LIGHT_PRESETS,
    parseText: parseNumber,
    formatValue: (aperture) =>
      LIGHT_PRESETS.find(({ text }) => Number(text) === aperture)?.label ?? '',
  },
  newAperture: APERTURE_FIELD,
  newIso: ISO_FIELD,
  pixelPitchUm: createQuantityField('um', {
    min: 0.3,
    max: 100,
    presets: [3.3, 3.8, 4.4, 5.1, 5.9, 8.4],
    unitAliases: ['µ', 'micron', 'microns'],
  }),
  sensorHmm: SENSOR_SIDE_FIELD,
  sensorWmm: SENSOR_SIDE_FIELD,
  shutterS: createShutterField([
    ...[1000, 250, 125, 60, 30, 15, 4].map((denominator) => 1 / denominator),
    ...[1, 4, 10, 15, 20, 30],
  ]),
};

const createFields = (units: Units): Record<FieldId, Field> => {
  const subjectField = createDistanceField(units, {
    metric: [2, 5, 10, 50, 100, 1000],
    imperial: [5, 15, 30, 100, 300, 3000],
  });
  return {
    ...COMMON_FIELDS,
    farSubjectM: {
      ...subjectField,
      max: Infinity,
      presets: [
        { label: INFINITY_SYMBOL, text: INFINITY_SYMBOL },
        ...subjectField.presets,
      ],
      parseText: (text) => parseDistanceOrInfinity(text, units),
    },
    focusM: createDistanceField(units, {
      metric: [0.5, 1, 2, 3, 5, 10, 30],
      imperial: [2, 3, 6, 10, 15, 30, 100],
    }),
    nearSubjectM: createDistanceField(units, {
      metric: [0.3, 0.5, 1, 2, 3, 5],
      imperial: [1, 2, 3, 6, 10, 15],
    }),
    subjectM: subjectField,
  };
};

/** The unit, range, parser and common values of every field. */
export const FIELDS: Record<Units, Record<FieldId, Field>> = {
  metric: createFields('metric'),
  imperial: createFields('imperial'),
};
