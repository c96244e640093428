import { createApp } from '../../src/app';
import { Imports } from '../../src/commands/imports';
import { Config } from '../../src/config/config';
import { Client, ok } from './client';
import { Oven } from './oven';
import { emptyStorage } from './storage';
import { Database, readState } from '../../src/shared/database/database';

export const PASSWORD = 'test-password';
export const ADMIN = { email: 'admin@test.example', password: PASSWORD };

/** Beside the roles, by their names. */
const PEOPLE = {
  dealer: { role: 'dealer', dealerId: 'D-1' },
  dealer2: { role: 'dealer', dealerId: 'D-2' },
  tester2: { role: 'production' },
  technician2: { role: 'technician' },
  nobody: { role: null }
};

export class TestServer {
  url: string;
  /** The Nest application, for `app.get(...)`. */
  app;
  /** Every route that the server registered, such as `GET /units/:id`. */
  routes: string[];
  admin: Client;
  readonly anonymous = new Client(this);
  private readonly people = new Map<string, Promise<Client>>();
  private serials = 1000;

  constructor(
    /** Give these to `startServer` for a second server on the same data. */
    readonly env: Record<string, string>,
    private readonly discard = async () => {}
  ) {}

  async start() {
    this.app = await createApp(new Config(this.env));
    this.routes = [];
    const fastify = this.app.getHttpAdapter().getInstance();
    fastify.addHook('onRoute', ({ method, url }) =>
      this.routes.push(...[method].flat().map((verb) => `${verb} ${url}`))
    );
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
  }

  /** Clients keep their sessions and follow the server to its new port. */
  async restart() {
    await this.app.close();
    await this.start();
  }

  async stop() {
    await this.app.close();
    await this.discard();
  }

  async signIn(email, password = PASSWORD) {
    const { token, profile } = await ok(this.anonymous.post('/auth/login', { email, password }));
    return new Client(this, token, profile);
  }

  /** A signed-in client for a role, or for one of `PEOPLE`, or for a new name with its `{ role, dealerId }`. */
  async as(who, account = PEOPLE[who] ?? { role: who }): Promise<Client> {
    if (who === 'admin') return this.admin;
    if (!this.people.has(who)) this.people.set(who, this.enrol(who, account));
    return this.people.get(who);
  }

  /** A new unit of dealer D-1, taken as far as `step` if one is given. */
  async oven(fields = {}, step?): Promise<Oven> {
    const unit = {
      serial: `SN-${++this.serials}`,
      // A model that has had a fuel needs one, so the two kinds of oven cannot share a model.
      model: 'fuel' in fields ? 'Deck 2 Plus' : 'Deck 2',
      customer: 'Café',
      site: 'Dock St',
      dealerId: 'D-1'
    };
    const { id, serial } = await ok(this.admin.post('/units', { ...unit, ...fields }));
    const oven = new Oven(this, id, serial);
    return step ? oven.upTo(step) : oven;
  }

  /** Makes many units as an import does, from their fields. */
  async createUnits(bodies) {
    const database = this.app.get(Database);
    const batch = { actor: this.admin.profile, additions: bodies, checkedAt: (await readState(database.reader)).seq };
    await this.app.get(Imports).run(batch, (accept) => database.write(accept));
  }

  private async enrol(name, account) {
    const email = `${name}@test.example`;
    const { inviteCode: code } = await ok(this.admin.post('/users', { email, name, ...account }));
    const { token, profile } = await ok(
      this.anonymous.post('/auth/accept-invite', { email, code, password: PASSWORD })
    );
    return new Client(this, token, profile);
  }
}

/** The real server, listening on a free port, on empty storage unless `env` has a DATA_DIR. A blank setting is unset. */
export async function startServer(env: Record<string, string> = {}): Promise<TestServer> {
  const storage = env.DATA_DIR ? undefined : await emptyStorage();
  const defaults = {
    ADMIN_EMAIL: ADMIN.email,
    ADMIN_PASSWORD: ADMIN.password,
    RATE_LIMIT: 'off',
    LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent'
  };
  const server = new TestServer({ ...defaults, ...storage?.env, ...env }, storage?.discard);
  await server.start();
  if (server.env.ADMIN_EMAIL) server.admin = await server.signIn(server.env.ADMIN_EMAIL, server.env.ADMIN_PASSWORD);
  return server;
}
