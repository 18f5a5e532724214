import * as fc from 'fast-check';

import {
  AMMERSEE,
  BALANCED_ROCK,
  LAKE_TEKAPO,
} from '../../../dev/sample-places';
import { rollAttitude } from './attitude';
import { projectDial } from './dial';
import { projectScene } from './frame';
import { createLevelAttitude } from './projection';
import { createSkyScene, getFacingDirection, selectSubject } from './scene';
import {
  createCameraView,
  createPreviewView,
  createRectilinearView,
} from './views';

const VIEWPORT = { width: 400, height: 600 };
const DARK_NIGHT = '2027-05-12T09:00Z';

const createScene = (time, site = BALANCED_ROCK) =>
  createSkyScene(site, new Date(time).getTime(), {
    timezone: site.timezone,
    clockFormat: '24',
  });

const projectToward = (scene, direction) =>
  projectScene(
    scene,
    createRectilinearView(createLevelAttitude(direction), VIEWPORT, 400),
    'map',
  );

const findMarker = ({ markers }, body) =>
  markers.find((marker) => marker.body === body);

describe('selectSubject', () => {
  it.each([
    ['sun', 'by day', '2027-05-12T21:00Z'],
    ['sun', 'in the blue hour', '2027-05-13T02:45Z'],
    ['core', 'once it is up at night', DARK_NIGHT],
    ['moon', 'on a winter night', '2027-01-18T06:00Z'],
  ])('selects the %s %s', (expected, _, time) => {
    expect(selectSubject(createScene(time)).body).toBe(expected);
  });
});

describe('getFacingDirection', () => {
  it('faces where the core will rise', () => {
    // cos(azimuth) = sin(−29°) / cos(38.73°), less 0.6° for refraction.
    const { core } = createScene('2027-05-06T04:45Z').bodies;
    expect(getFacingDirection(core).azimuthDeg).toBeCloseTo(127.8, 0);
  });
});

describe('createSkyScene', () => {
  it('marks each whole hour between sunrise at 05:16 and sunset at 21:19', () => {
    const { hourMarks } = createScene('2027-06-21T06:17Z', AMMERSEE).bodies.sun
      .arc;
    expect([hourMarks[0].label, hourMarks.at(-1).label]).toEqual([
      '06:00',
      '21:00',
    ]);
  });

  it('keeps the moon’s arc whole across midnight', () => {
    // The moon rises shortly after 11:00 on 11 May and sets at 01:49.
    const { hourMarks } = createScene('2027-05-12T06:30Z').bodies.moon.arc;
    expect([hourMarks[0].label, hourMarks.at(-1).label]).toEqual([
      '12:00',
      '01:00',
    ]);
  });
});

describe('projectScene', () => {
  it('draws no marker or arc for a body directly behind the camera', () => {
    const scene = createScene(DARK_NIGHT);
    const { azimuthDeg, altitudeDeg } = scene.bodies.core;

    const frame = projectToward(scene, {
      azimuthDeg: azimuthDeg + 180,
      altitudeDeg: -altitudeDeg,
    });

    expect(findMarker(frame, 'core')).toBeUndefined();
    expect(frame.arcs.find(({ body }) => body === 'core').path).toBe('');
  });

  it('draws the arc of `subjectBody` in a daylight preview', () => {
    const scene = { ...createScene('2027-05-12T21:00Z'), subjectBody: 'moon' };
    const view = createPreviewView(scene.bodies.moon, VIEWPORT);

    expect(projectScene(scene, view, 'preview').arcs).toMatchObject([
      { body: 'moon' },
    ]);
  });

  it('draws no star below the horizon', () => {
    const frame = projectToward(createScene(DARK_NIGHT), {
      azimuthDeg: 0,
      altitudeDeg: -90,
    });
    expect(frame.starBatches).toEqual([]);
  });

  it('moves the compass by 0.2° when turning 0.2° across north', () => {
    const getNorthX = (azimuthDeg) =>
      projectToward(createScene(DARK_NIGHT), {
        azimuthDeg,
        altitudeDeg: 0,
      }).horizon.compassLabels.find(({ text }) => text === 'N').x;
    expect(getNorthX(359.9) - getNorthX(0.1)).toBeCloseTo(1.4, 1);
  });

  it('centres the bulge of the Milky Way on the core', () => {
    const scene = createScene(DARK_NIGHT);
    const { matrix } = projectToward(scene, scene.bodies.core).glows.find(
      ({ tint }) => tint === 'bulge',
    );
    expect(Math.hypot(matrix[4] - 200, matrix[5] - 300)).toBeLessThan(5);
  });

  it('names Antares to the right of the core in the northern hemisphere', () => {
    const scene = createScene(DARK_NIGHT);
    const { labels } = projectToward(scene, scene.bodies.core);
    expect(labels.find(({ text }) => text === 'Antares').x).toBeGreaterThan(
      300,
    );
  });

  it('draws no star and no Milky Way by day', () => {
    const frame = projectToward(createScene('2027-05-12T21:00Z'), {
      azimuthDeg: 0,
      altitudeDeg: 60,
    });
    expect(frame).toMatchObject({ starBatches: [], glows: [] });
  });

  it.each([
    ['right', BALANCED_ROCK, '2027-10-04T01:30Z', 0],
    ['left', LAKE_TEKAPO, '2027-04-11T06:45Z', 90],
  ])(
    'lights an evening crescent from the lower %s',
    (_, site, time, minAngleDeg) => {
      const scene = createScene(time, site);
      const { brightLimbAngleDeg } = projectToward(
        scene,
        scene.bodies.moon,
      ).moon;

      expect(brightLimbAngleDeg).toBeGreaterThan(minAngleDeg);
      expect(brightLimbAngleDeg).toBeLessThan(minAngleDeg + 90);
    },
  );

  it('gives finite coordinates for any place, time, attitude and zoom', () => {
    const generateInteger = (min, max) => fc.integer({ min, max });
    const inputs = fc.record({
      lat: generateInteger(-90, 90),
      instantMs: generateInteger(Date.UTC(2027, 0), Date.UTC(2028, 0)),
      azimuthDeg: generateInteger(0, 360),
      altitudeDeg: generateInteger(-90, 90),
      rollDeg: generateInteger(-180, 180),
      focalLengthPx: generateInteger(80, 12_000),
    });
    fc.assert(
      fc.property(
        inputs,
        ({ lat, instantMs, rollDeg, focalLengthPx, ...direction }) => {
          const scene = createScene(instantMs, { ...AMMERSEE, lat });
          const attitude = rollAttitude(
            createLevelAttitude(direction),
            rollDeg,
          );
          const frame = projectScene(
            scene,
            createRectilinearView(attitude, VIEWPORT, focalLengthPx),
            'map',
          );
          // JSON turns a number that is not finite into null.
          expect(JSON.stringify(frame)).not.toMatch(/NaN|Infinity|null/);
        },
      ),
    );
  });
});

describe('createPreviewView', () => {
  it('keeps a core near the zenith in view', () => {
    const scene = createScene('2027-07-03T11:40Z', LAKE_TEKAPO);
    const view = createPreviewView(scene.bodies.core, {
      width: 358,
      height: 186,
    });

    const { y, radius } = findMarker(
      projectScene(scene, view, 'preview'),
      'core',
    );

    expect(y).toBeGreaterThan(radius);
  });
});

describe('createCameraView', () => {
  const attitude = createLevelAttitude({ azimuthDeg: 0, altitudeDeg: 0 });

  it.each([
    ['portrait', 390, 800, 400],
    ['landscape', 800, 390, 400],
    ['square', 300, 300, 200],
  ])(
    'fills a %s viewport with a 4:3 image of 90°',
    (_, width, height, expected) => {
      expect(
        createCameraView(attitude, { width, height }, 90).focalLengthPx,
      ).toBeCloseTo(expected);
    },
  );
});

describe('projectDial', () => {
  // The sun is at azimuth 84.1° and the moon is below the horizon.
  const scene = createScene('2027-06-21T06:17Z', AMMERSEE);

  it('draws east on the right when north is up', () => {
    expect(findMarker(projectDial(scene, 300, 0), 'sun').x).toBeGreaterThan(
      200,
    );
  });

  it('draws a body straight ahead above the centre', () => {
    const { x, y } = findMarker(projectDial(scene, 300, 84.1), 'sun');
    expect(x).toBeCloseTo(150, 1);
    expect(y).toBeLessThan(150);
  });

  it('draws a body below the horizon on the rim', () => {
    const frame = projectDial(scene, 300, 0);
    const { x, y } = findMarker(frame, 'moon');
    expect(Math.hypot(x - 150, y - 150)).toBeCloseTo(frame.horizonRadius);
  });
});
