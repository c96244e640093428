import { FakeServer } from '@ovens/fake';
import axios from 'axios';
import { act, renderRouter } from 'expo-router/testing-library';
import { secrets } from '@/platform/secrets';
import { storage } from '@/platform/storage';
import { useOthers } from '@/store/others';
import { useSession } from '@/store/session';

export const SERVER = 'https://factory.test';

/** Gives each test an empty phone, and the fake in the server's place. */
export function withFake() {
  const world = {
    server: null,
    uploads: [],
    /** A request as an admin who is not on this phone. */
    admin: null,
    /** Opens the app, with a stored session if a role is given. */
    async open(role, initialUrl = '/') {
      const session =
        role !== undefined &&
        world.server.addUser({
          email: `${role}@test.example`,
          name: String(role),
          role,
          dealerId: role === 'dealer' ? 'D-1' : null
        });
      if (session) await secrets.set('session', JSON.stringify({ ...session, server: SERVER }));
      renderRouter(`${__dirname}/../app`, { initialUrl });
      await act(async () => {});
    },
    sync: () => act(() => useSession.getState().link.sync())
  };

  beforeEach(() => {
    world.server = new FakeServer();
    world.uploads = [];
    const { token } = world.server.addUser({ email: 'owner@test.example', name: 'Owner', role: 'admin' });
    world.admin = async (method, path, body?) => (await world.server.send({ method, path, body }, token)).body;
    jest.spyOn(FormData.prototype, 'append').mockImplementation(function (name, value) {
      this.fields = { ...this.fields, [name]: value };
    });
    jest.spyOn(axios, 'request').mockImplementation(async ({ method, url, params, data, headers }) => {
      const { file, ...fields } = data?.fields ?? {};
      const request = { method, path: url, query: params, body: file ? fields : data, file, headers };
      const { status, body } = await world.server.send(request, headers.Authorization?.replace('Bearer ', ''));
      if (file) world.uploads.push(file.uri);
      return { status, data: body };
    });
  });
  afterEach(async () => {
    await act(() => useSession.getState().signOut());
    await storage.removeMany(await storage.keys(''));
    useOthers.setState({}, true);
    jest.restoreAllMocks();
  });
  return world;
}

export const UNIT = { id: 'u1', serial: 'SN-1', model: 'Deck 2', customer: 'Café', site: 'Dock St', dealerId: 'D-1' };

/** Adds a unit and takes it to dispatch. */
export async function dispatch({ admin }, unit = UNIT) {
  await admin('POST', '/units', unit);
  const { items } = await admin('GET', `/tasks/${unit.id}~production`);
  const answers = items
    .filter(({ required }) => required)
    .map(({ id, kind, min }) => ({ itemId: id, value: kind === 'bool' ? 'true' : String(min) }));
  const patch = (stage, type, fields = {}, version = 1) =>
    admin('PATCH', `/tasks/${unit.id}~${stage}`, { version, ...fields, action: { type } });
  await patch('production', 'pass', { answers });
  await patch('crating', 'start');
  await patch('crating', 'confirm', {}, 2);
  await patch('accounting', 'verify', { payment: { invoiceNo: 'INV-1', amount: '10', currency: 'USD' } });
  await patch('shipping', 'dispatch', { shipment: { carrier: 'Freight', trackingNo: 'TRK1' } });
}
