import { acceptInviteSchema, LIMITS, type Invitation } from '@ovens/domain';
import { Platform, Share, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, Fact, Muted, Sheet } from '@/components/common';
import { FormSheet, PasswordField } from '@/components/form';
import { MONO } from '@/constants/theme';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { authService } from '@/service/auth';
import { useSession } from '@/store/session';
import { toast } from '@/store/toast';

interface CodeSheetProps {
  invitation: Invitation;
  onClose(): void;
}

const useInviteAddress = () => `${useLink().credentials.server}/app/invite`;

function Code({ invitation: { email, inviteCode, mail, mailError } }: { invitation: Invitation }) {
  const { t, term } = useWords();
  const address = useInviteAddress();
  return (
    <>
      {mail === 'sent' && <Callout tone="good" title={t('users.mailSent', { email })} />}
      {mail === 'pending' && <Callout tone="warn" title={t('users.mailPending')} />}
      {mail === 'failed' && <Callout tone="bad" title={t('users.mailFailed')} body={mailError} />}
      <Muted>{t('users.codeIntro', { days: LIMITS.inviteDays })}</Muted>
      <Card>
        <Text testID="invite-code" selectable style={styles.code}>
          {inviteCode}
        </Text>
        <Fact label={term('field', 'email')}>{email}</Fact>
        <Fact label={t('users.address')}>{address}</Fact>
      </Card>
    </>
  );
}

/** An admin who has reset their own password is still signed in here, and can use the code at once. */
function OwnCodeSheet({ invitation, onClose }: CodeSheetProps) {
  const { t } = useWords();
  const { server } = useLink().credentials;
  const setPassword = async (body: object) => {
    await useSession.getState().begin(server, await authService.acceptInvite(server, body));
    toast(t('users.ownPasswordSet'));
  };
  return (
    <FormSheet
      title={t('users.ownCodeTitle')}
      intro={t('users.ownCodeIntro')}
      action={t('users.setPassword')}
      schema={acceptInviteSchema}
      initial={{ email: invitation.email, code: invitation.inviteCode, password: '' }}
      onSubmit={setPassword}
      onClose={onClose}
    >
      <Code invitation={invitation} />
      <PasswordField name="password" label={t('auth.newPassword')} autoComplete="new-password" last />
    </FormSheet>
  );
}

export function CodeSheet({ invitation, onClose }: CodeSheetProps) {
  const { t } = useWords();
  const address = useInviteAddress();
  const isOwn = useProfile().id === invitation.id;
  if (isOwn) return <OwnCodeSheet invitation={invitation} onClose={onClose} />;
  const message = t('users.message', { address, email: invitation.email, code: invitation.inviteCode });
  return (
    <Sheet title={t('users.codeTitle')} onClose={onClose}>
      <Code invitation={invitation} />
      {Platform.OS !== 'web' && (
        <Button icon="share-variant" label={t('common.share')} onPress={() => Share.share({ message })} />
      )}
      <Button mode="filled" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: MONO, fontSize: 24 } });
