import {
  canWork,
  handoverBlockers,
  isClosed,
  isDispatched,
  isWorkable,
  takesAction,
  taskIdOf,
  type Action,
  type ActionType,
  type Actor,
  type Stage,
  type UnitFile
} from '@ovens/domain';
import { router } from 'expo-router';
import { useBlockers } from '@/components/checklist';
import { Button, useSheet } from '@/components/common';
import { Footer } from '@/components/navigation';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { toast } from '@/store/toast';
import { ASKS_WHY, ReasonSheet, type AskingAction } from './ReasonSheet';
import { useTaskEdits, type TaskProps } from './useTaskEdits';

/** The rulebook's actions, and the steps that open another screen. */
type Step = ActionType | 'handover' | 'signOff' | 'commission' | 'inspect';

/** Each stage's buttons, in order. The last one on show is the main one, at the right thumb. */
const STEPS: Record<Stage, Step[]> = {
  production: ['fail', 'pass', 'retest'],
  crating: ['start', 'confirm'],
  accounting: ['reject', 'verify', 'reopen'],
  shipping: ['dispatch', 'inspect', 'deliver'],
  installation: ['stop', 'complete', 'resume', 'handover', 'commission'],
  commissioning: ['stop', 'signOff', 'resume']
};
const BAD_NEWS: Step[] = ['fail', 'reject', 'stop'];
/** After these there is more to do on the task, so its screen stays. After any other, the queue opens. */
const STAYS: ActionType[] = ['start', 'retest', 'resume', 'reopen', 'complete'];

function offers(step: Step, actor: Actor, { unit, tasks }: UnitFile, stage: Stage): boolean {
  const task = tasks[stage];
  if (!task || !isWorkable(task, true)) return false;
  if (step === 'inspect') return isDispatched(unit);
  if (!canWork(actor, stage)) return false;
  if (step === 'handover') return task.sealed !== null && !isClosed(task);
  if (step === 'signOff') return !isClosed(task);
  if (step === 'commission')
    return (
      tasks.commissioning?.reach === 'reached' &&
      task.status !== 'rejected' &&
      tasks.commissioning.status !== 'approved'
    );
  if (step === 'start' && task.status !== 'pending') return false;
  return takesAction(unit, task, step) && !(step === 'stop' && task.sealed);
}

export const returnToQueue = (stage: Stage) => router.dismissTo(`/queue/${stage}`);

export function TaskActions(props: TaskProps) {
  const { unitId, stage } = props;
  const { t } = useWords();
  const profile = useProfile();
  const { view } = useEngine();
  const { edit } = useTaskEdits(props);
  const { guard, sheet } = useBlockers();
  const why = useSheet<AskingAction>();
  const steps = useRecords(() => {
    const file = view.file(unitId);
    return file ? STEPS[stage].filter((step) => offers(step, profile, file, stage)) : [];
  });

  const act = async (action: Action) => {
    await edit({ action });
    if (STAYS.includes(action.type)) return;
    toast(t('task.saved', { serial: view.unit(unitId)?.serial, action: t(`actions.${action.type}`) }));
    returnToQueue(stage);
  };
  const take = (step: Step) => {
    if (step === 'inspect') return router.push(`/inspection/${unitId}`);
    if (step === 'commission') return router.replace(`/task/${taskIdOf(unitId, 'commissioning')}`);
    if (step !== 'handover' && step !== 'signOff') {
      const asking = ASKS_WHY.find((type) => type === step);
      return asking ? why.show(asking) : act({ type: step });
    }
    const file = view.file(unitId);
    const task = file?.tasks[stage];
    const blockers = file && task ? handoverBlockers(file, task, { actor: profile, provisional: true }) : [];
    return blockers.length ? blockers : router.push(`/handover/${taskIdOf(unitId, stage)}`);
  };

  return (
    <>
      {steps.length > 0 && (
        <Footer>
          {steps.map((step, index) => (
            <Button
              key={step}
              grow
              mode={index === steps.length - 1 && step !== 'reopen' ? 'filled' : 'outlined'}
              tone={BAD_NEWS.includes(step) ? 'bad' : step === 'pass' ? 'good' : 'info'}
              label={t(`actions.${step}`)}
              caption={step === 'pass' ? profile.name : undefined}
              onPress={() => guard(t(`actions.${step}`), () => take(step), BAD_NEWS.includes(step))}
            />
          ))}
        </Footer>
      )}
      {sheet}
      {why.shown && <ReasonSheet {...props} type={why.shown} onAct={act} onClose={why.close} />}
    </>
  );
}
