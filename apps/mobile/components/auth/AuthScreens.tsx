import { acceptInviteSchema, loginSchema, setupSchema } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, Callout, Muted } from '@/components/common';
import { Field, PasswordField, VERBATIM } from '@/components/form';
import { goBack } from '@/components/navigation';
import { SignOutButton } from '@/components/setting/SignOutButton';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { authService } from '@/service/auth';
import { usePinHolders } from '@/store/pins';
import { useQueue } from '@/store/queue';
import { useSession, type EndedSession } from '@/store/session';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { OthersWaiting } from './OthersWaiting';
import { OwnPin } from './OwnPin';
import { PinHolders } from './PinHolders';

const EmailField = () => <Field name="email" {...VERBATIM} inputMode="email" autoComplete="username" />;

function SignInForm({ onAccepted }: { onAccepted?(): void }) {
  const { t } = useWords();
  return (
    <AuthForm
      schema={loginSchema}
      initial={{ email: '', password: '' }}
      action={t('auth.signIn')}
      send={authService.login}
      onAccepted={onAccepted}
    >
      <EmailField />
      <PasswordField name="password" autoComplete="current-password" last />
    </AuthForm>
  );
}

function WhyEnded({ name, because, unsent }: EndedSession) {
  const { t } = useWords();
  const body = [t(`ended.${because}Next`), unsent > 0 && t('ended.unsent', { count: unsent })];
  return <Callout tone="warn" title={t(`ended.${because}`, { name })} body={body.filter(Boolean).join(' ')} />;
}

export function SignInScreen() {
  const { t } = useWords();
  const ended = useSession((session) => session.ended);
  return (
    <AuthLayout title={t('auth.product')} intro={t('auth.tagline')}>
      {ended && <WhyEnded {...ended} />}
      <PinHolders />
      <SignInForm />
      <Button label={t('auth.haveCode')} onPress={() => router.push('/invite')} />
      <Muted>{t('auth.forgot')}</Muted>
      <OthersWaiting />
    </AuthLayout>
  );
}

type CodeKind = 'invite' | 'setup';

/** A link carries its code after the `#`, which is never sent to a server or written to a log. */
function CodeForm({ kind, onAccepted }: { kind: CodeKind; onAccepted?(): void }) {
  const { t } = useWords();
  const code = /code=([\w-]+)/.exec(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '')?.[1] ?? '';
  const [schema, send] =
    kind === 'setup' ? [setupSchema, authService.setUp] : [acceptInviteSchema, authService.acceptInvite];
  return (
    <AuthForm
      schema={schema}
      send={send}
      initial={{ email: '', code, name: '', password: '' }}
      action={t(`auth.${kind}Action`)}
      onAccepted={onAccepted}
    >
      <EmailField />
      <Field name="code" {...VERBATIM} autoComplete="one-time-code" />
      <Field name="name" autoComplete="name" />
      <PasswordField name="password" label={t('auth.newPassword')} autoComplete="new-password" last />
    </AuthForm>
  );
}

function CodeScreen({ kind }: { kind: CodeKind }) {
  const { t } = useWords();
  return (
    <AuthLayout title={t(`auth.${kind}Title`)} intro={t(`auth.${kind}Intro`)}>
      <CodeForm kind={kind} />
      <Button label={t('auth.toSignIn')} onPress={() => router.dismissTo('/sign-in')} />
    </AuthLayout>
  );
}

export const InviteScreen = () => <CodeScreen kind="invite" />;
export const SetupScreen = () => <CodeScreen kind="setup" />;

/** The present user stays signed in until the next one is, so a tablet with no signal is never locked out. */
export function SwitchUserScreen() {
  const { t } = useWords();
  const { name } = useProfile();
  const count = useQueue(({ queued }) => queued);
  const { folder } = useLink();
  const hasPin = usePinHolders((holders) => folder in holders);
  const [hasCode, setHasCode] = useState(false);
  return (
    <AuthLayout title={t('auth.switch')} intro={t('auth.signedInAs', { name })}>
      {count > 0 && <Callout tone="info" title={t('auth.unsent', { count })} body={t('auth.keepsSending', { name })} />}
      <PinHolders onAccepted={goBack} />
      {!hasPin && <OwnPin />}
      {hasCode ? <CodeForm kind="invite" onAccepted={goBack} /> : <SignInForm onAccepted={goBack} />}
      <Button label={t(hasCode ? 'auth.havePassword' : 'auth.haveCode')} onPress={() => setHasCode(!hasCode)} />
      <Button mode="text" label={t('common.cancel')} onPress={goBack} />
    </AuthLayout>
  );
}

export function AwaitingApproval() {
  const { t } = useWords();
  const { sync } = useLink();
  const { email } = useProfile();
  return (
    <AuthLayout title={t('auth.awaiting')} intro={t('auth.awaitingIntro', { email })}>
      <Button mode="filled" label={t('auth.checkAgain')} onPress={sync} />
      <SignOutButton />
    </AuthLayout>
  );
}
