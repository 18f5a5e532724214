import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { joinFacts } from '@/helpers/format';
import { formatAperture, formatShutter } from '@/helpers/format/exposure';
import { type Recipe, RECIPE_CATEGORIES } from '@/types/recipe';

import { ListRow } from '../ListRow';
import { CategoryBanner } from './CategoryBanner';

interface RecipeListProps {
  recipes: readonly Recipe[];
  selectedRecipe?: Recipe;
  onSelect: (recipe: Recipe) => void;
}

export const RecipeList = ({
  recipes,
  selectedRecipe,
  onSelect,
}: RecipeListProps) => {
  const { t } = useTranslation();
  const sections = RECIPE_CATEGORIES.map((category) => ({
    category,
    data: recipes.filter((recipe) => recipe.category === category),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View className="px-4 pb-2 pt-1">
          <CategoryBanner
            category={section.category}
            recipeCount={section.data.length}
          />
        </View>
      )}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <ListRow
            icon={item.icon}
            title={item.title}
            subtitle={joinFacts(
              t('calculators.iso', { iso: item.iso }),
              formatAperture(item.aperture),
              formatShutter(item.shutterS),
            )}
            isSelected={item === selectedRecipe}
            onPress={() => onSelect(item)}
          />
        </View>
      )}
      renderSectionFooter={() => <View className="h-3" />}
    />
  );
};
