import { acceptsAnswers, isStaff, parseTaskId, stateOf, type Stage, type Unit } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Callout, dotted, Muted, Row, Stack, StateTag } from '@/components/common';
import { Inspections } from '@/components/delivery/Inspections';
import { TypingScope } from '@/components/form';
import { JobCard, JobRecords } from '@/components/installation';
import { MissingScreen, Screen, Place } from '@/components/navigation';
import { Setbacks, WaitingTag } from '@/components/sync';
import { DamageCases, Holds, useUnitLine } from '@/components/unit';
import { useOpenedUnit, useProfile, useTaskPart, useUnit } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { Attempts } from './Attempts';
import { PaymentFields, ShipmentFields } from './StageFields';
import { TaskActions } from './TaskActions';
import { TaskChecklist, TaskMeter, TaskNotes } from './TaskChecklist';
import { TaskMenu } from './TaskMenu';

type PartProps = { unit: Unit; stage: Stage };
type Part = (props: PartProps) => ReactNode;

function TestRecordButton({ unit }: PartProps) {
  const { t } = useWords();
  return (
    unit.tested && (
      <Button icon="file-pdf-box" label={t('documents.testRecord')} onPress={() => documentService.testRecord(unit)} />
    )
  );
}

/** The parts of the screen that belong to one stage only. */
const PARTS: Record<Stage, { above: Part[]; below: Part[] }> = {
  production: { above: [], below: [TestRecordButton] },
  crating: { above: [], below: [] },
  accounting: { above: [PaymentFields], below: [] },
  shipping: { above: [DamageCases, ShipmentFields, Inspections], below: [] },
  installation: { above: [JobCard, DamageCases], below: [JobRecords] },
  commissioning: { above: [JobCard], below: [JobRecords] }
};

function Summary({ unit, stage }: PartProps) {
  const { t, term } = useWords();
  const line = useUnitLine();
  const { status, reason, rework, template, reach, assigneeName, attempt } =
    useTaskPart(unit.id, stage, ({ status, reason, rework, template, reach, assigneeName, attempt }) => ({
      status,
      reason,
      rework,
      template,
      reach,
      assigneeName,
      attempt
    })) ?? {};
  const state = stateOf(unit, stage);
  return (
    <Place id="top">
      <Stack gap="s">
        <Row wrap>
          <StateTag state={state} />
          <WaitingTag lane={unit.id} />
          <Muted>
            {dotted(
              stage === 'production' && attempt !== 1 && t('records.testNumber', { number: attempt }),
              assigneeName
            )}
          </Muted>
        </Row>
        <Muted>{dotted(line(unit), stage === 'production' && template && t('templates.ref', { ...template }))}</Muted>
        <Setbacks lane={unit.id} />
        <Holds unit={unit} />
        {status === 'rejected' && <Callout tone="bad" title={term('state', state)} body={reason} />}
        {rework && status === 'in_progress' && (
          <Callout tone="info" icon="wrench-outline" title={t('task.rework')} body={rework} />
        )}
        {reach === 'withdrawn' && <Callout tone="warn" title={t('task.withdrawn')} />}
        {reach === 'ahead' && (
          <Callout
            tone="info"
            icon="truck-fast-outline"
            title={t(stage === 'installation' ? 'task.ahead' : 'task.afterInstallation')}
          />
        )}
      </Stack>
    </Place>
  );
}

function Task({ unit, stage }: PartProps) {
  const { t, term } = useWords();
  const staff = isStaff(useProfile());
  const about = { unitId: unit.id, stage };
  const metered = useTaskPart(unit.id, stage, (task) => acceptsAnswers(task) && task.items.length > 0);
  const draw = (parts: Part[]) => parts.map((Part, index) => <Part key={index} unit={unit} stage={stage} />);
  return (
    <TypingScope>
      <Screen
        narrow
        mono
        title={unit.serial}
        subtitle={stage === 'accounting' ? t('payment.review') : term('stage', stage)}
        actions={staff && <TaskMenu unit={unit} stage={stage} />}
        pinned={metered && <TaskMeter {...about} />}
        footer={<TaskActions {...about} />}
      >
        <Summary unit={unit} stage={stage} />
        {draw(PARTS[stage].above)}
        <TaskChecklist {...about} />
        {staff && <TaskNotes {...about} />}
        <Attempts {...about} />
        {draw(PARTS[stage].below)}
      </Screen>
    </TypingScope>
  );
}

/** The task screen of every stage. An answer redraws only its own row and the meter. */
export function TaskScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { unitId = '', stage = 'production' } = parseTaskId(id) ?? {};
  const { searching } = useOpenedUnit(unitId, (view) => view.task(id) !== undefined);
  const unit = useUnit(unitId);
  const found = useTaskPart(unitId, stage, () => true);
  return unit && found ? (
    <Task key={id} unit={unit} stage={stage} />
  ) : (
    <MissingScreen title={t('task.title')} searching={searching} />
  );
}
