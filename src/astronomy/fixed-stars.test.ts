import rows from '../../test/fixtures/ephemeris.json';
import { createHorizonRotation, toEquatorialVector } from './fixed-stars';
import { toHorizontalCoordinates } from './horizon';

describe('createHorizonRotation', () => {
  it("places the core's catalogue position where PyEphem does", () => {
    const [row] = rows;
    const rotate = createHorizonRotation(row, Date.parse(row.sampleInstant));

    const position = toHorizontalCoordinates(
      rotate(toEquatorialVector(266.41667, -29)),
    );

    expect(position.azimuthDeg).toBeCloseTo(row.core.azimuthDeg, 1);
    expect(position.altitudeDeg).toBeCloseTo(row.core.geometricAltitudeDeg, 1);
  });
});
