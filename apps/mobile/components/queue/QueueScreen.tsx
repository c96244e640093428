import {
  countedStatus,
  isDispatched,
  STAGE_RULES,
  stagesOf,
  stateFor,
  stateOf,
  statesOf,
  type Stage,
  type State,
  type Unit
} from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button, Empty, IconButton } from '@/components/common';
import { Choices } from '@/components/form';
import { byTime, ListDetail, ListScreen, MissingScreen } from '@/components/navigation';
import { MoreRows, NoMatch, SerialSearch, useUnitSearch } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { TaskScreen } from '@/components/task/TaskScreen';
import { usePaged } from '@/hooks/usePaged';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { taskService } from '@/service/resources';
import { isOffline, useQueue } from '@/store/queue';
import { OlderRow, QueueRow } from './QueueRow';

/** Open work oldest first, then ovens that have left and wait for someone else, then finished work newest first. */
function queueOf(units: readonly Unit[], stage: Stage, state: State | null): Unit[] {
  const listed = units.filter((unit) => countedStatus(unit, stage) && (!state || stateOf(unit, stage) === state));
  listed.sort(byTime(({ stages }) => stages[stage]?.finished?.doneAt ?? stages[stage]?.since));
  const hasLeft = (unit: Unit) => STAGE_RULES[stage].delivers && isDispatched(unit);
  const isDone = (unit: Unit) =>
    hasLeft(unit) ? unit.delivery?.status === 'verified' : countedStatus(unit, stage) === 'approved';
  const open = listed.filter((unit) => !isDone(unit));
  return [...open.filter((unit) => !hasLeft(unit)), ...open.filter(hasLeft), ...listed.filter(isDone).reverse()];
}

/** Whether the stage has approved tasks that are too old for the phone to carry. */
function useHasOlder(stage: Stage): boolean {
  const units = useUnits();
  const approved = useRecords((view) => view.counts().find((row) => row.stage === stage)?.approved ?? 0);
  return useMemo(
    () => approved > units.filter((unit) => countedStatus(unit, stage) === 'approved').length,
    [approved, stage, units]
  );
}

function Queue({ stage }: { stage: Stage }) {
  const { t, term } = useWords();
  const offline = useQueue(isOffline);
  const [state, setState] = useState<State | null>(null);
  const [query, setQuery] = useState('');
  const [wantsOlder, setWantsOlder] = useState(false);

  const searching = query.trim() !== '';
  const hasOlder = useHasOlder(stage);
  const search = useUnitSearch(query, hasOlder && searching);
  const canBrowse = hasOlder && !searching && !offline && (!state || state === stateFor(stage, 'approved'));
  const browsing = canBrowse && wantsOlder;
  const older = usePaged(
    ['tasks', stage],
    (cursor) => taskService.list({ stage, status: 'approved', cursor }),
    browsing
  );
  const paged = browsing ? older : search.paged;

  const rows = useMemo(() => {
    const carriedIds = new Set(older.items.length ? search.carried.map(({ id }) => id) : []);
    const olderRows = older.items.filter(({ unitId }) => !carriedIds.has(unitId));
    return [...queueOf([...search.carried, ...search.older], stage, state), ...olderRows];
  }, [older.items, search.carried, search.older, stage, state]);
  const filters = [
    { value: null, label: t('common.all') },
    ...statesOf(stage).map((value) => ({ value, label: term('state', value) }))
  ];
  const empty = searching ? (
    <NoMatch
      query={query}
      message={t('find.notInQueue', { text: query.trim() })}
      phoneOnly={search.phoneOnly}
      onClearFilter={state !== null && (() => setState(null))}
    />
  ) : (
    <Empty icon="clipboard-check-outline" message={t('queue.none')} />
  );

  return (
    <ListScreen
      dense
      title={term('stage', stage)}
      actions={
        STAGE_RULES[stage].testsTheOven && (
          <IconButton
            icon="account-switch-outline"
            label={t('auth.switch')}
            onPress={() => router.push('/switch-user')}
          />
        )
      }
      search={<SerialSearch stage={stage} value={query} onChange={setQuery} />}
      filters={
        <Choices<State | null>
          look="filter"
          label={t('queue.status')}
          options={filters}
          value={state}
          onChange={setState}
        />
      }
      items={rows}
      keyOf={({ id }) => id}
      renderItem={({ item }) => ('stages' in item ? <QueueRow unit={item} stage={stage} /> : <OlderRow row={item} />)}
      empty={!search.unanswered && !older.query.isLoading && empty}
      end={
        paged ? (
          <MoreRows paged={paged} />
        ) : (
          canBrowse && <Button mode="text" label={t('queue.older')} onPress={() => setWantsOlder(true)} />
        )
      }
      onEndReached={paged?.more}
    >
      <Setbacks />
    </ListScreen>
  );
}

export function QueueScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ stage: string }>();
  const stage = stagesOf(useProfile()).find((own) => own === params.stage);
  if (!stage) return <MissingScreen title={t('queue.title')} />;
  return (
    <ListDetail wideDetail detail={<TaskScreen />}>
      <Queue key={stage} stage={stage} />
    </ListDetail>
  );
}
