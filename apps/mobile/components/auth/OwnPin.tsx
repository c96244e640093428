import { invalidField, LIMITS, newPinSchema, Refusal } from '@ovens/domain';
import { DangerButton, Entry, useSheet } from '@/components/common';
import { FormSheet, PasswordField } from '@/components/form';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { authService } from '@/service/auth';
import { revoke } from '@/store/others';
import { pins, usePinHolders } from '@/store/pins';
import { toast } from '@/store/toast';

/** Sets, changes or removes the present person's PIN on this device. */
export function OwnPin() {
  const { t } = useWords();
  const profile = useProfile();
  const { folder, credentials } = useLink();
  const hasPin = usePinHolders((holders) => folder in holders);
  const sheet = useSheet();

  /** Without the password, anyone who found the tablet could give themselves a way back in under this name. */
  async function save({ currentPassword, pin }: { currentPassword: string; pin: string }): Promise<void> {
    const { server, token = '' } = credentials;
    const proof = await authService
      .login(server, { email: profile.email, password: currentPassword })
      .catch((error: unknown) => {
        const isWrong = error instanceof Refusal && error.body.code === 'bad_credentials';
        throw isWrong ? invalidField('currentPassword', 'wrong_password') : error;
      });
    revoke({ server, token: proof.token });
    await pins.set({ server, token, profile }, pin);
    toast(t('pin.saved'));
  }

  return (
    <>
      <Entry
        icon="dialpad"
        title={t(hasPin ? 'pin.change' : 'pin.set')}
        detail={hasPin ? null : t('pin.offer', { name: profile.name })}
        onPress={() => sheet.show(true)}
      />
      {sheet.shown && (
        <FormSheet
          title={t('pin.title', { name: profile.name })}
          intro={t('pin.intro', { tries: LIMITS.pinTries })}
          action={t('common.save')}
          schema={newPinSchema}
          initial={{ pin: '', currentPassword: '' }}
          onSubmit={save}
          onClose={sheet.close}
          after={
            hasPin && (
              <DangerButton
                label={t('pin.remove')}
                title={t('pin.removeTitle')}
                body={t('pin.removeBody')}
                onConfirm={() => pins.forget(folder).then(sheet.close)}
              />
            )
          }
        >
          <PasswordField name="pin" inputMode="numeric" autoComplete="off" hint={t('pin.hint')} />
          <PasswordField name="currentPassword" autoComplete="current-password" last />
        </FormSheet>
      )}
    </>
  );
}
