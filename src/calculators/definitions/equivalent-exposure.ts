import { formatCalculatedTime } from '@/helpers/format/exposure';
import { computeEquivalentShutterS } from '@/photography';

import { defineCalculator } from '../calculator';
import { formatNearestSetting, formatStopChange } from '../format';

export const equivalentExposure = defineCalculator({
  id: 'equivalent-exposure',
  termId: 'equivalent-exposure',
  defaultTexts: {
    aperture: 'f/2.8',
    shutterS: '15',
    iso: '6400',
    newAperture: 'f/4',
    newIso: '800',
  },
  readoutId: 'newShutter',
  rowIds: ['nearestSetting', 'apertureChange', 'isoChange'],
  computeResult: ({ newAperture, newIso, ...reference }) => {
    const shutterS = computeEquivalentShutterS(reference, {
      aperture: newAperture,
      iso: newIso,
    });
    const apertureStops = 2 * Math.log2(reference.aperture / newAperture);
    return {
      readout: formatCalculatedTime(shutterS),
      rows: {
        nearestSetting: formatNearestSetting(shutterS),
        apertureChange: formatStopChange(apertureStops),
        isoChange: formatStopChange(Math.log2(newIso / reference.iso)),
      },
    };
  },
});
