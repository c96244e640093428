import { LIMITS, refuse } from '@ovens/domain';
import type { Edit } from './edit';
import type { Replica } from './replica';
import { ask, isReceipts } from './replies';
import type { Interruption } from './sender';
import { RESTORED } from './setbacks';

/**
 * After the server was restored from a backup: offers, under "Not applied", what this phone sent that the server no
 * longer has, and all that it has yet to send. Versions from before the restore mean nothing now, so none of it goes
 * out until the person has looked. Safe to run again if it is cut short.
 */
export async function recoverFromRestore(replica: Replica): Promise<Interruption | null> {
  const { outbox, device } = replica;
  const delivered = await outbox.delivered();
  const keys = [...delivered.map(({ key }) => key), ...outbox.all().flatMap(({ sent }) => sent?.key ?? [])];
  const known = new Set<string>();
  for (let from = 0; from < keys.length; from += LIMITS.receiptKeys) {
    const body = { keys: keys.slice(from, from + LIMITS.receiptKeys) };
    const reply = await ask(device.transport, { method: 'POST', path: '/sync/receipts', body }, isReceipts);
    if (reply.is === 'refused') return { is: 'trouble', trouble: { kind: 'server', error: reply.error } };
    if (reply.is !== 'ok') return reply;
    reply.body.known.forEach((key) => known.add(key));
  }

  await replica.turn(async () => {
    const parked = new Set(outbox.allSetbacks().flatMap(({ editIds }) => editIds));
    for (const { id, sent } of outbox.all())
      if (sent && known.has(sent.key) && !parked.has(id)) await outbox.remove(sent.editIds);

    const lost = delivered.filter(({ key }) => !known.has(key));
    const edits = [...lost.flatMap((entry) => entry.edits), ...outbox.all()];
    const offered = edits.map((edit): Edit => ({ ...edit, sent: undefined, base: edit.base === null ? null : 0 }));
    const subjects = [...new Set(offered.map(({ subject }) => subject))];
    for (const subject of subjects) {
      const editIds = offered
        .filter((edit) => edit.subject === subject)
        .map(({ id }) => id)
        .sort();
      const reason = { status: RESTORED, error: refuse('restored').body, at: device.now() };
      await outbox.park({ id: subject, ...reason, causeId: editIds[0] ?? '', editIds, reportedIds: [] });
    }
    await outbox.put(offered);
    for (const { id } of outbox.allSetbacks()) if (!subjects.includes(id)) await outbox.unpark(id);
    await outbox.forgetOwn(() => false);
    await outbox.forgetDelivered(lost);
  });
  return null;
}
