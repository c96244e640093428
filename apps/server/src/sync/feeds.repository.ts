import type { Instant, Scope } from '@ovens/domain';
import { sql } from 'kysely';
import type { Db } from '../shared/database/schema';
import { unindexed } from '../shared/database/unindexed';

/** Rows a page, from each feed. A unit can bring six tasks, and the other records are small. */
export const UNITS_A_PAGE = 100;
export const RECORDS_A_PAGE = 500;

export interface Window {
  /** The phone has everything up to here. */
  after: number;
  /** The counter when its cache began. What happened before that arrives with its unit, or not at all. */
  began: number;
  /** Units finished, and notifications made, before this are left out of a new cache. */
  since: Instant;
}

/** What one pull may read. */
export interface FeedFilter extends Window, Scope {
  /** The later of `after` and `began`. */
  later: number;
  userId: string;
  topics: string[];
}

type DocTable = 'templates' | 'recipes' | 'instruments' | 'notifications' | 'settings';
type FeedTable = DocTable | 'users' | 'removals' | 'units' | 'tasks' | 'maintenance';

/** The counter, and for each feed whether it can have anything. Every pull asks, so it is one statement. */
export async function tablesMoved(db: Db, { after, later, userId, topics }: FeedFilter) {
  const { rows } = await sql<Record<'seq' | 'pruned' | FeedTable, number>>`select seq,
    exists (select 1 from pruning where oldUpTo > ${later}) as pruned,
    exists (select 1 from settings where settings.seq > ${after}) as settings,
    exists (select 1 from templates where live = 1 and templates.seq > ${after}) as templates,
    exists (select 1 from recipes where recipes.seq > ${after}) as recipes,
    exists (select 1 from instruments where instruments.seq > ${after}) as instruments,
    exists (select 1 from notifications where userId = ${userId} and notifications.seq > ${after}) as notifications,
    exists (select 1 from users where users.seq > ${after}) as users,
    exists (select 1 from removals where topic in (${sql.join(topics)}) and removals.seq > ${later}) as removals,
    exists (select 1 from units where units.seq > ${after}) as units,
    exists (select 1 from tasks where tasks.seq > ${later}) as tasks,
    exists (select 1 from maintenance where maintenance.seq > ${later}) as maintenance
    from state`.execute(db);
  if (!rows[0]) throw new Error('The database has not been migrated');
  return rows[0];
}
export type Moved = Awaited<ReturnType<typeof tablesMoved>>;

export const lastOldNotification = (db: Db, { userId, since, after }: FeedFilter) =>
  db
    .selectFrom('notifications')
    .select('place')
    .where('userId', '=', userId)
    .where('place', '>', after)
    .where(sql<string>`doc ->> '$.createdAt'`, '<', since)
    .orderBy('place', 'desc')
    .limit(1)
    .executeTakeFirst();

const docsIn = (db: Db, table: DocTable, after: number) =>
  db.selectFrom(table).select(['id', 'seq', 'doc']).where('seq', '>', after).orderBy('seq').limit(RECORDS_A_PAGE);

/** A page of each table's changes, in order. */
export const changed = {
  settings: (db: Db, { after }: FeedFilter) => docsIn(db, 'settings', after).execute(),
  templates: (db: Db, { after, templateStages }: FeedFilter) =>
    docsIn(db, 'templates', after).where('live', '=', 1).where('stage', 'in', templateStages).execute(),
  recipes: (db: Db, { after }: FeedFilter) => docsIn(db, 'recipes', after).execute(),
  instruments: (db: Db, { after }: FeedFilter) => docsIn(db, 'instruments', after).execute(),
  notifications: (db: Db, { after, userId }: FeedFilter) =>
    docsIn(db, 'notifications', after).where('userId', '=', userId).execute(),
  users: (db: Db, { after }: FeedFilter) =>
    db.selectFrom('users').selectAll().where('seq', '>', after).orderBy('seq').limit(RECORDS_A_PAGE).execute(),
  removals: (db: Db, { later, topics }: FeedFilter) =>
    db
      .selectFrom('removals')
      .select(['kind', 'id', 'seq'])
      .where('topic', 'in', topics)
      .where('seq', '>', later)
      .orderBy('seq')
      .limit(RECORDS_A_PAGE)
      .execute(),
  units: (db: Db, { staff, dealerKey, after, began, since }: FeedFilter) =>
    db
      .selectFrom('units')
      .select(['id as unitId', 'seq'])
      .$if(!staff, (query) => query.where('dealerKey', '=', dealerKey))
      .where('seq', '>', after)
      // Adding nothing to `seq` keeps the database from leaving the index of the condition above for this one.
      .where((eb) =>
        eb.or([eb(sql<number>`seq + 0`, '>', began), eb('finishedAt', 'is', null), eb('finishedAt', '>=', since)])
      )
      .orderBy('seq')
      .limit(UNITS_A_PAGE)
      .execute(),
  tasks: (db: Db, { staff, dealerKey, stages, later }: FeedFilter) =>
    db
      .selectFrom('tasks')
      .leftJoin('units', 'units.id', 'unitId')
      .select(['tasks.id as taskId', 'unitId', 'tasks.seq', 'finishedAt'])
      .where('tasks.seq', '>', later)
      .where(unindexed(staff ? 'stage' : 'tasks.dealerKey'), 'in', staff ? stages : [dealerKey ?? ''])
      .orderBy('tasks.seq')
      .limit(UNITS_A_PAGE)
      .execute(),
  maintenance: (db: Db, { later }: FeedFilter) =>
    db
      .selectFrom('maintenance')
      .select(['unitId', 'seq'])
      .where('seq', '>', later)
      .orderBy('seq')
      .limit(UNITS_A_PAGE)
      .execute()
};
