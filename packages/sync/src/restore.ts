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
    // A request that the server has a receipt for stays as it is: sent again, it gets the answer that it got then.
    const answered = new Set(outbox.all().flatMap(({ sent }) => (sent && known.has(sent.key) ? sent.editIds : [])));
    const lost = delivered.filter(({ key }) => !known.has(key));
    const edits = [...lost.flatMap((entry) => entry.edits), ...outbox.all()].map((edit): Edit => ({
      ...edit,
      sent: answered.has(edit.id) ? edit.sent : undefined,
      base: edit.base === null ? null : 0
    }));
    const offered = edits.filter(({ id }) => !answered.has(id));
    const subjects = new Set(offered.map(({ subject }) => subject));
    for (const subject of subjects) {
      const editIds = offered
        .filter((edit) => edit.subject === subject)
        .map(({ id }) => id)
        .sort();
      const reason = { status: RESTORED, error: refuse('restored').body, at: device.now() };
      await outbox.park({ id: subject, ...reason, causeId: editIds[0] ?? '', editIds, reportedIds: [] });
    }
    await outbox.put(edits);
    await outbox.forgetOwn(() => false);
    await outbox.forgetDelivered(lost);
  });
  return null;
}
