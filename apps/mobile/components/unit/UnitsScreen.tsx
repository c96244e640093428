import { isAdmin, LIMITS, matches } from '@ovens/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Button, Empty, Entry, IconButton, RemoteState, Sheet, useSheet } from '@/components/common';
import { byTime, Footer, ListScreen } from '@/components/navigation';
import { SerialSearch } from '@/components/scan';
import { usePaged } from '@/hooks/usePaged';
import { useProfile, useUnits } from '@/hooks/useRecords';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { documentService, unitService } from '@/service/resources';
import { isOffline, useQueue } from '@/store/queue';
import { UnitRow } from './UnitRow';

/** The units on the phone, newest first, then older ones from the server. */
export function UnitsScreen() {
  const { t } = useWords();
  const admin = isAdmin(useProfile());
  const carried = useUnits();
  const offline = useQueue(isOffline);
  const menu = useSheet();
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
  const toImport = () => {
    menu.close();
    router.push('/unit/import');
  };

  return (
    <ListScreen
      root
      title={t('tabs.units')}
      actions={admin && <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => menu.show(true)} />}
      pinned={<SerialSearch label={t('units.search')} value={query} onChange={setQuery} />}
      items={units}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <UnitRow unit={item} since={item.createdAt} />}
      empty={
        !older.query.isFetching && (
          <Empty icon="toaster-oven" message={t(query ? 'units.noMatch' : admin ? 'units.noneAdmin' : 'units.none')} />
        )
      }
      end={asking ? <RemoteState query={older.query} /> : null}
      onEndReached={() => (asking ? older.more() : setAtEnd(true))}
      footer={
        <>
          {admin && (
            <Footer inTab>
              <Button grow mode="filled" icon="plus" label={t('units.new')} onPress={() => router.push('/unit/new')} />
            </Footer>
          )}
          {menu.shown && (
            <Sheet title={t('tabs.units')} onClose={menu.close}>
              <Entry icon="file-import-outline" title={t('import.title')} onPress={toImport} />
              <Button icon="file-export-outline" label={t('units.export')} onPress={documentService.units} />
              {labelled.length > 0 && (
                <Button
                  icon="qrcode"
                  label={t('units.labels', { count: labelled.length })}
                  onPress={() => documentService.labels(labelled)}
                />
              )}
            </Sheet>
          )}
        </>
      }
    />
  );
}
