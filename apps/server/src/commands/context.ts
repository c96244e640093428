import { colleagueOf, type Actor, type Command, type Context, type Instant } from '@ovens/domain';
import { readSettings } from '../store/settings.repository';
import type { Db } from '../shared/database/schema';
import { liveTemplates } from '../store/templates.repository';
import { findAccount, profileOf } from '../store/users.repository';

function personNamedIn({ body }: Command): string | null | undefined {
  if ('assigneeId' in body) return body.assigneeId;
  return 'technicianId' in body ? body.technicianId : null;
}

/** @param wide whether the command can reach every stage. Only then does it need the templates. */
export async function contextFor(
  db: Db,
  actor: Actor,
  now: Instant,
  wide: boolean,
  command?: Command
): Promise<Context> {
  const personId = command && personNamedIn(command);
  const account = personId ? await findAccount(db, personId) : undefined;
  const person = (account && colleagueOf(profileOf(account))) ?? undefined;
  return {
    actor,
    now,
    templates: wide ? await liveTemplates(db) : [],
    settings: await readSettings(db),
    colleague: (id) => (id === person?.id ? person : undefined)
  };
}
