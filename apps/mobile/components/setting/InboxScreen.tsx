import { sayNotice, type Notification } from '@ovens/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Empty, Entry, Muted, Tag } from '@/components/common';
import { byTime, ListScreen } from '@/components/navigation';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { accountService } from '@/service/resources';

/** Only news of a dealer that has no ovens is about no unit. */
function placeOf({ taskId, unitId }: Notification) {
  if (taskId) return `/task/${taskId}` as const;
  return unitId ? (`/unit/${unitId}` as const) : '/users';
}

/** Opening the inbox marks everything as read. What was unread keeps its mark until the screen is left. */
export function InboxScreen() {
  const { t, time, detail, language } = useWords();
  const inbox = useRecords((view) => view.list('notification'));
  const [readBefore] = useState(() => new Set(inbox.filter(({ readAt }) => readAt).map(({ id }) => id)));
  const items = useMemo(() => [...inbox].sort(byTime(({ createdAt }) => createdAt)).reverse(), [inbox]);
  const unread = inbox.some(({ readAt }) => !readAt);
  // With no connection this fails, and the notifications stay unread until the next visit.
  useFocusEffect(useCallback(() => void (unread && accountService.readInbox().catch(() => undefined)), [unread]));
  return (
    <ListScreen
      narrow
      title={t('inbox.title')}
      items={items}
      keyOf={({ id }) => id}
      renderItem={({ item }) => (
        <Entry title={sayNotice(item, language)} detail={detail(item)} onPress={() => router.push(placeOf(item))}>
          {!readBefore.has(item.id) && (
            <Tag tone="info" icon="circle-medium">
              {t('inbox.new')}
            </Tag>
          )}
          <Muted>{time(item.createdAt)}</Muted>
        </Entry>
      )}
      empty={<Empty icon="bell-outline" message={t('inbox.none')} />}
    />
  );
}
