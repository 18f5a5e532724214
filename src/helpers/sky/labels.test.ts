import * as fc from 'fast-check';

import { layOutLabels } from './labels';

const AREA = { x: 16, y: 100, width: 358, height: 450 };

const createMarker = (body, x, y) => ({
  body,
  label: `${body} · 12° high`,
  radius: 15,
  x,
  y,
});

const layOutMarkerLabels = (markers, compassLabels = []) =>
  layOutLabels(
    { markers, compassLabels, arcs: [], stars: [], reservedPoints: [] },
    AREA,
    true,
  );

const listCoveredBodies = (labels, markers) =>
  markers
    .filter(({ x, y, radius }) =>
      labels.some(
        (label) =>
          Math.abs(label.x - x) < label.width / 2 + radius &&
          Math.abs(label.y - y) < label.height / 2 + radius,
      ),
    )
    .map(({ body }) => body);

describe('layOutLabels', () => {
  it('puts the label of a single marker above it', () => {
    const [label] = layOutMarkerLabels([createMarker('sun', 200, 300)]);
    expect(label).toMatchObject({ x: 200, y: 263 });
  });

  it('labels all three bodies of a conjunction', () => {
    const labels = layOutMarkerLabels([
      createMarker('sun', 195, 300),
      createMarker('moon', 200, 302),
      createMarker('core', 190, 301),
    ]);
    expect(labels.map(({ id }) => id)).toEqual(['sun', 'moon', 'core']);
  });

  it('puts a label beside a setting sun that has the moon just above it', () => {
    const markers = [
      createMarker('sun', 195, 400),
      createMarker('moon', 195, 365),
    ];
    const [sunLabel] = layOutMarkerLabels(markers, [{ x: 195, y: 422 }]);
    expect(sunLabel).toMatchObject({ id: 'sun', y: 400 });
  });

  it('covers no marker at any separation', () => {
    const generatePoint = (min, max) =>
      fc.record({ x: fc.integer({ min, max }), y: fc.integer({ min, max }) });
    const offset = generatePoint(-60, 60);

    fc.assert(
      fc.property(generatePoint(0, 560), offset, offset, (sun, moon, core) => {
        const markers = [
          createMarker('sun', sun.x, sun.y),
          createMarker('moon', sun.x + moon.x, sun.y + moon.y),
          createMarker('core', sun.x + core.x, sun.y + core.y),
        ];
        const labels = layOutMarkerLabels(markers);
        expect(listCoveredBodies(labels, markers)).toEqual([]);
      }),
    );
  });
});
