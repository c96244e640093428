import {
  packTask,
  sameName,
  taskFromFormat1,
  unitFromFormat1,
  type CommentAuthor,
  type HistoryCode,
  type HistoryEvent,
  type PackedTask,
  type TaskOfFormat1,
  type Unit
} from '@ovens/domain';
import { sql } from 'kysely';
import { decode } from '../../shared/database/docs';
import type { Db } from '../../shared/database/schema';
import { saveChecklists } from '../../store/checklists.repository';
import { historyDocOf } from '../../store/history-doc';
import { storedSettings } from '../../store/settings.repository';
import { everyUnitId } from '../../store/units.repository';
import type { Ddl } from '../ddl';
import { allOrNothing, rewriteDocs } from '../rewrite';

async function eventsOf(db: Db, unitId: string, code: HistoryCode): Promise<HistoryEvent[]> {
  const rows = await db
    .selectFrom('history')
    .select('doc')
    .where('unitId', '=', unitId)
    .where('doc', 'like', `%"code":"${code}"%`)
    .orderBy('seq')
    .execute();
  return rows.map(({ doc }) => decode<HistoryEvent>(doc)).filter((event) => event.code === code);
}

async function formerDealerIdsOf(db: Db, unitId: string): Promise<string[]> {
  const left = (await eventsOf(db, unitId, 'unit_changed')).flatMap(({ params: { field, from, to } }) =>
    field === 'dealerId' && from && !sameName(String(from), String(to)) ? [String(from)] : []
  );
  return [...new Set(left)];
}

async function upgradeUnit(unit: Unit, db: Db): Promise<Unit | null> {
  if (unit.stages.production?.failing !== undefined) return null;
  const rows = await db.selectFrom('tasks').select('doc').where('unitId', '=', unit.id).execute();
  const tasks = rows.map(({ doc }) => decode<TaskOfFormat1>(doc));
  const deliveries = unit.delivery?.deliveredAt ? await eventsOf(db, unit.id, 'deliver') : [];
  const upgraded = unitFromFormat1(unit, tasks, deliveries.at(-1)?.by, (await storedSettings(db))?.record.timeZone);
  const formerDealerIds = await formerDealerIdsOf(db, unit.id);
  return formerDealerIds.length ? { ...upgraded, formerDealerIds } : upgraded;
}

/** 1.0.0 named a comment's author only in history. If two people wrote the same words on one check, neither is named. */
async function commentAuthorsOf(db: Db, task: TaskOfFormat1): Promise<CommentAuthor> {
  const commented = [task, ...task.attempts].some(({ items }) => items.some(({ comment }) => comment));
  const events = commented ? await eventsOf(db, task.unitId, 'commented') : [];
  return ({ label, comment }) => {
    const alike = events.filter(
      ({ stage, params, detail }) => stage === task.stage && params.label === label && detail === comment
    );
    const last = alike.at(-1);
    if (!last || alike.some(({ by }) => by.id !== last.by.id)) return { by: null, doneAt: null };
    return { by: last.by, doneAt: last.doneAt };
  };
}

async function upgradeTask(stored: TaskOfFormat1 | PackedTask, db: Db): Promise<PackedTask | null> {
  if ('fieldsBy' in stored) return null;
  const { task, checklists } = packTask(taskFromFormat1(stored, await commentAuthorsOf(db, stored)));
  await saveChecklists(db, checklists);
  return task;
}

async function shortenHistory(db: Db, unitId: string): Promise<void> {
  const rows = await db.selectFrom('history').select(['seq', 'doc']).where('unitId', '=', unitId).execute();
  for (const row of rows.filter(({ doc }) => doc.startsWith('{'))) {
    const doc = historyDocOf(decode<HistoryEvent>(row.doc));
    await db.updateTable('history').set({ doc }).where('unitId', '=', unitId).where('seq', '=', row.seq).execute();
  }
}

const shortenReceipts = (db: Db) =>
  db
    .updateTable('receipts')
    .set({ keyHash: sql`substr(keyHash, 1, 16)`, fingerprint: sql`substr(fingerprint, 1, 12)` })
    .execute();

export async function packedTasks(ddl: Ddl): Promise<void> {
  await ddl.createTable('checklists', { columns: { id: 'id', doc: 'text' }, primary: ['id'] });
  await ddl.createTable('formerAccess', { columns: { userId: 'id', doc: 'text' }, primary: ['userId'] });
  await ddl.addColumn('sessions', 'endedBecause', 'word');
  // The order matters: units read their tasks in the old format, and both read history in the old format.
  await rewriteDocs(ddl.db, 'units', upgradeUnit);
  await rewriteDocs(ddl.db, 'tasks', upgradeTask);
  for await (const id of everyUnitId(ddl.db)) await allOrNothing(ddl.db, (db) => shortenHistory(db, id));
  await shortenReceipts(ddl.db);
  await ddl.cluster('receipts', {
    columns: { userId: 'id', keyHash: 'id', fingerprint: 'id', applied: 'number', createdAt: 'word', doc: 'text' },
    primary: ['userId', 'keyHash']
  });
}
