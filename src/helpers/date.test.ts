import { addDays, addMonths, listMonthDates, listMonthWeeks } from './date';

describe('addDays', () => {
  it('crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('addMonths', () => {
  it('carries into the previous year', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});

describe('listMonthDates', () => {
  it('gives February 2100 no leap day', () => {
    expect(listMonthDates('2100-02')).toHaveLength(28);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    [0, 6],
    [1, 5],
    [6, 0],
  ])(
    'with firstWeekdayIndex %d puts a Saturday in column %d',
    (firstWeekdayIndex, expected) => {
      expect(
        listMonthWeeks('2027-05', firstWeekdayIndex)[0].indexOf('2027-05-01'),
      ).toBe(expected);
    },
  );
});
