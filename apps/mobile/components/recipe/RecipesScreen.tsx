import { isAdmin, matches, recipeMatches } from '@ovens/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button, Empty } from '@/components/common';
import { SearchField } from '@/components/form';
import { Footer, ListScreen } from '@/components/navigation';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { unitService } from '@/service/resources';
import { RecipeCard } from './RecipeCard';

export function RecipesScreen() {
  const { t, language } = useWords();
  const admin = isAdmin(useProfile());
  const all = useRecords((view) => view.list('recipe'));
  const units = useUnits();
  const [query, setQuery] = useState('');
  const serial = useSettled(query.trim());
  // Every recipe is on the phone, but an old oven that the query names may not be.
  const { data: older } = useQuery({
    queryKey: ['recipe-units', serial],
    queryFn: () => unitService.search(serial),
    enabled: serial !== ''
  });
  const recipes = useMemo(() => {
    const named = query ? [...units, ...(older?.items ?? [])].filter((unit) => matches(unit.serial, query)) : [];
    return all
      .filter((recipe) => recipeMatches(recipe, query, named))
      .sort((a, b) => a.title.localeCompare(b.title, language));
  }, [all, language, older, query, units]);

  return (
    <ListScreen
      root
      title={t('tabs.recipes')}
      pinned={<SearchField label={t('recipes.search')} value={query} onChange={setQuery} />}
      items={recipes}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <RecipeCard recipe={item} />}
      empty={<Empty icon="book-open-outline" message={t('recipes.none')} />}
      footer={
        admin && (
          <Footer inTab>
            <Button
              grow
              mode="filled"
              icon="plus"
              label={t('recipes.new')}
              onPress={() => router.push('/recipe/new')}
            />
          </Footer>
        )
      }
    />
  );
}
