import { i18n } from '@/i18n';
import { MAX_PRECISE_ACCURACY_M } from '@/types/location';
import type { Units } from '@/types/settings';

import { formatGroundDistance, joinFacts } from '../format';

/** "Within 8 m" or "Within 1.5 km · approximate"; null for unknown accuracy. */
export const formatGpsAccuracy = (
  accuracyM: number | null,
  units: Units,
): string | null => {
  if (accuracyM === null) return null;
  return joinFacts(
    i18n.t('locations.gps.accuracy', {
      distance: formatGroundDistance(accuracyM, units),
    }),
    accuracyM > MAX_PRECISE_ACCURACY_M && i18n.t('common.approximate'),
  );
};
