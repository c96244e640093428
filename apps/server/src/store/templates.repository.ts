import type { LastRevision, SavedRevision, Template, TemplateStage } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';

/** Nearly every step of an oven reads all the lists. They are known by their whole text, so none can be out of date. */
let lastDecoded = new Map<string, Template>();

/** The newest revision of every variant. */
export async function liveTemplates(db: Db): Promise<Template[]> {
  const rows = await db.selectFrom('templates').select('doc').where('live', '=', 1).execute();
  lastDecoded = new Map(rows.map(({ doc }) => [doc, lastDecoded.get(doc) ?? decode<Template>(doc)]));
  return [...lastDecoded.values()];
}

/** More than any phone can have missed. */
const MOST_FORMER = 100;

/** Newest first. */
export async function formerTemplates(db: Db, stage: TemplateStage): Promise<Template[]> {
  const former = db.selectFrom('templates').select('doc').where('stage', '=', stage).where('live', '=', 0);
  return (await former.orderBy('seq', 'desc').limit(MOST_FORMER).execute()).map(({ doc }) => decode<Template>(doc));
}

/** A variant's revisions up to this number, newest first, even if the variant has been deleted since. */
export async function revisionsOf(db: Db, id: string, limit: number, upTo = Number.MAX_SAFE_INTEGER) {
  const rows = await db
    .selectFrom('templates')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['live', 'doc', 'reason', 'authorId', 'name'])
    .where('templates.id', '=', id)
    .where('revision', '<=', upTo)
    .orderBy('revision', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ live, doc, reason, authorId, name }) => {
    const by = authorId === null ? null : { id: authorId, name: name ?? '' };
    return { saved: { template: decode<Template>(doc), by, reason } satisfies SavedRevision, live: live === 1 };
  });
}

export async function lastRevision(db: Db, id: string): Promise<LastRevision | undefined> {
  const [last] = await revisionsOf(db, id, 1);
  return last && { template: last.saved.template, live: last.live, changedBy: last.saved.by ?? { id: '', name: '' } };
}

const retire = (db: Db, id: string) =>
  db.updateTable('templates').set({ live: 0 }).where('id', '=', id).where('live', '=', 1).execute();

export async function saveTemplate(
  write: Write,
  template: Template,
  authorId: string | null,
  reason: string | null = null
): Promise<void> {
  const { id, revision, stage } = template;
  await retire(write.db, id);
  const row = { id, revision, stage, live: 1, authorId, reason, seq: write.nextSeq(), doc: JSON.stringify(template) };
  await write.db.insertInto('templates').values(row).execute();
  write.poke(topic.template(stage));
}

export async function deleteTemplate(write: Write, { id, stage }: Template): Promise<void> {
  await retire(write.db, id);
  await recordRemoval(write, topic.template(stage), 'template', id);
}
