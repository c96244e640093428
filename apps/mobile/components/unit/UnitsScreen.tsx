import { isAdmin, LIMITS, matches, STAGES, stateOf, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Empty, MoreMenu, RemoteState, StateTag } from '@/components/common';
import { byTime, ListDetail, ListScreen, RecordRow } from '@/components/navigation';
import { SerialSearch } from '@/components/scan';
import { WaitingTag } from '@/components/sync';
import { usePaged } from '@/hooks/usePaged';
import { useProfile, useUnits } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { documentService, unitService } from '@/service/resources';
import { isOffline, useQueue } from '@/store/queue';
import { HeldTag } from './UnitRow';
import { UnitScreen } from './UnitScreen';

function ListedUnit({ unit }: { unit: Unit }) {
  const { term } = useWords();
  const stage = STAGES.findLast((candidate) => unit.stages[candidate]?.reach === 'reached');
  return (
    <RecordRow
      mono
      id={unit.id}
      href={`/unit/${unit.id}`}
      title={unit.serial}
      facts={[unit.customer, unit.model, stage && term('stage', stage)]}
      status={stage && <StateTag state={stateOf(unit, stage)} />}
    >
      {unit.holds.length > 0 && <HeldTag />}
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}

/** The units on the phone, newest first, then older ones from the server. */
function UnitList() {
  const { t } = useWords();
  const admin = isAdmin(useProfile());
  const carried = useUnits();
  const offline = useQueue(isOffline);
  const [query, setQuery] = useState('');
  const [atEnd, setAtEnd] = useState(false);
  const serial = useSettled(query.trim());
  const asking = !offline && (serial !== '' || atEnd);
  const older = usePaged(['units', serial], (cursor) => unitService.search(serial, cursor), asking);

  const units = useMemo(() => {
    const ids = new Set(carried.map(({ id }) => id));
    const found = carried
      .filter((unit) => !query || matches(unit.serial, query))
      .sort(byTime(({ createdAt }) => createdAt));
    // The phone carries every open unit. One that only the server lists was deleted here, and must not come back.
    return [...found.reverse(), ...older.items.filter(({ id, finishedAt }) => finishedAt && !ids.has(id))];
  }, [carried, older.items, query]);
  const labelled = units.slice(0, LIMITS.labels);

  return (
    <ListScreen
      root
      title={t('tabs.units')}
      dense
      action={admin && { icon: 'plus', label: t('units.new'), onPress: () => router.push('/unit/new') }}
      actions={
        admin && (
          <MoreMenu
            actions={[
              { icon: 'file-import-outline', label: t('import.title'), onPress: () => router.push('/unit/import') },
              { icon: 'file-export-outline', label: t('units.export'), onPress: documentService.units },
              labelled.length > 0 && {
                icon: 'qrcode',
                label: t('units.labels', { count: labelled.length }),
                onPress: () => documentService.labels(labelled)
              }
            ]}
          />
        )
      }
      search={<SerialSearch label={t('units.search')} value={query} onChange={setQuery} />}
      items={units}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <ListedUnit unit={item} />}
      empty={
        !older.query.isFetching && (
          <Empty icon="toaster-oven" message={t(query ? 'units.noMatch' : admin ? 'units.noneAdmin' : 'units.none')} />
        )
      }
      end={asking ? <RemoteState query={older.query} /> : null}
      onEndReached={() => (asking ? older.more() : setAtEnd(true))}
    />
  );
}

export const UnitsScreen = () => (
  <ListDetail detail={<UnitScreen />}>
    <UnitList />
  </ListDetail>
);
