import { formatDecimal } from '@/helpers/format/number';
import { appendUnit } from '@/helpers/format/quantity';
import { BASE_ISO, computeExposureValue } from '@/photography';

import { defineCalculator } from '../calculator';
import { describeScene } from '../exposure-scenes';

export const exposure = defineCalculator({
  id: 'exposure',
  termId: 'exposure-value',
  defaultTexts: { aperture: 'f/2.8', shutterS: '20', iso: '3200' },
  readoutId: 'exposureValue',
  rowIds: ['scene', 'cameraExposureValue'],
  figureKind: 'exposureScale',
  computeResult: (values) => {
    const exposureValue = computeExposureValue(values);
    const cameraValue = computeExposureValue({ ...values, iso: BASE_ISO });
    return {
      readout: appendUnit(formatDecimal(exposureValue, 1), 'ev'),
      rows: {
        scene: describeScene(exposureValue),
        cameraExposureValue: formatDecimal(cameraValue, 1),
      },
      figure: { kind: 'exposureScale', exposureValue },
    };
  },
});
