import { inviteSchema, sameName, type Invitation, type User } from '@ovens/domain';
import { useField } from 'formik';
import { useState } from 'react';
import { Button, Callout } from '@/components/common';
import { Field, FormSheet, VERBATIM } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { userService } from '@/service/resources';
import { RoleFields } from './RoleFields';
import { useRequestKey } from './useRequestKey';

interface InviteSheetProps {
  users: readonly User[];
  onCode(invitation: Invitation): void;
  onClose(): void;
}

/** An invite whose code never reached the admin has still made its account, which then needs a new code. */
function AlreadyInvited({ users, onNewCode }: { users: readonly User[]; onNewCode(user: User): unknown }) {
  const { t } = useWords();
  const [{ value: email }] = useField<string>('email');
  const user = users.find((known) => known.invited && sameName(known.email, email));
  if (!user) return null;
  return (
    <Callout tone="info" title={t('users.alreadyInvited', { email: user.email })} body={t('users.newCodeBody')}>
      <Button tone="neutral" label={t('users.newCode')} onPress={() => onNewCode(user)} />
    </Callout>
  );
}

export function InviteSheet({ users, onCode, onClose }: InviteSheetProps) {
  const { t } = useWords();
  const keyOf = useRequestKey();
  // The list follows the server, so it would otherwise call this very invite an earlier one while it is being sent.
  const [earlier] = useState(users);
  const newCode = ({ id }: User) => userService.reset(id, keyOf(id)).then(onCode).then(onClose);
  return (
    <FormSheet
      title={t('users.invite')}
      action={t('users.sendInvite')}
      schema={inviteSchema}
      initial={{ email: '', name: '', role: null, dealerId: '' }}
      draftKey="invite"
      onSubmit={(body) => userService.invite(body, keyOf(body)).then(onCode)}
      onClose={onClose}
    >
      <Field name="email" {...VERBATIM} inputMode="email" />
      <AlreadyInvited users={earlier} onNewCode={newCode} />
      <Field name="name" />
      <RoleFields />
    </FormSheet>
  );
}
