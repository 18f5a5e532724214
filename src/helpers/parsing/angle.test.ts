import { expectError, expectValue } from '../../../test/parse-result';
import { parseAngle } from './angle';

describe('parseAngle', () => {
  it.each([
    ['−29°', -29],
    ['12,5', 12.5],
    ['12,125', 12.125],
    ['270º', 270],
    ["29°30'", 29.5],
    ['-0°30′', -0.5],
    ['+29° 30′ 36″', 29.51],
    ['-29:30:36', -29.51],
    ['29d30m36s', 29.51],
    ['45 degrees', 45],
  ])('reads %j as %d°', (text, expected) => {
    expectValue(parseAngle(text), expected);
  });

  it.each([
    ["29°60'", 'under 60'],
    ["29.5°30'", 'Enter degrees'],
    ["30'", 'Enter degrees'],
    ['10-20', 'Enter degrees'],
    ['29 S', 'Enter degrees'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseAngle(text), expectedText);
  });
});
