import {
  forbidden,
  HEADERS,
  mayCall,
  notFound,
  Refusal,
  refuse,
  ROUTES,
  type ApiReply,
  type ApiRequest,
  type Profile,
  type Route,
  type Session
} from '@ovens/domain';
import { accountRoutes, openSession } from './accounts';
import { syncRoutes } from './changes';
import { readRoutes } from './reads';
import type { Call, Handlers } from './route';
import { setupRoutes } from './setup';
import { Store, type Account } from './store';
import { writeRoutes } from './writes';

const HANDLERS: Handlers = { ...accountRoutes, ...readRoutes, ...setupRoutes, ...syncRoutes, ...writeRoutes };

/** Fixed paths come before those with parameters. */
const MATCHERS = (Object.keys(HANDLERS) as Route[])
  .sort((a, b) => Number(a.includes(':')) - Number(b.includes(':')))
  .map((route) => ({ route, pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`) }));

/**
 * What the next write meets instead of an answer. With `timeout` nothing is applied; with `lost_reply` it is.
 * `upload` waits for the next upload.
 */
export type Fault = 'conflict' | 'forbidden' | 'timeout' | 'lost_reply' | 'server_error' | 'hotel_wifi' | 'upload';

/** How a request fails when it gets no reply. */
export class Unreachable extends Error {
  constructor(readonly kind: 'offline' | 'timeout') {
    super(kind);
  }
}

const MAKES_NOTHING = /^\/(auth|me|sync|notifications)\//;

const asWire = <T>(value: T): T => (value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T));
const replyOf = ({ status, body }: Refusal): ApiReply => ({ status, body });

/** The server's routes in memory, on the same rulebook. It has no PDFs, quality reports, CSV or event stream. */
export class FakeServer {
  offline = false;
  readonly store: Store;
  private readonly faults: Fault[] = [];

  constructor(now: () => string = () => new Date().toISOString()) {
    this.store = new Store(now);
  }

  /** Adds a ready account and signs it in. */
  addUser(user: Pick<Profile, 'email' | 'role'> & Partial<Profile>, password = 'fake-password'): Session {
    const defaults = { id: this.store.newId(), name: user.email, dealerId: null, active: true, pushToken: null };
    return openSession(
      this.store,
      this.store.saveAccount({ ...defaults, ...user, password, code: null, invited: false })
    );
  }

  /** Each fault meets one write, in this order. */
  force(...faults: Fault[]): void {
    this.faults.push(...faults);
  }

  async send(request: ApiRequest, token?: string): Promise<ApiReply> {
    if (this.offline) throw new Unreachable('offline');
    const meets = this.faults[0] === 'upload' ? request.file : request.method !== 'GET';
    const fault = meets ? this.faults.shift() : undefined;
    if (fault === 'timeout') throw new Unreachable('timeout');
    if (fault === 'hotel_wifi') return { status: 200, body: '<html>Sign in to use this network</html>' };
    if (fault === 'forbidden') return replyOf(forbidden());
    if (fault === 'server_error' || fault === 'upload') return replyOf(refuse('server_error', undefined, 500));

    const stale = fault === 'conflict' && { ...request, body: { ...request.body, version: 0 } };
    const reply = asWire(this.answer(asWire(stale || request), token));
    if (fault === 'lost_reply') throw new Unreachable('timeout');
    return reply;
  }

  private answer({ method, path, query = {}, body, file, headers = {} }: ApiRequest, token?: string): ApiReply {
    const { store } = this;
    try {
      const { route, pattern } = MATCHERS.find((matcher) => matcher.pattern.test(`${method} ${path}`)) ?? {};
      if (!route) throw notFound();
      const actor = store.accounts.get(store.sessions.get(token ?? '') ?? '') as Account;
      if (ROUTES[route] !== 'public') {
        if (!actor?.active) throw refuse('unauthorized', undefined, 401);
        if (!mayCall(actor.role, route)) throw forbidden();
      }
      if ((headers[HEADERS.epoch] ?? store.epoch) !== store.epoch) throw refuse('restored', undefined, 412);
      const params = { ...pattern?.exec(`${method} ${path}`)?.groups } as Call['params'];
      const result = HANDLERS[route]?.({ store, actor, token, params, query, body, file, headers });
      return { status: method === 'POST' && !MAKES_NOTHING.test(path) ? 201 : 200, body: result };
    } catch (error) {
      if (error instanceof Refusal) return replyOf(error);
      throw error;
    }
  }
}
