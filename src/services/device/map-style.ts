import type { MapStyleElement } from 'react-native-maps';

import { getMapColors } from '@/theme/map-colors';
import type { Palette } from '@/theme/palette';

const createColorRule = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] });

/** Returns a Google Maps JSON style. Later rules override earlier ones. */
export const createMapStyle = (palette: Palette): MapStyleElement[] => {
  const colors = getMapColors(palette);
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.labelOutline),
    createColorRule('administrative', 'geometry.stroke', colors.highway),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry', colors.road),
    createColorRule('road.highway', 'geometry.fill', colors.highway),
    createColorRule('water', 'geometry', colors.water),
    // Icons keep their own bright colours.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
};
