import {
  digestOf,
  handoverBlockers,
  parseTaskId,
  statementFor,
  type Action,
  type Obstacle,
  type Stage,
  type Task,
  type UnitFile
} from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef } from 'react';
import { Button, Callout, Card, Section, useSheet } from '@/components/common';
import { Choices, Input } from '@/components/form';
import { GuardedFooter } from '@/components/checklist';
import { MissingScreen, Place, Screen } from '@/components/navigation';
import {
  AddPhotos,
  attachIntent,
  isSigned,
  PhotoStrip,
  SignaturePad,
  type Pad,
  type Strokes
} from '@/components/photos';
import { ReasonSheet } from '@/components/task/ReasonSheet';
import { returnToQueue } from '@/components/task/TaskActions';
import { useTaskEdits } from '@/components/task/useTaskEdits';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useOpenedUnit, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';
import { toast } from '@/store/toast';
import { StatementView } from './StatementView';

interface Signing {
  customerName: string;
  customerRole: string;
  how: 'screen' | 'paper';
  /** The statement that was on screen at signing. If the statement changes, the customer must sign again. */
  mark: { digest: string; strokes: Strokes; paper: KeptPhoto | null } | null;
}

function Handover({ file, task, stage }: { file: UnitFile; task: Task; stage: Stage }) {
  const { t, term, reason, language } = useWords();
  const engine = useEngine();
  const unitId = file.unit.id;
  const { edit } = useTaskEdits({ unitId, stage });
  const unsigned = useSheet();
  const pad = useRef<Pad>(null);
  const earlier = file.tasks.installation?.handover;
  const {
    value: signing,
    update,
    discard
  } = useDraft<Signing>(`handover/${task.id}/${task.attempt}`, () => ({
    customerName: earlier?.customerName ?? '',
    customerRole: earlier?.customerRole ?? '',
    how: 'screen',
    mark: null
  }));
  const set = (changes: Partial<Signing>) => update((now) => ({ ...now, ...changes }));

  const statement = useMemo(() => statementFor(file, stage, language), [file, language, stage]);
  const digest = useMemo(() => digestOf(statement), [statement]);
  const outdated = signing.mark !== null && signing.mark.digest !== digest;
  const { strokes = [], paper = null } = (!outdated && signing.mark) || {};
  const onPaper = signing.how === 'paper';
  const [blocker] = handoverBlockers(file, task, { actor: engine.status.profile, provisional: true });

  const leave = () => {
    if (router.canDismiss()) router.dismiss();
    returnToQueue(stage);
  };
  const submit = async () => {
    const { customerName, customerRole } = signing;
    const missing: Obstacle[] = [];
    if (!customerName.trim()) missing.push({ code: 'required', params: { field: 'customerName' } });
    if (onPaper ? !paper : !isSigned(strokes)) missing.push({ code: 'no_ink', itemId: 'customerName' });
    const image = missing.length ? null : onPaper ? paper : await pad.current?.capture();
    if (!image) return missing;

    const body = { taskId: task.id, customerName, customerRole, signatureId: image.id, onPaper, language, digest };
    const uploads = task.attachments.some(({ id }) => id === image.id)
      ? []
      : [attachIntent(task, { ...image, purpose: 'signature' })];
    await engine.submit(...uploads, { type: 'handover', id: newId(), unitId, body });
    await discard();
    toast(t('handover.saved', { serial: file.unit.serial }));
    leave();
  };
  const leaveUnsigned = (action: Action) => edit({ action }).then(discard).then(leave);

  const title = t(stage === 'installation' ? 'actions.handover' : 'actions.signOff');
  return (
    <Screen
      narrow
      title={title}
      subtitle={t('handover.turn')}
      footer={
        <GuardedFooter
          label={t(stage === 'installation' ? 'handover.submit' : 'handover.submitSignOff')}
          onSubmit={submit}
        />
      }
    >
      {blocker && task.status !== 'approved' && <Callout tone="bad" title={reason(blocker)} />}
      {statement.checklists.length > 1 && <Callout tone="info" title={t('handover.both')} />}
      <StatementView statement={statement} />
      <Place id="customerName">
        <Section title={term('purpose', 'signature')}>
          <Card>
            {outdated && <Callout tone="bad" title={reason({ code: 'record_changed' })} />}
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
                <AddPhotos single onPhoto={(photo) => set({ mark: { digest, strokes, paper: photo } })} />
              </>
            ) : (
              <SignaturePad
                ref={pad}
                strokes={strokes}
                onChange={(drawn) =>
                  void set({ mark: drawn.length || paper ? { digest, strokes: drawn, paper } : null })
                }
              />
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
  const { unitId = '', stage = 'installation' } = parseTaskId(id) ?? {};
  const { searching } = useOpenedUnit(unitId, (view) => view.task(id) !== undefined);
  const file = useRecords((view) => view.file(unitId));
  const task = file?.tasks[stage];
  if (!file || !task) return <MissingScreen title={t('actions.handover')} searching={searching} />;
  return <Handover key={`${id}/${task.attempt}`} file={file} task={task} stage={stage} />;
}
