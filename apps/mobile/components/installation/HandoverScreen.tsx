import { forCustomer, parseTaskId, type Action, type UnitFile } from '@ovens/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Button, Callout, Columns, dotted, Empty, Stack, useSheet } from '@/components/common';
import { Footer, MissingScreen, Screen } from '@/components/navigation';
import { KeptDraft, type Pad } from '@/components/photos';
import { actionIntent } from '@/components/task/edits';
import { ReasonSheet } from '@/components/task/ReasonSheet';
import { useReturnToQueue } from '@/components/task/useReturnToQueue';
import { useEngine } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useVisitFiles } from '@/hooks/useVisitFiles';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { handToCustomer } from '@/store/toast';
import { SignatureCard } from './SignatureCard';
import { draftKeyFor, draftKeyOfOven, keyOf, type Oven } from './signing';
import { StatementView } from './StatementView';
import { SubmitSignature } from './SubmitSignature';
import { ThankYou } from './ThankYou';
import { signingStepOf, useSigning } from './useSigning';

interface HandoverProps {
  first: Oven;
  ovens: Oven[];
  /** Those that have become another customer's since the screen was opened. */
  givenAway: UnitFile[];
  /** The id of the site, if the technician came from a visit to it. */
  site?: string;
}

function Handover({ first, ovens, givenAway, site }: HandoverProps) {
  const { t, reason } = useWords();
  const save = useSave();
  const returnToQueue = useReturnToQueue(first.task.stage);
  const unsigned = useSheet();
  const pad = useRef<Pad>(null);
  const [submitted, setSubmitted] = useState(false);
  const { wide } = useWindowSize();
  const { drafts } = useEngine();
  const [draftKey] = useState(() => (site ? draftKeyFor(site, ovens, drafts) : draftKeyOfOven(first, drafts)));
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

  const title = t(`actions.${signingStepOf(first)}`);
  if (submitted || (!form.isSending && ovens.every(({ task }) => task.handover))) {
    return <ThankYou title={title} ovens={ovens} onDone={leave} />;
  }
  return (
    <Screen
      narrow={!wide}
      forCustomer
      title={title}
      subtitle={t('handover.turn')}
      footer={
        <Footer>
          {draft.resumed && (
            <KeptDraft photos={signing.mark?.paper ? [signing.mark.paper] : []} onDiscard={draft.startOver} />
          )}
          <SubmitSignature form={form} onSubmitted={() => setSubmitted(true)} />
        </Footer>
      }
    >
      {givenAway.map(({ unit: { id, serial } }) => (
        <Callout key={id} tone="warn" title={t('signing.without', { serial })} />
      ))}
      {stopped.map(({ oven: { task }, blocker }) => (
        <Callout
          key={task.id}
          tone="bad"
          title={dotted(
            ovens.length > 1 && t('signing.without', { serial: task.serial }),
            reason(forCustomer(blocker))
          )}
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
        <ReasonSheet
          tasks={shown.map(({ task }) => task)}
          siteId={site}
          type="unsigned"
          onAct={leaveUnsigned}
          onClose={unsigned.close}
        />
      )}
    </Screen>
  );
}

/** The screen that is turned to the customer. Its address names one task, or those of a visit with commas between. */
export function HandoverScreen() {
  const { t } = useWords();
  const { id, site } = useLocalSearchParams<{ id: string; site?: string }>();
  const named = id.split(',').flatMap((taskId) => parseTaskId(taskId) ?? []);
  const { owned, givenAway, searching } = useVisitFiles(named.map(({ unitId }) => unitId));
  useFocusEffect(handToCustomer);
  const ovens = named.flatMap(({ unitId, stage }) => {
    const file = owned.find(({ unit }) => unit.id === unitId);
    const task = file?.tasks[stage];
    return file && task ? [{ file, task }] : [];
  });
  const [first] = ovens;
  if (!first && givenAway.length > 0) {
    return (
      <Screen forCustomer title={t('signing.title')}>
        <Empty icon="pen-off" message={`${t('signing.notNow')} ${t('signing.handBack')}`} />
      </Screen>
    );
  }
  if (!first || searching) return <MissingScreen forCustomer title={t('signing.title')} searching={searching} />;
  return <Handover key={site ?? keyOf(first.task)} first={first} ovens={ovens} givenAway={givenAway} site={site} />;
}
