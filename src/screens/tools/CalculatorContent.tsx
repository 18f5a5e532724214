import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCalculations } from '@/actions/history';
import {
  type Calculator,
  evaluateCalculator,
  getFieldIds,
} from '@/calculators/calculator';
import { selectEntries } from '@/calculators/history';
import { findSelectedProfile } from '@/calculators/inputs';
import { readSensorSize } from '@/calculators/sensor-formats';
import { CameraPicker } from '@/components/camera-profiles/CameraPicker';
import { CalculatorFields } from '@/components/tools/CalculatorFields';
import { CalculatorLayout } from '@/components/tools/CalculatorLayout';
import { HistoryList } from '@/components/tools/HistoryList';
import { Readout } from '@/components/tools/Readout';
import { ResultDetails } from '@/components/tools/ResultDetails';
import { historyStore } from '@/stores/history.store';

import { useCalculatorForm } from './useCalculatorForm';

interface CalculatorContentProps {
  calculator: Calculator;
}

export const CalculatorContent = ({ calculator }: CalculatorContentProps) => {
  const { t } = useTranslation();
  const { inputs, context, ...form } = useCalculatorForm(calculator);
  const savedEntries = historyStore.useData((data) => data.entries);
  // The first frame shows the result and the form without waiting for 20 rows.
  const entries = useDeferredValue(savedEntries, null);
  const evaluation = evaluateCalculator(calculator, inputs);
  const fieldIds = getFieldIds(calculator);
  const selectedProfile = findSelectedProfile(inputs, context.profiles);

  return (
    <CalculatorLayout
      readout={
        <Readout
          label={t(`calculators.results.${calculator.readoutId}`)}
          value={evaluation.result?.readout}
        />
      }
      details={
        <ResultDetails calculator={calculator} evaluation={evaluation} />
      }
    >
      {fieldIds.includes('sensorWmm') && (
        <CameraPicker
          profiles={context.profiles}
          selectedProfile={selectedProfile}
          sensor={readSensorSize(inputs.texts)}
          onSelectProfile={form.selectProfile}
          onSelectSensor={form.selectSensor}
          onAddProfile={() =>
            router.navigate(`/tools/new-camera?calculatorId=${calculator.id}`)
          }
        />
      )}
      <CalculatorFields
        fieldIds={fieldIds}
        inputs={inputs}
        errors={evaluation.errors}
        cocMode={context.cocMode}
        hasProfile={selectedProfile !== undefined}
        onChange={form.editTexts}
        onFinishEditing={form.finishEditing}
      />
      {entries && (
        <HistoryList
          calculator={calculator}
          entries={selectEntries(entries, calculator)}
          units={context.units}
          onRestore={form.restoreEntry}
          onDelete={deleteCalculations}
        />
      )}
    </CalculatorLayout>
  );
};
