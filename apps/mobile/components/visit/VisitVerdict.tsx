import {
  customerIdOf,
  digestOfValues,
  Refusal,
  sitesAmong,
  STAGE_RULES,
  type Obstacle,
  type Stage
} from '@ovens/domain';
import { router } from 'expo-router';
import { blockersIn, useBlockers, type Blocker } from '@/components/checklist';
import { Button, Entry, Section, Sheet, useSheet } from '@/components/common';
import type { Oven } from '@/components/installation/signing';
import { actionIntent } from '@/components/task/edits';
import { blockersOf } from '@/components/task/steps';
import { valuesOf, VerdictSheet, type Review } from '@/components/task/VerdictSheet';
import { useEngine, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { hasWorkIn } from './pages';

interface Stopped extends Review {
  blockers: Obstacle[];
}

interface VisitVerdictProps {
  stage: Stage;
  ovens: readonly Oven[];
  /** It is the screen's main action, because the technician is on the last page. */
  main: boolean;
  onShow(oven: Oven, blocker: Obstacle | undefined): void;
  onCompleted(): void;
}

/** Mark complete or Sign-off, for each oven that is ready. Each has its own gate, so one that is not stops no other. */
export function VisitVerdict({ stage, ovens, main, onShow, onCompleted }: VisitVerdictProps) {
  const { t, reason } = useWords();
  const engine = useEngine();
  const { id: userId } = useProfile();
  const { guard, sheet } = useBlockers();
  const verdict = useSheet<{ ready: Review[]; stopped: Stopped[] }>();
  const step = STAGE_RULES[stage].signedAfterComplete ? 'complete' : 'signOff';
  const label = t(`actions.${step}`);

  function judge(before: readonly Review[] = []) {
    const judged = ovens.flatMap(({ task: { unitId } }): Stopped[] => {
      const file = engine.view.file(unitId);
      const task = file?.tasks[stage];
      if (!file || !task || !hasWorkIn(file, stage)) return [];
      const earlier = before.find((review) => review.task.id === task.id);
      return [
        {
          step,
          file,
          task,
          earlier: earlier && valuesOf(earlier, userId),
          blockers: blockersOf(step, file, task, engine)
        }
      ];
    });
    return {
      ready: judged.filter(({ blockers }) => !blockers.length),
      stopped: judged.filter(({ blockers }) => blockers.length)
    };
  }

  async function complete(ready: readonly Review[]) {
    const blockers: Blocker[] = [];
    for (const review of ready) {
      await engine
        .submit(actionIntent(review.task, { type: 'complete' }, valuesOf(review, userId)))
        .catch((refusal: unknown) => {
          if (!(refusal instanceof Refusal)) throw refusal;
          blockers.push(...blockersIn(refusal).map((blocker) => ({ ...blocker, about: review.task.serial })));
        });
    }
    if (!blockers.length) onCompleted();
    return blockers;
  }

  function showCustomer(ready: readonly Review[]) {
    const seen = ready.map((review) => digestOfValues(valuesOf(review, userId)));
    const [site] = sitesAmong(ready.map(({ file }) => file.unit));
    if (!site) return;
    const taskIds = ready.map(({ task }) => task.id).join();
    router.push(`/handover/${taskIds}?site=${site.id}&customer=${customerIdOf(site)}&seen=${seen.join()}`);
  }

  const begin = (before?: readonly Review[]) => guard(label, () => verdict.show(judge(before)));
  const { ready: reviewed = [], stopped = [] } = verdict.shown ?? {};
  // An oven can leave the visit while the sheet is open.
  const ready = reviewed.filter(({ task }) => ovens.some((oven) => oven.task.id === task.id));
  const notReady = stopped.map((oven) => {
    // A fault says more than the questions that were left blank because of it.
    const isGap = ({ code }: Obstacle) => Number(code === 'item_unanswered' || code === 'item_needs_photo');
    const [first, ...others] = [...oven.blockers].sort((a, b) => isGap(a) - isGap(b));
    const show = () => {
      verdict.close();
      onShow(oven, first);
    };
    const detail = [first && reason(first), others.length > 0 && t('visit.more', { count: others.length })]
      .filter(Boolean)
      .join('\n');
    return <Entry key={oven.task.id} icon="lock-outline" title={oven.task.serial} detail={detail} onPress={show} />;
  });
  const isBlocked = judge().ready.length === 0;
  return (
    <>
      <Button
        grow
        mode={main && !isBlocked ? 'filled' : 'outlined'}
        tone={isBlocked ? 'neutral' : 'info'}
        icon={isBlocked ? 'lock-outline' : undefined}
        label={label}
        onPress={() => begin()}
      />
      {ready.length > 0 && (
        <VerdictSheet
          reviews={ready}
          onConfirm={() =>
            guard(label, () => (step === 'complete' ? complete(ready) : showCustomer(ready))).then(verdict.close)
          }
          onReviewAgain={() => begin(ready)}
          onClose={verdict.close}
        >
          {stopped.length > 0 && <Section title={t('visit.leftOut')}>{notReady}</Section>}
        </VerdictSheet>
      )}
      {verdict.shown && !ready.length && (
        <Sheet title={t('task.blocked', { action: label })} onClose={verdict.close}>
          {notReady}
        </Sheet>
      )}
      {sheet}
    </>
  );
}
