import type { Night } from '@/astronomy';
import { i18n } from '@/i18n';

import { formatWeekday } from './date';
import { formatPercent } from './number';

/** "Tuesday night" */
export const formatNightName = (date: string): string =>
  i18n.t('night.name', { weekday: formatWeekday(date) });

/** Returns one sentence for each reason why the core is not visible. */
export const formatNoCoreReasons = (night: Night): string =>
  night.noCoreReasons
    .map((reason) =>
      i18n.t(`night.noCoreReasons.${reason}`, {
        illumination: formatPercent(night.moonIlluminatedFraction),
      }),
    )
    .join(' ');
