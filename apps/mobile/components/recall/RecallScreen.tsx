import { bySerial, currentStageOf, holdOfGroup, stateOf } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Callout, dotted, Empty, Heading, IconButton, RemoteState, Stack, Tag } from '@/components/common';
import { ListScreen, RecordRow } from '@/components/navigation';
import { SPACE, WIDTH } from '@/constants/theme';
import { useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { RecallActions, RecallProgress } from './RecallActions';
import { RecallForm, searchOf, type Asked } from './RecallForm';
import { useRecall, useRecallSearch, type RecalledOven } from './useRecall';

/** @param allHeld the list has only ovens that the recall holds, so a row need not say so. */
function OvenRow({ unit, state, allHeld }: RecalledOven & { allHeld?: boolean }) {
  const { t, term } = useWords();
  const stage = currentStageOf(unit) ?? 'production';
  const where = unit.finishedAt
    ? t('rows.finished')
    : dotted(term('stage', stage), term('state', stateOf(unit, stage)));
  const otherHold = state === 'free' && unit.holds.length > 0;
  return (
    <RecordRow
      mono
      href={`/unit/${unit.id}`}
      title={unit.serial}
      facts={[unit.customer, unit.dealerId ?? t('recall.direct')]}
    >
      <Tag tone="neutral" icon="map-marker-outline">
        {where}
      </Tag>
      {state === 'waiting' && (
        <Tag tone="warn" icon="cloud-upload-outline">
          {t('recall.waiting')}
        </Tag>
      )}
      {((state === 'held' && !allHeld) || otherHold) && (
        <Tag tone="bad" icon="hand-back-right">
          {t(otherHold ? 'recall.otherHold' : 'holds.held')}
        </Tag>
      )}
    </RecordRow>
  );
}

export function RecallScreen() {
  const { t } = useWords();
  const { instrument } = useLocalSearchParams<{ instrument?: string }>();
  const [asked, setAsked] = useState<Asked>({ by: instrument ? 'instrument' : 'part', text: instrument ?? '' });
  const [search, setSearch] = useState(() => searchOf(asked));
  const { query, recall } = useRecallSearch(search);
  const { ovens, held, waiting } = recall;
  const subject = search?.part ?? search?.instrument;

  // The list goes as soon as the form changes, so that nobody holds the ovens of an earlier search.
  const change = (next: Asked) => {
    setAsked(next);
    setSearch(null);
  };
  const find = (next: Asked) => {
    setAsked(next);
    setSearch(searchOf(next));
    if (search && next === asked) void query.refetch();
  };
  const nothing = t((search?.from ?? search?.to) ? 'recall.noneInPeriod' : 'recall.none', { subject });
  return (
    <ListScreen
      dense
      title={t('recall.title')}
      pinned={held + waiting > 0 && <RecallProgress recall={recall} />}
      items={ovens}
      keyOf={({ unit }) => unit.id}
      renderItem={({ item }) => <OvenRow {...item} />}
      empty={
        (!search || query.isSuccess) && <Empty icon="text-search" message={search ? nothing : t('recall.start')} />
      }
      footer={!query.isFetching && !query.isError && <RecallActions recall={recall} />}
    >
      <Stack style={styles.form}>
        <RecallForm asked={asked} onChange={change} onFind={find} />
        <RemoteState query={query} />
      </Stack>
      {search && ovens.length > 0 && (
        <Heading
          aside={
            <IconButton
              icon="tray-arrow-down"
              label={t('recall.export')}
              onPress={() => documentService.recall(search)}
            />
          }
        >
          {t('recall.found', { count: ovens.length, subject })}
        </Heading>
      )}
    </ListScreen>
  );
}

/** The ovens that one recall holds now. It reads the phone's own records, so any member of staff opens it, even offline. */
export function RecalledScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useUnits().filter((unit) => holdOfGroup(unit, id));
  const recall = useRecall(id, held.sort(bySerial));
  const { ovens, reason } = recall;
  return (
    <ListScreen
      dense
      title={t('recall.title')}
      subtitle={t('visit.ovens', { count: ovens.length })}
      items={ovens}
      keyOf={({ unit }) => unit.id}
      renderItem={({ item }) => <OvenRow {...item} allHeld />}
      empty={<Empty icon="check-circle-outline" message={t('recall.allReleased')} />}
      footer={<RecallActions recall={recall} />}
    >
      {reason && <Callout tone="bad" icon="hand-back-right" title={t('holds.reason', { reason })} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ form: { maxWidth: WIDTH.form, paddingTop: SPACE.xs } });
