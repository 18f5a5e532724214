import { useHydration } from '@/hooks/useHydration';
import { calculatorInputsStore } from '@/stores/calculator-inputs.store';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';
import { historyStore } from '@/stores/history.store';

/** Starts reading the stores that a calculator needs; true once all have settled. */
export const useCalculatorStores = (): boolean =>
  [
    useHydration(calculatorInputsStore),
    useHydration(cameraProfilesStore),
    useHydration(historyStore),
  ].every(Boolean);
