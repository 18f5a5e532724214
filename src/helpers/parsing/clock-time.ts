import { i18n } from '@/i18n';

import type { TimeOfDay } from '../timezone';
import { normalizeText } from './normalize';
import { acceptValue, type ParseResult, rejectWithMessage } from './result';

export type DayPeriod = 'am' | 'pm';

/** "21:30", "21.30", "21h30", "2130", "9", "9:30 pm" or "9p". */
const CLOCK_TIME =
  /^(\d{1,2})(?: ?[:.,h]? ?(\d{2})| ?h)?(?: ?([ap])\.? ?m?\.?)?$/;

/**
 * `defaultPeriod` applies to an hour from 1 to 12 that has no AM or PM of its
 * own. Pass null for the 24-hour clock.
 */
export const parseClockTime = (
  text: string,
  defaultPeriod: DayPeriod | null,
): ParseResult<TimeOfDay> => {
  const [, hourText, minuteText = '0', periodLetter] =
    CLOCK_TIME.exec(normalizeText(text).toLowerCase()) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  const isHourValid = periodLetter ? isTwelveHourValue : hour <= 23;
  if (!isHourValid || minute > 59)
    return rejectWithMessage(i18n.t('scrubber.time.invalid'));

  const period = periodLetter ? `${periodLetter}m` : defaultPeriod;
  if (!period || !isTwelveHourValue) return acceptValue({ hour, minute });
  return acceptValue({
    hour: (hour % 12) + (period === 'pm' ? 12 : 0),
    minute,
  });
};
