import { formatLength, formatLengthRange } from '@/helpers/format/length';
import { i18n } from '@/i18n';
import {
  computeFocusZone,
  computeHyperfocalM,
  FULL_FRAME,
  getFocalLengthM,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { createSensorTexts } from '../sensor-formats';

export const depthOfField = defineCalculator({
  id: 'depth-of-field',
  termId: 'depth-of-field',
  defaultTexts: {
    focalLengthMm: '24',
    aperture: 'f/2.8',
    focusM: '3',
    ...createSensorTexts(FULL_FRAME),
    cocMm: '0.03',
  },
  imperialDefaultTexts: { focusM: '10' },
  readoutId: 'inFocus',
  rowIds: ['totalDepth', 'hyperfocal'],
  figureKind: 'focusZone',
  computeResult: (values, units) => {
    const focalLengthM = getFocalLengthM(values);
    if (values.focusM <= focalLengthM) {
      const min = formatLength(focalLengthM, units);
      return {
        errors: { focusM: i18n.t('calculators.errors.tooClose', { min }) },
      };
    }

    const zone = computeFocusZone(values, values.focusM);
    const hyperfocalM = computeHyperfocalM(values);
    return {
      readout: formatLengthRange(zone, units),
      rows: {
        totalDepth: formatLength(zone.farM - zone.nearM, units),
        hyperfocal: formatLength(hyperfocalM, units),
      },
      figure: { kind: 'focusZone', zone, hyperfocalM, units },
    };
  },
});
