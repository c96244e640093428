import { HEADERS, PROTOCOL, taskIdOf } from '@ovens/domain';
import { FakeServer, Unreachable } from '@ovens/fake';
import { signedStatement } from '../../domain/test/signing';
import { goodValue } from '../../domain/test/values';
import { NoReply, SyncEngine } from '../src';

/** Storage that can be capped like Android's. As on iOS, writing several keys is not atomic. */
export class MemoryStorage {
  data = new Map();
  size = 0;
  maxBytes = Infinity;
  maxKeyBytes = Infinity;
  beforeWrite = () => {};

  keys = async (prefix) => [...this.data.keys()].filter((key) => key.startsWith(prefix));
  entries = async (prefix) => [...this.data].filter(([key]) => key.startsWith(prefix));
  getMany = async (keys) => keys.map((key) => this.data.get(key) ?? null);

  setMany = async (entries) => {
    for (const [key, value] of entries) {
      this.beforeWrite();
      const growth = value.length - (this.data.get(key)?.length ?? 0);
      if (value.length > this.maxKeyBytes || (growth > 0 && this.size + growth > this.maxBytes))
        throw new Error('full');
      this.size += growth;
      this.data.set(key, value);
    }
  };

  removeMany = async (keys) => {
    for (const key of keys.filter((candidate) => this.data.has(candidate))) {
      this.beforeWrite();
      this.size -= this.data.get(key).length;
      this.data.delete(key);
    }
  };
}

let ids = 0;
export const newId = () => `id${++ids}`;

export const transportTo = (server, token) => (request) =>
  server
    .send({ ...request, headers: { ...request.headers, [HEADERS.protocol]: String(PROTOCOL) } }, token())
    .catch((error) => {
      throw error instanceof Unreachable ? new NoReply(error.kind) : error;
    });

/** A phone with one user signed in, against the fake. */
export class Phone {
  engine;
  online = true;
  appVersion = undefined;
  requests = [];
  files = new Set();
  now = () => new Date().toISOString();

  constructor(
    public server,
    public session,
    public storage = new MemoryStorage(),
    public siblings = undefined
  ) {}

  /** Starts the app, or starts it again. */
  async start() {
    const send = transportTo(this.server, () => this.session.token);
    const device = {
      storage: this.storage,
      siblings: this.siblings,
      files: { exists: async (path) => this.files.has(path), remove: async (path) => void this.files.delete(path) },
      transport: (request) => {
        if (!this.online) throw new NoReply('offline');
        this.requests.push(request);
        return send(request);
      },
      newId,
      now: () => this.now(),
      appVersion: this.appVersion
    };
    this.engine?.close();
    this.engine = await SyncEngine.open(device, { server: 'fake', profile: this.session.profile });
    return this;
  }

  get status() {
    return this.engine.status;
  }

  sync = () => this.engine.sync();
  task = (stage, unitId = 'u1') => this.engine.view.task(taskIdOf(unitId, stage));
  item = (stage, label) => this.task(stage).items.find((item) => item.label.includes(label));
  edit = (stage, body, unitId = 'u1') =>
    this.engine.submit({ type: 'editTask', id: taskIdOf(unitId, stage), unitId, body });
  act = (stage, type, reason?) => this.edit(stage, { action: { type, reason } });
  give = (stage, answer) =>
    this.engine.submit({ type: 'answer', id: taskIdOf('u1', stage), unitId: 'u1', body: { answers: [answer] } });
  answer = (stage, label, value) => this.give(stage, { itemId: this.item(stage, label).id, value });
  comment = (stage, label, comment) => this.give(stage, { itemId: this.item(stage, label).id, comment });

  /** Every edit under "Not applied". */
  get unapplied() {
    return this.status.notApplied.flatMap(({ entries }) => entries);
  }

  /** Does something, then syncs. */
  async thenSync(work) {
    await work;
    await this.sync();
  }

  async photo(stage, body = {}, name = 'photo.jpg') {
    const id = newId();
    this.files.add(id);
    const taskId = taskIdOf('u1', stage);
    await this.engine.submit({ type: 'attach', id, unitId: 'u1', body: { taskId, ...body }, file: { path: id, name } });
    return id;
  }

  async fill(stage) {
    for (const item of this.task(stage).items) {
      const value = goodValue(item);
      if (item.required) await this.give(stage, { itemId: item.id, value });
      if (item.photo === 'required') await this.photo(stage, { itemId: item.id });
    }
  }

  async sign(stage) {
    const signatureId = await this.photo(stage, { purpose: 'signature' });
    const statement = signedStatement(this.engine.view.file('u1'), stage, 'en');
    const body = { taskId: taskIdOf('u1', stage), customerName: 'Chef', signatureId, ...statement };
    await this.engine.submit({ type: 'handover', id: newId(), unitId: 'u1', body });
  }

  inspect = (body = {}) =>
    this.engine.submit({
      type: 'inspect',
      id: newId(),
      unitId: 'u1',
      body: { taskId: 'u1~shipping', condition: 'ok', receiverName: 'Receiver', ...body }
    });
}

export const unitBody = (serial) => ({ serial, model: 'Deck 2', customer: 'Café', site: 'Dock St', dealerId: 'D-1' });

/** A fake with unit `u1`, new or dispatched, and the admin's phone. */
export async function factory({ dispatched = false, fuel = null } = {}) {
  const server = new FakeServer();
  const phone = async (role, extra = {}, storage?) => {
    const made = await new Phone(
      server,
      server.addUser({ email: newId(), name: role, role, ...extra }),
      storage
    ).start();
    await made.sync();
    return made;
  };
  const admin = await phone('admin');
  await admin.engine.submit({ type: 'createUnit', id: 'u1', unitId: 'u1', body: { ...unitBody('SN-1'), fuel } });
  if (dispatched) {
    await admin.fill('production');
    for (const [stage, type] of [
      ['production', 'pass'],
      ['crating', 'start'],
      ['crating', 'confirm']
    ])
      await admin.act(stage, type);
    await admin.edit('accounting', {
      payment: { invoiceNo: 'I1', amount: '10', currency: 'USD' },
      action: { type: 'verify' }
    });
    await admin.edit('shipping', {
      shipment: { carrier: 'Freight', trackingNo: 'TRK1' },
      action: { type: 'dispatch' }
    });
  }
  await admin.sync();
  expect(admin.status).toMatchObject({ queued: 0, notApplied: [] });
  return { server, admin, phone, stored: (stage) => server.store.get('task', taskIdOf('u1', stage)) };
}
