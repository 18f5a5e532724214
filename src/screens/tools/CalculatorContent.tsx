import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCalculations } from '@/actions/history';
import type { Calculator } from '@/calculators/calculator';
import { selectEntries } from '@/calculators/history';
import { CalculatorLayout } from '@/components/tools/CalculatorLayout';
import { HistoryList } from '@/components/tools/HistoryList';
import { Readout } from '@/components/tools/Readout';
import { ResultDetails } from '@/components/tools/ResultDetails';
import { historyStore } from '@/stores/history.store';

import { CalculationInputs } from './CalculationInputs';
import { CalculationProvider, useCalculation } from './CalculationProvider';
import { useCalculatorForm } from './useCalculatorForm';

const CalculationReadout = () => {
  const { t } = useTranslation();
  const { calculator, evaluation } = useCalculation();
  return (
    <Readout
      label={t(`calculators.results.${calculator.readoutId}`)}
      value={evaluation.result?.readout}
    />
  );
};

const CalculationDetails = () => {
  const { calculator, evaluation } = useCalculation();
  return <ResultDetails calculator={calculator} evaluation={evaluation} />;
};

interface CalculatorContentProps {
  calculator: Calculator;
}

export const CalculatorContent = ({ calculator }: CalculatorContentProps) => {
  const form = useCalculatorForm(calculator);
  const savedEntries = historyStore.useData((data) => data.entries);
  // The first frame shows the result and the form without waiting for 20 rows.
  const entries = useDeferredValue(savedEntries, null);

  return (
    <CalculationProvider calculator={calculator} form={form}>
      <CalculatorLayout
        readout={<CalculationReadout />}
        details={<CalculationDetails />}
      >
        <CalculationInputs form={form} />
        {entries && (
          <HistoryList
            calculator={calculator}
            entries={selectEntries(entries, calculator)}
            units={form.context.units}
            onRestore={form.restoreEntry}
            onDelete={deleteCalculations}
          />
        )}
      </CalculatorLayout>
    </CalculationProvider>
  );
};
