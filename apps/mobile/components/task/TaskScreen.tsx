import { acceptsAnswers, bySection, isStaff, parseTaskId, taskIdOf } from '@ovens/domain';
import { TypingScope } from '@/components/form';
import { MissingScreen, Screen, useRecordId } from '@/components/navigation';
import { Setbacks } from '@/components/sync';
import { useOpenedUnit, useProfile, useTaskPart, useUnit } from '@/hooks/useRecords';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { Arrival, ArrivedSetback, useTaskSetback } from './Arrivals';
import { Attempts } from './Attempts';
import { STAGE_VIEWS, type Part, type PartProps } from './stages';
import { TaskActions } from './TaskActions';
import { TaskChecklist, TaskMeter, TaskNotes, TaskSections } from './TaskChecklist';
import { HoldsAtTop, useTaskHolds } from './TaskHolds';
import { TaskMenu } from './TaskMenu';
import { TaskSummary } from './TaskSummary';

function Task({ unit, stage }: PartProps) {
  const { t, term, hold: reasonOf } = useWords();
  const staff = isStaff(useProfile());
  const about = { unitId: unit.id, stage };
  const { above, below, records, subtitle, switchesUser } = STAGE_VIEWS[stage];
  const metered = useTaskPart(unit.id, stage, (task) => acceptsAnswers(task) && task.items.length > 0);
  const sectioned = useTaskPart(unit.id, stage, (task) => bySection(task.items).length > 1);
  const dense = useWindowSize().wide && metered;
  const answering = metered === true;
  const holds = useTaskHolds(unit, answering);
  const setback = useTaskSetback(unit, stage, answering);
  const draw = (parts: Part[]) => parts.map((Part, index) => <Part key={index} unit={unit} stage={stage} />);
  return (
    <TypingScope>
      <Screen
        narrow={!dense}
        aside={dense && sectioned && <TaskSections {...about} />}
        mono
        title={unit.serial}
        subtitle={subtitle ? t(subtitle) : term('stage', stage)}
        actions={staff && <TaskMenu unit={unit} stage={stage} switchesUser={switchesUser} />}
        middle={dense && <TaskMeter {...about} />}
        pinned={metered && !dense && <TaskMeter {...about} />}
        footer={
          <>
            {setback.arrived && <ArrivedSetback entry={setback.arrived} onShow={setback.place} />}
            {holds.arrived && (
              <Arrival
                icon="hand-back-right"
                words={t('holds.reason', { reason: reasonOf(holds.arrived) })}
                onShow={holds.place}
              />
            )}
            <TaskActions {...about} />
          </>
        }
      >
        <TaskSummary unit={unit} stage={stage}>
          {setback.atTop && <Setbacks lane={unit.id} taskId={taskIdOf(unit.id, stage)} />}
          <HoldsAtTop unit={unit} holds={holds.atTop} answering={answering} />
        </TaskSummary>
        {draw(above)}
        <TaskChecklist {...about} besideLast={records === 'test'} dense={dense} />
        {staff && <TaskNotes {...about} />}
        <Attempts {...about} kind={records} />
        {draw(below)}
      </Screen>
    </TypingScope>
  );
}

/** The task screen of every stage. An answer redraws only its own row and the meter. */
export function TaskScreen() {
  const { t } = useWords();
  const id = useRecordId();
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
