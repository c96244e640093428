import { currentStageOf, isAdmin, STAGE_RULES, STAGES, stateOf, type Stage, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Empty, MoreMenu, StateTag, Tag } from '@/components/common';
import { Chip, Choices } from '@/components/form';
import { byTime, ListDetail, ListScreen, RecordRow } from '@/components/navigation';
import { MoreRows, NoMatch, SerialSearch, useUnitSearch } from '@/components/scan';
import { WaitingTag } from '@/components/sync';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { ChosenLabels } from './Labels';
import { HeldTag } from './UnitRow';
import { UnitScreen } from './UnitScreen';

type Filter = Stage | 'finished' | null;

const FILTERED_STAGES = STAGES.filter((stage) => !STAGE_RULES[stage].aboutPayment);

function passes(unit: Unit, filter: Filter, heldOnly: boolean): boolean {
  if (heldOnly && !unit.holds.length) return false;
  return filter === null || filter === (unit.finishedAt ? 'finished' : currentStageOf(unit));
}

function ListedUnit({ unit, choice }: { unit: Unit; choice?: { chosen: boolean; onPress(): void } }) {
  const { t, term } = useWords();
  const stage = unit.finishedAt ? undefined : currentStageOf(unit);
  const finished = (
    <Tag tone="good" icon="check-circle">
      {t('rows.finished')}
    </Tag>
  );
  return (
    <RecordRow
      mono
      id={unit.id}
      href={choice ? undefined : `/unit/${unit.id}`}
      title={unit.serial}
      facts={[unit.customer, unit.model, stage && term('stage', stage)]}
      status={stage ? <StateTag state={stateOf(unit, stage)} /> : finished}
      {...choice}
    >
      {unit.holds.length > 0 && <HeldTag />}
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}

/** The units on the phone, newest first, then older ones from the server. */
function UnitList() {
  const { t, term } = useWords();
  const admin = isAdmin(useProfile());
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>(null);
  const [heldOnly, setHeldOnly] = useState(false);
  const [atEnd, setAtEnd] = useState(false);
  /** The ovens chosen for labels, or null while none are being chosen. */
  const [chosen, setChosen] = useState<string[] | null>(null);

  const searching = query.trim() !== '';
  // An oven that is held or at a stage is open, and the phone carries every one of those.
  const search = useUnitSearch(
    query,
    !heldOnly && (filter === 'finished' || (filter === null && (searching || atEnd)))
  );
  const units = useMemo(() => {
    const newestFirst = [...search.carried].sort(byTime(({ createdAt, id }) => createdAt + id)).reverse();
    return [...newestFirst, ...search.older].filter((unit) => passes(unit, filter, heldOnly));
  }, [filter, heldOnly, search.carried, search.older]);

  const filters: { value: Filter; label: string }[] = [
    { value: null, label: t('common.all') },
    ...FILTERED_STAGES.map((value) => ({ value, label: term('stage', value) })),
    { value: 'finished', label: t('rows.finished') }
  ];
  const choiceOf = ({ id }: Unit, ids: string[]) => ({
    chosen: ids.includes(id),
    onPress: () => setChosen(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])
  });
  const filtered = filter !== null || heldOnly;
  const clearFilters = () => {
    setFilter(null);
    setHeldOnly(false);
  };
  const empty =
    searching || filtered ? (
      <NoMatch
        query={query}
        message={t('find.none', { text: query.trim() })}
        phoneOnly={search.phoneOnly}
        onClearFilter={filtered && clearFilters}
      />
    ) : (
      <Empty icon="toaster-oven" message={t(admin ? 'units.noneAdmin' : 'units.none')} />
    );

  return (
    <ListScreen
      root
      dense
      title={t('tabs.units')}
      action={admin && !chosen && { icon: 'plus', label: t('units.new'), onPress: () => router.push('/unit/new') }}
      actions={
        admin && (
          <MoreMenu
            actions={[
              { icon: 'file-import-outline', label: t('import.title'), onPress: () => router.push('/unit/import') },
              { icon: 'file-export-outline', label: t('units.export'), onPress: documentService.units },
              !chosen && { icon: 'qrcode', label: t('labels.choose'), onPress: () => setChosen([]) }
            ]}
          />
        )
      }
      search={<SerialSearch value={query} onChange={setQuery} />}
      filters={
        <Choices<Filter> look="filter" label={t('units.filter')} options={filters} value={filter} onChange={setFilter}>
          <Chip
            role="checkbox"
            look="filter"
            tone="bad"
            label={t('holds.held')}
            chosen={heldOnly}
            onPress={() => setHeldOnly(!heldOnly)}
          />
        </Choices>
      }
      footer={chosen && <ChosenLabels chosen={chosen} listed={units} onChange={setChosen} />}
      items={units}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <ListedUnit unit={item} choice={chosen ? choiceOf(item, chosen) : undefined} />}
      empty={!search.unanswered && empty}
      end={search.paged && <MoreRows paged={search.paged} />}
      onEndReached={() => (search.paged ? search.paged.more() : setAtEnd(true))}
    />
  );
}

export const UnitsScreen = () => (
  <ListDetail detail={<UnitScreen />}>
    <UnitList />
  </ListDetail>
);
