import { parseTaskId, type Action, type Obstacle } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Button, Callout, Columns, dotted, Stack, useSheet } from '@/components/common';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { KeptDraft, type Pad } from '@/components/photos';
import { actionIntent } from '@/components/task/edits';
import { ReasonSheet } from '@/components/task/ReasonSheet';
import { useReturnToQueue } from '@/components/task/useReturnToQueue';
import { useOpenedFiles } from '@/hooks/useOpenedFiles';
import { useEngine } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { SignatureCard } from './SignatureCard';
import { draftKeyFor, keyOf, type Oven } from './signing';
import { StatementView } from './StatementView';
import { SubmitSignature } from './SubmitSignature';
import { ThankYou } from './ThankYou';
import { signingStepOf, useSigning } from './useSigning';

interface HandoverProps {
  first: Oven;
  ovens: Oven[];
  /** The id of the site, if the technician came from a visit to it. */
  site?: string;
}

function Handover({ first, ovens, site }: HandoverProps) {
  const { t, reason } = useWords();
  const save = useSave();
  const { unitId, stage } = first.task;
  const returnToQueue = useReturnToQueue(stage);
  const unsigned = useSheet();
  const pad = useRef<Pad>(null);
  const [submitted, setSubmitted] = useState(false);
  const { wide } = useWindowSize();
  const { drafts } = useEngine();
  const [draftKey] = useState(() => (site ? draftKeyFor(site, ovens, drafts) : `handover/${keyOf(first.task)}`));
  const form = useSigning(ovens, draftKey, pad);
  const { draft, signing, shown, stopped } = form;

  const leave = () => {
    if (site) return router.dismissTo('/jobs');
    if (router.canDismiss()) router.dismiss();
    returnToQueue();
  };
  const leaveUnsigned = async (action: Action) => {
    await Promise.all(shown.map(({ task }) => save(actionIntent(task, action))));
    await draft.discard();
    leave();
  };

  // A hold's reason is the factory's own note, and may name another customer.
  const withoutNotes = (blocker: Obstacle) => (blocker.code === 'on_hold' ? t('visit.cautions.held') : reason(blocker));

  if (submitted || (!form.isSending && ovens.every(({ task }) => task.handover))) {
    return <ThankYou ovens={ovens} onDone={leave} />;
  }
  return (
    <Screen
      narrow={!wide}
      forCustomer
      title={t(`actions.${signingStepOf(first)}`)}
      subtitle={t('handover.turn')}
      footer={
        <Footer>
          {draft.resumed && (
            <KeptDraft photos={signing.mark?.paper ? [signing.mark.paper] : []} onDiscard={draft.startOver} />
          )}
          <SubmitSignature
            form={form}
            // The screen before this one says why, and has the signature under Not applied.
            onSubmitted={(results) =>
              results.every((result) => result === 'not applied') ? goBack() : setSubmitted(true)
            }
          />
        </Footer>
      }
    >
      {stopped.map(({ oven: { task }, blocker }) => (
        <Callout
          key={task.id}
          tone="bad"
          title={dotted(ovens.length > 1 && t('signing.without', { serial: task.serial }), withoutNotes(blocker))}
        />
      ))}
      <Columns>
        <Stack>
          <StatementView ovens={shown} />
        </Stack>
        <Stack>
          <SignatureCard form={form} pad={pad} />
          <Button icon="pen-off" label={t('actions.unsigned')} onPress={() => unsigned.show(true)} />
        </Stack>
      </Columns>
      {unsigned.shown && (
        <ReasonSheet unitId={unitId} stage={stage} type="unsigned" onAct={leaveUnsigned} onClose={unsigned.close} />
      )}
    </Screen>
  );
}

/** The screen that is turned to the customer. Its address names one task, or those of a visit with commas between. */
export function HandoverScreen() {
  const { t } = useWords();
  const { id, site } = useLocalSearchParams<{ id: string; site?: string }>();
  const named = id.split(',').flatMap((taskId) => parseTaskId(taskId) ?? []);
  const { files, searching } = useOpenedFiles(named.map(({ unitId }) => unitId));
  const ovens = named.flatMap(({ unitId, stage }) => {
    const file = files.find(({ unit }) => unit.id === unitId);
    const task = file?.tasks[stage];
    return file && task ? [{ file, task }] : [];
  });
  const [first] = ovens;
  if (!first || searching) return <MissingScreen title={t('actions.handover')} searching={searching} />;
  return <Handover key={site ?? keyOf(first.task)} first={first} ovens={ovens} site={site} />;
}
