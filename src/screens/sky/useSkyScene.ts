import { useMemo } from 'react';

import { createSkyScene, type SkyScene } from '@/helpers/sky/scene';
import { usePlanInstant } from '@/hooks/usePlanInstant';
import { useTimeFormat } from '@/hooks/usePreferences';
import type { Site } from '@/types/location';

/** Returns the sky at the plan time, or at `overrideMs` if given. */
export const useSkyScene = (site: Site, overrideMs?: number): SkyScene => {
  const planMs = usePlanInstant().instantMs;
  const timeFormat = useTimeFormat(site.timezone);
  const instantMs = overrideMs ?? planMs;
  return useMemo(
    () => createSkyScene(site, instantMs, timeFormat),
    [site, instantMs, timeFormat],
  );
};
