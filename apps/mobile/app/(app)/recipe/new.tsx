export { NewRecipeScreen as default } from '@/components/recipe/RecipeFormScreen';
