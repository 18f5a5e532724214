import type { GlossaryTermId } from '@/content/glossary';
import type { calculators } from '@/i18n/en/calculators';
import type { FieldOfView, FocusZone, SensorSize } from '@/photography';
import type {
  CalculatorId,
  CalculatorInputs,
  FieldId,
  FieldTexts,
} from '@/types/calculator';
import type { Units } from '@/types/settings';

import { FIELDS } from './fields';
import { readField } from './read-field';

type ResultId = keyof typeof calculators.results;

export type FieldErrors = Partial<Record<FieldId, string>>;

export type FigureData =
  | { kind: 'focusZone'; zone: FocusZone; hyperfocalM: number; units: Units }
  | { kind: 'focusStack'; zones: FocusZone[]; units: Units }
  | { kind: 'fieldOfView'; fieldOfView: FieldOfView }
  | { kind: 'starTrails'; rotationDeg: number; declinationDeg: number }
  | { kind: 'exposureScale'; exposureValue: number }
  | { kind: 'sensorSize'; sensor: SensorSize };

interface Result<Rows> {
  /** The answer, shown large. */
  readout: string;
  rows: Rows;
  figure?: FigureData;
}

type CalculatorResult = Result<Partial<Record<ResultId, string>>>;

/** Has `errors` if any input is invalid, and `result` otherwise. */
export interface Evaluation {
  result?: CalculatorResult;
  errors: FieldErrors;
}

export interface Calculator {
  id: CalculatorId;
  termId: GlossaryTermId;
  /** Names the fields, in the order of the form. */
  defaultTexts: FieldTexts;
  /** Round distances in feet. */
  imperialDefaultTexts?: FieldTexts;
  readoutId: ResultId;
  /** These two fix the result's size, which invalid input must not change. */
  rowIds: ResultId[];
  figureKind?: FigureData['kind'];
  /** Returns `errors` if values that are each in range contradict each other. */
  computeResult: (
    values: Record<FieldId, number>,
    units: Units,
  ) => CalculatorResult | { errors: FieldErrors };
}

interface Definition<Id extends FieldId, RowId extends ResultId> extends Omit<
  Calculator,
  'computeResult'
> {
  defaultTexts: FieldTexts & Record<Id, string>;
  rowIds: RowId[];
  computeResult: (
    values: Record<NoInfer<Id>, number>,
    units: Units,
  ) =>
    | (CalculatorResult & Result<Record<NoInfer<RowId>, string>>)
    | { errors: FieldErrors };
}

/** Type-checks that `computeResult` reads only its fields and fills every row. */
export const defineCalculator = <Id extends FieldId, RowId extends ResultId>(
  definition: Definition<Id, RowId>,
): Calculator => definition;

export const getFieldIds = (calculator: Calculator): FieldId[] =>
  Object.keys(calculator.defaultTexts) as FieldId[];

export const evaluateCalculator = (
  calculator: Calculator,
  { texts, units }: Pick<CalculatorInputs, 'texts' | 'units'>,
): Evaluation => {
  const values = {} as Record<FieldId, number>;
  const errors: FieldErrors = {};
  for (const fieldId of getFieldIds(calculator)) {
    const parsed = readField(FIELDS[units][fieldId], texts[fieldId]);
    if (parsed.ok) values[fieldId] = parsed.value;
    else errors[fieldId] = parsed.error;
  }
  if (Object.keys(errors).length > 0) return { errors };

  const result = calculator.computeResult(values, units);
  return 'errors' in result ? result : { result, errors };
};
