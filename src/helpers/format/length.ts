import type { FocusZone } from '@/photography';
import type { Units } from '@/types/settings';

import { clamp } from '../math';
import {
  METRES_PER_FOOT,
  METRES_PER_INCH,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
} from '../units';
import { formatDecimal } from './number';
import { appendUnit, type UnitKey } from './quantity';

interface LengthScale {
  unit: UnitKey;
  unitM: number;
  /** The shortest length that uses this unit. */
  minM: number;
}

export const INFINITY_SYMBOL = '∞';

const MAX_FRACTION_DIGIT_COUNT = 4;

/** Smallest unit first. */
const SCALES: Record<Units, LengthScale[]> = {
  metric: [
    { unit: 'mm', unitM: 0.001, minM: 0 },
    { unit: 'cm', unitM: 0.01, minM: 0.01 },
    { unit: 'm', unitM: 1, minM: 0.1 },
    { unit: 'km', unitM: METRES_PER_KILOMETRE, minM: METRES_PER_KILOMETRE },
  ],
  imperial: [
    { unit: 'in', unitM: METRES_PER_INCH, minM: 0 },
    { unit: 'ft', unitM: METRES_PER_FOOT, minM: METRES_PER_FOOT },
    { unit: 'mi', unitM: METRES_PER_MILE, minM: METRES_PER_MILE },
  ],
};

/** Adds digits until lengths that differ by `resolutionM` read differently. */
const scaleLength = (lengthM: number, units: Units, resolutionM: number) => {
  const { unit, unitM } = SCALES[units].reduce((best, scale) =>
    lengthM >= scale.minM ? scale : best,
  );
  const value = lengthM / unitM;
  const significantFractionCount = 2 - Math.floor(Math.log10(value));
  const fractionDigitCount = clamp(
    Math.ceil(-Math.log10(Math.min(resolutionM, lengthM) / unitM)),
    clamp(significantFractionCount, 0, 2),
    MAX_FRACTION_DIGIT_COUNT,
  );
  return { unit, numberText: formatDecimal(value, fractionDigitCount) };
};

/** A distance from the camera: "4.20 cm", "6.88 m", "22.6 ft" or "∞". */
export const formatLength = (
  lengthM: number,
  units: Units,
  resolutionM = Infinity,
): string => {
  if (lengthM === Infinity) return INFINITY_SYMBOL;
  const { numberText, unit } = scaleLength(lengthM, units, resolutionM);
  return appendUnit(numberText, unit);
};

/** Omits the first unit if both lengths share it. */
const formatLengthPair = (
  [firstM, secondM]: [number, number],
  units: Units,
  resolutionM = Infinity,
): string[] => {
  const first = scaleLength(firstM, units, resolutionM);
  const sharesUnit =
    secondM !== Infinity &&
    scaleLength(secondM, units, resolutionM).unit === first.unit;
  return [
    sharesUnit ? first.numberText : formatLength(firstM, units, resolutionM),
    formatLength(secondM, units, resolutionM),
  ];
};

/** "2.12 – 5.15 m" or "4.07 m – ∞". */
export const formatLengthRange = (
  { nearM, farM }: { nearM: number; farM: number },
  units: Units,
): string =>
  formatLengthPair([nearM, farM], units, (farM - nearM) / 4).join(' – ');

/** "15.0 × 10.0 m" */
export const formatArea = (
  { widthM, heightM }: { widthM: number; heightM: number },
  units: Units,
): string => formatLengthPair([widthM, heightM], units).join(' × ');

/** Precise enough that rounding moves the zone by a small part of its depth. */
export const formatFocusDistance = (zone: FocusZone, units: Units): string =>
  formatLength(zone.focusM, units, (zone.farM - zone.nearM) / 10);
