import { formatLength, formatLengthRange } from '@/helpers/format/length';
import {
  computeFocusZone,
  computeHyperfocalM,
  FULL_FRAME,
  getFocalLengthM,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { createSensorTexts } from '../sensor-formats';

export const hyperfocal = defineCalculator({
  id: 'hyperfocal',
  termId: 'hyperfocal-distance',
  defaultTexts: {
    focalLengthMm: '24',
    aperture: 'f/8',
    ...createSensorTexts(FULL_FRAME),
    cocMm: '0.03',
  },
  readoutId: 'hyperfocal',
  rowIds: ['inFocus', 'focusedAtInfinity'],
  figureKind: 'focusZone',
  computeResult: (values, units) => {
    const hyperfocalM = computeHyperfocalM(values);
    const zone = computeFocusZone(values, hyperfocalM);
    const infinityZone = {
      nearM: hyperfocalM - getFocalLengthM(values),
      farM: Infinity,
    };
    return {
      readout: formatLength(hyperfocalM, units),
      rows: {
        inFocus: formatLengthRange(zone, units),
        focusedAtInfinity: formatLengthRange(infinityZone, units),
      },
      figure: { kind: 'focusZone', zone, hyperfocalM, units },
    };
  },
});
