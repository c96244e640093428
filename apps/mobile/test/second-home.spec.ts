import { HEADERS, PROTOCOL } from '@ovens/domain';
import { FakeServer } from '@ovens/fake';
import { isUnsentWork, NoReply, SyncEngine } from '@ovens/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk, File, limits } from 'expo-file-system';
import { newId } from '@/platform/ids';
import { SecondHome } from '@/platform/second-home';

/** AsyncStorage on iOS, after RNCAsyncStorage.mm: a manifest in memory, written out whole, and a file a long value. */
class IosStore {
  manifestOnDisk = new Map();
  manifest = new Map();
  longValues = new Map();
  full = false;
  /** Called between any two steps that reach the disk. */
  step = () => {};

  restart() {
    this.manifest = new Map(this.manifestOnDisk);
  }
  keys = async (prefix) => [...this.manifest.keys()].filter((key) => key.startsWith(prefix));
  getMany = async (keys) => keys.map((key) => this.manifest.get(key) ?? this.longValues.get(key) ?? null);
  async setMany(entries) {
    for (const [key, value] of entries) {
      this.step();
      if (value.length > 1024) this.longValues.set(key, value);
      else this.longValues.delete(key);
      this.manifest.set(key, value.length > 1024 ? null : value);
    }
    this.flush();
  }
  async removeMany(keys) {
    this.step();
    keys.forEach((key) => this.longValues.delete(key));
    if (keys.filter((key) => this.manifest.delete(key)).length) this.flush();
  }
  flush() {
    this.step();
    if (this.full) throw new Error('Failed to write manifest file.');
    this.manifestOnDisk = new Map(this.manifest);
  }
}

const [EDIT, OTHER] = ['a1/unsent/1', 'a1/unsent/2'];
const LONG = 'é'.repeat(2000);
let store: IosStore;

function start() {
  store.restart();
  return SecondHome.open(store, isUnsentWork);
}
const heldAtNextStart = async () => Object.fromEntries((await start()).values);

beforeEach(() => {
  store = new IosStore();
  disk.clear();
});
afterEach(() => jest.restoreAllMocks());

it('takes over what an earlier release stored, but not its cache, and gives it back to a store that was deleted', async () => {
  await store.setMany([
    ['a1/edit/1', 'answer'],
    ['a1/format', '1'],
    ['a1/cache/unit/u1', 'oven']
  ]);
  await start();
  store = new IosStore();
  expect(await heldAtNextStart()).toEqual({ 'a1/edit/1': 'answer', 'a1/format': '1' });
  expect(await store.getMany(['a1/edit/1'])).toEqual(['answer']);
});

it('has the old value or the new, in both homes, wherever the app is killed', async () => {
  const history = [LONG, 'short', LONG, undefined, 'again', undefined];
  let dead = false;
  let stepsLeft;
  const step = () => {
    if ((dead ||= stepsLeft-- === 0)) throw new Error('Killed');
  };
  for (const method of ['create', 'write', 'delete']) {
    const real = File.prototype[method];
    jest.spyOn(File.prototype, method).mockImplementation(function (...args) {
      step();
      return real.apply(this, args);
    });
  }

  let kills = 0;
  for (let finished = false; !finished; kills++) {
    disk.clear();
    store = Object.assign(new IosStore(), { step });
    const home = await start();
    stepsLeft = kills;
    let possible = [undefined];
    for (const value of history) {
      const change = value === undefined ? home.removeMany([EDIT]) : home.setMany([[EDIT, value]]);
      const reportedDone = await change.then(() => true).catch(() => false);
      possible = reportedDone ? [value] : [...possible, value];
      if (dead) break;
    }
    [finished, dead, stepsLeft] = [!dead, false, Infinity];

    const held = (await heldAtNextStart())[EDIT];
    expect(possible).toContain(held);
    expect(await store.getMany([EDIT])).toEqual([held ?? null]);
    expect(disk.size).toBe(held === undefined ? 0 : 1);
  }
  expect(kills).toBeGreaterThan(20);
});

it('never brings back a write that it reported as failed, and can remove on a full disk', async () => {
  const home = await start();
  await home.setMany([[OTHER, 'sent']]);
  jest.replaceProperty(limits, 'fileBytes', 5);
  await expect(home.setMany([[EDIT, 'answer']])).rejects.toThrow();
  await home.removeMany([OTHER]);
  expect([home.values.size, await heldAtNextStart()]).toEqual([0, {}]);
});

it('counts a write as saved when only the store fails', async () => {
  const home = await start();
  store.full = true;
  await home.setMany([[EDIT, 'answer']]);
  expect(await heldAtNextStart()).toEqual({ [EDIT]: 'answer' });
});

it('never brings back an edit that the store failed to remove, however often the app starts', async () => {
  const home = await start();
  await home.setMany([[EDIT, 'dismissed']]);
  store.full = true;
  await home.removeMany([EDIT]);
  expect([await heldAtNextStart(), await heldAtNextStart()]).toEqual([{}, {}]);
  store.full = false;
  expect([await heldAtNextStart(), await heldAtNextStart(), disk.size]).toEqual([{}, {}, 0]);
});

it("uses the store's copy of a file that a power cut emptied", async () => {
  await (await start()).setMany([[EDIT, 'answer']]);
  for (const uri of disk.keys()) disk.set(uri, new Uint8Array());
  expect(await heldAtNextStart()).toEqual({ [EDIT]: 'answer' });
});

it('deletes no file that it cannot read just now', async () => {
  await (await start()).setMany([[EDIT, 'answer']]);
  store = new IosStore();
  jest.spyOn(File.prototype, 'bytesSync').mockImplementationOnce(() => {
    throw new Error('The phone is locked');
  });
  await expect(start()).rejects.toThrow('locked');
  expect(await heldAtNextStart()).toEqual({ [EDIT]: 'answer' });
});

it('sends each edit once, as its own author, when Android deletes the database at every start', async () => {
  const server = new FakeServer();
  const [author, colleague] = ['author', 'colleague'].map((name) =>
    server.addUser({ email: `${name}@test.example`, name, role: 'admin' })
  );
  const unit = { id: 'u1', serial: 'SN-1', model: 'Deck 2', customer: 'Café', site: 'Dock St' };
  await server.send({ method: 'POST', path: '/units', body: unit }, author.token);
  const keys = [];
  let losesReplies = true;

  async function startAs({ token, profile }) {
    let storage;
    jest.isolateModules(() => ({ storage } = jest.requireActual('@/platform/storage')));
    await AsyncStorage.clear();
    const transport = async (request) => {
      const reply = await server.send(
        { ...request, headers: { ...request.headers, [HEADERS.protocol]: String(PROTOCOL) } },
        token
      );
      if (request.method === 'GET') return reply;
      keys.push(request.headers[HEADERS.idempotencyKey]);
      if (losesReplies) throw new NoReply('timeout');
      return reply;
    };
    const device = { storage, transport, files: {}, newId, now: () => new Date().toISOString() };
    return SyncEngine.open(device, { server: 'https://factory.test', profile });
  }

  let engine = await startAs(author);
  await engine.sync();
  await engine.submit({ type: 'editUnit', id: 'u1', unitId: 'u1', body: { contactName: 'Desk' } });
  await engine.drafts.set('note', 'Half a thought');
  await engine.sync();
  losesReplies = false;

  engine = await startAs(colleague);
  expect([engine.status.queued, engine.drafts.get('note')]).toEqual([0, undefined]);
  engine = await startAs(author);
  expect([engine.status.queued, engine.drafts.get('note')]).toEqual([1, 'Half a thought']);
  await engine.sync();
  expect(keys).toEqual([keys[0], keys[0]]);
  expect((await startAs(author)).status).toMatchObject({ queued: 0, notApplied: [] });
});
