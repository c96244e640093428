import { colleagueOf, type Actor, type Command, type Context, type Instant } from '@ovens/domain';
import type { Db } from '../shared/database/schema';
import { readFuelledModels } from '../store/derived/fuels';
import { allInstruments } from '../store/instruments.repository';
import { readSettings } from '../store/settings.repository';
import { liveTemplates } from '../store/templates.repository';
import { findAccount, formerAccessOf, profileOf } from '../store/users.repository';

function personNamedIn({ body }: Command): string | null | undefined {
  if ('assigneeId' in body) return body.assigneeId;
  return 'technicianId' in body ? body.technicianId : null;
}

/** Enough for a command that stays on one task and is not refused, as nearly every answer is. */
export async function leanContext(db: Db, actor: Actor, now: Instant, command?: Command): Promise<Context> {
  const personId = command && personNamedIn(command);
  const account = personId ? await findAccount(db, personId) : undefined;
  const person = (account && colleagueOf(profileOf(account))) ?? undefined;
  return {
    actor,
    now,
    templates: [],
    instruments: [],
    settings: await readSettings(db),
    colleague: (id) => (id === person?.id ? person : undefined)
  };
}

export const fullContext = async (db: Db, actor: Actor, now: Instant, command?: Command): Promise<Context> => ({
  ...(await leanContext(db, actor, now, command)),
  templates: await liveTemplates(db),
  hasHadFuel: await readFuelledModels(db),
  instruments: await allInstruments(db),
  formerAccess: await formerAccessOf(db, actor.id)
});
