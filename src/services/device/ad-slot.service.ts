import type { AdSlot } from '../ad-slot';

export const createAdSlot = (): AdSlot => ({});
