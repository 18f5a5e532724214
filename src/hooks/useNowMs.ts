import { useServices } from '@/services';

import { useClockMinute } from './useClockMinute';

/** Returns the start of the current minute. */
export const useNowMs = (): number => useClockMinute(useServices().clock);
