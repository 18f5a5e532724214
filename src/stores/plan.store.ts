// Not persisted: scrubbing writes nothing, and each launch follows the clock.
import { create } from 'zustand';

import { roundToMinute } from '@/helpers/duration';
import type { NamedSite } from '@/types/location';

interface PlanState {
  /** A whole minute, or null while the plan follows the clock. */
  selectedMs: number | null;
  /** A site that is not a saved place. It overrides the active place. */
  temporarySite: NamedSite | null;
  /** Each increment returns Plan to the top of its content. */
  scrollResetCount: number;
}

export const usePlanStore = create<PlanState>(() => ({
  selectedMs: null,
  temporarySite: null,
  scrollResetCount: 0,
}));

export const selectPlanInstant = (instantMs: number): void =>
  usePlanStore.setState({ selectedMs: roundToMinute(instantMs) });

export const followClock = (): void =>
  usePlanStore.setState({ selectedMs: null });

export const resetPlanScroll = (): void =>
  usePlanStore.setState(({ scrollResetCount }) => ({
    scrollResetCount: scrollResetCount + 1,
  }));

export const setTemporarySite = (temporarySite: NamedSite | null): void =>
  usePlanStore.setState({ temporarySite });
