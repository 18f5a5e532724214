import { i18n } from '@/i18n';

import {
  getDayOfMonth,
  getMonthIndex,
  getWeekdayIndex,
  getYear,
} from '../date';
import { getListedName } from './names';

/** "Wednesday" */
export const formatWeekday = (date: string): string =>
  getListedName('weekdays', getWeekdayIndex(date));

/** "Wed" */
export const formatShortWeekday = (date: string): string =>
  getListedName('shortWeekdays', getWeekdayIndex(date));

/** "Sep" */
export const formatShortMonth = (dateOrMonth: string): string =>
  getListedName('shortMonths', getMonthIndex(dateOrMonth));

/** "Wed 12 May" */
export const formatShortDate = (date: string): string =>
  i18n.t('format.shortDate', {
    weekday: formatShortWeekday(date),
    day: getDayOfMonth(date),
    month: formatShortMonth(date),
  });

/** "Wed 12 May 2027" */
export const formatDate = (date: string): string =>
  i18n.t('format.date', {
    shortDate: formatShortDate(date),
    year: getYear(date),
  });

/** Includes the year only if it differs from that of `todayDate`. */
export const formatCompactDate = (date: string, todayDate: string): string =>
  getYear(date) === getYear(todayDate)
    ? formatShortDate(date)
    : formatDate(date);

/** "May 2027" */
export const formatMonth = (month: string): string =>
  i18n.t('format.month', {
    month: getListedName('months', getMonthIndex(month)),
    year: getYear(month),
  });
