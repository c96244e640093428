export { EditRecipeScreen as default } from '@/components/recipe/RecipeFormScreen';
