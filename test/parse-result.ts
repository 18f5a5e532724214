export const expectValue = (result, expected) =>
  expect(result).toEqual({ ok: true, value: expect.closeTo(expected, 9) });

export const expectCoordinates = (result, lat, lon) =>
  expect(result).toEqual({
    ok: true,
    value: { lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) },
  });

export const expectError = (result, expectedText) =>
  expect(result).toEqual({
    ok: false,
    error: expect.stringContaining(expectedText),
  });
