import { formatAperture } from '@/helpers/format/exposure';
import { formatQuantity } from '@/helpers/format/quantity';
import {
  computeCropFactor,
  computeEquivalentFocalLengthMm,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { formatCropFactor } from '../format';
import { APS_C, createSensorTexts } from '../sensor-formats';

export const equivalentFocalLength = defineCalculator({
  id: 'equivalent-focal-length',
  termId: 'equivalent-focal-length',
  defaultTexts: {
    focalLengthMm: '35',
    aperture: 'f/1.8',
    ...createSensorTexts(APS_C),
  },
  readoutId: 'equivalentFocalLength',
  rowIds: ['cropFactor', 'equivalentAperture'],
  figureKind: 'sensorSize',
  computeResult: ({ focalLengthMm, aperture, ...sensor }) => {
    const cropFactor = computeCropFactor(sensor);
    const equivalentMm = computeEquivalentFocalLengthMm(sensor, focalLengthMm);
    const equivalentAperture = Number((aperture * cropFactor).toFixed(1));
    return {
      readout: formatQuantity(equivalentMm, 'mm', 3),
      rows: {
        cropFactor: formatCropFactor(cropFactor),
        equivalentAperture: formatAperture(equivalentAperture),
      },
      figure: { kind: 'sensorSize', sensor },
    };
  },
});
