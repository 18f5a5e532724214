export { RecipeScreen as default } from '@/screens/recipes/RecipeScreen';
