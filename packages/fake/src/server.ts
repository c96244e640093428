import {
  canWork,
  forbidden,
  HEADERS,
  mayCall,
  needsUpdate,
  notFound,
  Refusal,
  refuse,
  ROUTES,
  updateNeeded,
  type ApiReply,
  type ApiRequest,
  type Profile,
  type Route,
  type Session,
  type Task,
  type TaskPatch
} from '@ovens/domain';
import { accountRoutes, openSession } from './accounts';
import { syncRoutes } from './changes';
import { instrumentRoutes } from './instruments';
import { readRoutes } from './reads';
import type { Call, Handlers } from './route';
import { setupRoutes } from './setup';
import { Store, type Account } from './store';
import { turnAway, writeRoutes } from './writes';

const HANDLERS: Handlers = {
  ...accountRoutes,
  ...instrumentRoutes,
  ...readRoutes,
  ...setupRoutes,
  ...syncRoutes,
  ...writeRoutes
};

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

const MAKES_NOTHING = /^\/(auth|me|sync|notifications|bad-news)(\/|$)/;

/** The caller who is not signed in. */
const NOBODY: Account = {
  id: '',
  email: '',
  name: '',
  role: null,
  dealerId: null,
  active: false,
  pushToken: null,
  invited: false,
  password: null,
  code: null,
  formerAccess: []
};

const asWire = <T>(value: T): T => (value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T));
const replyOf = ({ status, body }: Refusal): ApiReply => ({ status, body });

/** The server's routes in memory, on the same rulebook. It has no PDFs, quality reports, CSV or pokes. */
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
      this.store.saveAccount({ ...defaults, ...user, password, code: null, invited: false, formerAccess: [] })
    );
  }

  /** Each fault meets one write, in this order. */
  force(...faults: Fault[]): void {
    this.faults.push(...faults);
  }

  /** Gives `receive` each patch that the server's event stream would give this session, until the result is called. */
  listen(token: string, receive: (patch: TaskPatch) => void): () => void {
    const listener = (patch: TaskPatch, { stage }: Task) => {
      const account = this.accountOf(token);
      if (account && canWork(account, stage)) receive(asWire(patch));
    };
    this.store.patchListeners.add(listener);
    return () => void this.store.patchListeners.delete(listener);
  }

  async send(request: ApiRequest, token?: string): Promise<ApiReply> {
    if (this.offline) throw new Unreachable('offline');
    const meets = this.faults[0] === 'upload' ? request.file : request.method !== 'GET';
    const fault = meets ? this.faults.shift() : undefined;
    if (fault === 'timeout') throw new Unreachable('timeout');
    if (fault === 'hotel_wifi') return { status: 200, body: '<html>Sign in to use this network</html>' };
    if (fault === 'forbidden') return replyOf(forbidden());
    if (fault === 'server_error' || fault === 'upload') return replyOf(refuse('server_error', undefined, 500));

    const reply = asWire(this.answer(asWire(request), token, fault === 'conflict'));
    if (fault === 'lost_reply') throw new Unreachable('timeout');
    return reply;
  }

  private accountOf(token = ''): Account | undefined {
    const account = this.store.accounts.get(this.store.sessions.get(token) ?? '');
    return account?.active ? account : undefined;
  }

  private answer(request: ApiRequest, token: string | undefined, clashes: boolean): ApiReply {
    const { method, path, query = {}, body, file, headers = {} } = request;
    const { store } = this;
    try {
      const { route, pattern } = MATCHERS.find((matcher) => matcher.pattern.test(`${method} ${path}`)) ?? {};
      if (!route) throw notFound();
      const params = { ...pattern?.exec(`${method} ${path}`)?.groups };
      const account = this.accountOf(token);
      const call: Call = { store, actor: account ?? NOBODY, token, params, query, body, file, headers, clashes };
      if (needsUpdate(route, headers)) throw turnAway(route, call, updateNeeded());
      if (ROUTES[route] !== 'public') {
        const because = store.endedSessions.get(token ?? '');
        if (!account) throw refuse('unauthorized', because && { because }, 401);
        if (!mayCall(account.role, route)) throw turnAway(route, call, forbidden());
      }
      const restored = (headers[HEADERS.epoch] ?? store.epoch) !== store.epoch;
      if (restored && route !== 'POST /bad-news') throw turnAway(route, call, refuse('restored', undefined, 412));
      const result = HANDLERS[route]?.(call);
      return { status: method === 'POST' && !MAKES_NOTHING.test(path) ? 201 : 200, body: result };
    } catch (error) {
      if (error instanceof Refusal) return replyOf(error);
      throw error;
    }
  }
}
