import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { CategoryFilter } from '@/components/recipes/CategoryFilter';
import { RecipeList } from '@/components/recipes/RecipeList';
import { SplitView } from '@/components/SplitView';
import { RECIPES } from '@/content/recipes';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Recipe, RecipeCategory } from '@/types/recipe';

import { RecipeDetail } from './RecipeDetail';

export const RecipesScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const [category, setCategory] = useState<RecipeCategory | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const recipes = RECIPES.filter(
    (recipe) => category === null || recipe.category === category,
  );
  const selectedRecipe =
    recipes.find(({ id }) => id === selectedId) ?? recipes[0];

  const selectRecipe = ({ id }: Recipe) => {
    setSelectedId(id);
    if (!isWide) router.navigate(`/more/recipes/${id}`);
  };

  const list = (
    <>
      <PageHeader title={t('recipes.title')} onBack={navigateBack} />
      <CategoryFilter value={category} onChange={setCategory} />
      {/* `key` returns the scroll offset to 0 for each new category. */}
      <RecipeList
        key={category}
        recipes={recipes}
        selectedRecipe={isWide ? selectedRecipe : undefined}
        onSelect={selectRecipe}
      />
    </>
  );

  return (
    <Page>
      {isWide && selectedRecipe ? (
        <SplitView
          list={list}
          detail={
            <RecipeDetail key={selectedRecipe.id} recipe={selectedRecipe} />
          }
        />
      ) : (
        list
      )}
    </Page>
  );
};
