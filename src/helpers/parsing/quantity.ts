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
  units: readonly Unit[];
  /** The factor of a number typed without any unit. */
  defaultFactor: number;
  invalidKey: ErrorKey;
}

/** The gap between one term's unit and the next term's first digit. */
const TERM_BOUNDARY = /(?<=[a-z'"])(?:[.,]? (?:and )?)?(?=\d)|(?<=')-(?=\d)/;
const NUMBER_WITH_UNIT = /^([\d ,.]+?) ?([a-z]+|['"])\.?$/;

/** Sums the terms of an unsigned quantity, such as "2m30s", in the base unit. */
export const readQuantity = (
  text: string,
  { units, defaultFactor, invalidKey }: QuantityFormat,
): ParseResult<number> => {
  let total = 0;
  let previousFactor = Infinity;
  let bareFactor: number | undefined = defaultFactor;

  for (const term of text.split(TERM_BOUNDARY)) {
    const [, numberText = term, unitText = ''] =
      NUMBER_WITH_UNIT.exec(term) ?? [];
    const unit = units.find(({ pattern }) => pattern.test(unitText));
    const factor = unitText ? unit?.factor : bareFactor;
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
