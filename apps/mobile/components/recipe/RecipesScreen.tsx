import { isAdmin, matches, recipeSearch, sameName, type Recipe } from '@ovens/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Empty } from '@/components/common';
import { SearchField } from '@/components/form';
import { ListDetail, ListScreen, RecordRow } from '@/components/navigation';
import { NoMatch } from '@/components/scan';
import { WaitingTag } from '@/components/sync';
import { SPACE } from '@/constants/theme';
import { useProfile, useUnits } from '@/hooks/useRecords';
import { useRemote } from '@/hooks/useRemote';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { unitService } from '@/service/resources';
import { Steps } from './RecipeCard';
import { RecipeScreen } from './RecipeScreen';
import { useRecipes } from './useRecipes';
import { useRecipeWords } from './useRecipeWords';

function RecipeRow({ recipe }: { recipe: Recipe }) {
  const { ovens, temperature, time } = useRecipeWords(recipe);
  return (
    <RecordRow id={recipe.id} href={`/recipe/${recipe.id}`} title={recipe.title} facts={[ovens, temperature, time]}>
      <WaitingTag lane={recipe.id} />
    </RecordRow>
  );
}

function RecipeList() {
  const { t } = useWords();
  const admin = isAdmin(useProfile());
  const all = useRecipes();
  const units = useUnits();
  const [query, setQuery] = useState('');
  const text = query.trim();
  const serial = useSettled(text);
  // Every recipe is on the phone, but an old oven that the query names may not be.
  const older = useRemote(['recipe-units', serial], () => unitService.withSerial(serial), serial !== '');
  const named = useMemo(
    () => (text ? [...units, ...(older.data?.items ?? [])].filter((unit) => matches(unit.serial, text)) : []),
    [older.data, text, units]
  );
  const recipes = useMemo(() => (text ? all.filter(recipeSearch(text, named)) : all), [all, named, text]);
  const namesModel = () => named.length > 0 || units.some(({ model }) => sameName(model, text));
  const onlyMatch = text && recipes.length === 1 ? recipes[0] : undefined;
  const empty =
    text && !recipes.length && !namesModel() ? (
      <NoMatch query={text} message={t('recipes.noMatch', { text })} phoneOnly={older.isError} />
    ) : (
      <Empty icon="book-open-outline" message={t(text ? 'recipes.none' : 'recipes.noneYet')} />
    );

  return (
    <ListScreen
      root
      dense
      title={t('tabs.recipes')}
      search={<SearchField label={t('recipes.search')} value={query} onChange={setQuery} />}
      action={admin && { icon: 'plus', label: t('recipes.new'), onPress: () => router.push('/recipe/new') }}
      items={recipes}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <RecipeRow recipe={item} />}
      empty={empty}
      end={
        onlyMatch?.steps.length ? (
          <Card style={styles.steps}>
            <Steps recipe={onlyMatch} />
          </Card>
        ) : null
      }
    />
  );
}

export const RecipesScreen = () => (
  <ListDetail detail={<RecipeScreen />}>
    <RecipeList />
  </ListDetail>
);

const styles = StyleSheet.create({ steps: { marginTop: SPACE.s } });
