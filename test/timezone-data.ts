import { readFileSync } from 'node:fs';
import path from 'node:path';

const BOUNDARY_FILE_PATH = path.join(
  __dirname,
  '../node_modules/geo-tz/data/timezones-1970.geojson.geo.dat',
);

let boundaryFile;

export const readTimezoneBytes = async (startOffset, endOffset) => {
  boundaryFile ??= readFileSync(BOUNDARY_FILE_PATH);
  return Uint8Array.from(boundaryFile.subarray(startOffset, endOffset + 1))
    .buffer;
};
