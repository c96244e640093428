import type { Replica } from './replica';
import { askReceipts, type Interruption } from './replies';
import { markDelivered } from './settle';

/** An earlier release may have sent an edit and lost the reply. Its request had another form, so it cannot be repeated. */
export async function settleFormerKeys(replica: Replica): Promise<Interruption | null> {
  const { outbox, device } = replica;
  const keys = new Set(outbox.all().flatMap(({ formerKey }) => formerKey ?? []));
  const reply = await askReceipts(device.transport, [...keys]);
  if (reply.is !== 'ok') return reply;
  for (const key of keys) {
    await replica.turn(() => {
      const edits = outbox.all().filter(({ formerKey }) => formerKey === key);
      const freed = edits.map(({ formerKey, ...edit }) => edit);
      replica.behind = true;
      return reply.body.has(key) ? markDelivered(replica, key, freed) : outbox.put(freed);
    });
  }
  return null;
}
