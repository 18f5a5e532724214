import { formatLength, formatLengthRange } from '@/helpers/format/length';
import { i18n } from '@/i18n';
import {
  computeFocusStack,
  FULL_FRAME,
  getFocalLengthM,
  MAX_STACK_FRAME_COUNT,
} from '@/photography';

import { defineCalculator } from '../calculator';
import { formatFrameCount } from '../format';
import { createSensorTexts } from '../sensor-formats';

export const focusStacking = defineCalculator({
  id: 'focus-stacking',
  termId: 'focus-stacking',
  defaultTexts: {
    focalLengthMm: '24',
    aperture: 'f/5.6',
    nearSubjectM: '0.5',
    farSubjectM: '∞',
    ...createSensorTexts(FULL_FRAME),
    cocMm: '0.03',
  },
  imperialDefaultTexts: { nearSubjectM: '2' },
  readoutId: 'stackSize',
  rowIds: ['inFocus'],
  figureKind: 'focusStack',
  computeResult: ({ nearSubjectM, farSubjectM, ...optics }, units) => {
    const focalLengthM = getFocalLengthM(optics);
    if (nearSubjectM <= focalLengthM) {
      const min = formatLength(focalLengthM, units);
      const error = i18n.t('calculators.errors.tooClose', { min });
      return { errors: { nearSubjectM: error } };
    }
    if (farSubjectM <= nearSubjectM) {
      const min = formatLength(nearSubjectM, units);
      const error = i18n.t('calculators.errors.farBeforeNear', { min });
      return { errors: { farSubjectM: error } };
    }

    const zones = computeFocusStack(optics, nearSubjectM, farSubjectM);
    if (!zones) {
      const max = MAX_STACK_FRAME_COUNT;
      const error = i18n.t('calculators.errors.tooManyFrames', { max });
      return { errors: { nearSubjectM: error } };
    }
    const farM = Math.max(...zones.map((zone) => zone.farM));
    return {
      readout: formatFrameCount(zones.length),
      rows: {
        inFocus: formatLengthRange({ nearM: nearSubjectM, farM }, units),
      },
      figure: { kind: 'focusStack', zones, units },
    };
  },
});
