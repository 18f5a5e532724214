import { joinFacts } from '@/helpers/format/number';
import { i18n } from '@/i18n';
import {
  type CalculatorInputs,
  type FieldId,
  type HistoryEntry,
  MAX_HISTORY_ENTRY_COUNT,
} from '@/types/calculator';
import type { Units } from '@/types/settings';

import { type Calculator, evaluateCalculator, getFieldIds } from './calculator';
import { FIELDS } from './fields';
import { formatSensorSize } from './format';
import { convertUnits } from './inputs';
import { readSensorSize } from './sensor-formats';

const parseValue = ({ texts, units }: CalculatorInputs, fieldId: FieldId) => {
  const result = FIELDS[units][fieldId].parseText(texts[fieldId] ?? '');
  return result.ok ? result.value : null;
};

const describeField = (inputs: CalculatorInputs, fieldId: FieldId) => {
  // The two sides of the sensor form one fact.
  if (fieldId === 'sensorHmm') return null;
  if (fieldId === 'sensorWmm') {
    const sensor = readSensorSize(inputs.texts);
    return sensor && formatSensorSize(sensor);
  }
  const value = parseValue(inputs, fieldId);
  if (value === null) return null;
  return i18n.t(`calculators.fields.${fieldId}.fact`, {
    value: FIELDS[inputs.units][fieldId].formatValue(value),
  });
};

/** Returns the result and a line of the inputs, with distances in `units`. */
export const describeEntry = (
  calculator: Calculator,
  entry: HistoryEntry,
  units: Units,
): { readout: string; summary: string } => {
  const inputs = convertUnits(entry.inputs, units);
  const convertedResult =
    units === entry.inputs.units
      ? undefined
      : evaluateCalculator(calculator, inputs).result;
  const facts = getFieldIds(calculator).map((id) => describeField(inputs, id));
  return {
    readout: convertedResult?.readout ?? entry.result,
    summary: joinFacts(...facts),
  };
};

export const selectEntries = (
  entries: HistoryEntry[],
  calculator: Calculator,
): HistoryEntry[] =>
  entries.filter(({ inputs }) => inputs.calculatorId === calculator.id);

/** Compares parsed values, so "2,8" duplicates "f/2.8". */
export const hasDuplicateEntry = (
  entries: HistoryEntry[],
  calculator: Calculator,
  inputs: CalculatorInputs,
): boolean =>
  selectEntries(entries, calculator).some((entry) => {
    const pastInputs = convertUnits(entry.inputs, inputs.units);
    return getFieldIds(calculator).every(
      (id) => parseValue(pastInputs, id) === parseValue(inputs, id),
    );
  });

/** Sorts newest first and drops what exceeds each calculator's limit. */
export const limitEntries = (entries: HistoryEntry[]): HistoryEntry[] => {
  const counts = new Map<string, number>();
  return [...entries]
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    )
    .filter(({ inputs: { calculatorId } }) => {
      const count = (counts.get(calculatorId) ?? 0) + 1;
      counts.set(calculatorId, count);
      return count <= MAX_HISTORY_ENTRY_COUNT;
    });
};
