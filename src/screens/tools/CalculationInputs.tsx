import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { getFieldIds } from '@/calculators/calculator';
import { findSelectedProfile } from '@/calculators/inputs';
import { readSensorSize } from '@/calculators/sensor-formats';
import { CameraPicker } from '@/components/camera-profiles/CameraPicker';
import { CalculatorFields } from '@/components/tools/CalculatorFields';

import { useCalculation } from './CalculationProvider';
import type { CalculatorForm } from './useCalculatorForm';

interface CalculationInputsProps {
  form: CalculatorForm;
}

/** The camera picker and the fields. */
export const CalculationInputs = ({ form }: CalculationInputsProps) => {
  const { calculator, inputs, evaluation } = useCalculation();
  const { profiles, cocMode } = form.context;
  const { sensorWmm, sensorHmm } = inputs.texts;
  const fieldIds = getFieldIds(calculator);
  const selectedProfile = findSelectedProfile(inputs, profiles);
  const sensor = useMemo(
    () => readSensorSize({ sensorWmm, sensorHmm }),
    [sensorWmm, sensorHmm],
  );
  const openNewProfile = useCallback(
    () => router.navigate(`/tools/new-camera?calculatorId=${calculator.id}`),
    [calculator],
  );

  return (
    <>
      {fieldIds.includes('sensorWmm') && (
        <CameraPicker
          profiles={profiles}
          selectedProfile={selectedProfile}
          sensor={sensor}
          onSelectProfile={form.selectProfile}
          onSelectSensor={form.selectSensor}
          onAddProfile={openNewProfile}
        />
      )}
      <CalculatorFields
        fieldIds={fieldIds}
        inputs={inputs}
        errors={evaluation.errors}
        cocMode={cocMode}
        hasProfile={selectedProfile !== undefined}
        onChange={form.editTexts}
        onFinishEditing={form.finishEditing}
      />
    </>
  );
};
