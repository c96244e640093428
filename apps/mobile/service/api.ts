import { Refusal } from '@ovens/domain';
import { useSession } from '@/store/session';
import { call, type HttpRequest } from './http';

/** A request as the signed-in user, for what cannot wait in the queue. A write is followed by a pull. */
export async function api<T>(request: HttpRequest): Promise<T> {
  const { link } = useSession.getState();
  if (!link) throw new Error('Not signed in');
  try {
    const reply = await call<T>(link.credentials, request);
    if (request.method !== 'GET') await link.sync();
    return reply;
  } catch (error) {
    // The engine meets the same refusal, and then ends the session or asks for the update.
    if (error instanceof Refusal && [401, 426].includes(error.status)) await link.sync();
    throw error;
  }
}

export const get = <T>(path: string, query?: HttpRequest['query']) => api<T>({ method: 'GET', path, query });
