import assert from 'node:assert/strict';
import { SHORT_ITEMS } from '../../../domain/test/random';

const PASSWORD = 'simulated-password';
const STAGES_WITH_CHECKS = ['production', 'crating', 'shipping', 'installation', 'commissioning'];
const FLAME = { key: 'flame', label: 'Flame', kind: 'bool', required: true };

export const DEALERS = ['D-1', 'D-2'];

/** The steps that take a new unit to its site. */
const JOURNEY = [
  ['production', { action: { type: 'pass' } }],
  ['crating', { action: { type: 'confirm' } }],
  [
    'accounting',
    { answers: [], payment: { invoiceNo: 'I', amount: '1', currency: 'USD' }, action: { type: 'verify' } }
  ],
  ['shipping', { shipment: { carrier: 'F', trackingNo: 'TRK1' }, action: { type: 'dispatch' } }],
  ['shipping', { answers: [], version: 2, action: { type: 'deliver' } }],
  ['installation', { action: { type: 'complete' } }]
];

/** An admin at a desk, who sets the factory up and changes it over plain REST. */
export class Office {
  constructor(
    private world,
    private random,
    private newId
  ) {}

  async api(method, path, body?, extra = {}, token = this.world.adminToken) {
    const reply = await this.world.send({ method, path, body, ...extra }, token);
    assert.ok(reply.status < 300, `${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async setUpChecklists() {
    // A long starter checklist would outrank the short one once a unit's fuel is known.
    const { items: starters } = await this.api('GET', '/templates');
    for (const { stage, fuel } of starters.filter((template) => template.fuel))
      await this.api('DELETE', `/templates/${stage}`, undefined, { query: { fuel } });
    for (const stage of STAGES_WITH_CHECKS) await this.api('PUT', `/templates/${stage}`, { items: SHORT_ITEMS });
    await this.api('PUT', '/templates/inspection', { items: [SHORT_ITEMS.at(-1)] });
    await this.reviseChecklist('production', 'propane');
  }

  /** The next revision may lose a check, gain one, or move a limit so that a good reading becomes a failing one. */
  reviseChecklist(stage, fuel?) {
    const { chance, pick } = this.random;
    const dropped = pick(['tight', 'leak', 'tidy', 'none']);
    const items = SHORT_ITEMS.filter(({ key }) => key !== dropped).map((item) =>
      item.key === 'heat' && chance(30) ? { ...item, max: 265 } : item
    );
    return this.api(
      'PUT',
      `/templates/${stage}`,
      { items: chance(30) ? [...items, FLAME] : items },
      { query: { fuel } }
    );
  }

  /** A new unit, taken through the first steps of its journey. */
  async addUnit(steps) {
    const id = this.newId();
    const dealerId = DEALERS[0];
    await this.api('POST', '/units', { id, serial: id, model: `Model of ${id}`, customer: 'C', site: 'S', dealerId });
    for (const [stage, move] of JOURNEY.slice(0, steps)) {
      const taskId = `${id}~${stage}`;
      const answers = [
        { itemId: `${taskId}~tight`, value: 'true' },
        { itemId: `${taskId}~heat`, value: '260' }
      ];
      const file = { path: 'photo', name: 'photo.png' };
      if (!move.answers) await this.api('POST', '/attachments', { taskId, itemId: `${taskId}~tight` }, { file });
      await this.api('PATCH', `/tasks/${taskId}`, { version: 1, answers, ...move });
    }
    return id;
  }

  async hire(role, dealerId) {
    const email = `${this.newId()}@example.com`;
    const { inviteCode: code } = await this.api('POST', '/users', { email, role, dealerId });
    const { token, profile } = await this.api('POST', '/auth/accept-invite', { email, code, password: PASSWORD });
    return { id: profile.id, email, role, dealerId, token, profile };
  }

  async signIn(person) {
    Object.assign(person, await this.api('POST', '/auth/login', { email: person.email, password: PASSWORD }));
  }

  endSession = ({ token }) => this.world.send({ method: 'POST', path: '/auth/logout', body: {} }, token);

  async changeRole(person, role) {
    const change = { role, dealerId: role === 'dealer' ? this.random.pick(DEALERS) : null };
    await this.api('PATCH', `/users/${person.id}`, change);
    Object.assign(person, change);
  }

  async history(unitId) {
    const lines = [];
    for (let cursor; cursor !== null;) {
      const page = await this.api('GET', `/units/${unitId}/history`, undefined, { query: { cursor, limit: 200 } });
      lines.push(...page.items);
      cursor = page.nextCursor;
    }
    return lines;
  }

  /** All that the server has in a person's scope. */
  async everythingFor({ token }) {
    const changes = [];
    for (let page = { more: true }; page.more;) {
      page = await this.api('GET', '/sync', undefined, { query: { cursor: page.cursor } }, token);
      changes.push(...page.changes);
    }
    return changes;
  }
}
