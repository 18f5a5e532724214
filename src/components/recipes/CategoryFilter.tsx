import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RECIPE_CATEGORIES, type RecipeCategory } from '@/types/recipe';

import { Chip } from '../Chip';

interface CategoryFilterProps {
  /** Null selects every category. */
  value: RecipeCategory | null;
  onChange: (category: RecipeCategory | null) => void;
}

export const CategoryFilter = ({ value, onChange }: CategoryFilterProps) => {
  const { t } = useTranslation();
  return (
    <View className="pb-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4"
      >
        <Chip
          label={t('recipes.all')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {RECIPE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`recipes.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
