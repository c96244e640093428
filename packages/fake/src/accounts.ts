import {
  acceptInviteSchema,
  assertResettable,
  canAdminister,
  changePasswordSchema,
  editUser,
  editUserSchema,
  formerAccessAfter,
  invalidField,
  inviteSchema,
  loginSchema,
  notFound,
  pageQuery,
  parse,
  profileSchema,
  refuse,
  resetSchema,
  scopeKeyOf,
  type Invitation,
  type Profile,
  type Session,
  type SessionEnding,
  type User
} from '@ovens/domain';
import { pageOf, type Handlers } from './route';
import type { Account, Store } from './store';

export const profileOf = ({ invited, password, code, formerAccess, ...profile }: Account): Profile => profile;
const userOf = ({ pushToken, password, code, formerAccess, ...user }: Account): User => user;
const byEmail = (store: Store, email: string) =>
  [...store.accounts.values()].find((account) => account.email === email);

function assertEmailFree(store: Store, email: string): void {
  if (byEmail(store, email)) throw invalidField('email', 'email_taken', { email });
}

export function openSession(store: Store, account: Account): Session {
  const token = `token-${store.newId()}`;
  store.sessions.set(token, account.id);
  return { token, profile: profileOf(account) };
}

export function endSessions(store: Store, userId: string, because: SessionEnding, except?: string): void {
  for (const [token, id] of store.sessions) {
    if (id !== userId || token === except) continue;
    store.sessions.delete(token);
    store.endedSessions.set(token, because);
  }
}

function invite(store: Store, account: Account): Invitation {
  const code = `code-${store.newId()}`;
  return { ...userOf(store.saveAccount({ ...account, code })), inviteCode: code, mail: 'off' };
}

function account(store: Store, id = ''): Account {
  const found = store.accounts.get(id);
  if (!found) throw notFound();
  return found;
}

const otherAdmins = (store: Store, user: Account) =>
  [...store.accounts.values()].filter((other) => other !== user && canAdminister(other)).length;

export const accountRoutes: Handlers = {
  'POST /auth/login': ({ store, body }) => {
    const { email, password } = parse(loginSchema, body);
    const found = byEmail(store, email);
    if (!found?.active || found.password !== password) throw refuse('bad_credentials', undefined, 401);
    return openSession(store, found);
  },
  'POST /auth/accept-invite': ({ store, body }) => {
    const { email, code, password, name } = parse(acceptInviteSchema, body);
    const found = byEmail(store, email);
    if (found?.code !== code) throw refuse('bad_code');
    if (!found.active) throw refuse('deactivated');
    return openSession(
      store,
      store.saveAccount({ ...found, name: name ?? found.name, password, code: null, invited: false })
    );
  },
  'POST /auth/logout': ({ store, actor, token = '' }) => {
    store.sessions.delete(token);
    store.saveAccount({ ...actor, pushToken: null });
    return {};
  },
  'GET /me': ({ actor }) => profileOf(actor),
  'PATCH /me': ({ store, actor, body }) => profileOf(store.saveAccount({ ...actor, ...parse(profileSchema, body) })),
  'POST /me/password': ({ store, actor, body, token }) => {
    const { currentPassword, password } = parse(changePasswordSchema, body);
    if (currentPassword !== actor.password) throw invalidField('currentPassword', 'wrong_password');
    endSessions(store, actor.id, 'password_changed', token);
    return profileOf(store.saveAccount({ ...actor, password }));
  },
  'GET /users': ({ store, query }) => pageOf([...store.accounts.values()].map(userOf), parse(pageQuery, query)),
  'POST /users': ({ store, body }) => {
    const { email, name, role = null, dealerId = null } = parse(inviteSchema, body);
    assertEmailFree(store, email);
    const asked = { id: store.newId(), email, name: name ?? email, role, dealerId, active: true, invited: true };
    return invite(store, { ...editUser(asked, {}, 0), pushToken: null, password: null, code: null, formerAccess: [] });
  },
  'PATCH /users/:id': ({ store, params, body }) => {
    const before = account(store, params.id);
    const edited = editUser(userOf(before), parse(editUserSchema, body), otherAdmins(store, before));
    const readdressed = edited.email !== before.email;
    if (readdressed) assertEmailFree(store, edited.email);
    const after = store.saveAccount({
      ...before,
      ...edited,
      code: readdressed ? null : before.code,
      formerAccess: formerAccessAfter(before.formerAccess, before, edited)
    });
    if (!after.active) endSessions(store, after.id, 'deactivated');
    if (scopeKeyOf(before) !== scopeKeyOf(after)) store.withdrawNotifications((reader) => reader.id === after.id);
    return userOf(after);
  },
  'POST /users/:id/reset': ({ store, params, body = {}, token }) => {
    const before = account(store, params.id);
    assertResettable(before, otherAdmins(store, before));
    endSessions(store, before.id, 'reset', parse(resetSchema, body).keepSession ? token : undefined);
    return invite(store, { ...before, password: null, invited: true });
  }
};
