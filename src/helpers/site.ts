import type { Site } from '@/types/location';

export const isSameSite = (first: Site, second: Site): boolean =>
  first.lat === second.lat &&
  first.lon === second.lon &&
  first.timezone === second.timezone;
