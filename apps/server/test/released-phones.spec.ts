import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { digestOf, HEADERS, PROTOCOL, statementInFormat1 } from '@ovens/domain';
import { clearShelfOfFormat1, namespaceOf, NoReply, shelvesOfFormat1, SyncEngine } from '@ovens/sync';
import { MemoryStorage } from '../../../packages/sync/test/phone';
import { ok, Oven, startServer } from './support';

/**
 * A data folder, and four phones that were working against it, all as 1.0.0 left them. Each oven is named after what
 * happened to it. They are never edited.
 */
const FIXTURE = join(__dirname, 'fixtures/phones/1.0.0');
const PEOPLE = ['production', 'technician', 'dealer', 'admin'];

let server;
async function startUpgradedServer() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'ovens-'));
  cpSync(join(FIXTURE, 'data'), DATA_DIR, { recursive: true });
  server = await startServer({ DATA_DIR });
}
afterEach(async () => {
  if (!server) return;
  await server.stop();
  rmSync(server.env.DATA_DIR, { recursive: true });
  server = undefined;
});

async function phoneOf(who) {
  const saved = JSON.parse(readFileSync(join(FIXTURE, `${who}.json`), 'utf8'));
  const storage = new MemoryStorage();
  await storage.setMany(Object.entries(saved.storage));
  const files = new Map(Object.entries<string>(saved.files).map(([path, text]) => [path, Buffer.from(text, 'base64')]));
  let client;
  const device = {
    storage,
    files: { exists: async (path) => files.has(path), remove: async (path) => void files.delete(path) },
    async transport({ method, path, query = {}, body, file, headers: given }) {
      if (!server) throw new NoReply('offline');
      client ??= await server.signIn(saved.profile.email);
      const headers = { ...given, [HEADERS.protocol]: String(PROTOCOL) };
      const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
      if (file) return client.upload(body, files.get(file.path), file.name, headers);
      return client.send(method, search.size ? `${path}?${search}` : path, body, headers);
    },
    appVersion: 'next',
    newId: randomUUID,
    now: () => new Date().toISOString()
  };
  return { saved, storage, device, open: () => SyncEngine.open(device, saved) };
}

async function synced(who) {
  const engine = await (await phoneOf(who)).open();
  await engine.sync();
  expect(engine.status).toMatchObject({ queued: 0, untold: 0, trouble: null });
  return engine;
}

const oven = (id) => new Oven(server, id, id.toUpperCase());
const itemIn = (task, label) => task.items.find((item) => item.label.includes(label));
const unapplied = ({ status }) =>
  status.notApplied.map(({ title, entries }) => [title, entries.map(({ state }) => state)]);
const historyOf = async (id, ...codes) =>
  (await server.admin.all(`/units/${id}/history`)).filter(({ code }) => codes.includes(code));

describe('with no signal, the updated app', () => {
  it('shows the tester’s queue, conflict and typing on the ovens in its cache', async () => {
    const engine = await (await phoneOf('production')).open();
    expect(engine.status).toMatchObject({ queued: 18, untold: 2, loaded: true });
    expect(engine.view.list('unit')).toHaveLength(10);
    expect(engine.view.task('passed~production')).toMatchObject({ status: 'approved', notes: 'Ran for an hour' });
    expect(itemIn(engine.view.task('passed~production'), 'Data plate').comment).toBe('Plate is straight and riveted');
    expect(unapplied(engine)).toEqual([['CLASH', ['clash', 'ready']]]);
    expect(engine.status.notApplied[0].entries[0].differences).toMatchObject([{ mine: 'false', theirs: 'true' }]);

    const task = engine.view.task('typing~production');
    const typedAt = (place) => engine.typing.get({ taskId: task.id, attempt: 1, ...place }).text;
    expect(typedAt({ itemId: itemIn(task, 'Oven temperature').id })).toBe('26');
    expect(typedAt({ itemId: itemIn(task, 'Insulation').id, comment: true })).toBe('Second tr');
    expect(typedAt({ field: 'notes' })).toBe('Half a thought');
    expect(engine.drafts.get('hold/typing/production').values.reason).toBe('Door is ben');
  });

  it('shows the statement that a customer has already marked', async () => {
    const engine = await (await phoneOf('technician')).open();
    await engine.openUnit('signing');
    const { mark } = engine.drafts.get('handover/signing~installation/1');
    expect(digestOf(statementInFormat1(engine.view.file('signing'), 'installation', 'en'))).toBe(mark.digest);
  });

  it.each(PEOPLE)('ends with the same storage for the %s, whichever write it is killed at', async (who) => {
    const whole = await phoneOf(who);
    let writes = 0;
    whole.storage.beforeWrite = () => void writes++;
    await whole.open();
    expect([...whole.storage.data.keys()].filter((key) => /\/(edit|setback|own|delivered)\//.test(key))).toEqual([]);

    for (let allowed = 0; allowed < writes; allowed++) {
      const phone = await phoneOf(who);
      let left = allowed;
      phone.storage.beforeWrite = () => {
        if (left-- <= 0) throw new Error('killed');
      };
      await expect(phone.open()).rejects.toThrow();
      phone.storage.beforeWrite = () => {};
      await phone.open();
      expect(Object.fromEntries(phone.storage.data)).toEqual(Object.fromEntries(whole.storage.data));
    }
  });

  it.each(PEOPLE)('keeps all of the %s’s edits when storage is full', async (who) => {
    const [roomy, full] = [await phoneOf(who), await phoneOf(who)];
    full.storage.maxBytes = full.storage.size;
    const [expected, engine] = [await roomy.open(), await full.open()];
    expect(engine.waiting().map(([{ command }]) => command)).toEqual(
      expected.waiting().map(([{ command }]) => command)
    );
    expect(engine.status.untold).toBe(expected.status.untold);
  });

  it('takes in what a tab of 1.0.0 queues after the migration', async () => {
    const phone = await phoneOf('production');
    const [key, edit] = Object.entries(phone.saved.storage).find(
      ([key, edit]) => /\/edit\//.test(key) && /"leak"/.test(edit)
    );
    await phone.storage.removeMany([key]);
    expect((await phone.open()).status).toMatchObject({ queued: 17, untold: 1 });
    await phone.storage.setMany([[key, edit]]);
    expect((await phone.open()).status).toMatchObject({ queued: 18, untold: 2 });
  });
});

describe('against the upgraded data folder', () => {
  beforeEach(startUpgradedServer);

  it('sends the tester’s answers, comments, notes, photo and Pass', async () => {
    await synced('production');
    const task = await oven('passed').task('production');
    expect(task).toMatchObject({ status: 'approved', notes: 'Ran for an hour' });
    expect(task.attachments).toHaveLength(2);
    expect(itemIn(task, 'Earth bond').value).toBe('0.03');
    expect(itemIn(task, 'Data plate').comment).toBe('Plate is straight and riveted');
    expect(itemIn(task, 'Insulation').comments).toMatchObject([
      { by: { name: 'production' }, text: 'Held for a minute' }
    ]);
    expect(itemIn(await oven('leak').task('production'), 'Heat system').value).toBe('false');
  });

  it('applies a request once, whether its reply was lost or it never arrived', async () => {
    await synced('production');
    await synced('admin');
    expect(itemIn(await oven('lost-reply').task('production'), 'Earth bond')).toMatchObject({
      value: '0.07',
      comment: 'Measured at the door'
    });
    expect(await historyOf('lost-reply', 'answered', 'answer_changed', 'commented')).toHaveLength(3);
    expect(await historyOf('never-arrived', 'answered', 'answer_changed')).toHaveLength(2);
    expect(await server.admin.all('/maintenance?unitId=signing')).toMatchObject([{ work: 'Replaced the seal' }]);
  });

  it('holds the oven whose failing answer was not applied, until Reapply lands it', async () => {
    const engine = await synced('production');
    expect((await oven('clash').unit()).holds).toMatchObject([
      { released: null, news: { answer: { value: 'false' } } }
    ]);

    const [clash] = engine.status.notApplied;
    await engine.reapply(clash.entries[0]);
    await engine.retry(clash);
    await engine.sync();
    const task = await oven('clash').task('production');
    expect([itemIn(task, 'Heat system').value, itemIn(task, 'Earth bond').value]).toEqual(['false', '0.04']);
    expect((await oven('clash').unit()).holds.filter(({ released }) => !released)).toEqual([]);
  });

  it('puts a colleague’s unseen reading before the tester instead of passing the oven', async () => {
    const engine = await synced('production');
    expect(unapplied(engine)).toEqual([
      ['CLASH', ['clash', 'ready']],
      ['OVERTAKEN', ['review']]
    ]);
    expect(engine.status.notApplied[1].entries[0].differences).toMatchObject([{ mine: '250', theirs: '269' }]);
    expect((await oven('overtaken').task('production')).status).toBe('in_progress');
  });

  it('does not count a reading as seen because the phone pulled it after the Pass', async () => {
    const phone = await phoneOf('production');
    const key = `${namespaceOf(phone.saved)}/lazy/task/overtaken~production`;
    const pulled = JSON.parse(phone.saved.storage[key]);
    pulled.record.version++;
    itemIn(pulled.record, 'Oven temperature').value = '269';
    await phone.storage.setMany([[key, JSON.stringify(pulled)]]);
    const engine = await phone.open();
    await engine.sync();
    expect(engine.status.notApplied[1].entries).toMatchObject([
      { state: 'review', differences: [{ mine: '250', theirs: '269' }] }
    ]);
  });

  it('takes the waiting signature, even if the address was corrected since', async () => {
    await ok(server.admin.patch('/units/signed', { site: 'Harbour St' }));
    const { saved } = await phoneOf('technician');
    const signed = JSON.parse(Object.values<string>(saved.storage).find((text) => text.includes('"type":"handover"')));
    expect(unapplied(await synced('technician'))).toEqual([]);
    const { status, handover } = await oven('signed').task('installation');
    expect(status).toBe('approved');
    expect(handover).toMatchObject({
      digest: signed.command.body.digest,
      statement: { site: 'Dock St', language: 'es', openItems: ['Bring a longer hose'] }
    });
    expect((await server.admin.get(handover.signatureUrl)).status).toBe(200);
  });

  it('files the dealer’s damage report with its photo', async () => {
    expect(unapplied(await synced('dealer'))).toEqual([]);
    const { inspections, attachments } = await oven('damaged').task('shipping');
    expect(inspections).toMatchObject([{ condition: 'damaged', findings: [{ attachmentIds: [attachments[0].id] }] }]);
    expect((await oven('damaged').unit()).damageCases).toHaveLength(1);
  });

  it('merges the admin’s edits with what changed meanwhile', async () => {
    expect(unapplied(await synced('admin'))).toEqual([]);
    expect(await oven('typing').unit()).toMatchObject({ contactPhone: '555 0100', contactName: 'Front desk' });
    expect(await server.admin.all('/recipes')).toMatchObject([{ tempC: 240, steps: ['Preheat', 'Bake'] }]);
    expect(await server.admin.all('/maintenance?unitId=signed')).toEqual([]);
    expect((await oven('damaged').task('shipping')).shipment.trackingNo).toBe('TRK9999');
  });

  it('offers what 1.0.0 had sent again, if the server has lost it in a restore', async () => {
    const phone = await phoneOf('production');
    const { transport } = phone.device;
    phone.device.transport = async (request) => {
      if (request.path === '/sync/receipts') return { status: 200, body: { known: [] } };
      if (request.headers?.[HEADERS.epoch]) request.headers[HEADERS.epoch] = 'before';
      const reply = await transport(request);
      return request.path === '/sync' ? { ...reply, body: { ...reply.body, epoch: 'after' } } : reply;
    };
    const engine = await phone.open();
    await engine.sync();
    const offered = engine.status.notApplied.flatMap(({ entries }) => entries).map(({ edit }) => edit);
    expect(offered.filter(({ title, command }) => title === 'OVERTAKEN' && command.type === 'answer')).toHaveLength(6);
    expect(offered.filter(({ file }) => file)).toHaveLength(2);
  });

  it('counts the work of someone who left under 1.0.0, and still sends it after the device was cleared', async () => {
    const phone = await phoneOf('technician');
    const namespace = namespaceOf(phone.saved);
    const waiting = [{ namespace, name: 'technician', unsent: 17 }];
    expect(await shelvesOfFormat1(phone.storage, phone.saved.server)).toEqual(waiting);

    await clearShelfOfFormat1(phone.storage, namespace);
    const units = await phone.storage.keys(`${namespace}/cache/unit/`);
    expect(units.map((key) => key.split('/').at(-1)).sort()).toEqual(['signed', 'signing']);
    await (await phone.open()).sync();
    expect((await oven('signed').task('installation')).status).toBe('approved');
    expect(await shelvesOfFormat1(phone.storage, phone.saved.server)).toEqual([]);
  });
});
