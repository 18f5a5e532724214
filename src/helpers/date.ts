// Calendar arithmetic without a time zone. A date is 'YYYY-MM-DD' and a month
// is 'YYYY-MM', so both sort and compare as strings.
import { DAY_MS } from './duration';
import { createRange } from './math';

export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2100-12-31';
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the Unix time of 00:00 UTC on `date`. */
export const toUtcMidnightMs = (date: string): number => Date.parse(date);

export const toUtcDate = (instantMs: number): string =>
  new Date(instantMs).toISOString().slice(0, 10);

export const addDays = (date: string, dayCount: number): string =>
  toUtcDate(toUtcMidnightMs(date) + dayCount * DAY_MS);

export const isSupportedDate = (date: string): boolean =>
  date >= MIN_DATE && date <= MAX_DATE;

export const isSupportedMonth = (month: string): boolean =>
  isSupportedDate(`${month}-01`);

export const getYear = (dateOrMonth: string): number =>
  Number(dateOrMonth.slice(0, 4));

/** Returns 0 for January to 11 for December. */
export const getMonthIndex = (dateOrMonth: string): number =>
  Number(dateOrMonth.slice(5, 7)) - 1;

export const getMonth = (date: string): string => date.slice(0, 7);

export const getDayOfMonth = (date: string): number => Number(date.slice(8));

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekdayIndex = (date: string): number =>
  new Date(toUtcMidnightMs(date)).getUTCDay();

/** A `monthIndex` outside 0 to 11 carries into the year. */
export const createMonth = (year: number, monthIndex: number): string =>
  getMonth(toUtcDate(Date.UTC(year, monthIndex)));

export const addMonths = (month: string, monthCount: number): string =>
  createMonth(getYear(month), getMonthIndex(month) + monthCount);

export const listDates = (firstDate: string, dayCount: number): string[] =>
  createRange(dayCount).map((index) => addDays(firstDate, index));

export const listMonthDates = (month: string): string[] =>
  listDates(`${month}-01`, 31).filter((date) => getMonth(date) === month);

/** Returns rows of seven cells; a cell outside `month` is null. */
export const listMonthWeeks = (
  month: string,
  firstWeekdayIndex: number,
): (string | null)[][] => {
  const dates = listMonthDates(month);
  const leadingCellCount =
    (getWeekdayIndex(`${month}-01`) - firstWeekdayIndex + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const rowCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);

  return createRange(rowCount).map((rowIndex) =>
    createRange(DAYS_PER_WEEK).map(
      (columnIndex) =>
        dates[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ??
        null,
    ),
  );
};
