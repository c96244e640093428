import type { Recipe } from '@ovens/domain';
import { dotted } from '@/components/common';
import { useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export function useRecipeWords({ unitId, model, tempC, minutes }: Recipe) {
  const { t, decimal } = useWords();
  const unit = useUnit(unitId ?? '');
  return {
    ovens: unitId
      ? dotted(unit?.serial ?? t('recipes.oneUnit'), unit?.model ?? model)
      : (model ?? t('recipes.everyModel')),
    temperature: `${decimal(tempC)} °C`,
    time: `${decimal(minutes)} min`
  };
}
