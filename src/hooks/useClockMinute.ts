import { useSyncExternalStore } from 'react';

import { floorToMinute } from '@/helpers/duration';
import type { Observable } from '@/services/observable';

/** Returns the start of the current minute. */
export const useClockMinute = (clock: Observable<number>): number =>
  useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getValue()));
