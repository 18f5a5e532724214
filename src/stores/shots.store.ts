import * as z from 'zod/mini';

import { MAX_DATE, MIN_DATE, toUtcMidnightMs } from '@/helpers/date';
import { DAY_MS } from '@/helpers/duration';
import {
  MAX_SHOT_NOTES_LENGTH,
  MAX_SHOT_TITLE_LENGTH,
  type Shot,
} from '@/types/shot';

import { createPersistedStore } from './persistence/create-persisted-store';
import { namedSiteSchema } from './persistence/site-schema';

const shotSchema = z.object({
  id: z.string(),
  title: z.string().check(z.minLength(1), z.maxLength(MAX_SHOT_TITLE_LENGTH)),
  notes: z.string().check(z.maxLength(MAX_SHOT_NOTES_LENGTH)),
  // The supported dates in every time zone.
  instantMs: z
    .int()
    .check(
      z.gte(toUtcMidnightMs(MIN_DATE) - DAY_MS),
      z.lte(toUtcMidnightMs(MAX_DATE) + 2 * DAY_MS),
    ),
  site: namedSiteSchema,
  body: z.optional(z.enum(['sun', 'moon', 'core'])),
});

export const shotsStore = createPersistedStore<{ shots: Shot[] }>('shots', {
  version: 1,
  schemas: { shots: z.array(shotSchema) },
  initialData: { shots: [] },
});

export const upsertShot = (shot: Shot) =>
  shotsStore.mutateData(({ shots }) => ({
    shots: [...shots.filter(({ id }) => id !== shot.id), shot],
  }));

export const removeShot = (shotId: string) =>
  shotsStore.mutateData(({ shots }) => ({
    shots: shots.filter(({ id }) => id !== shotId),
  }));
