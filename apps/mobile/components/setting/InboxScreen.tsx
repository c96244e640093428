import { sayNotice } from '@ovens/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Empty, Entry, Tag } from '@/components/common';
import { byTime, ListScreen } from '@/components/navigation';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { accountService } from '@/service/resources';

/** Opening the inbox reads it. What was new stays marked for as long as it is open. */
export function InboxScreen() {
  const { t, time, language } = useWords();
  const inbox = useRecords((view) => view.list('notification'));
  const [readBefore] = useState(() => new Set(inbox.filter(({ readAt }) => readAt).map(({ id }) => id)));
  const items = useMemo(() => [...inbox].sort(byTime(({ createdAt }) => createdAt)).reverse(), [inbox]);
  const unread = inbox.some(({ readAt }) => !readAt);
  // Offline they simply stay unread.
  useFocusEffect(useCallback(() => void (unread && accountService.readInbox().catch(() => undefined)), [unread]));
  return (
    <ListScreen
      title={t('inbox.title')}
      items={items}
      keyOf={({ id }) => id}
      renderItem={({ item }) => (
        <Entry
          title={sayNotice(item, language)}
          detail={[item.detail, time(item.createdAt)].filter(Boolean).join('\n')}
          onPress={() => router.push(item.taskId ? `/task/${item.taskId}` : `/unit/${item.unitId}`)}
        >
          {!readBefore.has(item.id) && (
            <Tag tone="info" icon="circle-medium">
              {t('inbox.new')}
            </Tag>
          )}
        </Entry>
      )}
      empty={<Empty icon="bell-outline" message={t('inbox.none')} />}
    />
  );
}
