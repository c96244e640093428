import { changePasswordSchema, LANGUAGES, profileSchema } from '@ovens/domain';
import { router } from 'expo-router';
import { OwnPin } from '@/components/auth/OwnPin';
import { VersionEntry } from '@/components/auth/UpdateScreen';
import { Button, Card, Columns, dotted, Entry, Muted, Section, Stack, useSheet } from '@/components/common';
import { Choices, Field, FormSheet, PasswordField, Toggle } from '@/components/form';
import { Screen } from '@/components/navigation';
import { ACCENTS, type Accent } from '@/constants/theme';
import { useNotificationsOn } from '@/hooks/usePush';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { accountService } from '@/service/resources';
import { usePreferences } from '@/store/preferences';
import { toast } from '@/store/toast';
import { SignOutButton } from './SignOutButton';

type AppearanceOption = 'system' | 'light' | 'dark' | Accent | (typeof LANGUAGES)[number];

function Appearance() {
  const { t } = useWords();
  const { id } = useProfile();
  const { appearance, accent, languages } = usePreferences();
  const set = usePreferences.setState;
  const optionLabel = (option: AppearanceOption) => t(`options.${option}`);
  const named = <T extends AppearanceOption>(values: readonly T[]) =>
    values.map((value) => ({ value, label: optionLabel(value) }));
  return (
    <Card>
      <Choices
        label={t('settings.theme')}
        options={named(['system', 'light', 'dark'])}
        value={appearance}
        onChange={(value) => set({ appearance: value })}
      />
      <Choices
        label={t('settings.accent')}
        options={named(Object.keys(ACCENTS) as Accent[])}
        value={accent}
        onChange={(value) => set({ accent: value })}
      />
      <Choices
        label={t('settings.language')}
        options={named(['system', ...LANGUAGES])}
        value={languages[id] ?? 'system'}
        onChange={(value) => set({ languages: { ...languages, [id]: value } })}
      />
      <Muted>{t('settings.translated')}</Muted>
    </Card>
  );
}

export function SettingsScreen() {
  const { t, term } = useWords();
  const { name, email, role, dealerId } = useProfile();
  const { credentials } = useLink();
  const [notifying, setNotifying] = useNotificationsOn();
  const sheet = useSheet<'name' | 'password'>();
  const changePassword = (body: object) =>
    accountService.changePassword(body).then(() => toast(t('settings.passwordChanged')));
  return (
    <Screen root title={t('tabs.settings')}>
      <Columns>
        <Stack>
          <Section title={t('settings.profile')}>
            <Entry
              icon="account-outline"
              title={name}
              detail={dotted(email, role && term('role', role), dealerId)}
              onPress={() => sheet.show('name')}
            />
            <Entry icon="key-outline" title={t('settings.changePassword')} onPress={() => sheet.show('password')} />
            <Card>
              <Toggle
                label={t('settings.notifications')}
                hint={t('settings.notificationsHint')}
                value={notifying}
                onChange={setNotifying}
              />
            </Card>
          </Section>
          <Section title={t('settings.appearance')}>
            <Appearance />
          </Section>
        </Stack>
        <Section title={t('settings.device')}>
          <Entry
            icon="cloud-sync-outline"
            title={t('sync.title')}
            detail={credentials.server}
            onPress={() => router.push('/sync')}
          />
          <OwnPin />
          <VersionEntry />
          <Button icon="account-switch-outline" label={t('auth.switch')} onPress={() => router.push('/switch-user')} />
          <SignOutButton />
        </Section>
      </Columns>
      {sheet.shown === 'name' && (
        <FormSheet
          title={t('settings.profile')}
          action={t('common.save')}
          schema={profileSchema}
          initial={{ name }}
          onSubmit={accountService.update}
          onClose={sheet.close}
        >
          <Field name="name" last />
        </FormSheet>
      )}
      {sheet.shown === 'password' && (
        <FormSheet
          title={t('settings.changePassword')}
          intro={t('settings.passwordIntro')}
          action={t('common.save')}
          schema={changePasswordSchema}
          initial={{ currentPassword: '', password: '' }}
          onSubmit={changePassword}
          onClose={sheet.close}
        >
          <PasswordField name="currentPassword" autoComplete="current-password" />
          <PasswordField name="password" label={t('auth.newPassword')} autoComplete="new-password" last />
        </FormSheet>
      )}
    </Screen>
  );
}
