import type { Body } from '@/astronomy';

import type { IconName } from '../Icon';

export const BODY_ICONS: Record<Body, IconName> = {
  sun: 'white-balance-sunny',
  moon: 'moon-waning-crescent',
  core: 'creation',
};
