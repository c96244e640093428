import type { Session } from '@ovens/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { call, type Credentials } from './http';

const open = (path: string) => (server: string, body: object) =>
  call<Session>({ server }, { method: 'POST', path, body });

/** A new factory takes its time zone and paper size from its first admin's device. */
const openFromHere = (path: string) => (server: string, body: object) =>
  open(path)(server, { ...body, device: { timeZone: getCalendars()[0].timeZone, region: getLocales()[0].regionCode } });

export const authService = {
  login: openFromHere('/auth/login'),
  acceptInvite: open('/auth/accept-invite'),
  setUp: openFromHere('/auth/setup'),
  me: (credentials: Credentials) => call(credentials, { method: 'GET', path: '/me' }),
  logout: (credentials: Credentials) => call(credentials, { method: 'POST', path: '/auth/logout', body: {} })
};
