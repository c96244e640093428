import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from 'expo-router/testing-library';
import { secrets } from '@/platform/secrets';
import { checkPins, tryPin } from '@/store/others';
import { pins } from '@/store/pins';
import { useSession } from '@/store/session';
import { SERVER, UNIT, withFake } from './app';

const world = withFake();
const PIN = '73915824';
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const isOpen = async ({ token }) => (await world.server.send({ method: 'GET', path: '/me' }, token)).status === 200;
const guess = (folder, digits) => act(() => tryPin(folder, digits));

/** A tester sets a PIN, and then someone else takes the tablet. */
async function parked() {
  await world.admin('POST', '/units', UNIT);
  await world.open('production');
  await world.sync();
  const { link, profile } = useSession.getState();
  const session = { ...link.credentials, profile };
  await act(() => pins.set(session, PIN));
  const next = world.server.addUser({ email: 'next@test.example', name: 'Next', role: 'crating' });
  await act(() => useSession.getState().begin(SERVER, next));
  return { folder: link.folder, session };
}

it('keeps a PIN holder’s session and records through a colleague’s Sign out, and ends them at their own', async () => {
  const { folder, session } = await parked();
  expect(`${await stored()}${await secrets.get(`pin.${folder}`)}`).not.toContain(PIN);
  await act(() => useSession.getState().signOut());
  expect(await stored()).toContain(UNIT.site);
  expect(await guess(folder, PIN)).toEqual({ right: true, session });
  await act(() => useSession.getState().begin(SERVER, session));
  expect(await isOpen(session)).toBe(true);

  await act(() => useSession.getState().signOut());
  expect([await pins.sessionOf(folder), await isOpen(session)]).toEqual([null, false]);
  expect(await stored()).not.toContain(UNIT.site);
});

it('allows five tries in a row, even all at once, and then ends the session', async () => {
  const { folder, session } = await parked();
  await guess(folder, '0001');
  await guess(folder, PIN);
  const guesses = await act(() => Promise.all(['1', '2', '3', '4', '5', PIN].map((digits) => tryPin(folder, digits))));
  expect(guesses.map(({ right, triesLeft }) => right || triesLeft)).toEqual([4, 3, 2, 1, 0, 0]);
  expect(await isOpen(session)).toBe(false);
});

it.each([
  ['deactivated', 'PATCH', '', { active: false }],
  ['reset', 'POST', '/reset', {}]
])('ends the PIN, and clears the records, of someone who is %s while away', async (_what, method, under, body) => {
  const { folder, session } = await parked();
  await world.admin(method, `/users/${session.profile.id}${under}`, body);
  await act(checkPins);
  expect(await guess(folder, PIN)).toMatchObject({ right: false, triesLeft: 0 });
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${folder}/cache/unit`))).toEqual([]);
});

it('drops the PIN of someone who signs in again with their password', async () => {
  const { folder, session } = await parked();
  world.server.store.sessions.set('second', session.profile.id);
  await act(() => useSession.getState().begin(SERVER, { ...session, token: 'second' }));
  expect([await pins.sessionOf(folder), await isOpen(session)]).toEqual([null, false]);
});
