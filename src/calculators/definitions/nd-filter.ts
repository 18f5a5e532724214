import { formatCalculatedTime } from '@/helpers/format/exposure';
import { formatSignificant } from '@/helpers/format/quantity';
import { computeFilteredShutterS } from '@/photography';

import { defineCalculator } from '../calculator';
import { formatNearestSetting, formatStops } from '../format';

export const ndFilter = defineCalculator({
  id: 'nd-filter',
  termId: 'nd-filter',
  defaultTexts: { shutterS: '1/125', filterStops: 'ND1000' },
  readoutId: 'filteredShutter',
  rowIds: ['nearestSetting', 'filterStrength', 'filterFactor'],
  computeResult: ({ shutterS, filterStops }) => {
    const filteredS = computeFilteredShutterS(shutterS, filterStops);
    return {
      readout: formatCalculatedTime(filteredS),
      rows: {
        nearestSetting: formatNearestSetting(filteredS),
        filterStrength: formatStops(filterStops),
        filterFactor: `${formatSignificant(filteredS / shutterS, 3)}×`,
      },
    };
  },
});
