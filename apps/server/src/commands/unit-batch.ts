// Making many units at once, all or nothing, while other people go on saving.
import { setImmediate } from 'node:timers/promises';
import { execute, type Command, type Context, type Notice, type UnitFile } from '@ovens/domain';
import type { Database, Write } from '../shared/database/database';
import { topic } from '../shared/events/topics';
import { followNewUnits, unindex } from '../store/derived';
import { tailInserts } from '../store/derived/tails';
import { insertNewUnits, rowsOfNewUnit, type NewUnitRows } from '../store/new-units.repository';
import { deliverNotices } from '../store/notifications.repository';
import { dealerKeyOf, findUnit } from '../store/units.repository';

/** So few take a moment of the processor, or of the turn to write, that nobody else notices. */
const UNITS_A_TURN = 20;

function* inTurns<T>(all: T[]): Generator<T[]> {
  for (let start = 0; start < all.length; start += UNITS_A_TURN) yield all.slice(start, start + UNITS_A_TURN);
}

interface NewUnit {
  file: UnitFile;
  rows: NewUnitRows;
  notices: Notice[];
}

function judge(command: Command<'createUnit'>, context: Context): NewUnit {
  const { refusal, file, events, notices } = execute(null, command, context);
  if (refusal) throw refusal;
  if (!file) throw new Error('Creating a unit gave no unit');
  return { file, rows: rowsOfNewUnit(file, events), notices };
}

/** Several units give one notification between them. */
async function save(write: Write, units: NewUnit[], { actor, now }: Context): Promise<void> {
  const files = units.map(({ file }) => file);
  await insertNewUnits(
    write,
    units.map(({ rows }) => rows)
  );
  await followNewUnits(write.db, files);
  const notices = (units[0]?.notices ?? []).map((notice): Notice => {
    return units.length > 1 ? { ...notice, code: 'imported' } : notice;
  });
  await deliverNotices(write, notices, actor, now);
  const dealerKeys = new Set(files.flatMap(({ unit }) => dealerKeyOf(unit) ?? []));
  write.poke(topic.staff, topic.stage('production'), ...[...dealerKeys].map(topic.dealer));
}

/**
 * Nearly all the work is done before the one write that everyone else must wait for. The rules are run outside any
 * write. The search index, which is most of the rows, goes in ahead in many short writes: a search gives only units that
 * exist, so those rows find nothing until their units are saved, and they do no harm if the server dies meanwhile.
 * @param commit makes that one write. It checks that the serials are still free, and then calls the function given.
 */
export async function createUnits<T>(
  database: Database,
  context: Context,
  commands: Command<'createUnit'>[],
  commit: (saveAll: (write: Write) => Promise<void>) => Promise<T>
): Promise<T> {
  const units: NewUnit[] = [];
  for (const some of inTurns(commands)) {
    units.push(...some.map((command) => judge(command, context)));
    await setImmediate();
  }

  const files = units.map(({ file }) => file);
  try {
    for await (const insert of tailInserts(files.map(({ unit }) => unit))) await database.write(({ db }) => insert(db));
    return await commit((write) => save(write, units, context));
  } finally {
    const isSaved = files[0] && (await findUnit(database.reader, files[0].unit.id));
    for (const some of inTurns(isSaved ? [] : files)) {
      await database.write(async ({ db }) => {
        for (const file of some) await unindex(db, file);
      });
    }
  }
}
