import type { PeriodStep } from '@/components/calendar/PeriodHeader';
import { isSupportedMonth } from '@/helpers/date';

/** Returns a step to `month`, which is disabled outside the supported dates. */
export const createMonthStep = (
  label: string,
  month: string,
  onChangeMonth: (month: string) => void,
): PeriodStep => ({
  label,
  isDisabled: !isSupportedMonth(month),
  onPress: () => onChangeMonth(month),
});
