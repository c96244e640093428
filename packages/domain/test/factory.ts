import { execute, readCommand, taskIdOf } from '../src';
import { starterSettings, starterTemplates } from '../src/templates/starter';
import { goodValue } from './values';

export const NOW = '2027-01-06T09:00:00.000Z';
const starters = starterTemplates(NOW);

const person = (id, role, dealerId = null) => ({ id, name: id, role, dealerId });
export const people = {
  admin: person('admin', 'admin'),
  production: person('production', 'production'),
  tester2: person('tester2', 'production'),
  crating: person('crating', 'crating'),
  accounting: person('accounting', 'accounting'),
  shipping: person('shipping', 'shipping'),
  dealer: person('dealer', 'dealer', 'D-1'),
  dealer2: person('dealer2', 'dealer', 'D-2'),
  technician: person('technician', 'technician'),
  technician2: person('technician2', 'technician'),
  nobody: person('nobody', null)
};

export { goodValue };

/** One oven, worked through the rulebook alone. */
export class Oven {
  file = null;
  events = [];
  notices = [];
  now = NOW;
  timeZone = 'UTC';
  instruments = [];
  private ids = 0;

  constructor(
    fields = {},
    public templates = starters
  ) {
    const unit = { id: 'u1', serial: 'SN-1', model: 'Deck 2', customer: 'Café', site: 'Dock St', dealerId: 'D-1' };
    this.must('admin', 'createUnit', {}, { ...unit, ...fields });
  }

  get unit() {
    return this.file.unit;
  }

  task = (stage) => this.file.tasks[stage];
  item = (stage, label) => this.task(stage).items.find((item) => item.label.includes(label));

  /** Returns the refusal, or null. */
  run(who, type, params, body, extra = {}) {
    let command;
    try {
      command = readCommand(type, params, body, () => `id${++this.ids}`);
    } catch (refusal) {
      return refusal;
    }
    const context = {
      actor: people[who],
      now: this.now,
      templates: this.templates,
      settings: starterSettings(this.timeZone),
      instruments: this.instruments,
      colleague: (id) => people[id],
      ...extra
    };
    const { file, events, notices, refusal } = execute(this.file, command, context);
    this.file = file;
    this.events.push(...events);
    this.notices.push(...notices);
    return refusal;
  }

  must(...request) {
    const refusal = this.run(...request);
    if (refusal) throw refusal;
  }

  edit = (who, stage, body) =>
    this.run(who, 'editTask', { id: taskIdOf('u1', stage) }, { version: this.task(stage)?.version ?? 1, ...body });
  act = (who, stage, type, reason?) => this.edit(who, stage, { action: { type, reason } });
  answer = (who, stage, label, value) =>
    this.edit(who, stage, { answers: [{ itemId: this.item(stage, label).id, value }] });

  photo(who, stage, body = {}, inked = true) {
    const id = `photo${++this.ids}`;
    this.must(who, 'attach', {}, { id, taskId: taskIdOf('u1', stage), ...body }, { inked });
    return id;
  }

  fill(who, stage) {
    const { items } = this.task(stage);
    const answers = items.filter((item) => item.required).map((item) => ({ itemId: item.id, value: goodValue(item) }));
    for (const item of items) if (item.photo === 'required') this.photo(who, stage, { itemId: item.id });
    return this.edit(who, stage, { answers });
  }

  inspect = (who, body = {}) =>
    this.run(who, 'inspect', {}, { taskId: 'u1~shipping', condition: 'ok', receiverName: 'Receiver', ...body });

  /** Good answers to a delivery report's required items, with the photos that it needs taken. */
  reportAnswers(who) {
    const items = this.task('shipping').inspectionItems;
    for (const item of items) if (item.photo === 'required') this.photo(who, 'shipping', { itemId: item.id });
    return items.filter((item) => item.required).map((item) => ({ itemId: item.id, value: goodValue(item) }));
  }

  sign(stage, body = {}) {
    const signatureId = this.photo('technician', stage, { purpose: 'signature' });
    const { id: taskId, version } = this.task(stage);
    return this.run('technician', 'handover', {}, { taskId, version, signatureId, customerName: 'Chef', ...body });
  }

  hold = (who = 'crating', id = 'h1') => this.run(who, 'hold', { id: 'u1' }, { id, reason: 'Smells of gas' });
  release = (id = 'h1') => this.run('admin', 'releaseHold', { id }, { note: 'Checked' });

  /** Takes a new oven as far as the named step, inclusive. */
  upTo(last) {
    const payment = { invoiceNo: 'INV-1', amount: '8450.75', currency: 'USD' };
    const shipment = { carrier: 'Freight Co', trackingNo: 'TRK1234' };
    const steps = {
      pass: () => this.fill('production', 'production') ?? this.act('production', 'production', 'pass'),
      confirm: () => this.act('crating', 'crating', 'start') ?? this.act('crating', 'crating', 'confirm'),
      verify: () => this.edit('accounting', 'accounting', { payment, action: { type: 'verify' } }),
      dispatch: () => this.edit('shipping', 'shipping', { shipment, action: { type: 'dispatch' } }),
      deliver: () => this.act('shipping', 'shipping', 'deliver'),
      complete: () => this.fill('technician', 'installation') ?? this.act('technician', 'installation', 'complete'),
      signOff: () => this.fill('technician', 'commissioning') ?? this.sign('commissioning')
    };
    for (const [name, step] of Object.entries(steps)) {
      const refusal = step();
      if (refusal) throw refusal;
      if (name === last) break;
    }
    return this;
  }
}
