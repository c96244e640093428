import assert from 'node:assert/strict';
import { Refusal, STAGES } from '@ovens/domain';
import { dice, randomWork, SHORT_ITEMS } from '../../../domain/test/random';
import { Auditor } from './auditor';
import { Handset } from './handset';
import { BadNetwork } from './network';

const PASSWORD = 'simulated-password';
const STAFF = ['production', 'crating', 'accounting', 'shipping', 'technician', 'admin'];

/** Those at work in one run are chosen so that they meet on the same tasks. */
const SHIFTS = [
  ['admin', 'production', 'production', 'crating'],
  ['admin', 'admin', 'accounting', 'shipping', 'dealer'],
  ['admin', 'technician', 'technician', 'dealer', 'shipping']
];

class Simulation {
  random;
  network;
  auditor = new Auditor();
  phones = [];
  unitIds = [];
  backups = [];
  broken;
  private count = 0;

  constructor(
    private seed,
    private world
  ) {
    this.random = dice(seed);
    this.network = new BadNetwork(this.random, async (request, token, user) => {
      const reply = await (world.sendAsPhone ?? world.send)(request, token);
      try {
        this.auditor.onReply(request, reply, user);
      } catch (error) {
        // Thrown, the phone would take it for a lost connection.
        this.broken ??= error;
      }
      return reply;
    });
  }

  newId = () => `s${this.seed}-${++this.count}`;

  async api(method, path, body?, token = this.world.adminToken, extra = {}) {
    const reply = await this.world.send({ method, path, body, ...extra }, token);
    assert.ok(reply.status < 300, `${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async addPhone(role) {
    const email = `${this.newId()}@example.com`;
    const dealerId = role === 'dealer' ? this.random.pick(['D-1', 'D-2']) : null;
    const { inviteCode: code } = await this.api('POST', '/users', { email, role, dealerId });
    const user = {
      role,
      dealerId,
      ...(await this.api('POST', '/auth/accept-invite', { email, code, password: PASSWORD }))
    };
    user.signIn = async () => Object.assign(user, await this.api('POST', '/auth/login', { email, password: PASSWORD }));
    const phone = new Handset(user, this.network, this.newId, (this.random.below(2001) - 1000) * 3_600_000);
    await phone.restart();
    this.phones.push(phone);
  }

  /** A new unit, taken through its first `steps` stages. */
  async addUnit(steps) {
    const id = this.newId();
    await this.api('POST', '/units', {
      id,
      serial: id,
      model: 'M',
      customer: 'C',
      site: 'S',
      dealerId: this.random.pick(['D-1', 'D-2'])
    });
    const moves = [
      ['production', { action: { type: 'pass' } }],
      ['crating', { action: { type: 'confirm' } }],
      [
        'accounting',
        { answers: [], payment: { invoiceNo: 'I', amount: '1', currency: 'USD' }, action: { type: 'verify' } }
      ],
      ['shipping', { shipment: { carrier: 'F', trackingNo: 'TRK1' }, action: { type: 'dispatch' } }]
    ];
    for (const [stage, move] of moves.slice(0, steps)) {
      const taskId = `${id}~${stage}`;
      const answers = [
        { itemId: `${taskId}~tight`, value: 'true' },
        { itemId: `${taskId}~heat`, value: '260' }
      ];
      const file = { path: 'photo', name: 'photo.png' };
      if (!move.answers)
        await this.api('POST', '/attachments', { taskId, itemId: `${taskId}~tight` }, undefined, { file });
      await this.api('PATCH', `/tasks/${taskId}`, { version: 1, answers, ...move });
    }
    this.unitIds.push(id);
  }

  async setUp() {
    const shift = this.random.below(SHIFTS.length);
    for (const stage of STAGES.filter((name) => name !== 'accounting'))
      await this.api('PUT', `/templates/${stage}`, { items: SHORT_ITEMS });
    for (let n = 0; n < 2; n++) await this.addUnit(shift * 2);
    for (const role of SHIFTS[shift]) await this.addPhone(role);
    for (const phone of this.phones) await phone.sync();
  }

  async work(phone) {
    const { random } = this;
    const unitId = random.pick(this.unitIds);
    await phone.engine.openUnit(unitId);
    for (let burst = 1 + random.below(4); burst > 0 && !phone.dead; burst--) {
      const file = phone.engine.view.file(unitId);
      const tasks = Object.values(file?.tasks ?? {}).filter(({ reach }) => reach !== 'withdrawn');
      const open = tasks.filter(({ status }) => status !== 'approved');
      const task = random.chance(70) ? (open[0] ?? tasks[0]) : random.pick([...tasks, undefined]);
      if (!task) return;
      const intent = randomWork(random, file, task, this.newId());
      intent.body.doneAt = new Date(Date.UTC(2027, 0, 1) + this.count).toISOString();
      if (intent.type === 'attach') {
        intent.file = { path: intent.id, name: 'photo.png' };
        phone.files.add(intent.id);
      }
      const record = this.auditor.begun(intent, phone, task);
      record.saved = await phone.engine.submit(intent).then(Boolean, (error) => {
        if (error instanceof Refusal) return false;
        throw error;
      });
    }
  }

  async attendToSetback(phone) {
    const [shown] = phone.engine.status.notApplied;
    const dismisses = this.random.chance(15);
    if (shown) this.auditor[dismisses ? 'dismissed' : 'shown'](shown);
    if (shown?.stillApplying.length && !dismisses) await phone.engine.sendTheRest(shown);
    else if (shown) await (dismisses ? phone.engine.dismiss(shown.id) : phone.engine.retry(shown));
  }

  async changeRole({ user }) {
    const role = this.random.pick([...STAFF, 'dealer']);
    const change = { role, dealerId: role === 'dealer' ? this.random.pick(['D-1', 'D-2']) : null };
    await this.api('PATCH', `/users/${user.profile.id}`, change);
    Object.assign(user, change);
  }

  /** A run that restores the server spares the phones' storage: a full phone gives up its log of what it sent. */
  async misfortune(phone, restores) {
    const { random, world } = this;
    const roll = random.below(100);
    if (roll < 30) phone.writesUntilKilled = random.below(8);
    else if (roll < 45) phone.online = !phone.online;
    else if (roll < 55) await world.send({ method: 'POST', path: '/auth/logout', body: {} }, phone.user.token);
    else if (roll < 65) for (const [edit] of phone.engine.waiting().slice(0, 1)) await phone.engine.setAside(edit);
    else if (restores && roll > 85) for (const restore of this.backups.splice(0)) restore();
    else if (restores)
      this.backups = this.backups.length ? this.backups : [world.backup().restore, this.auditor.backup()];
    else if (roll < 75) phone.failingWrites = 1 + random.below(3);
    else if (roll < 85) phone.storage.maxBytes = phone.storage.size + random.below(2000);
    else if (roll < 90) await phone.engine.tidy();
    else await this.changeRole(phone);
  }

  async run(operations) {
    const restores = this.world.backup && this.random.chance(20);
    for (let n = 0; n < operations && !this.broken; n++) {
      const phone = this.random.pick(this.phones);
      const roll = this.random.below(100);
      try {
        if (phone.dead) await phone.restart();
        if (roll < 42) await this.work(phone);
        else if (roll < 74) await phone.sync();
        else if (roll < 86) await this.attendToSetback(phone);
        else if (roll < 91) await this.network.deliverLate();
        else await this.misfortune(phone, restores);
      } catch (error) {
        if (error.message !== 'storage' && error.body?.code !== 'storage_full') throw error;
      }
    }
  }

  async settle() {
    this.network.calm = true;
    while (await this.network.deliverLate());
    for (const phone of this.phones) {
      phone.online = true;
      phone.storage.maxBytes = Infinity;
      await phone.restart();
    }
    for (let round = 0; round < 3; round++) for (const phone of this.phones) await phone.sync();
    for (const phone of this.phones) {
      for (const [edit, wait] of phone.engine.waiting()) {
        assert.ok(
          ['delivery', 'earlier', 'photo'].includes(wait.for),
          `stuck: ${JSON.stringify([edit.command, wait])}`
        );
        await phone.engine.setAside(edit);
      }
    }
    for (let round = 0; round < 2; round++) for (const phone of this.phones) await phone.sync();
  }

  async all(path, pick, token?) {
    const found = [];
    for (let cursor, more = true; more;) {
      const page = await this.api('GET', path, undefined, token, {
        query: { cursor, ...(path !== '/sync' && { limit: 200 }) }
      });
      found.push(...page[pick]);
      [cursor, more] = [page.cursor ?? page.nextCursor, page.more ?? page.nextCursor !== null];
    }
    return found;
  }

  async audit() {
    if (this.broken) throw this.broken;
    const history = [];
    for (const id of this.unitIds) history.push(...(await this.all(`/units/${id}/history`, 'items')));
    for (const phone of this.phones)
      await this.auditor.checkCache(phone, await this.all('/sync', 'changes', phone.user.token));
    return this.auditor.checkEdits(history);
  }
}

/**
 * Several phones do random real work through every kind of trouble, and are audited once it has settled.
 * @param world `send(request, token)` and an `adminToken`; optionally `backup()`, and `sendAsPhone` for the phones alone.
 * @returns how many edits were applied.
 */
export async function simulate(seed, world, operations = 100) {
  const simulation = new Simulation(seed, world);
  try {
    await simulation.setUp();
    await simulation.run(operations);
    await simulation.settle();
    return await simulation.audit();
  } catch (error) {
    throw new Error(`seed ${seed}: ${error.message}`, { cause: error });
  }
}
