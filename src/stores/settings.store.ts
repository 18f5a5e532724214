import * as z from 'zod/mini';

import {
  type ClockFormat,
  DEFAULT_SETTINGS,
  type Settings,
  type Units,
} from '@/types/settings';

import { createPersistedStore } from './persistence/create-persisted-store';

export const settingsStore = createPersistedStore<Settings>('settings', {
  version: 1,
  schemas: {
    units: z.nullable(z.enum(['metric', 'imperial'])),
    clock: z.nullable(z.enum(['12', '24'])),
    cocMode: z.enum(['auto', 'manual']),
    cocMm: z.number().check(z.positive()),
    isRedMode: z.boolean(),
    adsRemoved: z.boolean(),
  },
  initialData: DEFAULT_SETTINGS,
});

export const setUnits = (units: Units) =>
  settingsStore.mutateData(() => ({ units }));

export const setClockFormat = (clock: ClockFormat) =>
  settingsStore.mutateData(() => ({ clock }));

export const setCocMode = (cocMode: Settings['cocMode']) =>
  settingsStore.mutateData(() => ({ cocMode }));

export const setCocMm = (cocMm: number) =>
  settingsStore.mutateData(() => ({ cocMm }));

export const setRedMode = (isRedMode: boolean) =>
  settingsStore.mutateData(() => ({ isRedMode }));

export const markAdsRemoved = () =>
  settingsStore.mutateData(() => ({ adsRemoved: true }));
