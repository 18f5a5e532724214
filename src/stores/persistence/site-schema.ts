import * as z from 'zod/mini';

import { isKnownTimezone } from '@/helpers/timezone';
import { MAX_PLACE_NAME_LENGTH } from '@/types/location';

export const siteSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  timezone: z.string().check(z.refine(isKnownTimezone)),
});

export const namedSiteSchema = z.extend(siteSchema, {
  name: z.string().check(z.minLength(1), z.maxLength(MAX_PLACE_NAME_LENGTH)),
});
