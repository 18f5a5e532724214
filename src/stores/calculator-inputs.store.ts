import * as z from 'zod/mini';

import type { CalculatorId, CalculatorInputs } from '@/types/calculator';

import { calculatorInputsSchema } from './persistence/calculator-inputs-schema';
import { createPersistedStore } from './persistence/create-persisted-store';

/** `forms` holds the last inputs of each calculator that has been edited. */
export const calculatorInputsStore = createPersistedStore<{
  forms: CalculatorInputs[];
}>('calculatorInputs', {
  version: 1,
  schemas: { forms: z.array(calculatorInputsSchema) },
  initialData: { forms: [] },
});

export const findSavedInputs = (
  calculatorId: CalculatorId,
  { forms } = calculatorInputsStore.getData(),
): CalculatorInputs | undefined =>
  forms.find((form) => form.calculatorId === calculatorId);

export const saveCalculatorInputs = (inputs: CalculatorInputs) =>
  calculatorInputsStore.mutateData(({ forms }) => ({
    forms: [
      ...forms.filter((form) => form.calculatorId !== inputs.calculatorId),
      inputs,
    ],
  }));

/** Makes every calculator follow the default camera profile. */
export const clearProfileSelections = () =>
  calculatorInputsStore.mutateData(({ forms }) => ({
    forms: forms.map((form) => ({ ...form, profileId: undefined })),
  }));
