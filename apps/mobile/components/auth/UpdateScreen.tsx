import { useState } from 'react';
import { Button, Callout, Entry, Muted, Overlay } from '@/components/common';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { updates } from '@/platform/updates';
import { APP_VERSION } from '@/service/link';
import { useOthers } from '@/store/others';
import { unsentIn, useQueue } from '@/store/queue';
import { useSession } from '@/store/session';
import { useUpdate } from '@/store/update';
import { AuthLayout } from './AuthLayout';

const postpone = () => useUpdate.setState({ postponed: true });

function UpdateNotice() {
  const { t, failure } = useWords();
  const signedIn = useSession((session) => session.signedIn);
  const own = useQueue(unsentIn);
  const count = useOthers((others) =>
    Object.values(others).reduce((sum, { unsent }) => sum + unsent, signedIn ? own : 0)
  );
  const [problem, setProblem] = useState<string | null>(null);
  const install = () => updates.install?.().catch((error: unknown) => setProblem(failure(error)));
  return (
    <AuthLayout title={t('update.title')} intro={t('update.intro')}>
      {count > 0 && <Callout tone="good" title={t('update.kept', { count })} body={t('update.keptBody')} />}
      {problem && <Callout tone="bad" title={problem} />}
      {updates.install ? (
        <Button mode="filled" icon="update" label={t('update.install')} onPress={install} />
      ) : (
        <Muted>{t('update.native')}</Muted>
      )}
      <Button label={t('update.later')} onPress={postpone} />
    </AuthLayout>
  );
}

/** Covers the app while the server refuses it. It can be put off, because a phone may wait days for a new build. */
export function UpdateScreen() {
  const { t } = useWords();
  const shown = useUpdate(({ needed, postponed }) => needed && !postponed);
  if (!shown) return null;
  return (
    <Overlay label={t('update.title')} onClose={postpone}>
      <UpdateNotice />
    </Overlay>
  );
}

/** The app's version, and the way to an update that was put off or that is not needed yet. */
export function VersionEntry() {
  const { t } = useWords();
  const { needed, ready } = useUpdate();
  const toastOnFailure = useToastOnFailure();
  const title = t('update.version', { version: APP_VERSION });
  const reopen = () => useUpdate.setState({ postponed: false });
  if (needed) return <Entry icon="update" title={title} detail={t('update.title')} onPress={reopen} />;
  if (!ready || !updates.install) return <Entry icon="information-outline" title={title} />;
  const { install } = updates;
  return <Entry icon="update" title={title} detail={t('update.ready')} onPress={() => void toastOnFailure(install)} />;
}
