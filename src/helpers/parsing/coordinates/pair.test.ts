import * as fc from 'fast-check';

import { expectCoordinates, expectError } from '../../../../test/parse-result';
import { parseCoordinates } from '.';

describe('parseCoordinates with a written pair', () => {
  it.each([
    '48.5\t11.25',
    '48.5,\u00a011.25\r\n',
    '\u202a48.5\u202c, \u202a11.25\u202c',
    '48,5, 11,25',
    '48,5,11,25',
    '48,500 11,250',
    '48.5 / 11.25',
    '+48.5 +11.25',
    '(48.5, 11.25)',
    '"48.5, 11.25"',
    '48.5, 11.25.',
    '４８．５，１１．２５',
    '@48.5,11.25',
    '48.5° 11.25°',
    '48.5N11.25E',
    'N48.5E11.25',
    'N48.5;E11.25',
    'N48.5/E11.25',
    '48.5 N - 11.25 E',
    'N 48.5 - E 11.25',
    '48.5 North and 11.25 East',
    '11.25 E, 48.5 N',
    'E 11.25 N 48.5',
    'N: 48.5 E: 11.25',
    '48.5° (N), 11.25° (E)',
    '48 30 11 15',
    '48 30 0 11 15 0',
    '48 30 00 N 11 15 00 E',
    '48 30.0, 11 15.0',
    'N 48° 30,000 E 011° 15,000',
    '48:30:00 11:15:00',
    '48-30-00N 011-15-00E',
    '48º 30’ 0” N, 11º 15’ 0” E',
    "48°30'0''N 11°15'0''E",
    '48°30\'0" 11°15\'0"',
    '48d30m0sN 11d15m0sE',
    '48d30m0s 11d15m0s',
    '48 deg 30\' 0.00" N, 11 deg 15\' 0.00" E',
    '48 degrees 30 minutes 0 seconds north, 11 degrees 15 minutes 0 seconds east',
    'lat: 48.5 lon: 11.25',
    'Longitude: 11.25\nLatitude: 48.5',
    'lng=11.25&lat=48.5',
    'Lat. 48.5 N Long. 11.25 E',
    '11.25 lon, 48.5 lat',
    '{"lng": 11.25, "lat": 48.5}',
    '{"lat":"48.5","lon":"11.25"}',
    'Lat/Long: 48.5, 11.25',
    'GPS: 48.5, 11.25',
    'Coordinates: 48°30′N 11°15′E\ufeff / \ufeff48.500°N 11.250°E\ufeff / 48.500; 11.250',
  ])('reads %j', (text) => {
    expectCoordinates(parseCoordinates(text), 48.5, 11.25);
  });

  it.each([
    '–0.5 –69.25',
    '- 0.5, - 69.25',
    '-0,5 -69,25',
    '-0,5,-69,25',
    "-0°30' -69°15'",
    'S 0.5 W 69.25',
    '69.25 west 0.5 south',
    '-0.5 S, -69.25 W',
    '0.5 S, -69.25',
    '0d30m0S 69d15m0W',
    '0d30m0ss 69d15m0sw',
    's0d30m0s 69d15m0w',
    '-0d30m0s, -69d15m0s',
    'lat -0.5 lon -69.25',
  ])('reads %j as south and west', (text) => {
    expectCoordinates(parseCoordinates(text), -0.5, -69.25);
  });

  it.each([
    ['48,11', 'One number or two'],
    ['48.5', 'one value'],
    ['N 48° 30.000', 'one value'],
    ['48° 30', 'one value'],
    ['48,5°', 'one value'],
    ['48 30 15', 'one value'],
    ['48.5 S 11.25', 'where latitude ends'],
    ['48.5 - 11.25', 'where latitude ends'],
    ['48 30 15 11 15', 'where latitude ends'],
    ['11.25,48.5,0', 'Three numbers'],
    ['11.25,48,0', 'Three numbers'],
    ['48.5 11.25 520m', 'Three numbers'],
    ['[11.25, 48.5]', 'Longitude may be first'],
    ['POINT(11.25 48.5)', 'like 48.5, 11.25'],
    ['lon/lat: 11.25, 48.5', 'like 48.5, 11.25'],
    ['"coordinates": [11.25, 48.5]', 'Longitude may be first'],
    ['[11.25, 48.5],', 'Longitude may be first'],
    ['-122.4, 37.8', 'Put it first'],
    ['91, 181', '−90 to 90'],
    ['48.5, 181', '−180 to 180'],
    ["48°61'N 11°0'E", 'under 60'],
    ['48.5 N 11.25 O', 'east or west'],
    ['24d30m36s, 69d15m0w', 'seconds or south'],
    ['24D30M36S, 69D15M0W', 'seconds or south'],
    ['24d30m36s, 69d15m0sw', 'seconds or south'],
    ['69d15m0w; 24d30m36s', 'seconds or south'],
    ['24d30m36s 69d15m0w', 'where latitude ends'],
    ['-42.3 N, 89.6 W', 'sign and N'],
    ['48.5 N 11.25 S', 'one N or S'],
    ['lat 48.5 E lon 11.25 N', 'Latitude is N or S'],
    ['///one.two.three', 'what3words'],
    ['G7X2+XX Munich', 'Plus code'],
    ['8FWHG722+22', 'Plus code'],
    ['32U 666000 5374000', 'UTM'],
    ['32 N 666000.00 m E 5374000.00 m N', 'UTM'],
    ['32U PU 66000 74000', 'MGRS'],
    ['32UPU6674', 'MGRS'],
    ['0030N 00030W', 'like 48.5, 11.25'],
    ['12 Main Street, Apt 4', 'like 48.5, 11.25'],
    ['48.5, 1e-5', 'like 48.5, 11.25'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseCoordinates(text), expectedText);
  });
});

describe('a formatted pair', () => {
  const splitArcseconds = (arcseconds, hemispheres) => {
    const magnitude = Math.abs(arcseconds);
    return {
      sign: arcseconds < 0 ? '-' : '',
      hemisphere: hemispheres[arcseconds < 0 ? 1 : 0],
      decimalDegrees: (magnitude / 3600).toFixed(11),
      decimalMinutes: ((magnitude % 3600) / 60).toFixed(9),
      degrees: Math.floor(magnitude / 3600),
      minutes: Math.floor(magnitude / 60) % 60,
      seconds: magnitude % 60,
    };
  };

  it.each(
    Object.entries({
      'signed decimals': ({ sign, decimalDegrees }) => sign + decimalDegrees,
      'decimal commas': ({ sign, decimalDegrees }) =>
        sign + decimalDegrees.replace('.', ','),
      'decimals with hemispheres': ({ decimalDegrees, hemisphere }) =>
        `${decimalDegrees}° ${hemisphere}`,
      'decimal minutes': ({ hemisphere, degrees, decimalMinutes }) =>
        `${hemisphere} ${degrees}° ${decimalMinutes}`,
      'seconds with symbols': ({ degrees, minutes, seconds, hemisphere }) =>
        `${degrees}°${minutes}′${seconds}″${hemisphere}`,
      'seconds without symbols': ({ sign, degrees, minutes, seconds }) =>
        `${sign}${degrees} ${minutes} ${seconds}`,
    }),
  )('round-trips as %s', (_, formatCoordinate) => {
    fc.assert(
      fc.property(
        fc.integer({ min: -90 * 3600, max: 90 * 3600 }),
        fc.integer({ min: -180 * 3600, max: 180 * 3600 }),
        fc.constantFrom(' ', ', ', ';', '\t', '\n'),
        (latArcseconds, lonArcseconds, separator) => {
          const text = [
            splitArcseconds(latArcseconds, 'NS'),
            splitArcseconds(lonArcseconds, 'EW'),
          ]
            .map(formatCoordinate)
            .join(separator);
          expectCoordinates(
            parseCoordinates(text),
            latArcseconds / 3600,
            lonArcseconds / 3600,
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
