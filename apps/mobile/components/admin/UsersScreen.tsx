import { matches, type Invitation, type User } from '@ovens/domain';
import { useEffect, useState } from 'react';
import { Empty, RemoteState, Tag, useSheet } from '@/components/common';
import { SearchField } from '@/components/form';
import { ListScreen, RecordRow } from '@/components/navigation';
import { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';
import { userService } from '@/service/resources';
import { CodeSheet } from './CodeSheet';
import { InviteSheet } from './InviteSheet';
import { UserSheet } from './UserSheet';

function UserRow({ user, onPress }: { user: User; onPress(): void }) {
  const { t, term } = useWords();
  const { name, email, role, dealerId, active, invited } = user;
  const assignment = role && [term('role', role), dealerId].filter(Boolean).join(' ');
  return (
    <RecordRow title={name} facts={[name !== email && email, assignment]} onPress={onPress}>
      {!role && (
        <Tag tone="warn" icon="account-clock-outline">
          {t('users.noRole')}
        </Tag>
      )}
      {role === 'dealer' && !dealerId && (
        <Tag tone="warn" icon="alert-outline">
          {t('users.noDealer')}
        </Tag>
      )}
      {invited && (
        <Tag tone="neutral" icon="email-outline">
          {t('users.invited')}
        </Tag>
      )}
      {!active && (
        <Tag tone="bad" icon="account-off-outline">
          {t('users.inactive')}
        </Tag>
      )}
    </RecordRow>
  );
}

export function UsersScreen() {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const { items: users, more, query } = usePaged(['users'], userService.page);
  // The search and the sheets need everyone, but the first page is shown without waiting for the others.
  useEffect(more);
  const inviting = useSheet();
  const editing = useSheet<string>();
  const code = useSheet<Invitation>();
  const user = users.find(({ id }) => id === editing.shown);
  return (
    <ListScreen
      dense
      title={t('users.title')}
      search={<SearchField label={t('users.search')} value={search} onChange={setSearch} />}
      action={{ icon: 'account-plus-outline', label: t('users.invite'), onPress: () => inviting.show(true) }}
      items={users.filter(({ name, email }) => matches(`${name} ${email}`, search))}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <UserRow user={item} onPress={() => editing.show(item.id)} />}
      empty={
        query.isSuccess &&
        !query.hasNextPage && <Empty icon="account-search-outline" message={t('users.noMatch', { search })} />
      }
      end={<RemoteState query={query} />}
      footer={
        <>
          {inviting.shown && <InviteSheet users={users} onCode={code.show} onClose={inviting.close} />}
          {user && <UserSheet user={user} users={users} onCode={code.show} onClose={editing.close} />}
          {code.shown && !inviting.shown && !user && <CodeSheet invitation={code.shown} onClose={code.close} />}
        </>
      }
    />
  );
}
