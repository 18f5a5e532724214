import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/actions/navigation';
import { Page } from '@/components/Page';
import { RECIPES } from '@/content/recipes';

import { NotFoundScreen } from '../root/NotFoundScreen';
import { RecipeDetail } from './RecipeDetail';

export const RecipeScreen = () => {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const recipe = RECIPES.find(({ id }) => id === recipeId);

  if (!recipe) return <NotFoundScreen />;
  return (
    <Page>
      <RecipeDetail recipe={recipe} onBack={navigateBack} />
    </Page>
  );
};
