import { MOONRISE_SHOT } from '../../../dev/sample-shots';
import { formatCountdown } from './shot-text';

describe('formatCountdown', () => {
  // The shot is at 20:35 on 19 May.
  it.each([
    ['2027-05-12T03:00-06:00', 'In 7\u00a0days'],
    ['2027-05-18T23:35-06:00', 'In 21\u00a0h'],
    ['2027-05-19T20:35-06:00', 'Now'],
    ['2027-05-19T21:20-06:00', '45\u00a0min ago'],
  ])('at %s reads "%s"', (nowTime, expected) => {
    expect(formatCountdown(MOONRISE_SHOT, Date.parse(nowTime))).toBe(expected);
  });
});
