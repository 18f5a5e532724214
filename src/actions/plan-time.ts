import { moveToDate } from '@/helpers/timezone';
import { selectPlanInstant, usePlanStore } from '@/stores/plan.store';

/** Moves the plan to `date` and keeps its local time of day. */
export const selectPlanDate = (
  date: string,
  timezone: string,
  nowMs: number,
): void => {
  const instantMs = usePlanStore.getState().selectedMs ?? nowMs;
  selectPlanInstant(moveToDate(instantMs, date, timezone));
};
