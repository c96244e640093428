import { randomUUID } from 'node:crypto';
import { digestOfValues, STAGE_RULES, valuesCovered } from '@ovens/domain';
import { signedStatement } from '../../../../packages/domain/test/signing';
import { ok, type Client } from './client';
import { goodValue } from './oven';
import { signature } from './images';

export const AS_APP = { 'x-protocol': '2' };

/** The headers of a write from a phone's queue. */
export const queued = (taskSeq?, key: string = randomUUID()) => ({
  ...AS_APP,
  prefer: 'return=changes',
  'idempotency-key': key,
  ...(taskSeq !== undefined && { 'x-task-seq': String(taskSeq) })
});

/** One task as a person's phone last saw it. Its writes rest on that, however much has happened since. */
export class TaskOnPhone {
  unit;
  task;
  seq: number;

  private constructor(
    readonly client: Client,
    private readonly oven,
    private readonly stage
  ) {}

  static async open(server, oven, stage, who = STAGE_RULES[stage].role) {
    return new TaskOnPhone(await server.as(who), oven, stage).look();
  }

  async look() {
    const { changes } = await ok(this.client.get(`/units/${this.oven.id}/changes`));
    this.unit = changes[0].record;
    ({ record: this.task, seq: this.seq } = changes.find(({ id }) => id === this.oven.taskId(this.stage)));
    return this;
  }

  /** The items that can be answered at once. A timed step cannot. */
  get untimed() {
    return this.task.items.filter(({ kind }) => kind !== 'timer');
  }

  item = (label) => this.task.items.find((item) => item.label.includes(label));

  answerTo = (item, value, more = {}) => ({
    itemId: item.id,
    value,
    was: item.value,
    doneAt: new Date().toISOString(),
    ...more
  });

  send = (answers, headers = queued(this.seq)) =>
    this.client.patch(`/tasks/${this.task.id}/items`, { attempt: this.task.attempt, answers }, headers);

  answer = (label, value, more?) => this.send([this.answerTo(this.item(label), value, more)]);

  /** One request for each item, as when someone works with signal. */
  async answerAll() {
    for (const item of this.untimed) await ok(this.send([this.answerTo(item, goodValue(item))]));
    return this.look();
  }

  edit = (body) =>
    this.client.patch(`/tasks/${this.task.id}`, { attempt: this.task.attempt, ...body }, queued(this.seq));

  act = (type, reason?) => this.edit({ action: { type, reason }, seen: this.seen(type) });

  /** Takes the signature now, and gives a way to send it. */
  async sign() {
    const { id: taskId, stage, attempt } = this.task;
    const { changes } = await ok(this.client.get(`/units/${this.oven.id}/changes`));
    const tasks = changes.filter(({ kind }) => kind === 'task').map(({ record }) => [record.stage, record]);
    const shown = signedStatement({ unit: changes[0].record, tasks: Object.fromEntries(tasks) }, stage, 'en');
    const signatureId = randomUUID();
    await ok(
      this.client.upload({ id: signatureId, taskId, purpose: 'signature' }, await signature(), 's.png', queued())
    );
    const body = { taskId, attempt, signatureId, customerName: 'Chef', seen: this.seen('handover'), ...shown };
    return () => this.client.post('/handovers', body, queued());
  }

  /** The report that goes ahead of the queue for a failing answer. */
  newsOf(label, value, more = {}) {
    const { id: itemId, label: whole, kind, unit } = this.item(label);
    const { unitId, stage, attempt } = this.task;
    return { unitId, stage, attempt, kind: 'answer', answer: { itemId, label: whole, kind, unit, value }, ...more };
  }

  tell = (...reports) => this.client.post('/bad-news', { reports }, AS_APP);

  private seen = (step) => digestOfValues(valuesCovered(this.unit, this.task, this.client.profile.id, step));
}

const FIELDS = {
  accounting: { payment: { invoiceNo: 'INV-1', amount: '8450.75', currency: 'USD' } },
  shipping: { shipment: { carrier: 'Freight Co', trackingNo: 'TRK1234' } }
};
const LIFE = [
  ['production', 'pass'],
  ['crating', 'start', 'confirm'],
  ['accounting', 'verify'],
  ['shipping', 'dispatch'],
  ['installation', 'complete'],
  ['commissioning']
];

/** A new gas oven on the starter checklists, worked from phones answer by answer, through this many of its stages. */
export async function liveThrough(server, stages = LIFE.length) {
  const oven = await server.oven({ fuel: 'natural' });
  for (const [stage, ...actions] of LIFE.slice(0, stages)) {
    if (stage === 'installation') await inspect(server, oven);
    const phone = await TaskOnPhone.open(server, oven, stage);
    if (actions[0] === 'start') await ok(phone.act(actions.shift()));
    for (const { id, photo } of phone.task.items) if (photo === 'required') await oven.photo(stage, { itemId: id });
    if (FIELDS[stage]) await ok(phone.edit({ ...FIELDS[stage], was: {} }));
    await phone.answerAll();
    await ok(actions[0] ? phone.act(actions[0]) : (await phone.sign())());
  }
  return oven;
}

async function inspect(server, oven) {
  const { client, task } = await TaskOnPhone.open(server, oven, 'shipping', 'dealer');
  const answers = task.inspectionItems.map((item) => ({ itemId: item.id, value: goodValue(item) }));
  const report = { taskId: task.id, condition: 'ok', receiverName: 'Receiver', crateOpened: true, answers };
  await ok(client.post('/inspections', report, queued()));
}
