import { readNumber } from './number';
import {
  acceptValue,
  type ErrorKey,
  type ParseResult,
  rejectInput,
} from './result';

export interface Unit {
  pattern: RegExp;
  /** The unit's size in the base unit (metres or seconds). */
  factor: number;
  /** The factor of a bare number after this unit: minutes in "1h30". */
  subunitFactor?: number;
}

interface QuantityFormat {
  /** All terms share one system: "1 m 3.28 ft" is a conversion, not a sum. */
  unitSystems: (readonly Unit[])[];
  /** The factor of a number typed without any unit. */
  defaultFactor: number;
  invalidKey: ErrorKey;
}

/** The gap between one term's unit and the next term's first digit. */
const TERM_BOUNDARY = /(?<=[a-z'"])(?:[.,]? (?:and )?)?(?=\d)|(?<=')-(?=\d)/;
const NUMBER_WITH_UNIT = /^([\d ,.]+?) ?([a-z]+|['"])\.?$/;

const splitTerms = (text: string) =>
  text.split(TERM_BOUNDARY).map((term) => {
    const [, numberText = term, unitText = ''] =
      NUMBER_WITH_UNIT.exec(term) ?? [];
    return { numberText, unitText };
  });

const findUnit = (units: readonly Unit[], unitText: string): Unit | undefined =>
  units.find(({ pattern }) => pattern.test(unitText));

/** Sums the terms of an unsigned quantity, such as "2m30s", in the base unit. */
export const readQuantity = (
  text: string,
  { unitSystems, defaultFactor, invalidKey }: QuantityFormat,
): ParseResult<number> => {
  const terms = splitTerms(text);
  const units = unitSystems.find((system) =>
    terms.every(({ unitText }) => !unitText || findUnit(system, unitText)),
  );
  if (!units) return rejectInput(invalidKey);

  let total = 0;
  let previousFactor = Infinity;
  let bareFactor: number | undefined = defaultFactor;

  for (const { numberText, unitText } of terms) {
    const unit = findUnit(units, unitText);
    const factor = unit?.factor ?? bareFactor;
    if (!factor || factor >= previousFactor) return rejectInput(invalidKey);

    const amount = readNumber(numberText, invalidKey);
    if (!amount.ok) return amount;
    // A term stays below the previous unit: 1'200 is not 1 ft 200 in.
    if (amount.value * factor >= previousFactor) return rejectInput(invalidKey);

    total += amount.value * factor;
    previousFactor = factor;
    bareFactor = unit?.subunitFactor;
  }
  return acceptValue(total);
};

export const requirePositive = (
  result: ParseResult<number>,
): ParseResult<number> =>
  result.ok && result.value <= 0 ? rejectInput('notPositive') : result;
