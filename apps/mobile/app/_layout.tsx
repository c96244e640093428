import '@/locales/i18n';
import { AtkinsonHyperlegibleMono_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-mono/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppFrame } from '@/components/AppFrame';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { UpdateScreen } from '@/components/auth/UpdateScreen';
import { Button } from '@/components/common';
import { MONO } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';
import { countFirstReleaseWork } from '@/store/others';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { watchForUpdates } from '@/store/update';

void SplashScreen.preventAutoHideAsync();

/** Everything here is on the device: opening the app never waits for the network. */
async function start(): Promise<void> {
  shell.start();
  watchForUpdates();
  const fonts = loadAsync({ [MONO]: AtkinsonHyperlegibleMono_700Bold, ...MaterialCommunityIcons.font }).catch(
    console.warn
  );
  await Promise.all([fonts, usePreferences.persist.rehydrate(), useSession.getState().resume()]);
  countFirstReleaseWork().catch(console.warn);
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t, failure } = useWords();
  return (
    <AppFrame>
      <AuthLayout title={t('common.crashed')} intro={`${failure(error)} ${t('sync.safe')}`}>
        <Button mode="filled" label={t('common.retry')} onPress={retry} />
      </AuthLayout>
    </AppFrame>
  );
}

export default function RootLayout() {
  const [started, setStarted] = useState(false);
  const signedIn = useSession((session) => session.signedIn);
  useEffect(() => {
    const rethrow = (error: unknown) =>
      setStarted(() => {
        throw error;
      });
    void start()
      .then(() => setStarted(true), rethrow)
      .finally(SplashScreen.hideAsync);
  }, []);
  if (!started) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <UpdateScreen />
    </AppFrame>
  );
}
