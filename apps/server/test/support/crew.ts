import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, ok, until } from './client';
import { Oven, STEPS } from './oven';
import { finallyDo } from './process';

const ROLES = ['admin', 'production', 'crating', 'accounting', 'shipping', 'technician'];

/** Sends as a phone does: each write has a key, and goes again, to any server that is up, until one answers. */
class Phone extends Client {
  constructor(
    private readonly crew: Crew,
    { token, profile }: Client
  ) {
    super(undefined, token, profile);
  }

  override async send(method, path, body?) {
    const headers = method === 'GET' ? {} : { 'idempotency-key': randomUUID() };
    for (; ; await sleep(10)) {
      const server = await this.crew.nextServer();
      const reply = await new Client(server, this.token).send(method, path, body, headers).catch(() => undefined);
      const answered = reply && reply.status !== 503;
      if (method !== 'GET' && !answered) this.crew.cutOff++;
      if (method !== 'GET' && reply?.status < 300) this.crew.acknowledged.push({ path, record: reply.body });
      if (answered) return reply;
    }
  }
}

/** People who keep making ovens and taking each some way, with photos and signatures, until told to stop. */
export class Crew {
  readonly acknowledged = [];
  /** How many writes got no answer, or “try again”, and were sent again. */
  cutOff = 0;
  private readonly phones: Record<string, Phone> = {};
  private workers: Promise<void>[];
  private failure;
  private stopping = false;
  private abandoned = false;
  private turn = 0;
  private made = 0;

  private constructor(private readonly servers) {}

  static async start(servers, size: number) {
    const crew = new Crew(servers);
    // After a failed test, they would otherwise resend for ever.
    finallyDo(() => (crew.abandoned = true));
    for (const role of ROLES) crew.phones[role] = new Phone(crew, await servers[0].as(role));
    crew.workers = Array.from({ length: size }, () => crew.work().catch((error) => void (crew.failure ??= error)));
    return crew;
  }

  async nextServer() {
    const up = () => this.servers.filter(({ url }) => url);
    while (!up().length && !this.abandoned) await sleep(10);
    if (this.abandoned) throw new Error('The test is over');
    return { url: up()[this.turn++ % up().length].url };
  }

  /** Settles once this many more writes have been acknowledged. */
  async writes(count) {
    for (const goal = this.acknowledged.length + count; this.acknowledged.length < goal;) {
      const before = this.acknowledged.length;
      await until(() => this.failure || this.acknowledged.length > before, 'a write');
      if (this.failure) throw this.failure;
    }
  }

  async stop() {
    this.stopping = true;
    await Promise.all(this.workers);
    if (this.failure) throw this.failure;
  }

  private async work() {
    const { admin } = this.phones;
    while (!this.stopping) {
      const number = this.made++;
      const unit = { serial: randomUUID(), model: 'Deck 2', customer: 'Café 北', site: 'Dock St', dealerId: 'D-1' };
      const { id, serial } = await ok(admin.post('/units', unit));
      const oven = new Oven({ admin, as: async (role) => this.phones[role] }, id, serial);
      await oven.photo('production');
      for (const step of STEPS.slice(0, STEPS.length - (number % STEPS.length))) {
        if (!this.stopping) await oven.upTo(step);
      }
    }
  }
}
