import { act, renderHook } from '@testing-library/react-native';
import { usePush } from '@/hooks/usePush';
import { LocalPushGateway } from '@/service/push';
import { useSession } from '@/store/session';
import { useToast } from '@/store/toast';
import '@/locales/i18n';
import { withFake } from './app';

const world = withFake();

async function registerWith(gateway) {
  const session = world.server.addUser({ email: 'crater@test.example', role: 'crating', pushToken: 'old' });
  await useSession.getState().begin('https://factory.test', session);
  renderHook(() => usePush(gateway));
  await world.sync();
  return world.server.store.accounts.get(session.profile.id).pushToken;
}

it("stores the gateway's token on the server, and shows what it emits", async () => {
  const gateway = new LocalPushGateway();
  expect(await registerWith(gateway)).toBe(LocalPushGateway.TOKEN);
  act(() => gateway.emit({ code: 'task_new', params: { serial: 'SN-1', stage: 'crating' } }));
  expect(useToast.getState().message).toBe('SN-1 is in the Crating queue');
});

it('leaves the token null when permission is declined', async () => {
  expect(await registerWith(new LocalPushGateway(false))).toBeNull();
});
