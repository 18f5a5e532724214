import { formatAngle } from '@/helpers/format/angle';
import { formatCalculatedTime } from '@/helpers/format/exposure';
import { computeStarTrails } from '@/photography';

import { defineCalculator } from '../calculator';

const formatArc = (angleDeg: number): string =>
  formatAngle(angleDeg, angleDeg < 1 ? 2 : 1);

export const starTrails = defineCalculator({
  id: 'star-trails',
  termId: 'star-trails',
  defaultTexts: {
    frameCount: '240',
    exposureS: '30',
    gapS: '1',
    declinationDeg: '0',
  },
  readoutId: 'totalTime',
  rowIds: ['arcLength', 'rotation'],
  figureKind: 'starTrails',
  computeResult: (values) => {
    const { declinationDeg } = values;
    const { totalS, arcDeg, rotationDeg } = computeStarTrails(values);
    return {
      readout: formatCalculatedTime(totalS),
      rows: { arcLength: formatArc(arcDeg), rotation: formatArc(rotationDeg) },
      figure: { kind: 'starTrails', rotationDeg, declinationDeg },
    };
  },
});
