import type { Session } from '@ovens/domain';
import { secrets } from '@/platform/secrets';

const KEY = 'session';

export type StoredSession = Session & { server: string };

/** The session of the person who is signed in, in secure storage. */
export const storedSession = {
  async read(): Promise<StoredSession | null> {
    const text = await secrets.get(KEY);
    return text ? (JSON.parse(text) as StoredSession) : null;
  },
  write: (session: StoredSession) => secrets.set(KEY, JSON.stringify(session)),
  /** Another browser tab may have signed someone else in since, and their session must be left alone. */
  async replace(token: string | undefined, next: StoredSession | null): Promise<void> {
    if ((await storedSession.read())?.token === token) await secrets.set(KEY, next && JSON.stringify(next));
  }
};
