import { formatCalculatedTime, formatShutter } from '@/helpers/format/exposure';
import { formatQuantity } from '@/helpers/format/quantity';
import {
  computeEquivalentFocalLengthMm,
  computeRule500ShutterS,
  findLongestShutterSettingS,
  FULL_FRAME,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { createSensorTexts } from '../sensor-formats';

export const rule500 = defineCalculator({
  id: 'rule-500',
  termId: '500-rule',
  defaultTexts: { focalLengthMm: '24', ...createSensorTexts(FULL_FRAME) },
  readoutId: 'longestExposure',
  rowIds: ['longestSetting', 'equivalentFocalLength'],
  computeResult: ({ focalLengthMm, ...sensor }) => {
    const shutterS = computeRule500ShutterS(sensor, focalLengthMm);
    const equivalentMm = computeEquivalentFocalLengthMm(sensor, focalLengthMm);
    return {
      readout: formatCalculatedTime(shutterS),
      rows: {
        longestSetting: formatShutter(findLongestShutterSettingS(shutterS)),
        equivalentFocalLength: formatQuantity(equivalentMm, 'mm', 3),
      },
    };
  },
});
