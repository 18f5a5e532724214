import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RecipeCategory } from '@/types/recipe';

import { AppText } from '../AppText';
import { CategoryPicture } from './CategoryPicture';

interface CategoryBannerProps {
  category: RecipeCategory;
  recipeCount: number;
}

export const CategoryBanner = ({
  category,
  recipeCount,
}: CategoryBannerProps) => {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();

  return (
    <View className="overflow-hidden rounded-xl border border-outline bg-dark">
      <CategoryPicture category={category} height={isShort ? 64 : 108} />
      <View className="flex-row items-baseline gap-2 px-3.5 py-2">
        <AppText role="heading" variant="heading" className="flex-1">
          {t(`recipes.categories.${category}`)}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('recipes.count', { count: recipeCount })}
        </AppText>
      </View>
    </View>
  );
};
