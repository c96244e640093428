import { refuse, type ApiRequest, type Page, type Route } from '@ovens/domain';
import type { Account, Store } from './store';

export interface Call extends Pick<ApiRequest, 'file'> {
  store: Store;
  /** On a public route, this may be an account with no id and no role. */
  actor: Account;
  token: string | undefined;
  params: { id?: string; itemId?: string; stage?: string; revision?: string };
  query: object;
  body: unknown;
  headers: Record<string, string>;
  /** The write is to be refused as if a colleague had changed the same thing first. */
  clashes?: boolean;
}

export type Handlers = Partial<Record<Route, (call: Call) => unknown>>;

export function pageOf<T>(all: T[], { cursor = '0', limit }: { cursor?: string; limit: number }): Page<T> {
  if (!/^\d+$/.test(cursor)) throw refuse('bad_cursor');
  const end = Number(cursor) + limit;
  return { items: all.slice(Number(cursor), end), nextCursor: end < all.length ? String(end) : null };
}
