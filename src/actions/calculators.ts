import { router } from 'expo-router';

import { formatAperture, formatShutterInput } from '@/helpers/format/exposure';
import type { Exposure } from '@/photography';
import { saveCalculatorInputs } from '@/stores/calculator-inputs.store';
import type { CalculatorId } from '@/types/calculator';

/** `withAnchor` puts the list under the calculator if Tools was never opened. */
export const openCalculator = (calculatorId: CalculatorId): void =>
  router.navigate(`/tools/${calculatorId}`, { withAnchor: true });

/** Fills the fields with text such as "f/2.8", "1/125" and "3200". */
export const openExposureCalculator = ({
  iso,
  aperture,
  shutterS,
}: Exposure): void => {
  void saveCalculatorInputs({
    calculatorId: 'exposure',
    // The form has no distances, so either unit system is correct.
    units: 'metric',
    texts: {
      aperture: formatAperture(aperture),
      shutterS: formatShutterInput(shutterS),
      iso: String(iso),
    },
  });
  openCalculator('exposure');
};
