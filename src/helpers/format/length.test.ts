import { replaceNoBreakSpaces } from '../../../test/plain-text';
import { formatLength, formatLengthRange } from './length';

describe('formatLength', () => {
  it.each([
    [0.0019, 'metric', '1.90 mm'],
    [0.042, 'metric', '4.20 cm'],
    [6.881, 'metric', '6.88 m'],
    [162.4, 'metric', '162 m'],
    [4460, 'metric', '4.46 km'],
    [0.127, 'imperial', '5.00 in'],
    [6.881, 'imperial', '22.6 ft'],
    [3218.688, 'imperial', '2.00 mi'],
    [Infinity, 'imperial', '∞'],
  ])('writes %d m in %s units as %s', (lengthM, units, expected) => {
    expect(replaceNoBreakSpaces(formatLength(lengthM, units))).toBe(expected);
  });
});

describe('formatLengthRange', () => {
  const formatRange = (nearM, farM) =>
    replaceNoBreakSpaces(formatLengthRange({ nearM, farM }, 'metric'));

  it('writes a shared unit once', () => {
    expect(formatRange(2.117, 5.149)).toBe('2.12 – 5.15 m');
  });

  it('writes both units if they differ', () => {
    expect(formatRange(400, 2500)).toBe('400 m – 2.50 km');
  });

  it('adds digits until close limits differ', () => {
    expect(formatRange(11.969, 12.031)).toBe('11.97 – 12.03 m');
  });
});
