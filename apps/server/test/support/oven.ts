import { STAGE_RULES, taskIdOf } from '@ovens/domain';
import { goodValue } from '../../../../packages/domain/test/values';
import { ok } from './client';
import { photo, signature } from './images';

export { goodValue };

export const STEPS = ['pass', 'confirm', 'verify', 'dispatch', 'deliver', 'complete', 'signOff'] as const;

/** One oven, worked over HTTP. Each stage is worked by its own role unless `who` names someone else. */
export class Oven {
  private done = 0;

  constructor(
    private readonly server,
    readonly id: string,
    readonly serial: string
  ) {}

  taskId = (stage) => taskIdOf(this.id, stage);
  unit = () => ok(this.server.admin.get(`/units/${this.id}`));
  task = (stage) => ok(this.server.admin.get(`/tasks/${this.taskId(stage)}`));

  /** A PATCH on the current version. Gives the reply, refused or not. */
  async edit(stage, body, who = STAGE_RULES[stage].role, headers?) {
    const { version } = await this.task(stage);
    return (await this.server.as(who)).patch(`/tasks/${this.taskId(stage)}`, { version, ...body }, headers);
  }

  act = (stage, type, reason?, who?) => this.edit(stage, { action: { type, reason } }, who);

  async answer(stage, label, value, who?) {
    const item = (await this.task(stage)).items.find((candidate) => candidate.label.includes(label));
    return this.edit(stage, { answers: [{ itemId: item.id, value }] }, who);
  }

  /** Uploads a photo and gives its record. */
  async photo(stage, fields = {}, who = STAGE_RULES[stage].role, bytes?) {
    return ok((await this.server.as(who)).upload({ taskId: this.taskId(stage), ...fields }, bytes ?? (await photo())));
  }

  /** Answers every required item well, with the photos that they need. */
  async fill(stage) {
    const { items } = await this.task(stage);
    for (const item of items) if (item.photo === 'required') await this.photo(stage, { itemId: item.id });
    const answers = items.filter((item) => item.required).map((item) => ({ itemId: item.id, value: goodValue(item) }));
    return ok(this.edit(stage, { answers }));
  }

  async inspect(body = {}, who = 'dealer') {
    const report = { taskId: this.taskId('shipping'), condition: 'ok', receiverName: 'Receiver', ...body };
    return (await this.server.as(who)).post('/inspections', report);
  }

  async sign(stage, body = {}) {
    const { id: signatureId } = await this.photo(stage, { purpose: 'signature' }, 'technician', await signature());
    const { id: taskId, version } = await this.task(stage);
    return (await this.server.as('technician')).post('/handovers', {
      taskId,
      version,
      signatureId,
      customerName: 'Chef',
      ...body
    });
  }

  hold = async (reason = 'Smells of gas', who = 'crating') =>
    ok((await this.server.as(who)).post(`/units/${this.id}/holds`, { reason }));

  /** Takes the oven on from its last `upTo`, as far as the named step, inclusive. */
  async upTo(last: (typeof STEPS)[number]) {
    const payment = { invoiceNo: 'INV-1', amount: '8450.75', currency: 'USD' };
    const shipment = { carrier: 'Freight Co', trackingNo: 'TRK1234' };
    const steps = {
      pass: () => this.fill('production').then(() => this.act('production', 'pass')),
      confirm: () => ok(this.act('crating', 'start')).then(() => this.act('crating', 'confirm')),
      verify: () => this.edit('accounting', { payment, action: { type: 'verify' } }),
      dispatch: () => this.edit('shipping', { shipment, action: { type: 'dispatch' } }),
      deliver: () => this.act('shipping', 'deliver'),
      complete: () => this.fill('installation').then(() => this.act('installation', 'complete')),
      signOff: () => this.fill('commissioning').then(() => this.sign('commissioning'))
    };
    while (this.done <= STEPS.indexOf(last)) await ok(steps[STEPS[this.done++]]());
    return this;
  }
}
