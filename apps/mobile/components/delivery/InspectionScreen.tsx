import {
  applyAnswers,
  claimDeadline,
  CONDITIONS,
  hasChecklist,
  isDispatched,
  isFirstReport,
  isStaff,
  parse,
  inspectSchema,
  refuse,
  reportGaps,
  signsOfDamage,
  taskIdOf,
  type Stamp,
  type Task,
  type Unit
} from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { Checklist, type DraftSink } from '@/components/checklist';
import { Button, Callout, Card, dotted, Fact, Section } from '@/components/common';
import { Choices, Input, Toggle, TypingScope } from '@/components/form';
import { Footer, goBack, MissingScreen, Place, Screen } from '@/components/navigation';
import { attachIntents, isSigned, KeptDraft, SignaturePad, type Pad } from '@/components/photos';
import { SerialCheck } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { useUnitLine } from '@/components/unit';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useOpenedUnit, useProfile, useRecords, useTask, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import type { KeptPhoto } from '@/service/photos';
import { DamageDetail, removalFrom, ReportPhotos, type ReportProps } from './DamageDetail';
import { blankReport, bodyOf, itemsOf, splitAtDock, type Report } from './report';
import { SubmitReport, type SoundReport } from './SubmitReport';

function useReportSink(task: Task, stamp: Stamp, update: ReportProps['update']): DraftSink {
  const { id, attempt, inspectionItems } = task;
  return useMemo(
    () => ({
      draftKey: `report/${id}/${attempt}/typed`,
      async answer(answer) {
        const item = applyAnswers(inspectionItems ?? [], [answer], stamp).find(
          (candidate) => candidate.id === answer.itemId
        );
        await update((now) => ({
          ...now,
          answers: [...now.answers, answer],
          crateOpened: now.crateOpened || item?.use === 'damage'
        }));
      },
      attach: (photo, item) => update((now) => ({ ...now, photos: [...now.photos, { ...photo, itemId: item.id }] })),
      removal: removalFrom(update)
    }),
    [attempt, id, inspectionItems, stamp, update]
  );
}

function Inspection({ unit, task }: { unit: Unit; task: Task }) {
  const { t, term, reason } = useWords();
  const engine = useEngine();
  const save = useSave();
  const profile = useProfile();
  const line = useUnitLine();
  const settings = useRecords((view) => view.list('settings')[0]);
  const {
    value: report,
    resumed,
    latest,
    update,
    discard,
    startOver
  } = useDraft(`report/${task.id}/${task.attempt}`, blankReport);
  const [stamp] = useState<Stamp>(() => ({
    by: profile,
    doneAt: new Date().toISOString(),
    at: new Date().toISOString()
  }));
  const [atDelivery] = useState(isFirstReport(task));
  const [signing, setSigning] = useState(report.strokes.length > 0);
  const [unfolded, setUnfolded] = useState(false);
  const pad = useRef<Pad>(null);
  const sink = useReportSink(task, stamp, update);
  const { inspectionItems } = task;
  const items = useMemo(
    () => itemsOf({ inspectionItems }, report.answers, stamp),
    [inspectionItems, report.answers, stamp]
  );
  const set = (changes: Partial<Report>) => void update((now) => ({ ...now, ...changes }));
  const [sign] = signsOfDamage(unit.serial, items, report);
  const damaged = report.condition === 'damaged';
  const aboutDamage =
    damaged || report.refused || report.findings.length > 0 || report.photos.some(({ purpose }) => purpose);

  const [dockItems, further] = useMemo(() => splitAtDock(items, atDelivery), [atDelivery, items]);
  const furtherShown = unfolded || damaged || report.crateOpened || further.some(({ value }) => value !== null);

  const intentsFor = ({ body }: SoundReport, signature?: KeptPhoto): Intent[] => {
    const { id, photos } = latest();
    const images = signature ? [...photos, { ...signature, purpose: 'signature' as const }] : photos;
    const filed = { ...body, signatureId: signature?.id };
    return [...attachIntents(task, images), { type: 'inspect', id, unitId: unit.id, body: filed }];
  };
  // The app may have been closed between queueing the report and removing its draft.
  const isFiled = () => task.inspections?.some(({ id }) => id === latest().id);

  const check = () => {
    const final = latest();
    const answered = itemsOf(task, final.answers, stamp);
    // Damage is never turned away for a gap in the checklist.
    const begun = final.condition !== 'damaged' && hasChecklist({ items: answered });
    const gaps = begun ? reportGaps(task, answered, final.photos) : [];
    if (gaps.length) return gaps;
    const sound = { body: parse(inspectSchema, bodyOf(task, final, stamp)), items: answered };
    if (final.strokes.length && !isSigned(final.strokes)) throw refuse('no_ink');
    if (!isFiled()) engine.rehearse(...intentsFor(sound));
    return sound;
  };
  const submit = async (sound: SoundReport) => {
    if (!isFiled()) {
      const signature = latest().strokes.length ? await pad.current?.capture() : undefined;
      await save(intentsFor(sound, signature), t('inspection.saved', { serial: unit.serial }));
    }
    await discard();
    goBack();
  };
  const startAgain = async () => {
    // Typing goes first, or each field would save its text into the new draft as it is taken off the screen.
    await Promise.all(engine.drafts.keys(sink.draftKey).map((key) => engine.drafts.set(key, undefined)));
    await startOver();
  };

  return (
    <Screen
      narrow
      mono
      title={unit.serial}
      subtitle={t('inspection.title')}
      footer={
        <Footer>
          {resumed && <KeptDraft photos={report.photos} onDiscard={startAgain} />}
          <SubmitReport check={check} onSubmit={submit} />
        </Footer>
      }
    >
      <Setbacks lane={unit.id} />
      {isStaff(profile) && <Callout tone="info" title={t('inspection.filingFor')} />}
      {!atDelivery && <Callout tone="info" title={t('inspection.second')} />}
      <Card>
        <Fact label={line(unit)}>{dotted(task.shipment?.carrier, task.shipment?.trackingNo)}</Fact>
        <SerialCheck
          label={t('inspection.scan')}
          serial={unit.serial}
          scanned={report.scannedSerial}
          onScan={(scannedSerial) => set({ scannedSerial })}
        />
      </Card>
      <Checklist key={report.id} items={dockItems} photos={report.photos} sink={sink} />
      <Place id="condition">
        <Section title={term('field', 'condition')}>
          <Card>
            <Choices
              look="bare"
              label={term('field', 'condition')}
              options={CONDITIONS.map(
                (value) => ({ value, label: term('condition', value), tone: value === 'ok' ? 'good' : 'bad' }) as const
              )}
              value={report.condition ?? undefined}
              onChange={(condition) => set({ condition })}
              error={sign && !damaged ? reason(sign) : undefined}
            />
            <Toggle
              label={t('inspection.opened')}
              hint={t(report.crateOpened ? 'inspection.openedHint' : 'inspection.notOpenedHint')}
              value={report.crateOpened}
              onChange={(crateOpened) => set({ crateOpened })}
            />
          </Card>
        </Section>
      </Place>
      {furtherShown ? (
        <Checklist key={`${report.id}/further`} items={further} photos={report.photos} sink={sink} />
      ) : (
        further.length > 0 && (
          <Button icon="chevron-down" label={t('inspection.moreChecks')} onPress={() => setUnfolded(true)} />
        )
      )}
      {settings && aboutDamage && (
        <DamageDetail
          report={report}
          update={update}
          atDelivery={atDelivery}
          deadline={claimDeadline(unit.delivery?.deliveredAt ?? stamp.at, settings)}
        />
      )}
      <Place id="receiverName">
        <Section title={t('inspection.receiver')}>
          <Card>
            <Input
              label={term('field', 'receiverName')}
              autoComplete="name"
              value={report.receiverName}
              onChangeText={(receiverName) => set({ receiverName })}
            />
            <Input
              multiline
              label={term('field', 'notes')}
              value={report.notes}
              onChangeText={(notes) => set({ notes })}
            />
            {!(settings && aboutDamage) && <ReportPhotos report={report} update={update} />}
            {signing ? (
              <SignaturePad ref={pad} strokes={report.strokes} onChange={(strokes) => set({ strokes })} />
            ) : (
              <Button icon="draw-pen" label={t('inspection.addSignature')} onPress={() => setSigning(true)} />
            )}
          </Card>
        </Section>
      </Place>
    </Screen>
  );
}

export function InspectionScreen() {
  const { t } = useWords();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const { searching } = useOpenedUnit(unitId, (view) => view.task(taskIdOf(unitId, 'shipping')) !== undefined);
  const [unit, task] = [useUnit(unitId), useTask(unitId, 'shipping')];
  if (!unit || !task || !isDispatched(unit))
    return <MissingScreen title={t('inspection.title')} searching={searching} />;
  return (
    <TypingScope key={`${task.id}/${task.attempt}`}>
      <Inspection unit={unit} task={task} />
    </TypingScope>
  );
}
