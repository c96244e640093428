import { colleagueOf, scopeOf, type Actor, type Change, type Instant, type Notification } from '@ovens/domain';
import { sql } from 'kysely';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';
import { topicsOf } from '../shared/events/topics';
import { profileOf } from '../users/users.repository';

/** Rows a page, from each feed. A unit can bring six tasks, and the other records are small. */
const UNITS_A_PAGE = 100;
const RECORDS_A_PAGE = 500;

export interface Window {
  /** The phone has everything up to here. */
  after: number;
  /** The counter when its cache began. What happened before that arrives with its unit, or not at all. */
  began: number;
  /** Units finished, and notifications made, before this are left out of a new cache. */
  since: Instant;
}

/** Something that changed: a record ready to send, a unit to send whole, or one task of a unit. */
export type Entry = { seq: number } & (
  { change: Change | null } | { unitId: string; taskId?: string; finishedAt?: Instant | null }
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

async function unitFeeds(db: Db, actor: Actor, { after, began, since }: Window): Promise<Feed[]> {
  const { staff, dealerKey, stages } = scopeOf(actor);
  if (!stages.length) return [];
  const limit = UNITS_A_PAGE;
  const later = Math.max(after, began);

  const units = await db
    .selectFrom('units')
    .select(['id as unitId', 'seq'])
    .$if(!staff, (query) => query.where('dealerKey', '=', dealerKey))
    .where('seq', '>', after)
    .where((eb) =>
      eb.or([eb(sql<number>`seq + 0`, '>', began), eb('finishedAt', 'is', null), eb('finishedAt', '>=', since)])
    )
    .orderBy('seq')
    .limit(limit)
    .execute();
  const tasks = await db
    .selectFrom('tasks')
    .select((eb) => [
      'id as taskId',
      'unitId',
      'seq',
      eb.selectFrom('units').select('finishedAt').whereRef('units.id', '=', 'tasks.unitId').as('finishedAt')
    ])
    .where('seq', '>', later)
    .where(unindexed(staff ? 'stage' : 'dealerKey'), 'in', staff ? stages : [dealerKey ?? ''])
    .orderBy('seq')
    .limit(limit)
    .execute();
  const maintenance = db.selectFrom('maintenance').select(['unitId', 'seq']).where('seq', '>', later).orderBy('seq');
  return [units, tasks, staff ? await maintenance.limit(limit).execute() : []].map((entries) => ({ limit, entries }));
}

async function recordFeeds(db: Db, actor: Actor, { after, began, since }: Window): Promise<Feed[]> {
  const { staff, templateStages } = scopeOf(actor);
  const limit = RECORDS_A_PAGE;
  const docsIn = (table: 'templates' | 'recipes' | 'notifications' | 'settings') =>
    db
      .selectFrom(table)
      .select(['id', 'seq', 'doc'])
      .where('seq', '>', after)
      .orderBy('seq')
      .limit(limit)
      .$castTo<{ id: string; seq: number; doc: string }>();

  const settings = await docsIn('settings').execute();
  const templates = templateStages.length
    ? await docsIn('templates').where('live', '=', 1).where('stage', 'in', templateStages).execute()
    : [];
  const recipes = staff ? await docsIn('recipes').execute() : [];
  const notifications = await docsIn('notifications').where('userId', '=', actor.id).execute();
  const users = staff
    ? await db.selectFrom('users').selectAll().where('seq', '>', after).orderBy('seq').limit(limit).execute()
    : [];
  const removals = await db
    .selectFrom('removals')
    .select(['kind', 'id', 'seq'])
    .where('topic', 'in', topicsOf(actor))
    .where('seq', '>', Math.max(after, began))
    .orderBy('seq')
    .limit(limit)
    .execute();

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
  return feeds.map((entries) => ({ limit, entries }));
}

export const readFeeds = async (db: Db, actor: Actor, window: Window): Promise<Feed[]> => [
  ...(await recordFeeds(db, actor, window)),
  ...(await unitFeeds(db, actor, window))
];
