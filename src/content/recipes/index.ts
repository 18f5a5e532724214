import type { Recipe } from '@/types/recipe';

import { MILKY_WAY_RECIPES } from './milky-way';
import { MOON_RECIPES } from './moon';
import { NIGHT_SCENE_RECIPES } from './night-scenes';
import { STAR_TRAIL_RECIPES } from './star-trails';

export const RECIPES: readonly Recipe[] = [
  ...MILKY_WAY_RECIPES,
  ...MOON_RECIPES,
  ...STAR_TRAIL_RECIPES,
  ...NIGHT_SCENE_RECIPES,
];
