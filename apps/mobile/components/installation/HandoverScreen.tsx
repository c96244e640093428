import {
  digestOfValues,
  parseTaskId,
  STAGE_RULES,
  statementFor,
  voidReasons,
  type Action,
  type Obstacle,
  type Task,
  type UnitFile,
  type Values
} from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useBlockers } from '@/components/checklist';
import { Button, Callout, Card, Section, useSheet } from '@/components/common';
import { Choices, Input } from '@/components/form';
import { Footer, goBack, MissingScreen, Place, Screen } from '@/components/navigation';
import { AddPhotos, attachIntents, isSigned, KeptDraft, PhotoStrip, SignaturePad, type Pad } from '@/components/photos';
import { ReasonSheet } from '@/components/task/ReasonSheet';
import { blockersOf, gateOf } from '@/components/task/steps';
import { useReturnToQueue } from '@/components/task/useReturnToQueue';
import { actionIntent } from '@/components/task/edits';
import { valuesOf, VerdictSheet, type Review } from '@/components/task/VerdictSheet';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useOpenedUnit, useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { blankMark, signedBy, type Mark, type Signing } from './signing';
import { StatementView } from './StatementView';
import { VoidNotice } from './VoidNotice';

interface SubmitProps {
  review: Review<'handover' | 'signOff'>;
  /** What the form itself still lacks. */
  missing: Obstacle[];
  onSubmit(shown: Values): Promise<void>;
}

/**
 * The technician reviewed the task on the way here, and the address has the digest of what they saw. If the task has
 * changed since, or they came by another way, they review it before the signature goes.
 */
function SubmitSignature({ review, missing, onSubmit }: SubmitProps) {
  const { t } = useWords();
  const engine = useEngine();
  const { id: userId } = useProfile();
  const { seen } = useLocalSearchParams<{ seen?: string }>();
  const { guard, sheet } = useBlockers();
  const verdict = useSheet<Review>();
  const { step, file, task } = review;
  const label = t(step === 'handover' ? 'handover.submit' : 'handover.submitSignOff');

  const begin = (earlier?: Values) =>
    guard(label, () => {
      verdict.close();
      const blockers = [...blockersOf(step, file, task, engine), ...missing];
      if (blockers.length) return blockers;
      const values = valuesOf(review, userId);
      return digestOfValues(values) === seen ? onSubmit(values) : verdict.show({ ...review, earlier });
    });
  const confirm = (shown: Values) =>
    guard(label, () => (missing.length ? missing : onSubmit(shown))).then(verdict.close);
  return (
    <>
      <Button grow mode="filled" label={label} onPress={() => begin()} />
      {verdict.shown && (
        <VerdictSheet review={verdict.shown} signed onConfirm={confirm} onReviewAgain={begin} onClose={verdict.close} />
      )}
      {sheet}
    </>
  );
}

function Handover({ file, task }: { file: UnitFile; task: Task }) {
  const { t, term, reason, language } = useWords();
  const engine = useEngine();
  const save = useSave();
  const { unitId, stage } = task;
  const { signedAfterComplete, alsoSigns } = STAGE_RULES[stage];
  const step = signedAfterComplete ? 'handover' : 'signOff';
  const returnToQueue = useReturnToQueue(stage);
  const unsigned = useSheet();
  const pad = useRef<Pad>(null);
  const [submitted, setSubmitted] = useState(false);
  const earlier = alsoSigns && file.tasks[alsoSigns]?.handover;
  const draft = useDraft<Signing>(`handover/${task.id}/${task.attempt}`, () => ({
    customerName: earlier?.customerName ?? '',
    customerRole: earlier?.customerRole ?? '',
    how: 'screen',
    mark: null
  }));
  const signing = draft.value;
  const set = (changes: Partial<Signing>) => draft.update((now) => ({ ...now, ...changes }));

  const current = useMemo(() => statementFor(file, stage, language), [file, language, stage]);
  const whyVoid = useMemo(
    () => (signing.mark && !submitted ? voidReasons(file, stage, signedBy(signing.mark, language)) : []),
    [file, language, signing.mark, stage, submitted]
  );
  const mark = whyVoid.length ? null : signing.mark;
  const statement = mark?.statement ?? current;
  const { strokes = [], paper = null } = mark ?? {};
  const sign = (changes: Partial<Mark>) => {
    const next = { ...(mark ?? blankMark(file, stage, language)), ...changes };
    return set({ mark: next.strokes.length || next.paper ? next : null });
  };
  const onPaper = signing.how === 'paper';
  const [blocker] = submitted ? [] : gateOf(step, file, task, engine);

  const missing: Obstacle[] = [];
  if (!signing.customerName.trim()) missing.push({ code: 'required', params: { field: 'customerName' } });
  if (onPaper ? !paper : !isSigned(strokes)) missing.push({ code: 'no_ink', itemId: 'customerName' });

  const leave = () => {
    if (router.canDismiss()) router.dismiss();
    returnToQueue();
  };
  const submit = async (shown: Values) => {
    const image = onPaper ? paper : await pad.current?.capture();
    if (!image || !mark) return;
    const { customerName, customerRole } = signing;
    const about = { taskId: task.id, attempt: task.attempt, signatureId: image.id };
    const body = { ...about, customerName, customerRole, onPaper, ...signedBy(mark, language) };
    const uploads = attachIntents(task, [{ ...image, purpose: 'signature' }]);
    setSubmitted(true);
    const result = await save(
      [...uploads, { type: 'handover', id: newId(), unitId, body, shown }],
      t('handover.saved', { serial: file.unit.serial })
    ).catch((error: unknown) => {
      setSubmitted(false);
      throw error;
    });
    await draft.discard();
    // The task's own screen says why, and has the signature under Not applied.
    if (result === 'not applied') goBack();
    else leave();
  };
  const leaveUnsigned = async (action: Action) => {
    await save(actionIntent(task, action));
    await draft.discard();
    leave();
  };

  return (
    <Screen
      narrow
      title={t(`actions.${step}`)}
      subtitle={t('handover.turn')}
      footer={
        <Footer>
          {draft.resumed && (
            <KeptDraft photos={signing.mark?.paper ? [signing.mark.paper] : []} onDiscard={draft.startOver} />
          )}
          <SubmitSignature review={{ step, file, task }} missing={missing} onSubmit={submit} />
        </Footer>
      }
    >
      {blocker && <Callout tone="bad" title={reason(blocker)} />}
      {statement.checklists.length > 1 && <Callout tone="info" title={t('handover.both')} />}
      <StatementView statement={statement} />
      <Place id="customerName">
        <Section title={term('purpose', 'signature')}>
          <Card>
            <VoidNotice reasons={whyVoid} signed={signing.mark?.statement} now={current} />
            <Input
              label={term('field', 'customerName')}
              value={signing.customerName}
              onChangeText={(customerName) => void set({ customerName })}
            />
            <Input
              label={term('field', 'customerRole')}
              value={signing.customerRole}
              onChangeText={(customerRole) => void set({ customerRole })}
            />
            <Choices
              look="bare"
              label={t('handover.how')}
              options={(['screen', 'paper'] as const).map((value) => ({ value, label: t(`handover.${value}`) }))}
              value={signing.how}
              onChange={(how) => void set({ how })}
            />
            {onPaper ? (
              <>
                <PhotoStrip photos={paper ? [paper] : []} />
                <AddPhotos single onPhoto={(photo) => sign({ paper: photo })} />
              </>
            ) : (
              <SignaturePad ref={pad} strokes={strokes} onChange={(drawn) => void sign({ strokes: drawn })} />
            )}
          </Card>
        </Section>
      </Place>
      <Button icon="pen-off" label={t('actions.unsigned')} onPress={() => unsigned.show(true)} />
      {unsigned.shown && (
        <ReasonSheet unitId={unitId} stage={stage} type="unsigned" onAct={leaveUnsigned} onClose={unsigned.close} />
      )}
    </Screen>
  );
}

/** The screen that is turned to the customer. */
export function HandoverScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { unitId = '', stage } = parseTaskId(id) ?? {};
  const { searching } = useOpenedUnit(unitId, (view) => view.task(id) !== undefined);
  const file = useRecords((view) => view.file(unitId));
  const task = stage && file?.tasks[stage];
  if (!file || !task) return <MissingScreen title={t('actions.handover')} searching={searching} />;
  return <Handover key={`${id}/${task.attempt}`} file={file} task={task} />;
}
