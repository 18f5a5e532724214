import type { NamedSite } from '@/types/location';
import type { Shot } from '@/types/shot';

import {
  AMMERSEE,
  BALANCED_ROCK,
  LAKE_TEKAPO,
  LONG_NAME_PLACE,
} from './sample-places';

const createShot = (
  title: string,
  isoTime: string,
  { name, lat, lon, timezone }: NamedSite,
  notes = '',
): Shot => ({
  id: String(Date.parse(isoTime)),
  title,
  notes,
  instantMs: Date.parse(isoTime),
  site: { name, lat, lon, timezone },
});

export const MOONRISE_SHOT: Shot = {
  ...createShot(
    'Moonrise over the Windows',
    '2027-05-20T02:35Z',
    BALANCED_ROCK,
    '400 mm, tripod low.\nPark at the second lay-by and walk north.',
  ),
  body: 'moon',
};

export const CORE_SHOT = createShot(
  'Core above the church',
  '2027-07-03T08:00Z',
  LAKE_TEKAPO,
);

export const PAST_SHOT = createShot(
  'Jetty at dusk',
  '2027-04-18T18:38Z',
  AMMERSEE,
);

/** Its title has the maximum length. */
export const LONG_TITLE_SHOT = createShot(
  'Winter sun through the arch from the upper viewpoint, with snow on the mountains',
  '2027-12-21T16:30Z',
  LONG_NAME_PLACE,
);

export const SAMPLE_SHOTS = [
  CORE_SHOT,
  PAST_SHOT,
  LONG_TITLE_SHOT,
  MOONRISE_SHOT,
];
