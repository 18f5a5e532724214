import { formatDecimal, formatPercent } from '@/helpers/format/number';
import { appendUnit } from '@/helpers/format/quantity';
import {
  computeAreaMm2,
  computeCropFactor,
  computeDiagonalMm,
  FULL_FRAME,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { formatCropFactor } from '../format';
import { APS_C, createSensorTexts } from '../sensor-formats';

export const cropFactor = defineCalculator({
  id: 'crop-factor',
  termId: 'crop-factor',
  defaultTexts: createSensorTexts(APS_C),
  readoutId: 'cropFactor',
  rowIds: ['diagonal', 'relativeArea'],
  figureKind: 'sensorSize',
  computeResult: (sensor) => {
    const diagonalText = formatDecimal(computeDiagonalMm(sensor), 2);
    const areaRatio = computeAreaMm2(sensor) / computeAreaMm2(FULL_FRAME);
    return {
      readout: formatCropFactor(computeCropFactor(sensor)),
      rows: {
        diagonal: appendUnit(diagonalText, 'mm'),
        relativeArea: formatPercent(areaRatio),
      },
      figure: { kind: 'sensorSize', sensor },
    };
  },
});
