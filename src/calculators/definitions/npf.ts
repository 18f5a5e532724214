import { formatCalculatedTime, formatShutter } from '@/helpers/format/exposure';
import {
  computeNpfShutterS,
  computeRule500ShutterS,
  findLongestShutterSettingS,
  FULL_FRAME,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { createSensorTexts } from '../sensor-formats';

export const npf = defineCalculator({
  id: 'npf',
  termId: 'npf-rule',
  defaultTexts: {
    focalLengthMm: '20',
    aperture: 'f/2.8',
    pixelPitchUm: '5.9',
    ...createSensorTexts(FULL_FRAME),
  },
  readoutId: 'longestExposure',
  rowIds: ['longestSetting', 'rule500'],
  computeResult: (values) => {
    const shutterS = computeNpfShutterS(values);
    const rule500S = computeRule500ShutterS(values, values.focalLengthMm);
    return {
      readout: formatCalculatedTime(shutterS),
      rows: {
        longestSetting: formatShutter(findLongestShutterSettingS(shutterS)),
        rule500: formatCalculatedTime(rule500S),
      },
    };
  },
});
