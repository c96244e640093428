import {
  countedStatus,
  matches,
  stagesOf,
  stateFor,
  STATUSES,
  type Stage,
  type Status,
  type TaskRow,
  type Unit
} from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button, Empty, Entry, IconButton, RemoteState, StateTag } from '@/components/common';
import { Choices } from '@/components/form';
import { byTime, ListScreen, MissingScreen } from '@/components/navigation';
import { SerialSearch } from '@/components/scan';
import { Setbacks } from '@/components/sync';
import { HeldTag, UnitRow } from '@/components/unit';
import { usePaged } from '@/hooks/usePaged';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { taskService } from '@/service/resources';
import { isOffline, useQueue } from '@/store/queue';

/** A task that is too old for the phone to carry. */
function OlderRow({ row }: { row: TaskRow }) {
  const { age } = useWords();
  return (
    <Entry
      mono
      title={row.serial}
      trailing={<StateTag state={stateFor(row.stage, row.status)} />}
      detail={age(row.createdAt)}
      onPress={() => router.push(`/task/${row.id}`)}
    >
      {row.held && <HeldTag />}
    </Entry>
  );
}

/** Open work oldest first, then finished work newest first. */
function queueOf(units: readonly Unit[], stage: Stage, status: Status | null, query: string): Unit[] {
  const listed = units.filter((unit) => {
    const counted = countedStatus(unit, stage);
    return (
      counted &&
      (status ?? counted) === counted &&
      (!query || matches(unit.serial, query) || matches(unit.customer, query))
    );
  });
  listed.sort(byTime((unit) => unit.stages[stage]?.since));
  const isDone = (unit: Unit) => unit.stages[stage]?.status === 'approved';
  return [...listed.filter((unit) => !isDone(unit)), ...listed.filter(isDone).reverse()];
}

function Queue({ stage }: { stage: Stage }) {
  const { t, term } = useWords();
  const units = useUnits();
  const offline = useQueue(isOffline);
  const [status, setStatus] = useState<Status | null>(null);
  const [query, setQuery] = useState('');
  const [wantsOlder, setWantsOlder] = useState(false);

  const q = useSettled(query.trim());
  const approved = useRecords((view) => view.counts().find((row) => row.stage === stage)?.approved ?? 0);
  const hasOlder = useMemo(
    () => approved > units.filter((unit) => countedStatus(unit, stage) === 'approved').length,
    [approved, stage, units]
  );
  const canAsk = hasOlder && !offline && (status ?? 'approved') === 'approved';
  const asking = canAsk && (wantsOlder || q !== '');
  const older = usePaged(
    ['tasks', stage, q],
    (cursor) => taskService.list({ stage, status: 'approved', q, cursor }),
    asking
  );

  const rows = useMemo(() => {
    const carried = new Set(older.items.length ? units.map(({ id }) => id) : []);
    return [...queueOf(units, stage, status, query), ...older.items.filter(({ unitId }) => !carried.has(unitId))];
  }, [older.items, query, stage, status, units]);
  const filters = [
    { value: null, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: term('state', stateFor(stage, value)) }))
  ];

  return (
    <ListScreen
      title={term('stage', stage)}
      actions={
        stage === 'production' && (
          <IconButton
            icon="account-switch-outline"
            label={t('auth.switch')}
            onPress={() => router.push('/switch-user')}
          />
        )
      }
      pinned={
        <>
          <SerialSearch label={t('queue.search')} stage={stage} value={query} onChange={setQuery} />
          <Choices<Status | null>
            look="filter"
            label={t('queue.status')}
            options={filters}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      items={rows}
      keyOf={({ id }) => id}
      renderItem={({ item }) => ('stages' in item ? <UnitRow unit={item} stage={stage} /> : <OlderRow row={item} />)}
      empty={!older.query.isFetching && <Empty icon="tray" message={t('queue.none')} />}
      end={
        asking ? (
          <RemoteState query={older.query} />
        ) : (
          canAsk && <Button mode="text" label={t('queue.older')} onPress={() => setWantsOlder(true)} />
        )
      }
      onEndReached={older.more}
    >
      <Setbacks />
    </ListScreen>
  );
}

export function QueueScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ stage: string }>();
  const stage = stagesOf(useProfile()).find((own) => own === params.stage);
  return stage ? <Queue key={stage} stage={stage} /> : <MissingScreen title={t('queue.title')} />;
}
