import { colleagueOf, scopeOf, type Actor, type Change, type Instant, type Notification } from '@ovens/domain';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { topicsOf } from '../shared/events/topics';
import { profileOf } from '../users/users.repository';
import {
  changed,
  lastOldNotification,
  RECORDS_A_PAGE,
  tablesMoved,
  UNITS_A_PAGE,
  type Moved,
  type Reach,
  type Window
} from './feeds.repository';
import type { ChangedTask } from './sent-tasks';

/** Something that changed: a record ready to send, a unit to send whole, or one task of a unit. */
export type Entry = { seq: number } & (
  { change: Change | null } | { unitId: string } | (ChangedTask & { finishedAt: Instant | null })
);

/** One table's changes in a window, in order. With `limit` of them, there may be more. */
export interface Feed {
  limit: number;
  entries: Entry[];
}

const ready = (change: Change): Entry => ({ seq: change.seq, change });
const docChange = (
  kind: 'template' | 'recipe' | 'notification' | 'settings',
  row: { id: string; seq: number; doc: string }
) => ({ kind, id: row.id, seq: row.seq, record: decode(row.doc) }) as Change;

async function unitFeeds(db: Db, reach: Reach, moved: Moved): Promise<Feed[]> {
  if (!reach.stages.length) return [];
  const feeds = [
    moved.units ? await changed.units(db, reach) : [],
    moved.tasks ? await changed.tasks(db, reach) : [],
    moved.maintenance && reach.staff ? await changed.maintenance(db, reach) : []
  ];
  return feeds.map((entries) => ({ limit: UNITS_A_PAGE, entries }));
}

/** Notifications are made in time order, so a new cache can start after the last that is too old for it. */
async function notificationsDue(db: Db, reach: Reach) {
  const { after, began } = reach;
  const [old] = after < began ? await lastOldNotification(db, reach) : [];
  return changed.notifications(db, { ...reach, after: Math.max(after, Math.min(old?.place ?? 0, began)) });
}

async function recordFeeds(db: Db, reach: Reach, moved: Moved): Promise<Feed[]> {
  const { staff, templateStages, began, since } = reach;
  const settings = moved.settings ? await changed.settings(db, reach) : [];
  const templates = moved.templates && templateStages.length ? await changed.templates(db, reach) : [];
  const recipes = moved.recipes && staff ? await changed.recipes(db, reach) : [];
  const notifications = moved.notifications ? await notificationsDue(db, reach) : [];
  const users = moved.users && staff ? await changed.users(db, reach) : [];
  const removals = moved.removals ? await changed.removals(db, reach) : [];

  const feeds: Entry[][] = [
    settings.map((row) => ready(docChange('settings', { ...row, id: 'settings' }))),
    templates.map((row) => ready(docChange('template', row))),
    recipes.map((row) => ready(docChange('recipe', row))),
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

/** Gives the counter as it stands too. Most pulls follow one answer, so only the tables that moved are read. */
export async function readFeeds(db: Db, actor: Actor, window: Window): Promise<{ seq: number; feeds: Feed[] }> {
  const later = Math.max(window.after, window.began);
  const reach: Reach = { ...window, ...scopeOf(actor), later, userId: actor.id, topics: topicsOf(actor) };
  const moved = await tablesMoved(db, reach);
  return { seq: moved.seq, feeds: [...(await recordFeeds(db, reach, moved)), ...(await unitFeeds(db, reach, moved))] };
}
