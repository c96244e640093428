import {
  applyAnswers,
  CONDITIONS,
  isDispatched,
  isStaff,
  likelyReportKind,
  reportKindsFor,
  signsOfDamage,
  taskIdOf,
  type Stamp,
  type Task,
  type Unit
} from '@ovens/domain';
import { blankReport, itemsOf, reportKeyOf, reportTypingKeyOf, type Report } from '@ovens/sync';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { Checklist, type Blocker, type DraftSink } from '@/components/checklist';
import { Button, Callout, Card, Columns, dotted, Fact, Section, Stack } from '@/components/common';
import { Choices, Input, Toggle, TypingScope } from '@/components/form';
import { DayInput } from '@/components/form/DayInput';
import { LoadLink } from '@/components/load/LoadLinks';
import { Footer, goBack, MissingScreen, Place, Screen, useAnchors } from '@/components/navigation';
import { isSigned, KeptDraft, type Pad } from '@/components/photos';
import { SerialCheck } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { useUnitLine } from '@/components/unit';
import { useDraft } from '@/hooks/useDraft';
import { useEngine, useOpenedUnit, useProfile, useTask, useUnit } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import { useQueue } from '@/store/queue';
import { DamageDetail, removalFrom, ReportPhotos, type ReportProps } from './DamageDetail';
import { Receiver } from './Receiver';
import { checkReport, intentsFor, placed, splitAtDock, stampNow, type SoundReport } from './report';
import { SubmitReport } from './SubmitReport';

function useReportSink(task: Task, stamp: Stamp, update: ReportProps['update']): DraftSink {
  const { id, attempt, inspectionItems } = task;
  return useMemo(
    () => ({
      draftKey: reportTypingKeyOf({ id, attempt }),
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

interface ConditionProps {
  value: Report['condition'];
  error: string | undefined;
  onChange(condition: Report['condition']): void;
}

function Condition({ value, error, onChange }: ConditionProps) {
  const { term } = useWords();
  const anchors = useAnchors();
  const choose = (condition: Report['condition']) => {
    onChange(condition);
    // The advice and the camera open under the choice, and must not do so below the edge of the screen.
    if (condition === 'damaged') requestAnimationFrame(() => anchors.reveal('condition'));
  };
  return (
    <Section title={term('field', 'condition')}>
      <Place id="condition">
        <Choices
          look="bare"
          label={term('field', 'condition')}
          options={CONDITIONS.map(
            (option) =>
              ({ value: option, label: term('condition', option), tone: option === 'ok' ? 'good' : 'bad' }) as const
          )}
          value={value ?? undefined}
          onChange={choose}
          error={error}
        />
      </Place>
    </Section>
  );
}

function Inspection({ unit, task }: { unit: Unit; task: Task }) {
  const { t, term, reason } = useWords();
  const engine = useEngine();
  const save = useSave();
  const profile = useProfile();
  const line = useUnitLine();
  const { wide, wideHalves: dense } = useWindowSize();
  const draft = useDraft(reportKeyOf(task), () => blankReport(newId(), task, likelyReportKind(unit, task)));
  const { update } = draft;
  // A draft that 1.0.0 kept does not say what kind it is.
  const [likelyKind] = useState(() => likelyReportKind(unit, task));
  const kind = draft.value.kind ?? likelyKind;
  const report = { ...draft.value, kind };
  const [stamp] = useState(() => stampNow(engine));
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

  const [dockItems, further] = useMemo(() => splitAtDock(items, kind === 'arrival'), [kind, items]);
  const furtherShown = unfolded || report.crateOpened || further.some(({ value }) => value !== null);

  const check = (): SoundReport | Blocker[] => {
    const final = { ...draft.latest(), kind };
    if (final.strokes.length && !isSigned(final.strokes)) return [placed({ code: 'no_ink' })];
    return checkReport(engine, task, kind === 'hidden' ? { ...final, crateOpened: true } : final);
  };
  const submit = async (sound: SoundReport) => {
    if (!engine.reports.isFiled(task, sound.report.id)) {
      const signature = sound.report.strokes.length ? await pad.current?.capture() : undefined;
      await save(intentsFor(sound, signature), t('inspection.saved', { serial: unit.serial }));
    }
    await engine.reports.remove(task);
    goBack();
  };
  const startAgain = () => engine.reports.remove(task).then(draft.startOver);

  const deliveryDay = (
    <Place id="deliveredOn">
      <Card>
        <DayInput
          label={term('field', 'deliveredOn')}
          hint={t('inspection.deliveredOnHint')}
          value={report.deliveredOn ?? ''}
          onChange={(deliveredOn) => set({ deliveredOn })}
        />
      </Card>
    </Place>
  );

  return (
    <Screen
      narrow={!wide}
      mono
      title={unit.serial}
      subtitle={t('inspection.title')}
      footer={
        <Footer>
          {draft.resumed && <KeptDraft photos={report.photos} onDiscard={startAgain} />}
          <SubmitReport check={check} onSubmit={submit} />
        </Footer>
      }
    >
      <Setbacks lane={unit.id} />
      <LoadLink unit={unit} />
      {isStaff(profile) && <Callout tone="info" title={t('inspection.filingFor')} />}
      {Boolean(task.inspections?.length) && <Callout tone="info" title={t('inspection.second')} />}
      <Columns>
        <Stack>
          <Place id="scannedSerial">
            <Card>
              <Fact label={line(unit)}>
                {dotted(
                  task.shipment?.carrier,
                  task.shipment?.trackingNo,
                  task.shipment?.pieces !== undefined && t('load.pieces', { count: task.shipment.pieces })
                )}
              </Fact>
              <Choices
                look="filter"
                label={term('field', 'reportKind')}
                options={[...new Set([...reportKindsFor(unit), kind])].map((value) => ({
                  value,
                  label: term('report', value)
                }))}
                value={kind}
                onChange={(chosen) => set({ kind: chosen })}
              />
              <SerialCheck
                label={t('inspection.scan')}
                serial={unit.serial}
                scanned={report.scannedSerial}
                onScan={(scannedSerial) => set({ scannedSerial })}
              />
            </Card>
          </Place>
          <Checklist key={report.id} items={dockItems} photos={report.photos} sink={sink} dense={dense} />
        </Stack>
        <Stack>
          <Condition
            value={report.condition}
            error={sign && !damaged ? reason(sign) : undefined}
            onChange={(condition) => set({ condition })}
          />
          {aboutDamage && <DamageDetail unit={unit} report={report} update={update} />}
          {kind === 'hidden' ? (
            deliveryDay
          ) : (
            <Card>
              <Toggle
                label={t('inspection.opened')}
                hint={t(report.crateOpened ? 'inspection.openedHint' : 'inspection.notOpenedHint')}
                value={report.crateOpened}
                onChange={(crateOpened) => set({ crateOpened })}
              />
            </Card>
          )}
          {furtherShown && (
            <Checklist key={`${report.id}/further`} items={further} photos={report.photos} sink={sink} dense={dense} />
          )}
          {kind !== 'hidden' && (furtherShown || Boolean(report.deliveredOn)) && deliveryDay}
          {!furtherShown && (
            <Button icon="chevron-down" label={t('inspection.moreChecks')} onPress={() => setUnfolded(true)} />
          )}
          <Receiver key={`${report.id}/receiver`} signer={report} onChange={set} pad={pad}>
            {!aboutDamage && (
              <>
                <Place id="notes">
                  <Input
                    multiline
                    label={term('field', 'notes')}
                    value={report.notes}
                    onChangeText={(notes) => set({ notes })}
                  />
                </Place>
                <ReportPhotos report={report} update={update} />
              </>
            )}
          </Receiver>
        </Stack>
      </Columns>
    </Screen>
  );
}

export function InspectionScreen() {
  const { t } = useWords();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const { searching } = useOpenedUnit(unitId, (view) => view.task(taskIdOf(unitId, 'shipping')) !== undefined);
  const [unit, task] = [useUnit(unitId), useTask(unitId, 'shipping')];
  const wasOvertaken = useQueue(({ notApplied }) => notApplied.some(({ lane }) => lane === unitId));
  if (unit && task && isDispatched(unit)) {
    return (
      <TypingScope key={`${task.id}/${task.attempt}`}>
        <Inspection unit={unit} task={task} />
      </TypingScope>
    );
  }
  if (!wasOvertaken) return <MissingScreen title={t('inspection.title')} searching={searching} />;
  return (
    <Screen narrow title={t('inspection.title')}>
      <Setbacks lane={unitId} />
    </Screen>
  );
}
