import { parseClockTime } from './clock-time';

describe('parseClockTime', () => {
  it.each([
    '21:30',
    '21.30',
    '21,30',
    '21h30',
    '2130',
    ' 21 30 ',
    '9:30 PM',
    '9.30pm',
    '930p',
    '9:30 p.m.',
    '２１：３０',
  ])('reads "%s" as 21:30', (text) => {
    expect(parseClockTime(text, null).value).toEqual({ hour: 21, minute: 30 });
  });

  it.each([
    ['9', 'pm', 21],
    ['12', 'am', 0],
    ['12', 'pm', 12],
    ['21', 'am', 21],
    ['9am', 'pm', 9],
  ])(
    'reads "%s" with defaultPeriod %s as hour %d',
    (text, defaultPeriod, hour) => {
      expect(parseClockTime(text, defaultPeriod).value).toEqual({
        hour,
        minute: 0,
      });
    },
  );

  it.each(['', '24:00', '9:60', '13 pm', '9:5', 'dusk'])(
    'rejects "%s"',
    (text) => {
      expect(parseClockTime(text, null).error).toMatch(/Enter a time/);
    },
  );
});
