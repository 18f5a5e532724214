import type { NamedSite, Place } from '@/types/location';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export const createPlace = (site: NamedSite & Partial<Place>): Place => ({
  id: site.name.toLowerCase().replaceAll(' ', '-'),
  elevationM: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...site,
});

export const BALANCED_ROCK = createPlace({
  name: 'Balanced Rock',
  lat: 38.73,
  lon: -109.59,
  elevationM: 1540,
  timezone: 'America/Denver',
});

export const AMMERSEE = createPlace({
  name: 'Ammersee',
  lat: 48,
  lon: 11,
  timezone: 'Europe/Berlin',
});

export const LAKE_TEKAPO = createPlace({
  name: 'Lake Tekapo',
  lat: -44,
  lon: 170.48,
  elevationM: 710,
  timezone: 'Pacific/Auckland',
});

export const THINGVELLIR = createPlace({
  name: 'Thingvellir',
  lat: 64.26,
  lon: -21.13,
  timezone: 'Atlantic/Reykjavik',
});

export const SVALBARD = createPlace({
  name: 'Svalbard',
  lat: 78,
  lon: 16,
  timezone: 'Arctic/Longyearbyen',
});

/** Its name has the maximum length. */
export const LONG_NAME_PLACE = createPlace({
  ...BALANCED_ROCK,
  id: 'long-name',
  name: 'Upper Delicate Arch viewpoint, second bend past the car park',
});

export const SAMPLE_PLACES = [
  BALANCED_ROCK,
  AMMERSEE,
  LAKE_TEKAPO,
  THINGVELLIR,
  SVALBARD,
];
