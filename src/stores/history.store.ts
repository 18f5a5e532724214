import * as z from 'zod/mini';

import { limitEntries } from '@/calculators/history';
import type { HistoryEntry } from '@/types/calculator';

import { calculatorInputsSchema } from './persistence/calculator-inputs-schema';
import { createPersistedStore } from './persistence/create-persisted-store';

const entrySchema = z.object({
  id: z.string(),
  inputs: calculatorInputsSchema,
  result: z.string(),
  createdAt: z.iso.datetime(),
});

/** `entries` holds the history of all calculators, newest first. */
export const historyStore = createPersistedStore<{ entries: HistoryEntry[] }>(
  'history',
  {
    version: 1,
    schemas: { entries: z.array(entrySchema) },
    initialData: { entries: [] },
  },
);

export const insertHistoryEntries = (newEntries: HistoryEntry[]) =>
  historyStore.mutateData(({ entries }) => ({
    entries: limitEntries([...newEntries, ...entries]),
  }));

export const removeHistoryEntries = (entryIds: string[]) =>
  historyStore.mutateData(({ entries }) => ({
    entries: entries.filter(({ id }) => !entryIds.includes(id)),
  }));
