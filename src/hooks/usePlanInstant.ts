import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { usePlanStore } from '@/stores/plan.store';

import { useNowMs } from './useNowMs';

const getSelectedMs = () => usePlanStore.getState().selectedMs;

const skipSubscription = () => () => {};

/** Returns the minute that Plan and Sky show. Scrubbing renders only the focused tab. */
export const usePlanInstant = () => {
  const nowMs = useNowMs();
  const subscribe = useIsFocused() ? usePlanStore.subscribe : skipSubscription;
  const selectedMs = useSyncExternalStore(subscribe, getSelectedMs);
  return {
    instantMs: selectedMs ?? nowMs,
    isFollowingClock: selectedMs === null,
  };
};
