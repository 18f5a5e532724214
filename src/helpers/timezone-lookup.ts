import type { Observer } from '@/astronomy';

/** Reads geo-tz's boundary file. `endOffset` is inclusive. */
export type ReadBytes = (
  startOffset: number,
  endOffset: number,
) => Promise<ArrayBuffer>;

export type TimezoneLookup = (observer: Observer) => Promise<string>;

/** The package's own typings are sources that fail `noUncheckedIndexedAccess`. */
interface BrowserGeoTz {
  init: (
    readBytes: ReadBytes,
    loadIndex: () => Promise<unknown>,
  ) => { find: (lat: number, lon: number) => Promise<string[]> };
}

// geo-tz does not export its data directory.
const loadIndex = async (): Promise<unknown> =>
  require('../../node_modules/geo-tz/data/timezones-1970.geojson.index.json');

/** The library and its 0.9 MB index load at the first lookup, not at start-up. */
export const createTimezoneLookup =
  (readBytes: ReadBytes): TimezoneLookup =>
  async ({ lat, lon }) => {
    const { init }: BrowserGeoTz = require('browser-geo-tz');
    // Both sources are required: the library's defaults use the network.
    const [timezone] = await init(readBytes, loadIndex).find(lat, lon);
    if (!timezone) throw new Error(`No time zone at lat=${lat}, lon=${lon}`);
    return timezone;
  };
