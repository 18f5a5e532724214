import { createContext, type ReactNode, useContext } from 'react';

import {
  type Calculator,
  evaluateCalculator,
  type Evaluation,
} from '@/calculators/calculator';
import { resolveInputs } from '@/calculators/inputs';
import {
  calculatorInputsStore,
  findSavedInputs,
} from '@/stores/calculator-inputs.store';
import type { CalculatorInputs } from '@/types/calculator';

import type { CalculatorForm } from './useCalculatorForm';

interface Calculation {
  calculator: Calculator;
  inputs: CalculatorInputs;
  evaluation: Evaluation;
}

const CalculationContext = createContext<Calculation | null>(null);

interface CalculationProviderProps {
  calculator: Calculator;
  form: CalculatorForm;
  children: ReactNode;
}

/** A keystroke renders only the descendants that call `useCalculation`. */
export const CalculationProvider = ({
  calculator,
  form: { context, defaultInputs },
  children,
}: CalculationProviderProps) => {
  const savedInputs = calculatorInputsStore.useData((data) =>
    findSavedInputs(calculator.id, data),
  );
  const inputs = resolveInputs(savedInputs ?? defaultInputs, context);
  const evaluation = evaluateCalculator(calculator, inputs);
  return (
    <CalculationContext value={{ calculator, inputs, evaluation }}>
      {children}
    </CalculationContext>
  );
};

export const useCalculation = (): Calculation => {
  const calculation = useContext(CalculationContext);
  if (!calculation) {
    throw new Error('useCalculation requires a CalculationProvider ancestor');
  }
  return calculation;
};
