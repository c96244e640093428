export { RecipeFormScreen as default } from '@/components/recipe/RecipeFormScreen';
