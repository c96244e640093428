import { dice } from '../../../domain/test/random';
import { Auditor } from './audit';
import { Diary } from './diary';
import { Handset } from './handset';
import { BadNetwork } from './network';
import { DEALERS, Office } from './office';
import { opens } from './reading';

const HOUR = 3_600_000;

/** Those at work in one run meet on the same tasks. Each list of roles shares a phone; `steps` is where units start. */
const SHIFTS = [
  { steps: [0, 0], phones: [['admin'], ['production', 'production'], ['production', 'crating'], ['production']] },
  { steps: [1, 2], phones: [['admin'], ['crating', 'shipping'], ['accounting', 'shipping'], ['admin', 'crating']] },
  { steps: [3, 4], phones: [['admin'], ['dealer'], ['dealer', 'shipping'], ['technician', 'technician']] },
  { steps: [4, 6], phones: [['admin'], ['technician', 'technician'], ['technician'], ['dealer']] },
  { steps: [6, 5], phones: [['admin'], ['technician', 'technician'], ['technician'], ['technician']] }
];

/** One run's server, phones and people, wired so that the auditor sees every request. */
export class Factory {
  diary = new Diary();
  auditor = new Auditor(this.diary);
  random;
  network;
  office;
  shift;
  /** The check, if any, on which this run's ovens are really at fault. */
  flaw;
  /** Whether the server is backed up and restored in this run. */
  restores;
  handsets = [];
  people = [];
  /** Every unit as the server has it now, by id. */
  files = {};
  private ids = 0;

  constructor(
    private seed,
    public world,
    meanwhile,
    private onChange
  ) {
    this.random = dice(seed);
    this.shift = this.random.pick(SHIFTS);
    this.flaw = this.random.pick(['tight', 'heat', null, null, null]);
    // A full phone gives up its log of what it sent, and a restore takes back a change of role or dealer with the right
    // to report that it gave. Both are outside the promise, so a run that restores the server has neither.
    this.restores = Boolean(world.backup) && this.random.chance(20);
    this.office = new Office(world, this.random, this.newId);
    this.network = new BadNetwork(this.random, this.deliver, meanwhile);
  }

  /** No id is the start of another, so that one can be looked for in a text. */
  newId = () => `s${this.seed}-${++this.ids}x`;

  async setUp() {
    await this.office.setUpChecklists();
    for (const steps of this.shift.steps) await this.addUnit(steps);
    for (const roles of this.shift.phones) await this.addHandset(roles);
    this.network.calm = true;
    for (const { app } of this.people) await app.sync();
    this.network.calm = false;
  }

  async addUnit(steps) {
    const id = await this.office.addUnit(steps);
    this.files = { ...this.files, [id]: await this.world.read(id) };
  }

  private async addHandset(roles) {
    const start = (Math.floor(Date.now() / HOUR) + this.random.below(2001) - 1000) * HOUR;
    const now = () => new Date(start + this.diary.tick()).toISOString();
    const send = (request, person) =>
      this.network.send({ request, person, token: person.token, sentAt: this.diary.tick() });
    const handset = new Handset(send, this.newId, now, this.onChange);
    for (const role of roles) {
      const dealers = this.people.filter((person) => person.role === 'dealer').length;
      const person = { ...(await this.office.hire(role, role === 'dealer' ? DEALERS[dealers] : null)), handset };
      handset.people.push(person);
      this.people.push(person);
    }
    await handset.restart();
    this.handsets.push(handset);
  }

  async reread() {
    const files = {};
    for (const id of Object.keys(this.files)) files[id] = await this.world.read(id);
    this.files = files;
  }

  /** Stands in for the event stream, which reaches some of the people who work the patch's stage. */
  private async broadcast(patch) {
    for (const { user, online, dead } of this.handsets) {
      const listens = online && !dead && user.role !== 'dealer' && opens(user, patch.task.split('~')[1]);
      if (listens && this.random.chance(50)) await user.app.receive(patch);
    }
  }

  private deliver = async ({ request, person, token, sentAt }) => {
    const { world, files: before } = this;
    try {
      const reply = await (world.sendAsPhone ?? world.send)(request, token);
      if (request.method !== 'GET') await this.reread();
      this.auditor.arrived({ request, reply, person, sentAt, before, after: this.files });
      if (reply.body.patch) await this.broadcast(reply.body.patch);
      return reply;
    } catch (error) {
      // The phone takes whatever is thrown here for a lost connection, so it would pass unnoticed.
      this.auditor.findings.fault('crash', error.stack);
      throw error;
    }
  };
}
