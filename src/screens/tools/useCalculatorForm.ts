import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { recordCalculation } from '@/actions/history';
import type { Calculator } from '@/calculators/calculator';
import {
  changeTexts,
  createDefaultInputs,
  type FormContext,
  resolveInputs,
  restoreInputs,
} from '@/calculators/inputs';
import { createSensorTexts } from '@/calculators/sensor-formats';
import { usePreferences } from '@/hooks/usePreferences';
import type { SensorSize } from '@/photography';
import { useServices } from '@/services';
import {
  findSavedInputs,
  saveCalculatorInputs,
} from '@/stores/calculator-inputs.store';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';
import { settingsStore } from '@/stores/settings.store';
import type {
  CalculatorInputs,
  FieldTexts,
  HistoryEntry,
} from '@/types/calculator';
import type { CameraProfile } from '@/types/camera-profile';

const useFormContext = (): FormContext => {
  const { units } = usePreferences();
  const profiles = cameraProfilesStore.useData((data) => data.profiles);
  const cocMode = settingsStore.useData((settings) => settings.cocMode);
  const cocMm = settingsStore.useData((settings) => settings.cocMm);
  return useMemo(
    () => ({ units, profiles, cocMode, cocMm }),
    [units, profiles, cocMode, cocMm],
  );
};

/**
 * Saves every edit as the calculator's last inputs, and adds the latest one to
 * the history on `finishEditing`. An edit does not render the caller again.
 */
export const useCalculatorForm = (calculator: Calculator) => {
  const { clock } = useServices();
  const context = useFormContext();
  // Fixed at mount, so that a change of units converts an untouched form too.
  const [defaultInputs] = useState(() =>
    createDefaultInputs(calculator, context.units),
  );
  const unrecordedInputs = useRef<CalculatorInputs | null>(null);

  const editInputs = useCallback(
    (applyEdit: (inputs: CalculatorInputs) => CalculatorInputs) => {
      const current = findSavedInputs(calculator.id) ?? defaultInputs;
      const edited = applyEdit(resolveInputs(current, context));
      unrecordedInputs.current = resolveInputs(edited, context);
      void saveCalculatorInputs(unrecordedInputs.current);
    },
    [calculator, context, defaultInputs],
  );

  const editTexts = useCallback(
    (changes: FieldTexts) =>
      editInputs((inputs) => changeTexts(inputs, changes)),
    [editInputs],
  );

  const finishEditing = useCallback(() => {
    const inputs = unrecordedInputs.current;
    unrecordedInputs.current = null;
    if (inputs) recordCalculation(calculator, inputs, clock.getValue());
  }, [calculator, clock]);

  const restoreEntry = useCallback(
    (entry: HistoryEntry) => {
      finishEditing();
      void saveCalculatorInputs(restoreInputs(entry.inputs, context));
    },
    [context, finishEditing],
  );

  // A field gets no blur event when the screen closes or Android hides the keyboard.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener(
        'keyboardDidHide',
        finishEditing,
      );
      return () => {
        subscription.remove();
        finishEditing();
      };
    }, [finishEditing]),
  );

  return {
    context,
    defaultInputs,
    editTexts,
    finishEditing,
    restoreEntry,
    selectProfile: ({ id }: CameraProfile) => {
      editInputs((inputs) => ({ ...inputs, profileId: id }));
      finishEditing();
    },
    selectSensor: (sensor: SensorSize) => {
      editTexts(createSensorTexts(sensor));
      finishEditing();
    },
  };
};

export type CalculatorForm = ReturnType<typeof useCalculatorForm>;
