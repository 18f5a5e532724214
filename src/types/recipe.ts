import type { IconName } from '@/components/Icon';
import type { GlossaryTermId } from '@/content/glossary';

export const RECIPE_CATEGORIES = [
  'milkyWay',
  'moon',
  'starTrails',
  'nightScene',
] as const;

export type RecipeCategory = (typeof RECIPE_CATEGORIES)[number];

export interface Recipe {
  id: string;
  category: RecipeCategory;
  title: string;
  icon: IconName;
  iso: number;
  aperture: number;
  /** Of one frame, where the recipe stacks several. */
  shutterS: number;
  /** On full frame, unless `notes` names another sensor. */
  focalLengthMm: number;
  whiteBalanceK: number;
  focus: string;
  /** One piece of advice per line. */
  notes: string;
  termIds: readonly GlossaryTermId[];
}
