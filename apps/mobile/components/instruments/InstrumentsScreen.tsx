import { byTag, matches, mayCall, type Instrument } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Empty, Tag, useSheet } from '@/components/common';
import { SearchField } from '@/components/form';
import { ListScreen, RecordRow } from '@/components/navigation';
import { useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { InstrumentSheet, NewInstrumentSheet } from './InstrumentSheets';
import { InstrumentTag } from './InstrumentTag';

/** The next to run out comes first, and those out of service last. */
const byUrgency = (a: Instrument, b: Instrument) =>
  Number(a.retired) - Number(b.retired) || a.dueOn.localeCompare(b.dueOn) || byTag(a, b);

export function InstrumentsScreen() {
  const { t, day } = useWords();
  const keepsRegister = mayCall(useProfile().role, 'POST /instruments');
  const instruments = useRecords((view) => view.list('instrument'));
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState(useLocalSearchParams<{ id?: string }>().id);
  const adding = useSheet();
  const opened = instruments.find(({ id }) => id === openId);

  return (
    <ListScreen
      dense
      title={t('instruments.title')}
      search={<SearchField label={t('instruments.search')} value={search} onChange={setSearch} />}
      action={keepsRegister && { icon: 'plus', label: t('instruments.add'), onPress: () => adding.show(true) }}
      items={instruments.filter(({ tag, name }) => matches(`${tag} ${name}`, search)).sort(byUrgency)}
      keyOf={({ id }) => id}
      renderItem={({ item }) => (
        <RecordRow
          mono
          title={item.tag}
          facts={[item.name, null, t('instruments.due', { day: day(item.dueOn) })]}
          status={<InstrumentTag instrument={item} />}
          onPress={() => setOpenId(item.id)}
        >
          {!item.certificate && !item.retired && (
            <Tag tone="neutral" icon="file-hidden">
              {t('instruments.noCertificate')}
            </Tag>
          )}
        </RecordRow>
      )}
      empty={
        <Empty
          icon="ruler-square-compass"
          message={t(instruments.length ? 'instruments.noMatch' : 'instruments.none')}
        />
      }
      footer={
        adding.shown ? (
          <NewInstrumentSheet
            isFirst={!instruments.length}
            onAdded={({ id }) => setOpenId(id)}
            onClose={adding.close}
          />
        ) : (
          opened && <InstrumentSheet instrument={opened} onClose={() => setOpenId(undefined)} />
        )
      }
    />
  );
}
