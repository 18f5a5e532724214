import { findLightBands, type LightBand } from '@/astronomy';

import { cacheBySiteAndDate } from './almanac';
import { DAY_MS } from './duration';
import { getDayInterval } from './timezone';

/**
 * Returns the bands from one day before `date` to two days after it, so that a
 * band which crosses midnight keeps its true start and end.
 */
export const getSurroundingLightBands = cacheBySiteAndDate(
  (site, date): LightBand[] => {
    const { startMs, endMs } = getDayInterval(date, site.timezone);
    return findLightBands(site, {
      startMs: startMs - DAY_MS,
      endMs: endMs + 2 * DAY_MS,
    });
  },
);
