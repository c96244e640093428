import { attachmentsOf, tasksIn, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { Callout, DangerButton } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

const PARTS = ['answers', 'photos', 'releasedHolds', 'entries', 'recipes'] as const;

/** How much of each kind would go with the unit. */
const useParts = ({ id, releasedHolds }: Unit) =>
  useRecords((view): Record<(typeof PARTS)[number], number> => {
    const tasks = tasksIn(view.file(id) ?? { tasks: {} });
    return {
      answers: tasks.flatMap(({ items }) => items).filter(({ value }) => value !== null).length,
      photos: tasks.flatMap(attachmentsOf).length,
      releasedHolds: releasedHolds.length,
      entries: view.list('maintenance').filter(({ unitId }) => unitId === id).length,
      recipes: view.list('recipe').filter(({ unitId }) => unitId === id).length
    };
  });

/** The button, which first says what will go, or else the reason why the unit has to stay. */
export function DeleteUnit({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const save = useSave();
  const counts = useParts(unit);
  const { id, serial } = unit;
  if (unit.tested || unit.holds.length) {
    const why = t(unit.tested ? 'deletion.tested' : 'deletion.held');
    return <Callout tone="neutral" icon="delete-off-outline" title={t('deletion.refused')} body={why} />;
  }

  const going = PARTS.filter((part) => counts[part] > 0).map((part) => t(`deletion.${part}`, { count: counts[part] }));
  const lines = [t('deletion.history'), ...going].map((line) => `• ${line}`);
  const remove = async () => {
    await save({ type: 'deleteUnit', id, unitId: id, body: {} }, t('deletion.done', { serial }));
    router.dismissTo('/units');
  };
  return (
    <DangerButton
      label={t('units.delete')}
      title={t('units.deleteTitle', { serial })}
      body={[t('deletion.intro'), ...lines, t('common.cannotUndo')].join('\n')}
      onConfirm={remove}
    />
  );
}
