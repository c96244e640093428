import type { Instrument } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { topic } from '../shared/events/topics';

export const allInstruments = async (db: Db) =>
  (await db.selectFrom('instruments').select('doc').execute()).map(({ doc }) => decode<Instrument>(doc));

export async function saveInstrument(write: Write, instrument: Instrument): Promise<void> {
  const row = { id: instrument.id, seq: write.nextSeq(), doc: JSON.stringify(instrument) };
  await write.db.replaceInto('instruments').values(row).execute();
  write.poke(topic.staff);
}
