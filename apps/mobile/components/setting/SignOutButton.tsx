import { Button, ConfirmSheet, useSheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';
import { useSession } from '@/store/session';

/** How many of this user's edits the server does not have. */
export const useUnsent = () =>
  useQueue(({ queued, notApplied }) => notApplied.reduce((sum, { edits }) => sum + edits.length, queued));

export function SignOutButton() {
  const { t } = useWords();
  const signOut = useSession((session) => session.signOut);
  const count = useUnsent();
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
