import { acceptInviteSchema, loginSchema, setupSchema } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, Callout, Muted } from '@/components/common';
import { Field, PasswordField, VERBATIM } from '@/components/form';
import { goBack } from '@/components/navigation';
import { SignOutButton, useUnsent } from '@/components/setting/SignOutButton';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { authService } from '@/service/auth';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';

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

export function SignInScreen() {
  const { t } = useWords();
  return (
    <AuthLayout title={t('auth.product')} intro={t('auth.tagline')}>
      <SignInForm />
      <Button label={t('auth.haveCode')} onPress={() => router.push('/invite')} />
      <Muted>{t('auth.forgot')}</Muted>
    </AuthLayout>
  );
}

/** The present user stays signed in until the next one is, so a tablet with no signal is never locked out. */
export function SwitchUserScreen() {
  const { t } = useWords();
  const { name } = useProfile();
  const count = useUnsent();
  return (
    <AuthLayout title={t('auth.switch')} intro={t('auth.signedInAs', { name })}>
      {count > 0 && <Callout tone="warn" title={t('auth.unsent', { count })} body={t('auth.unsentBody')} />}
      <SignInForm onAccepted={goBack} />
      <Button label={t('common.cancel')} onPress={goBack} />
    </AuthLayout>
  );
}

/** A link carries its code after the `#`, which is never sent to a server or written to a log. */
function CodeForm({ kind }: { kind: 'invite' | 'setup' }) {
  const { t } = useWords();
  const code = /code=([\w-]+)/.exec(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '')?.[1] ?? '';
  const [schema, send] =
    kind === 'setup' ? [setupSchema, authService.setUp] : [acceptInviteSchema, authService.acceptInvite];
  return (
    <AuthLayout title={t(`auth.${kind}Title`)} intro={t(`auth.${kind}Intro`)}>
      <AuthForm
        schema={schema}
        send={send}
        initial={{ email: '', code, name: '', password: '' }}
        action={t(`auth.${kind}Action`)}
      >
        <EmailField />
        <Field name="code" {...VERBATIM} autoComplete="one-time-code" />
        <Field name="name" autoComplete="name" />
        <PasswordField name="password" label={t('auth.newPassword')} autoComplete="new-password" last />
      </AuthForm>
      <Button label={t('auth.toSignIn')} onPress={() => router.dismissTo('/sign-in')} />
    </AuthLayout>
  );
}

export const InviteScreen = () => <CodeForm kind="invite" />;
export const SetupScreen = () => <CodeForm kind="setup" />;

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
