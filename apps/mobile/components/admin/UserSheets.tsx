import { editUserSchema, inviteSchema, LIMITS, ROLES, type Invitation, type Role, type User } from '@ovens/domain';
import { useField } from 'formik';
import { Platform, Share } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, DangerButton, Fact, Muted, Sheet } from '@/components/common';
import { ChoiceField, Field, FormSheet, KnownValueField, ToggleField, VERBATIM } from '@/components/form';
import { useChoices } from '@/components/unit/useChoices';
import { MONO } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { userService } from '@/service/resources';

function RoleFields() {
  const { t, term } = useWords();
  const { dealerIds } = useChoices();
  const [{ value: role }] = useField<Role | null>('role');
  const options = [
    { value: null, label: t('users.noRole') },
    ...ROLES.map((value) => ({ value, label: term('role', value) }))
  ];
  return (
    <>
      <ChoiceField<Role | null> name="role" options={options} />
      {role === 'dealer' && <KnownValueField name="dealerId" known={dealerIds} />}
    </>
  );
}

interface UserSheetProps {
  /** With the code to pass on, if one was made. */
  onDone(invitation?: Invitation): void;
  onClose(): void;
}

export function InviteSheet({ onDone, onClose }: UserSheetProps) {
  const { t } = useWords();
  return (
    <FormSheet
      title={t('users.invite')}
      action={t('users.sendInvite')}
      schema={inviteSchema}
      initial={{ email: '', name: '', role: null, dealerId: '' }}
      onSubmit={(body) => userService.invite(body).then(onDone)}
      onClose={onClose}
    >
      <Field name="email" {...VERBATIM} inputMode="email" />
      <Field name="name" />
      <RoleFields />
    </FormSheet>
  );
}

export function EditUserSheet({ user, onDone, onClose }: UserSheetProps & { user: User }) {
  const { t } = useWords();
  const { id, name, role, dealerId, active } = user;
  const reset = async () => {
    onDone(await userService.reset(id));
    onClose();
  };
  return (
    <FormSheet
      title={user.email}
      action={t('common.save')}
      schema={editUserSchema}
      initial={{ name, role, dealerId: dealerId ?? '', active }}
      onSubmit={(_all, { changes }) => userService.update(id, changes).then(() => onDone())}
      onClose={onClose}
      after={
        <DangerButton
          label={t(user.invited ? 'users.newCode' : 'users.reset')}
          title={t('users.resetTitle', { name })}
          body={t('users.resetBody')}
          onConfirm={reset}
        />
      }
    >
      <Field name="name" />
      <RoleFields />
      <ToggleField name="active" label={t('users.active')} hint={t('users.activeHint')} />
    </FormSheet>
  );
}

export function CodeSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const { t, term } = useWords();
  const { credentials } = useLink();
  const { email, inviteCode: code, mail, mailError } = invitation;
  const address = `${credentials.server}/app/invite`;
  return (
    <Sheet title={t('users.codeTitle')} onClose={onClose}>
      {mail === 'sent' && <Callout tone="good" title={t('users.mailSent', { email })} />}
      {mail === 'failed' && <Callout tone="bad" title={t('users.mailFailed')} body={mailError} />}
      <Muted>{t('users.codeIntro', { days: LIMITS.inviteDays })}</Muted>
      <Card>
        <Text testID="invite-code" selectable style={{ fontFamily: MONO, fontSize: 24 }}>
          {code}
        </Text>
        <Fact label={term('field', 'email')}>{email}</Fact>
        <Fact label={t('users.address')}>{address}</Fact>
      </Card>
      {Platform.OS !== 'web' && (
        <Button
          icon="share-variant"
          label={t('common.share')}
          onPress={() => Share.share({ message: t('users.message', { address, email, code }) })}
        />
      )}
      <Button mode="filled" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
