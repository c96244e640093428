import {
  awaitsReinspection,
  customerIdOf,
  digestOfValues,
  isAction,
  isFirstReport,
  stepsOffered,
  taskIdOf,
  type Action,
  type Step,
  type Values
} from '@ovens/domain';
import { router } from 'expo-router';
import { useBlockers } from '@/components/checklist';
import { Button, Callout, Sheet, useSheet } from '@/components/common';
import { Footer, useAnchors } from '@/components/navigation';
import { useDispatchWaits } from '@/components/sync';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { ReasonSheet } from './ReasonSheet';
import { asksReason, blockersOf, gateOf, isReviewed, STEP_VIEWS, type AskingAction } from './steps';
import { useReturnToQueue } from './useReturnToQueue';
import { actionIntent, type TaskProps } from './edits';
import { valuesOf, VerdictSheet, type Review } from './VerdictSheet';

function StepButton({
  unitId,
  stage,
  step,
  last,
  onPress
}: TaskProps & { step: Step; last: boolean; onPress(): unknown }) {
  const { t } = useWords();
  const profile = useProfile();
  const { tone, undoes, named } = STEP_VIEWS[step];
  const blocked = useRecords((view, engine) => {
    const file = view.file(unitId);
    const task = file?.tasks[stage];
    if (!file || !task || !isReviewed(step)) return false;
    // Typing does not count here. The tap saves it first, and the button would flicker at every reading.
    const refused = engine.unsettledOn(task).some(({ code }) => code === 'own_input_refused');
    return refused || gateOf(step, file, task, engine).length > 0;
  });
  // Once a delivery has its report, another is the exception, unless the factory has asked for one after a repair.
  const further = useRecords((view) => {
    const file = view.file(unitId);
    const task = file?.tasks[stage];
    return step === 'inspect' && task && !isFirstReport(task) && !file.unit.damageCases.some(awaitsReinspection);
  });
  return (
    <Button
      grow
      mode={last && !undoes && !blocked && !further ? 'filled' : 'outlined'}
      tone={blocked ? 'neutral' : tone}
      icon={blocked ? 'lock-outline' : undefined}
      label={t(further ? 'inspection.further' : `actions.${step}`)}
      caption={named && profile.name}
      onPress={onPress}
    />
  );
}

/** Shown after a dispatch that the server has not confirmed, until it does or the person says that they have read it. */
function NotClearedSheet({ unitId, serial, onClose }: { unitId: string; serial: string; onClose(): void }) {
  const { t } = useWords();
  const waits = useDispatchWaits(unitId);
  return (
    <Sheet title={serial} onClose={onClose}>
      {waits ? (
        <Callout tone="bad" icon="truck-alert-outline" title={t('sync.notCleared')} body={t('verdict.keepAtDock')} />
      ) : (
        <Callout tone="info" title={t('verdict.answered')} />
      )}
      <Button mode="filled" label={t('verdict.understood')} onPress={onClose} />
    </Sheet>
  );
}

export function TaskActions(props: TaskProps) {
  const { unitId, stage } = props;
  const { t } = useWords();
  const profile = useProfile();
  const engine = useEngine();
  const save = useSave();
  const anchors = useAnchors();
  const returnToQueue = useReturnToQueue(stage);
  const { guard, sheet } = useBlockers();
  const why = useSheet<Review<AskingAction>>();
  const verdict = useSheet<Review>();
  const notCleared = useSheet<string>();
  const steps = useRecords((view) => {
    const file = view.file(unitId);
    return file ? stepsOffered(profile, file, stage) : [];
  });

  const act = async (review: Review<Step>, action: Action) => {
    const { serial } = review.file.unit;
    const intent = actionIntent(review.task, action, valuesOf(review, profile.id));
    const isDispatch = action.type === 'dispatch';
    const { stays } = STEP_VIEWS[action.type];
    const saved = t('task.saved', { serial, action: t(`actions.${action.type}`) });
    // There is more to do after a step that stays, so the person is not kept waiting for the server.
    if (stays) return void (await engine.submit(intent));
    const result = await save(intent, isDispatch ? undefined : saved);
    if (result === 'not applied') anchors.reveal('top');
    else if (isDispatch && result === 'waiting') notCleared.show(serial);
    else returnToQueue();
  };

  const begin = (step: Step, earlier?: Values) =>
    guard(t(`actions.${step}`), () => {
      const file = engine.view.file(unitId);
      const task = file?.tasks[stage];
      if (!file || !task) return;
      const blockers = blockersOf(step, file, task, engine);
      if (blockers.length) return blockers;
      if (asksReason(step)) return why.show({ step, file, task });
      if (isReviewed(step)) return verdict.show({ step, file, task, earlier });
      if (isAction(step)) return act({ step, file, task }, { type: step });
      router.push(step === 'inspect' ? `/inspection/${unitId}` : `/task/${taskIdOf(unitId, 'commissioning')}`);
    });

  const confirm = async (review: Review) => {
    const { step, file, task } = review;
    const seen = digestOfValues(valuesOf(review, profile.id));
    if (isAction(step)) await guard(t(`actions.${step}`), () => act(review, { type: step }));
    else router.push(`/handover/${task.id}?customer=${customerIdOf(file.unit)}&seen=${seen}`);
    verdict.close();
  };
  const reviewAgain = (review: Review) => {
    verdict.close();
    return begin(review.step, valuesOf(review, profile.id));
  };

  const [asked, reviewed] = [why.shown, verdict.shown];
  return (
    <>
      {steps.length > 0 && (
        <Footer>
          {steps.map((step, index) => (
            <StepButton
              key={step}
              {...props}
              step={step}
              last={index === steps.length - 1}
              onPress={() => begin(step)}
            />
          ))}
        </Footer>
      )}
      {asked && (
        <ReasonSheet
          tasks={[asked.task]}
          type={asked.step}
          onAct={(action) => act(asked, action)}
          onClose={why.close}
        />
      )}
      {reviewed && (
        <VerdictSheet
          reviews={[reviewed]}
          onConfirm={() => confirm(reviewed)}
          onReviewAgain={() => reviewAgain(reviewed)}
          onClose={verdict.close}
        />
      )}
      {notCleared.shown && (
        <NotClearedSheet
          unitId={unitId}
          serial={notCleared.shown}
          onClose={() => {
            notCleared.close();
            returnToQueue();
          }}
        />
      )}
      {sheet}
    </>
  );
}
