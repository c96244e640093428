import { Button, ConfirmSheet, useSheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { unsentIn, useQueue } from '@/store/queue';
import { useSession } from '@/store/session';

export function SignOutButton() {
  const { t } = useWords();
  const signOut = useSession((session) => session.signOut);
  const count = useQueue(unsentIn);
  const warning = useSheet();
  return (
    <>
      <Button tone="bad" icon="logout" label={t('auth.signOut')} onPress={count ? () => warning.show(true) : signOut} />
      {warning.shown && (
        <ConfirmSheet
          title={t('auth.unsent', { count })}
          body={t('auth.unsentBody')}
          action={t('auth.signOutAnyway')}
          onConfirm={signOut}
          onClose={warning.close}
        />
      )}
    </>
  );
}
