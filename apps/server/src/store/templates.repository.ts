import type { LastRevision, Template } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';

/** The newest revision of every variant. */
export async function liveTemplates(db: Db): Promise<Template[]> {
  const rows = await db.selectFrom('templates').select('doc').where('live', '=', 1).execute();
  return rows.map(({ doc }) => decode<Template>(doc));
}

/** A variant's last revision, even if the variant has been deleted since. */
export async function lastRevision(db: Db, id: string): Promise<LastRevision | undefined> {
  const row = await db
    .selectFrom('templates')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['live', 'doc', 'authorId', 'name'])
    .where('templates.id', '=', id)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return undefined;
  const changedBy = { id: row.authorId ?? '', name: row.name ?? '' };
  return { template: decode<Template>(row.doc), live: row.live === 1, changedBy };
}

const retire = (db: Db, id: string) =>
  db.updateTable('templates').set({ live: 0 }).where('id', '=', id).where('live', '=', 1).execute();

export async function saveTemplate(write: Write, template: Template, authorId: string | null): Promise<void> {
  const { id, revision, stage } = template;
  await retire(write.db, id);
  const row = { id, revision, stage, live: 1, authorId, seq: write.nextSeq(), doc: JSON.stringify(template) };
  await write.db.insertInto('templates').values(row).execute();
  write.poke(topic.template(stage));
}

export async function deleteTemplate(write: Write, { id, stage }: Template): Promise<void> {
  await retire(write.db, id);
  await recordRemoval(write, topic.template(stage), 'template', id);
}
