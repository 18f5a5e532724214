import { i18n } from '@/i18n';
import type { calculators } from '@/i18n/en/calculators';

export type UnitKey = keyof typeof calculators.units;

/**
 * Rounds the fraction to `digitCount` significant digits and keeps every integer
 * digit. The text has no grouping or trailing zeros, so parsers accept it.
 */
export const formatSignificant = (value: number, digitCount = 5): string =>
  String(
    Math.abs(value) >= 10 ** digitCount
      ? Math.round(value)
      : Number(value.toPrecision(digitCount)),
  );

export const getUnitSymbol = (unit: UnitKey): string =>
  i18n.t(`calculators.units.${unit}`);

/** Joins with a no-break space. */
export const appendUnit = (numberText: string, unit: UnitKey): string =>
  `${numberText}\u00a0${getUnitSymbol(unit)}`;

/** "24 mm" or "5.9 µm". */
export const formatQuantity = (
  value: number,
  unit: UnitKey,
  digitCount?: number,
): string => appendUnit(formatSignificant(value, digitCount), unit);
