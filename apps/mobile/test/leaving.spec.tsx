import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { HEADERS } from '@ovens/domain';
import { namespaceOf } from '@ovens/sync';
import { secrets } from '@/platform/secrets';
import { storage } from '@/platform/storage';
import { useSession } from '@/store/session';
import { SERVER, UNIT, withFake } from './app';

const world = withFake();
const { disk } = jest.requireMock('expo-file-system');

it('leaves no shared PDF, and no photo but those of a draft, after Sign out', async () => {
  await world.admin('POST', '/units', UNIT);
  await world.open('production');
  await world.sync();
  const { engine, folder } = useSession.getState().link;
  await engine.drafts.set('hold/u1/production', { values: { photos: [{ path: `${folder}/kept.jpg` }] }, opened: {} });
  disk.clear();
  for (const uri of ['cache/SN-1.pdf', `documents/photos/${folder}/kept.jpg`, `documents/photos/${folder}/stray.jpg`]) {
    disk.set(uri, new Uint8Array(1));
  }

  await act(() => useSession.getState().signOut());
  expect([...disk.keys()].filter((uri) => !uri.startsWith('documents/unsent/'))).toEqual([
    `documents/photos/${folder}/kept.jpg`
  ]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(UNIT.site);
  expect(await secrets.get('session')).toBeNull();
});

it('counts the edits of someone who left the device under 1.0.0', async () => {
  const namespace = namespaceOf({ server: SERVER, profile: { id: 'dealer' } });
  await storage.setMany([
    [`${namespace}/format`, '1'],
    [`${namespace}/edit/1`, '{}']
  ]);
  await world.open(undefined);
  expect(await screen.findByText('An earlier user: 1 edit waiting')).toBeOnTheScreen();
});

it('tells a phone that is too old to install the new version over this one', async () => {
  await world.admin('POST', '/units', UNIT);
  await world.open('admin');
  await world.sync();
  const send = axios.request.getMockImplementation();
  axios.request.mockImplementation((request) =>
    send({ ...request, headers: { ...request.headers, [HEADERS.protocol]: '1' } })
  );
  const { engine } = useSession.getState().link;
  await act(() => engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { contactName: 'Desk' } }));
  await world.sync();

  expect(await screen.findByText('1 edit is kept on this device')).toBeOnTheScreen();
  expect(screen.getByText(/install it over this one/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Not now'));
  await waitFor(() => expect(screen.queryByText('Update the app')).toBeNull());
  expect(engine.status.queued).toBe(1);
});
