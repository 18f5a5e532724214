import { formatAngle } from '@/helpers/format/angle';
import { formatArea } from '@/helpers/format/length';
import { computeCoverage, computeFieldOfView, FULL_FRAME } from '@/photography';

import { defineCalculator } from '../calculator';
import { createSensorTexts } from '../sensor-formats';

export const fieldOfView = defineCalculator({
  id: 'field-of-view',
  termId: 'field-of-view',
  defaultTexts: {
    focalLengthMm: '24',
    subjectM: '10',
    ...createSensorTexts(FULL_FRAME),
  },
  imperialDefaultTexts: { subjectM: '30' },
  readoutId: 'fieldOfView',
  rowIds: ['diagonal', 'coverage'],
  figureKind: 'fieldOfView',
  computeResult: ({ focalLengthMm, subjectM, ...sensor }, units) => {
    const angles = computeFieldOfView(sensor, focalLengthMm);
    const coverage = computeCoverage(sensor, focalLengthMm, subjectM);
    return {
      readout: `${formatAngle(angles.horizontalDeg)} × ${formatAngle(angles.verticalDeg)}`,
      rows: {
        diagonal: formatAngle(angles.diagonalDeg),
        coverage: formatArea(coverage, units),
      },
      figure: { kind: 'fieldOfView', fieldOfView: angles },
    };
  },
});
