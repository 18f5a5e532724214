import { formatCalculatedTime } from '@/helpers/format/exposure';
import { formatDecimal } from '@/helpers/format/number';
import { computeExposureValue, computeSunny16ShutterS } from '@/photography';

import { defineCalculator } from '../calculator';
import { formatNearestSetting } from '../format';

export const sunny16 = defineCalculator({
  id: 'sunny-16',
  termId: 'sunny-16-rule',
  defaultTexts: { lightAperture: '16', aperture: 'f/8', iso: '100' },
  readoutId: 'shutter',
  rowIds: ['nearestSetting', 'exposureValue'],
  figureKind: 'exposureScale',
  computeResult: ({ lightAperture, ...settings }) => {
    const shutterS = computeSunny16ShutterS(lightAperture, settings);
    const exposureValue = computeExposureValue({ ...settings, shutterS });
    return {
      readout: formatCalculatedTime(shutterS),
      rows: {
        nearestSetting: formatNearestSetting(shutterS),
        exposureValue: formatDecimal(exposureValue, 1),
      },
      figure: { kind: 'exposureScale', exposureValue },
    };
  },
});
