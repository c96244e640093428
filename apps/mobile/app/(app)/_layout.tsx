import { isAdmin, mayCall } from '@ovens/domain';
import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { AwaitingApproval } from '@/components/auth/AuthScreens';
import { ReadyDocument } from '@/components/common/ReadyDocument';
import { WithRail } from '@/components/navigation';
import { usePinChecks } from '@/hooks/usePinChecks';
import { usePush } from '@/hooks/usePush';
import { useLink, useProfile } from '@/hooks/useRecords';
import { useReturnToPhoto } from '@/hooks/useReturnToPhoto';
import { useReturnVisitPhotos } from '@/hooks/useReturnVisitPhotos';

const screens = (...names: string[]) => names.map((name) => <Stack.Screen key={name} name={name} />);

export default function AppStack() {
  const profile = useProfile();
  const { credentials } = useLink();
  usePush();
  usePinChecks();
  useReturnToPhoto();
  useReturnVisitPhotos();
  if (!profile.role) return <AwaitingApproval />;
  // A new user finds the tablet on the same screen, drawn afresh, with nothing left that the last one typed.
  const screenLayout = ({ children }: { children: ReactElement }) => (
    <Fragment key={credentials.token}>{children}</Fragment>
  );
  return (
    <WithRail>
      <Stack screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isAdmin(profile)}>
          {screens(
            'users',
            'templates/index',
            'templates/[stage]',
            'templates/import',
            'templates/revisions',
            'templates/revision',
            'unit/new',
            'unit/import',
            'unit/[id]/edit',
            'recipe/new',
            'recipe/[id]/edit'
          )}
        </Stack.Protected>
        <Stack.Protected guard={mayCall(profile.role, 'GET /quality')}>
          {screens('tests', 'readings', 'recall')}
        </Stack.Protected>
        <Stack.Protected guard={mayCall(profile.role, 'GET /instruments')}>{screens('instruments')}</Stack.Protected>
      </Stack>
      <ReadyDocument />
    </WithRail>
  );
}
