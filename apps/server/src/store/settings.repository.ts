import type { FactorySettings } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { stored } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';
import { topic } from '../shared/events/topics';

export async function storedSettings(db: Db): Promise<Stored<FactorySettings> | undefined> {
  const row = await db.selectFrom('settings').select(['seq', 'doc']).executeTakeFirst();
  return row && stored(row);
}

export async function readSettings(db: Db): Promise<FactorySettings> {
  const settings = await storedSettings(db);
  if (!settings) throw new Error('The factory has no settings');
  return settings.record;
}

export async function saveSettings(write: Write, settings: FactorySettings): Promise<void> {
  await write.db
    .replaceInto('settings')
    .values({ id: 1, seq: write.nextSeq(), doc: JSON.stringify(settings) })
    .execute();
  write.poke(topic.everyone);
}
