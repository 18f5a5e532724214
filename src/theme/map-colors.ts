import { mixColors } from '@/helpers/color';

import type { Palette } from './palette';

export const getMapColors = (palette: Palette) => ({
  land: palette.panel,
  park: mixColors(palette.panel, palette.button, 0.25),
  water: mixColors(palette.astronomical, palette.nautical, 0.5),
  road: mixColors(palette.selected, palette.muted, 0.12),
  highway: mixColors(palette.selected, palette.muted, 0.3),
  label: palette.muted,
  labelOutline: palette.page,
});
