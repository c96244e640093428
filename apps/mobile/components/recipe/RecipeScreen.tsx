import { isAdmin } from '@ovens/domain';
import { router } from 'expo-router';
import { IconButton } from '@/components/common';
import { MissingScreen, Screen, useRecordId } from '@/components/navigation';
import { Setbacks, WaitingTag } from '@/components/sync';
import { useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { RecipeCard } from './RecipeCard';

export const useRecipe = (id: string) => useRecords((view) => view.list('recipe').find((recipe) => recipe.id === id));

export function RecipeScreen() {
  const { t } = useWords();
  const admin = isAdmin(useProfile());
  const id = useRecordId();
  const recipe = useRecipe(id);
  if (!recipe) return <MissingScreen title={t('recipes.one')} />;
  const edit = () => router.push(`/recipe/${id}/edit`);
  return (
    <Screen
      narrow
      title={t('recipes.one')}
      actions={admin && <IconButton icon="pencil-outline" label={t('recipes.edit')} onPress={edit} />}
    >
      <Setbacks lane={id} />
      <WaitingTag lane={id} />
      <RecipeCard recipe={recipe} />
    </Screen>
  );
}
