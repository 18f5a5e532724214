import {
  formatAperture,
  formatShutter,
  formatShutterInput,
} from '@/helpers/format/exposure';
import { INFINITY_SYMBOL } from '@/helpers/format/length';
import {
  formatQuantity,
  getUnitSymbol,
  type UnitKey,
} from '@/helpers/format/quantity';
import {
  parseAperture,
  parseDistance,
  parseDuration,
  parseIso,
  parseNumber,
  type ParseResult,
  parseShutter,
} from '@/helpers/parsing';
import { APERTURE_RANGE } from '@/helpers/parsing/exposure';
import { METRES_PER_FOOT } from '@/helpers/units';
import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';

/** A common value: a chip that shows `label` and enters `text`. */
export interface Preset {
  label: string;
  text: string;
}

/** Both ends are valid. */
interface Range {
  min: number;
  max: number;
}

export interface Field extends Range {
  parseText: (text: string) => ParseResult<number>;
  formatValue: (value: number) => string;
  /** A `choice` field has presets only; `text` adds the minus and slash keys. */
  inputKind: 'integer' | 'decimal' | 'text' | 'choice';
  presets: Preset[];
  /** Moves the chips below the input, for long values. */
  isFullWidth?: boolean;
  /** The unit of a bare number. */
  unit?: UnitKey;
  /** Replaces "`min` to `max`" in errors. */
  rangeText?: string;
}

export const DISTANCE_UNITS = {
  metric: { unit: 'm', unitM: 1 },
  imperial: { unit: 'ft', unitM: METRES_PER_FOOT },
} as const;

export const createPresets = (
  values: number[],
  formatText: (value: number) => string = String,
): Preset[] =>
  values.map((value) => ({ label: String(value), text: formatText(value) }));

/** `unitAliases` are further spellings of `unit` that the parser accepts. */
export const createQuantityField = (
  unit: UnitKey,
  options: Range & { presets: number[]; unitAliases?: string[] },
): Field => {
  const unitSuffixes = [getUnitSymbol(unit), ...(options.unitAliases ?? [])];
  return {
    min: options.min,
    max: options.max,
    unit,
    inputKind: 'decimal',
    presets: createPresets(options.presets),
    parseText: (text) => parseNumber(text, unitSuffixes),
    formatValue: (value) => formatQuantity(value, unit),
  };
};

export const createDurationField = (
  options: Range & { presets: number[] },
): Field => ({
  min: options.min,
  max: options.max,
  unit: 's',
  inputKind: 'text',
  presets: options.presets.map((timeS) => ({
    label: Number.isInteger(timeS)
      ? formatShutter(timeS)
      : formatShutterInput(timeS),
    text: formatShutterInput(timeS),
  })),
  parseText: parseDuration,
  formatValue: formatShutter,
});

export const createShutterField = (presets: number[]): Field => ({
  ...createDurationField({ min: 1 / 80_000, max: 86_400, presets }),
  parseText: parseShutter,
});

/** `presets` are in the displayed unit: metres or feet. */
export const createDistanceField = (
  units: Units,
  presets: Record<Units, number[]>,
): Field => {
  const { unit, unitM } = DISTANCE_UNITS[units];
  return {
    min: 0.01 * unitM,
    max: 500_000 * unitM,
    unit,
    inputKind: 'decimal',
    presets: createPresets(presets[units]),
    parseText: (text) => parseDistance(text, units),
    formatValue: (distanceM) =>
      distanceM === Infinity
        ? INFINITY_SYMBOL
        : formatQuantity(distanceM / unitM, unit, 4),
  };
};

export const APERTURE_FIELD: Field = {
  ...APERTURE_RANGE,
  inputKind: 'decimal',
  presets: createPresets(
    [1.4, 1.8, 2, 2.8, 4, 5.6, 8, 11, 16, 22],
    formatAperture,
  ),
  parseText: parseAperture,
  formatValue: formatAperture,
};

export const ISO_FIELD: Field = {
  min: 1,
  max: 4_000_000,
  inputKind: 'integer',
  presets: createPresets([100, 200, 400, 800, 1600, 3200, 6400, 12800]),
  parseText: parseIso,
  formatValue: (iso) => i18n.t('calculators.iso', { iso }),
};
