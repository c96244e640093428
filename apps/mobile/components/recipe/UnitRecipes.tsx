import { type Recipe, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { Card, dotted, Entry, Muted, Section } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { useRecipesOf } from './useRecipes';
import { useRecipeWords } from './useRecipeWords';

function RecipeEntry({ recipe }: { recipe: Recipe }) {
  const { temperature, time } = useRecipeWords(recipe);
  const open = () => router.push(`/recipe/${recipe.id}`);
  return <Entry title={recipe.title} detail={dotted(temperature, time)} onPress={open} />;
}

export function UnitRecipes({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const recipes = useRecipesOf(unit);
  return (
    <Section title={t('tabs.recipes')}>
      {recipes.map((recipe) => (
        <RecipeEntry key={recipe.id} recipe={recipe} />
      ))}
      {!recipes.length && (
        <Card>
          <Muted>{t('recipes.none')}</Muted>
        </Card>
      )}
    </Section>
  );
}
