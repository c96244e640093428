import { colleagueOf, scopeOf, type Actor, type PlainChange, type Instant, type Notification } from '@ovens/domain';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { topicsOf } from '../shared/events/topics';
import { liveInboxStart } from '../store/notifications.repository';
import { profileOf } from '../store/users.repository';
import {
  changed,
  lastOldNotification,
  RECORDS_A_PAGE,
  tablesMoved,
  UNITS_A_PAGE,
  type Moved,
  type FeedFilter,
  type Window
} from './feeds.repository';

/** Something that changed: a record ready to send, a unit to send whole, or one task of a unit. */
export type Entry = { seq: number } & (
  { change: PlainChange | null } | { unitId: string } | { unitId: string; taskId: string; finishedAt: Instant | null }
);

/** One table's changes in a window, in order. With `limit` of them, there may be more. */
export interface Feed {
  limit: number;
  entries: Entry[];
}

const ready = (change: PlainChange): Entry => ({ seq: change.seq, change });
const docChange = (
  kind: 'template' | 'recipe' | 'instrument' | 'notification' | 'settings',
  row: { id: string | number; seq: number; doc: string }
) => ({ kind, id: String(row.id), seq: row.seq, record: decode(row.doc) }) as PlainChange;

async function unitFeeds(db: Db, filter: FeedFilter, moved: Moved): Promise<Feed[]> {
  if (!filter.stages.length) return [];
  const feeds = [
    moved.units ? await changed.units(db, filter) : [],
    moved.tasks ? await changed.tasks(db, filter) : [],
    moved.maintenance && filter.staff ? await changed.maintenance(db, filter) : []
  ];
  return feeds.map((entries) => ({ limit: UNITS_A_PAGE, entries }));
}

/**
 * A phone is sent only the live notifications, however many it has missed. They are made in time order, so a new cache
 * can also start after the last that is too old for it.
 */
async function notificationsDue(db: Db, filter: FeedFilter) {
  const { began, userId } = filter;
  const after = Math.max(filter.after, await liveInboxStart(db, userId));
  const old = after < began ? await lastOldNotification(db, { ...filter, after }) : undefined;
  return changed.notifications(db, { ...filter, after: Math.max(after, Math.min(old?.place ?? 0, began)) });
}

async function recordFeeds(db: Db, filter: FeedFilter, moved: Moved): Promise<Feed[]> {
  const { staff, templateStages, began, since } = filter;
  const settings = moved.settings ? await changed.settings(db, filter) : [];
  const templates = moved.templates && templateStages.length ? await changed.templates(db, filter) : [];
  const recipes = moved.recipes && staff ? await changed.recipes(db, filter) : [];
  const instruments = moved.instruments && staff ? await changed.instruments(db, filter) : [];
  const notifications = moved.notifications ? await notificationsDue(db, filter) : [];
  const users = moved.users && staff ? await changed.users(db, filter) : [];
  const removals = moved.removals ? await changed.removals(db, filter) : [];

  const feeds: Entry[][] = [
    settings.map((row) => ready(docChange('settings', { ...row, id: 'settings' }))),
    templates.map((row) => ready(docChange('template', row))),
    recipes.map((row) => ready(docChange('recipe', row))),
    instruments.map((row) => ready(docChange('instrument', row))),
    notifications.map((row) => {
      const change = docChange('notification', row);
      const due = row.seq > began || (change.record as Notification).createdAt >= since;
      return { seq: row.seq, change: due ? change : null };
    }),
    users.map(({ id, seq, ...account }) => {
      const record = colleagueOf(profileOf({ id, ...account }));
      return { seq, change: record || seq > began ? { kind: 'colleague', id, seq, record } : null };
    }),
    removals.map((row) => ready({ ...row, record: null }))
  ];
  return feeds.map((entries) => ({ limit: RECORDS_A_PAGE, entries }));
}

/**
 * Gives the counter as it stands too. Most pulls follow one answer, so only the tables that moved are read. Null means
 * that removals in this window may have been pruned, so that it cannot bring a cache up to date.
 */
export async function readFeeds(db: Db, actor: Actor, window: Window): Promise<{ seq: number; feeds: Feed[] } | null> {
  const later = Math.max(window.after, window.began);
  const filter: FeedFilter = { ...window, ...scopeOf(actor), later, userId: actor.id, topics: topicsOf(actor) };
  const moved = await tablesMoved(db, filter);
  if (moved.pruned) return null;
  return {
    seq: moved.seq,
    feeds: [...(await recordFeeds(db, filter, moved)), ...(await unitFeeds(db, filter, moved))]
  };
}
