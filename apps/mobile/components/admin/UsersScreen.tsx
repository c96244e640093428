import { matches, type Invitation, type User } from '@ovens/domain';
import { useState } from 'react';
import { Button, Empty, Entry, RemoteState, Tag, useSheet } from '@/components/common';
import { SearchField } from '@/components/form';
import { Footer, ListScreen } from '@/components/navigation';
import { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';
import { userService } from '@/service/resources';
import { CodeSheet, EditUserSheet, InviteSheet } from './UserSheets';

function UserRow({ user, onPress }: { user: User; onPress(): void }) {
  const { t, term } = useWords();
  const { name, email, role, dealerId, active, invited } = user;
  return (
    <Entry title={name} detail={name === email ? null : email} onPress={onPress}>
      <Tag tone={role ? 'info' : 'warn'} icon={role ? 'account-outline' : 'account-clock-outline'}>
        {role ? [term('role', role), dealerId].filter(Boolean).join(' ') : t('users.noRole')}
      </Tag>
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
    </Entry>
  );
}

export function UsersScreen() {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const { items, more, query } = usePaged(['users'], userService.list);
  const sheet = useSheet<{ user?: User }>();
  const code = useSheet<Invitation>();
  const onDone = (invitation?: Invitation) => {
    void query.refetch();
    if (invitation) code.show(invitation);
  };
  const user = sheet.shown?.user;
  return (
    <ListScreen
      title={t('users.title')}
      pinned={<SearchField label={t('users.search')} value={search} onChange={setSearch} />}
      items={items.filter(({ name, email }) => matches(`${name} ${email}`, search))}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <UserRow user={item} onPress={() => sheet.show({ user: item })} />}
      empty={query.isSuccess && <Empty icon="account-search-outline" message={t('users.noMatch')} />}
      end={<RemoteState query={query} />}
      onEndReached={more}
      footer={
        <Footer>
          <Button
            grow
            mode="filled"
            icon="account-plus-outline"
            label={t('users.invite')}
            onPress={() => sheet.show({})}
          />
          {sheet.shown &&
            (user ? (
              <EditUserSheet user={user} onDone={onDone} onClose={sheet.close} />
            ) : (
              <InviteSheet onDone={onDone} onClose={sheet.close} />
            ))}
          {code.shown && !sheet.shown && <CodeSheet invitation={code.shown} onClose={code.close} />}
        </Footer>
      }
    />
  );
}
