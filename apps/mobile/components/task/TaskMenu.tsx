import { canBeAssigned, canWork, isAdmin, isWorkable, taskIdOf, type Stage, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { Entry, IconButton, Sheet, useSheet } from '@/components/common';
import { Choices } from '@/components/form';
import { HoldSheet } from '@/components/unit';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useEngine, useProfile, useRecords, useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

export function useAssign(unitId: string, stage: Stage) {
  const engine = useEngine();
  return (assigneeId: string | null) =>
    engine.submit({ type: 'assign', id: taskIdOf(unitId, stage), unitId, body: { assigneeId } });
}

function Assignee({ unit, stage }: { unit: Unit; stage: Stage }) {
  const { t } = useWords();
  const profile = useProfile();
  const toastOnFailure = useToastOnFailure();
  const assign = useAssign(unit.id, stage);
  const colleagues = useRecords((view) => view.list('colleague'));
  const { assigneeId = null } = unit.stages[stage] ?? {};
  const offered = isAdmin(profile)
    ? colleagues.filter(({ role }) => canWork({ role, dealerId: null }, stage))
    : colleagues.filter(({ id }) => id === profile.id || id === assigneeId);
  const options = [
    { value: null, label: t('task.unassigned') },
    ...offered.map(({ id, name }) => ({ value: id, label: name }))
  ];
  return (
    <Choices<string | null>
      label={t('task.assignee')}
      options={options}
      value={assigneeId}
      onChange={(id) => void toastOnFailure(() => assign(id))}
    />
  );
}

/** What staff can do from any task, beside its own actions. */
export function TaskMenu({ unit, stage, switchesUser }: { unit: Unit; stage: Stage; switchesUser?: boolean }) {
  const { t } = useWords();
  const sheet = useSheet<'menu' | 'hold'>();
  const takesPhotos = useTaskPart(unit.id, stage, (task) => isWorkable(task, true));
  const go = (to: `/${string}`) => () => {
    sheet.close();
    router.push(to);
  };
  return (
    <>
      {switchesUser && (
        <IconButton icon="account-switch-outline" label={t('auth.switch')} onPress={go('/switch-user')} />
      )}
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => sheet.show('menu')} />
      {sheet.shown === 'menu' && (
        <Sheet title={unit.serial} onClose={sheet.close}>
          <Entry icon="toaster-oven" title={t('units.detail')} onPress={go(`/unit/${unit.id}`)} />
          <Entry icon="hand-back-right-outline" title={t('holds.add')} onPress={() => sheet.show('hold')} />
          {canBeAssigned(unit, stage) && <Assignee unit={unit} stage={stage} />}
        </Sheet>
      )}
      {sheet.shown === 'hold' && (
        <HoldSheet unitId={unit.id} stage={takesPhotos ? stage : undefined} onClose={sheet.close} />
      )}
    </>
  );
}
