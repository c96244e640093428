import { acceptsAnswers, sitesAmong, taskIdOf, type Stage, type Task } from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Checklist, RecordedItems, type DraftSink } from '@/components/checklist';
import { Button, Callout, Card, Row, Tools, useSheet } from '@/components/common';
import { JobRecords, PlateVerdict, TestBake, UncratingTools } from '@/components/installation';
import type { Oven } from '@/components/installation/signing';
import { Setbacks } from '@/components/sync';
import { actionIntent, useTaskSink } from '@/components/task/edits';
import { ReasonSheet } from '@/components/task/ReasonSheet';
import { TaskNotes } from '@/components/task/TaskChecklist';
import { TaskSummary } from '@/components/task/TaskSummary';
import { valuesOf } from '@/components/task/VerdictSheet';
import { DamageCases, Holds } from '@/components/unit';
import { SPACE } from '@/constants/theme';
import { useEngine, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import type { Page } from './pages';

/**
 * Stops those of these ovens that were still being worked on when the sheet opened, so one that a colleague finishes
 * meanwhile is held. The others in the visit go on.
 */
function CannotProceed({ ovens, siteId, label }: { ovens: readonly Oven[]; siteId?: string; label: string }) {
  const engine = useEngine();
  const { shown: asked, show, close } = useSheet<Task[]>();
  const tasks = ovens.map(({ task }) => task).filter(acceptsAnswers);
  if (!tasks.length) return null;
  return (
    <>
      <Button grow tone="bad" label={label} onPress={() => show(tasks)} />
      {asked && (
        <ReasonSheet
          tasks={asked}
          siteId={siteId}
          type="stop"
          onAct={(action) => Promise.all(asked.map((task) => engine.submit(actionIntent(task, action))))}
          onClose={close}
        />
      )}
    </>
  );
}

interface BodyProps {
  page: Page;
  dense: boolean;
}

export function SiteBody({ page, ovens, sink, dense }: BodyProps & { ovens: readonly Oven[]; sink: DraftSink }) {
  const { t } = useWords();
  const serials = ovens.flatMap(({ task }) => (acceptsAnswers(task) ? task.serial : [])).join(', ');
  const [site] = sitesAmong(ovens.map(({ file }) => file.unit));
  return (
    <>
      <Callout
        tone="info"
        icon="storefront-outline"
        title={t('visit.once')}
        body={t('visit.recordedOn', { serials })}
      />
      <Checklist items={page.items} photos={page.photos} sink={sink} dense={dense} />
      {ovens.map(({ task }) => (
        <Setbacks key={task.id} lane={task.unitId} />
      ))}
      <Row>
        <CannotProceed ovens={ovens} siteId={site?.id} label={t('visit.stopAll')} />
      </Row>
    </>
  );
}

export function OvenBody({ page, oven, stage, dense }: BodyProps & { oven: Oven; stage: Stage }) {
  const { t } = useWords();
  const { unit } = oven.file;
  const sink = useTaskSink({ unitId: unit.id, stage });
  const engine = useEngine();
  const { id: userId } = useProfile();
  const isOpen = acceptsAnswers(oven.task);
  const resume = () =>
    engine.submit(actionIntent(oven.task, { type: 'resume' }, valuesOf({ ...oven, step: 'resume' }, userId)));
  return (
    <>
      <TaskSummary unit={unit} stage={stage}>
        <Setbacks lane={unit.id} taskId={oven.task.id} />
        <Holds unit={{ ...unit, holds: unit.holds.filter(({ quiet }) => !quiet) }} />
      </TaskSummary>
      {oven.task.status === 'rejected' && <Button mode="filled" label={t('actions.resume')} onPress={resume} />}
      {isOpen && stage === 'installation' && (
        <Card style={styles.tools}>
          <Tools>
            <UncratingTools unit={unit} stage={stage} />
          </Tools>
        </Card>
      )}
      <PlateVerdict unit={unit} stage={stage} />
      <DamageCases unit={unit} />
      {isOpen ? (
        <Checklist key={oven.task.attempt} items={page.items} photos={page.photos} sink={sink} dense={dense} />
      ) : (
        <RecordedItems items={page.items} photos={page.photos} />
      )}
      <TaskNotes unitId={unit.id} stage={stage} />
      <JobRecords unit={unit} stage={stage} />
      {stage === 'commissioning' && <TestBake unit={unit} stage={stage} />}
      <Row wrap>
        <CannotProceed ovens={[oven]} label={t('visit.stopOne', { serial: unit.serial })} />
        <Button
          grow
          label={t('visit.openTask', { serial: unit.serial })}
          onPress={() => router.push(`/task/${taskIdOf(unit.id, stage)}`)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tools: { padding: SPACE.xs } });
