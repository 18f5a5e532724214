import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { FONT_FAMILIES } from './font-families';

export const FONT_ASSETS = {
  [FONT_FAMILIES.light]: Inter_300Light,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};
