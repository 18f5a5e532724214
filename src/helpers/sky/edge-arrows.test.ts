import { toHorizonVector } from '@/astronomy';

import { placeEdgeArrows } from './edge-arrows';
import { createLevelAttitude } from './projection';
import { createRectilinearView } from './views';

const AREA = { x: 0, y: 0, width: 400, height: 600 };
const NORTH_VIEW = createRectilinearView(
  createLevelAttitude({ azimuthDeg: 0, altitudeDeg: 0 }),
  AREA,
  400,
);

const placeArrowsAt = (...azimuthsDeg) =>
  placeEdgeArrows(
    azimuthsDeg.map((azimuthDeg) => ({
      direction: toHorizonVector({ azimuthDeg, altitudeDeg: 0 }),
    })),
    NORTH_VIEW,
    AREA,
  );

describe('placeEdgeArrows', () => {
  it('places no arrow for a target in view', () => {
    expect(placeArrowsAt(10)).toEqual([]);
  });

  it('points right for a target behind the right shoulder', () => {
    const [arrow] = placeArrowsAt(170);
    expect(arrow).toMatchObject({ x: 378, angleDeg: expect.closeTo(0) });
  });

  it('separates the arrows of two targets in the same direction', () => {
    const [first, second] = placeArrowsAt(270, 270);
    expect(second.x - first.x).toBeCloseTo(44);
  });
});
