import {
  canOpen,
  canSeeUnit,
  countUnit,
  isOpenOrRecent,
  isStaff,
  notFound,
  packChanges,
  parse,
  pullQuery,
  receiptsSchema,
  recentSince,
  scopeKeyOf,
  scopeOf,
  sendsProtocol,
  stagesOf,
  viewTask,
  viewUnit,
  zeroCounts,
  type Actor,
  type Dashboard,
  type PlainChange
} from '@ovens/domain';
import { profileOf } from './accounts';
import type { Call, Handlers } from './route';
import type { Row, Store } from './store';

export const changeOf = ({ kind, id, seq, record }: Row) => ({ kind, id, seq, record }) as PlainChange;

export function dashboardFor(store: Store, actor: Actor): Dashboard {
  const stages = stagesOf(actor).map(zeroCounts);
  for (const unit of store.unitsFor(actor)) countUnit(stages, unit, 1);
  return { stages };
}

export const dashboardChange = (store: Store, actor: Actor): PlainChange => ({
  kind: 'dashboard',
  id: 'dashboard',
  seq: store.seq,
  record: dashboardFor(store, actor)
});

/** A unit's records that changed after `since`, as this reader gets them. */
export function unitChanges(store: Store, actor: Actor, unitId: string, since = 0): PlainChange[] {
  const row = store.row('unit', unitId);
  if (!row) return [];
  const unit = row.record;
  if (!unit || !canSeeUnit(actor, unit)) {
    return row.seq > since && store.couldSee(actor, row) ? [changeOf({ ...row, record: null })] : [];
  }
  const tasks = Object.values(store.file(unitId)?.tasks ?? {}).flatMap((task): PlainChange[] => {
    const seq = store.row('task', task.id)?.seq ?? 0;
    const due = canOpen(actor, unit, task.stage) && Math.max(seq, row.seq) > since;
    return due ? [{ kind: 'task', id: task.id, seq, record: viewTask(actor, task) }] : [];
  });
  const entries = store
    .rowsOf('maintenance')
    .filter(({ seq, record }) => isStaff(actor) && seq > since && record?.unitId === unitId);
  if (row.seq <= since && !tasks.length && !entries.length) return [];
  return [changeOf({ ...row, record: viewUnit(actor, unit) }), ...tasks, ...entries.map(changeOf)];
}

function reads(actor: Actor, { kind, id, record, ownerId }: Row): boolean {
  if (kind === 'template') return scopeOf(actor).templateStages.some((stage) => id.startsWith(`${stage}-`));
  if (kind === 'instrument') return isStaff(actor);
  if (kind === 'notification') return ownerId === actor.id;
  if (kind === 'recipe' || kind === 'colleague' || (kind === 'maintenance' && !record)) return isStaff(actor);
  return kind === 'settings' && actor.role !== null;
}

const asSent = (changes: PlainChange[], headers: Call['headers']) =>
  sendsProtocol(headers) ? packChanges(changes) : changes;

export const syncRoutes: Handlers = {
  'GET /sync': ({ store, actor, query, headers }) => {
    const stamp = `${store.epoch}|${scopeKeyOf(actor)}|`;
    const { cursor = '' } = parse(pullQuery, query);
    const reset = !cursor.startsWith(stamp);
    const since = reset ? 0 : Number(cursor.slice(stamp.length));
    const carried = ({ record }: Row<'unit'>) => !reset || (record && isOpenOrRecent(record, recentSince(store.now())));
    const changes = [
      ...store.rowsOf('unit').flatMap((row) => (carried(row) ? unitChanges(store, actor, row.id, since) : [])),
      ...[...store.rows.values()].filter((row) => row.seq > since && reads(actor, row)).map(changeOf),
      ...(actor.role ? [dashboardChange(store, actor)] : [])
    ];
    return {
      changes: asSent(changes, headers),
      cursor: stamp + store.seq,
      more: false,
      reset,
      epoch: store.epoch,
      profile: profileOf(actor),
      now: store.now()
    };
  },
  'POST /sync/receipts': ({ store, actor, body }) => ({
    known: parse(receiptsSchema, body).keys.filter((key) => store.receipts.get(`${actor.id}/${key}`)?.applied)
  }),
  // The fake does not last long enough to need pruning, so it checks the request and keeps its receipts.
  'POST /sync/receipts/release': ({ body }) => {
    parse(receiptsSchema, body);
    return {};
  },
  'GET /units/:id/changes': ({ store, actor, params, headers }) => {
    const changes = unitChanges(store, actor, params.id ?? '');
    if (!changes[0]?.record) throw notFound();
    return { changes: asSent(changes, headers) };
  },
  'GET /dashboard': ({ store, actor }) => dashboardFor(store, actor)
};
