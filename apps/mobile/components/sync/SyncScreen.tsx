import type { Edit, Wait } from '@ovens/sync';
import { useMemo } from 'react';
import { Text } from 'react-native-paper';
import { OthersWaiting } from '@/components/auth/OthersWaiting';
import { Button, Callout, Card, Empty, Heading, Muted } from '@/components/common';
import { Footer, isStale, ListScreen, useOthersWait } from '@/components/navigation';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { isOffline, useQueue } from '@/store/queue';
import { Setbacks } from './Setbacks';
import { useEditWords } from './useEditWords';

function Waiting({ edit, wait }: { edit: Edit; wait: Wait }) {
  const { t, reason } = useWords();
  const { what, where } = useEditWords();
  const { engine } = useLink();
  const offline = useQueue(isOffline);
  const trouble = wait.for === 'retry' ? wait.trouble : null;
  const why =
    wait.for === 'retry'
      ? t(`trouble.${wait.trouble.kind}`)
      : t(`waits.${offline && wait.for === 'turn' ? 'signal' : wait.for}`);
  return (
    <Card>
      <Text variant="titleMedium">{where(edit)}</Text>
      <Text variant="bodyLarge">{what(edit)}</Text>
      <Muted>{trouble?.error ? reason(trouble.error) : why}</Muted>
      {((trouble && !offline) || wait.for === 'delivery') && (
        <Button label={t('sync.setAside')} onPress={() => engine.setAside(edit)} />
      )}
    </Card>
  );
}

/** What is waiting, and why. */
export function SyncScreen() {
  const { t, time } = useWords();
  const { engine, sync } = useLink();
  const queue = useQueue();
  const { notApplied, syncedAt, trouble } = queue;
  const othersWait = useOthersWait();
  const waiting = useMemo(() => (queue.queued ? engine.waiting() : []), [engine, queue]);
  return (
    <ListScreen
      narrow
      title={t('sync.title')}
      subtitle={syncedAt ? t('sync.lastSynced', { time: time(syncedAt) }) : t('sync.never')}
      items={waiting}
      keyOf={([edit]) => edit.id}
      renderItem={({ item: [edit, wait] }) => <Waiting edit={edit} wait={wait} />}
      empty={
        notApplied.length === 0 &&
        !isStale(queue) &&
        !othersWait && <Empty icon="cloud-check-outline" message={t('sync.clear')} />
      }
      footer={
        <Footer>
          <Button grow mode="filled" icon="sync" label={t('sync.now')} onPress={sync} />
        </Footer>
      }
    >
      {queue.outdated && <Callout tone="warn" title={t('update.title')} body={t('sync.safe')} />}
      {trouble && <Callout tone="warn" title={t(`trouble.${trouble.kind}`)} body={t('sync.safe')} />}
      <Setbacks />
      <OthersWaiting />
      {waiting.length > 0 && <Heading>{t('sync.badge', { count: waiting.length })}</Heading>}
    </ListScreen>
  );
}
