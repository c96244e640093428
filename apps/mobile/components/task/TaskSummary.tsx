import { followsSendBack, STAGE_RULES, stateOf } from '@ovens/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Callout, dotted, Fill, Muted, Row, Stack, StateTag } from '@/components/common';
import { Place } from '@/components/navigation';
import { useDispatchWaits, WaitingTag } from '@/components/sync';
import { useUnitLine } from '@/components/unit';
import { useTaskPart } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { STAGE_VIEWS, type PartProps } from './stages';

/** The top of a task: where it stands, who has it or finished it, and whatever must not be missed. */
export function TaskSummary({ unit, stage, children }: PartProps & { children: ReactNode }) {
  const { t, term, time } = useWords();
  const line = useUnitLine();
  const dispatchWaits = useDispatchWaits(unit.id);
  const task = useTaskPart(unit.id, stage, (all) => {
    const { status, reason, rework, template, reach, assigneeName, attempt, sealed, handover } = all;
    const sentBack = followsSendBack(all, attempt);
    return { status, reason, rework, template, reach, assigneeName, attempt, sealed, handover, sentBack };
  });
  if (!task) return null;
  const { status, reason, rework, template, reach, attempt, sealed, handover } = task;
  const { records, closedBy } = STAGE_VIEWS[stage];
  const isTest = records === 'test';
  const hasStarterLimits = (isTest || STAGE_RULES[stage].atSite === true) && template?.starter === true;
  const state = stateOf(unit, stage);
  const { stallReason } = unit.stages[stage] ?? {};
  const closer = () => {
    if (handover) return dotted(t('closedBy.signedOff', { name: handover.by.name }), time(handover.signedAt));
    if (!sealed || status === 'rejected') return null;
    return dotted(t(`closedBy.${closedBy}`, { name: sealed.by.name }), time(sealed.doneAt));
  };
  return (
    <Place id="top">
      <Stack gap="s">
        <Row wrap>
          <StateTag state={state} />
          <Fill style={styles.who}>
            <Muted>
              {dotted(
                isTest && attempt !== 1 && t('records.testNumber', { number: attempt }),
                closer() ?? task.assigneeName
              )}
            </Muted>
          </Fill>
        </Row>
        {dispatchWaits ? (
          <Callout tone="bad" icon="truck-alert-outline" title={t('sync.notCleared')} body={t('verdict.keepAtDock')} />
        ) : (
          <WaitingTag lane={unit.id} />
        )}
        <Muted>
          {dotted(
            line(unit),
            isTest && template && t('templates.ref', { ...template }),
            hasStarterLimits && t('checklist.starterLimits')
          )}
        </Muted>
        {children}
        {status === 'rejected' && <Callout tone="bad" title={term('state', state)} body={reason} />}
        {state === 'awaiting_handover' && stallReason && (
          <Callout tone="warn" icon="pen-off" title={t('actions.unsigned')} body={stallReason} />
        )}
        {rework && status === 'in_progress' && (
          <Callout
            tone={task.sentBack ? 'warn' : 'info'}
            icon={task.sentBack ? 'keyboard-return' : 'wrench-outline'}
            title={t(task.sentBack ? 'task.cameBack' : 'task.rework')}
            body={rework}
          />
        )}
        {reach === 'withdrawn' && <Callout tone="warn" title={t('task.withdrawn')} />}
        {reach === 'ahead' && (
          <Callout
            tone="info"
            icon="truck-fast-outline"
            title={t(STAGE_RULES[stage].workedAhead ? 'task.ahead' : 'task.afterInstallation')}
          />
        )}
      </Stack>
    </Place>
  );
}

// Beside a tag in large text there would be room for only half a word, so the line goes under it.
const styles = StyleSheet.create({ who: { minWidth: '55%' } });
