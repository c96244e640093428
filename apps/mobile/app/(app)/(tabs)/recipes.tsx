export { RecipesScreen as default } from '@/components/recipe/RecipesScreen';
