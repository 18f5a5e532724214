import { mixColors } from '@/helpers/color';

import type { Palette } from './palette';

export const getMapColors = (palette: Palette) => ({
  land: palette.panel,
  park: mixColors(palette.panel, palette.button, 0.25),
  water: palette.astronomical,
  road: palette.selected,
  highway: mixColors(palette.selected, palette.muted, 0.3),
  label: palette.muted,
  labelOutline: palette.page,
});
