export { RecipesScreen as default } from '@/screens/recipes/RecipesScreen';
