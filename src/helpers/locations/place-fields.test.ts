import * as fc from 'fast-check';

import {
  createDefaultName,
  formatCoordinatesField,
  parseCoordinatesField,
  parseElevationField,
  parseNameField,
} from './place-fields';

describe('createDefaultName', () => {
  it('takes the lowest unused number', () => {
    const places = [{ name: 'Place 1' }, { name: 'Place 3' }];
    expect(createDefaultName(places)).toBe('Place 2');
  });
});

describe('parseNameField', () => {
  it('collapses pasted white space', () => {
    expect(parseNameField(' Mesa \n Arch ', '').value).toBe('Mesa Arch');
  });

  it('uses the default name for blank text', () => {
    expect(parseNameField('  ', 'Place 1').value).toBe('Place 1');
  });

  it('accepts 60 characters', () => {
    expect(parseNameField('a'.repeat(60), '').ok).toBe(true);
  });

  it('rejects 61 characters', () => {
    expect(parseNameField('a'.repeat(61), '').error).toMatch(/up to 60/);
  });
});

describe('parseCoordinatesField', () => {
  const stored = { lat: 48.123456789, lon: -11.987654321 };

  it('returns the unrounded stored value for unchanged text', () => {
    const { value } = parseCoordinatesField('48.123457, -11.987654', stored);
    expect(value).toEqual(stored);
  });

  it('parses changed text', () => {
    const { value } = parseCoordinatesField('0, 0', stored);
    expect(value).toEqual({ lat: 0, lon: 0 });
  });

  it('reads back every pair that the map or GPS can fill in', () => {
    const createAngleArbitrary = (max) =>
      fc.oneof(
        fc.double({ min: -max, max, noNaN: true }),
        fc.integer({ min: -max, max }),
        fc
          .integer({ min: -max * 1000, max: max * 1000 })
          .map((value) => value / 1000),
      );
    fc.assert(
      fc.property(
        createAngleArbitrary(90),
        createAngleArbitrary(180),
        (lat, lon) => {
          const text = formatCoordinatesField({ lat, lon });
          expect(parseCoordinatesField(text, null).value).toEqual({
            lat: expect.closeTo(lat, 5),
            lon: expect.closeTo(lon, 5),
          });
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('parseElevationField', () => {
  it.each([
    ['', 'metric', null],
    [' ', 'metric', null],
    ['0', 'metric', 0],
    ['-86', 'metric', -86],
    ['1000', 'imperial', 304.8],
    ['1000 m', 'imperial', 1000],
  ])('reads "%s" in %s units as %p m', (text, units, expected) => {
    expect(parseElevationField(text, 12, units).value).toBe(expected);
  });

  it('returns the unrounded stored value for unchanged text', () => {
    expect(parseElevationField('5052', 1540, 'imperial').value).toBe(1540);
  });

  it.each(['-501', '9001'])('rejects %s m and gives the range', (text) => {
    const { error } = parseElevationField(text, null, 'metric');
    expect(error).toMatch(/−500\sm to 9000\sm/);
  });
});
