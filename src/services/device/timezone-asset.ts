import { Asset } from 'expo-asset';

// geo-tz does not export its data directory.
export const getTimezoneAsset = (): Asset =>
  Asset.fromModule(
    require('../../../node_modules/geo-tz/data/timezones-1970.geojson.geo.dat'),
  );
