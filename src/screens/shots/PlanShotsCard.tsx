import type { ActiveLocation } from '@/types/location';

export const PlanShotsCard = (_props: { location: ActiveLocation }) => null;
