import { useLocalSearchParams } from 'expo-router';

import { findCalculator } from '@/calculators';
import { createDefaultInputs } from '@/calculators/inputs';
import { usePreferences } from '@/hooks/usePreferences';
import {
  findSavedInputs,
  saveCalculatorInputs,
} from '@/stores/calculator-inputs.store';

import { ProfileEditor } from './ProfileEditor';

/** The calculator named by the `calculatorId` parameter switches to the new profile. */
export const NewProfileScreen = () => {
  const { calculatorId } = useLocalSearchParams<{ calculatorId?: string }>();
  const { units } = usePreferences();
  const calculator = findCalculator(calculatorId);

  const selectProfile = (profileId: string) => {
    if (!calculator) return;
    const inputs =
      findSavedInputs(calculator.id) ?? createDefaultInputs(calculator, units);
    void saveCalculatorInputs({ ...inputs, profileId });
  };

  return <ProfileEditor onSaved={selectProfile} />;
};
