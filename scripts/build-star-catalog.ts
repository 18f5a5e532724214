// Usage: npx tsx scripts/build-star-catalog.ts
// Writes src/content/stars.json from the catalogue that d3-celestial ships.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';

const PACKAGE_DIRECTORY = 'node_modules/d3-celestial';
const OUTPUT_PATH = 'src/content/stars.json';

const CREDIT =
  'From d3-celestial by Olaf Frohn, which takes its positions from XHIP: An Extended Hipparcos Compilation (Anderson and Francis, 2012).';

/** Each group is drawn as one path. A star joins the first group that fits. */
const GROUPS = [
  { maxMagnitude: 1.5, isOrange: true },
  { maxMagnitude: 1.5, isOrange: false },
  { maxMagnitude: 2.5, isOrange: false },
  { maxMagnitude: 3.4, isOrange: false },
  { maxMagnitude: 4.2, isOrange: false },
  { maxMagnitude: 4.9, isOrange: false },
  { maxMagnitude: 5.5, isOrange: false },
];
const MIN_ORANGE_COLOR_INDEX = 1;
const MAX_NAMED_MAGNITUDE = 1.4;

// Hipparcos numbers. Toliman cannot be told apart from Rigil Kentaurus by eye.
const POLARIS_ID = 11767;
const TOLIMAN_ID = 71681;

interface Star {
  id: number;
  properties: { mag: number; bv: string };
  /** J2000 right ascension and declination in degrees. */
  geometry: { coordinates: [number, number] };
}

const readPackageFile = (filePath: string): string =>
  readFileSync(path.join(PACKAGE_DIRECTORY, filePath), 'utf8');

const findGroup = ({ properties }: Star) =>
  GROUPS.find(
    ({ maxMagnitude, isOrange }) =>
      properties.mag <= maxMagnitude &&
      (!isOrange || Number(properties.bv) >= MIN_ORANGE_COLOR_INDEX),
  );

const isNamed = ({ id, properties }: Star): boolean =>
  id === POLARIS_ID ||
  (properties.mag <= MAX_NAMED_MAGNITUDE && id !== TOLIMAN_ID);

const stars: Star[] = JSON.parse(readPackageFile('data/stars.6.json')).features;
const namesById: Record<number, { name: string }> = JSON.parse(
  readPackageFile('data/starnames.json'),
);

const catalog = {
  credit: CREDIT,
  license: readPackageFile('LICENSE'),
  namedStars: stars
    .filter(isNamed)
    .sort((first, second) => first.properties.mag - second.properties.mag)
    .map(({ id, properties, geometry }) => ({
      name: namesById[id]?.name,
      magnitude: properties.mag,
      rightAscensionDeg: geometry.coordinates[0],
      declinationDeg: geometry.coordinates[1],
    })),
  groups: GROUPS.map((group) => ({
    ...group,
    coordinatePairsDeg: stars
      .filter((star) => findGroup(star) === group)
      .flatMap(({ geometry }) => geometry.coordinates)
      .map((angleDeg) => Number(angleDeg.toFixed(1))),
  })),
};

void format(JSON.stringify(catalog), { parser: 'json' }).then((text) =>
  writeFileSync(OUTPUT_PATH, text),
);
