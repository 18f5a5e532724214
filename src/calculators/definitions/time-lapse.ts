import { formatCalculatedTime, formatShutter } from '@/helpers/format/exposure';
import { formatQuantity, formatSignificant } from '@/helpers/format/quantity';
import { i18n } from '@/i18n';
import { computeTimeLapse } from '@/photography';

import { defineCalculator } from '../calculator';

/** Memory cards are sold in decimal gigabytes. */
const MEGABYTES_PER_GIGABYTE = 1000;

const formatStorage = (storageMb: number): string =>
  storageMb < MEGABYTES_PER_GIGABYTE
    ? formatQuantity(storageMb, 'mb', 3)
    : formatQuantity(storageMb / MEGABYTES_PER_GIGABYTE, 'gb', 3);

export const timeLapse = defineCalculator({
  id: 'time-lapse',
  termId: 'time-lapse',
  defaultTexts: {
    clipLengthS: '10',
    framesPerSecond: '24',
    intervalS: '20',
    exposureS: '15',
    fileSizeMb: '25',
  },
  readoutId: 'shootingTime',
  rowIds: ['frameCount', 'storage', 'playbackSpeed'],
  computeResult: (values) => {
    if (values.intervalS < values.exposureS) {
      const min = formatShutter(values.exposureS);
      const error = i18n.t('calculators.errors.shortInterval', { min });
      return { errors: { intervalS: error } };
    }

    const sequence = computeTimeLapse(values);
    return {
      readout: formatCalculatedTime(sequence.durationS),
      rows: {
        frameCount: String(sequence.frameCount),
        storage: formatStorage(sequence.storageMb),
        playbackSpeed: `${formatSignificant(sequence.speedFactor, 3)}×`,
      },
    };
  },
});
