import type { FactorySettings } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { stored } from '../shared/database/docs';
import { prepared } from '../shared/database/prepared';
import type { Db, Stored } from '../shared/database/schema';
import { topic } from '../shared/events/topics';

const settingsRows = prepared((db) => db.selectFrom('settings').select(['seq', 'doc']));

export async function storedSettings(db: Db): Promise<Stored<FactorySettings> | undefined> {
  const [row] = await settingsRows(db);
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
