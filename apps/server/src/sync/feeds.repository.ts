import type { Instant, Scope } from '@ovens/domain';
import { sql } from 'kysely';
import { prepared } from '../shared/database/prepared';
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
export interface Reach extends Window, Scope {
  /** The later of `after` and `began`. */
  later: number;
  userId: string;
  topics: string[];
}

type DocTable = 'templates' | 'recipes' | 'notifications' | 'settings';
type FeedTable = DocTable | 'users' | 'removals' | 'units' | 'tasks' | 'maintenance';

const selectMoved = prepared((db, { after, later, userId, topics }: Reach) => {
  const rowsIn = (table: FeedTable, from: number) => db.selectFrom(table).select('seq').where('seq', '>', from);
  return db
    .selectFrom('state')
    .select(({ exists }) => [
      'seq',
      exists(rowsIn('settings', after)).as('settings'),
      exists(rowsIn('templates', after).where('live', '=', 1)).as('templates'),
      exists(rowsIn('recipes', after)).as('recipes'),
      exists(rowsIn('notifications', after).where('userId', '=', userId)).as('notifications'),
      exists(rowsIn('users', after)).as('users'),
      exists(rowsIn('removals', later).where('topic', 'in', topics)).as('removals'),
      exists(rowsIn('units', after)).as('units'),
      exists(rowsIn('tasks', later)).as('tasks'),
      exists(rowsIn('maintenance', later)).as('maintenance')
    ]);
});

/** The counter, and for each feed whether it can have anything. */
export async function tablesMoved(db: Db, reach: Reach) {
  const [moved] = await selectMoved(db, reach);
  if (!moved) throw new Error('The database has not been migrated');
  return moved;
}
export type Moved = Awaited<ReturnType<typeof tablesMoved>>;

export const lastOldNotification = prepared((db, { userId, since }: Reach) =>
  db
    .selectFrom('notifications')
    .select('place')
    .where('userId', '=', userId)
    .where(sql<string>`doc ->> '$.createdAt'`, '<', since)
    .orderBy('place', 'desc')
    .limit(1)
);

const docsIn = (db: Db, table: DocTable, after: number) =>
  db
    .selectFrom(table)
    .select(['id', 'seq', 'doc'])
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(RECORDS_A_PAGE)
    .$castTo<{ id: string; seq: number; doc: string }>();

/** A page of each table's changes, in order. */
export const changed = {
  settings: prepared((db, { after }: Reach) => docsIn(db, 'settings', after)),
  templates: prepared((db, { after, templateStages }: Reach) =>
    docsIn(db, 'templates', after).where('live', '=', 1).where('stage', 'in', templateStages)
  ),
  recipes: prepared((db, { after }: Reach) => docsIn(db, 'recipes', after)),
  notifications: prepared((db, { after, userId }: Reach) =>
    docsIn(db, 'notifications', after).where('userId', '=', userId)
  ),
  users: prepared((db, { after }: Reach) =>
    db.selectFrom('users').selectAll().where('seq', '>', after).orderBy('seq').limit(RECORDS_A_PAGE)
  ),
  removals: prepared((db, { later, topics }: Reach) =>
    db
      .selectFrom('removals')
      .select(['kind', 'id', 'seq'])
      .where('topic', 'in', topics)
      .where('seq', '>', later)
      .orderBy('seq')
      .limit(RECORDS_A_PAGE)
  ),
  units: prepared((db, { staff, dealerKey, after, began, since }: Reach) =>
    db
      .selectFrom('units')
      .select(['id as unitId', 'seq'])
      .$if(!staff, (query) => query.where('dealerKey', '=', dealerKey))
      .where('seq', '>', after)
      .where((eb) =>
        eb.or([eb(sql<number>`seq + 0`, '>', began), eb('finishedAt', 'is', null), eb('finishedAt', '>=', since)])
      )
      .orderBy('seq')
      .limit(UNITS_A_PAGE)
  ),
  tasks: prepared((db, { staff, dealerKey, stages, later }: Reach) =>
    db
      .selectFrom('tasks')
      .leftJoin('units', 'units.id', 'unitId')
      .select(['tasks.id as taskId', 'unitId', 'tasks.seq', 'units.seq as unitSeq', 'finishedAt'])
      .where('tasks.seq', '>', later)
      .where(unindexed(staff ? 'stage' : 'tasks.dealerKey'), 'in', staff ? stages : [dealerKey ?? ''])
      .orderBy('tasks.seq')
      .limit(UNITS_A_PAGE)
  ),
  maintenance: prepared((db, { later }: Reach) =>
    db.selectFrom('maintenance').select(['unitId', 'seq']).where('seq', '>', later).orderBy('seq').limit(UNITS_A_PAGE)
  )
};
