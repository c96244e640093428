import { useMemo } from 'react';
import { fitsAnyOf, type Recipe, type Unit } from '@ovens/domain';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

function byTitle(recipes: readonly Recipe[], language: string): Recipe[] {
  const { compare } = new Intl.Collator(language);
  return [...recipes].sort((a, b) => compare(a.title, b.title));
}

/** All of them, by title. */
export function useRecipes(): Recipe[] {
  const { language } = useWords();
  const all = useRecords((view) => view.list('recipe'));
  return useMemo(() => byTitle(all, language), [all, language]);
}

/** An oven's, by title. Sifting them inside `useRecords` would be done again for each answer. */
export function useRecipesOf({ id, model }: Unit): Recipe[] {
  const { language } = useWords();
  const all = useRecords((view) => view.list('recipe'));
  return useMemo(() => byTitle(all.filter(fitsAnyOf([{ id, model }])), language), [all, id, language, model]);
}
