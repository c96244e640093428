import type { Session } from '@ovens/domain';
import { call, type Credentials } from './http';

const open = (path: string) => (server: string, body: object) =>
  call<Session>({ server }, { method: 'POST', path, body });

export const authService = {
  login: open('/auth/login'),
  acceptInvite: open('/auth/accept-invite'),
  setUp: open('/auth/setup'),
  me: (credentials: Credentials) => call(credentials, { method: 'GET', path: '/me' }),
  logout: (credentials: Credentials) => call(credentials, { method: 'POST', path: '/auth/logout', body: {} })
};
