import { refuse } from '@ovens/domain';
import type { Replica } from './replica';
import { askReceipts, type Interruption } from './replies';

const RESTORED = 412;

/**
 * After the server was restored from a backup: offers, under "Not applied", what this phone sent that the server no
 * longer has, and all that it has yet to send. None of it goes out until the person has looked, but for its bad news,
 * which the server may have forgotten too. It is safe to run again if it is cut short.
 */
export async function recoverFromRestore(replica: Replica): Promise<Interruption | null> {
  const { outbox, device } = replica;
  const delivered = await outbox.delivered();
  const keys = [...delivered, ...outbox.allRequests()].map(({ key }) => key);
  const reply = await askReceipts(device.transport, keys);
  if (reply.is !== 'ok') return reply;
  const known = reply.body;

  await replica.turn(async () => {
    // A request that the server has a receipt for stays as it is: sent again, it gets the answer that it got then.
    for (const request of outbox.allRequests()) if (!known.has(request.key)) await outbox.removeRequest(request);
    const lost = delivered.filter(({ key }) => !known.has(key));
    const setback = { status: RESTORED, error: refuse('restored').body, foreseen: false, at: device.now() };
    await outbox.put(
      [...lost.flatMap(({ edits }) => edits), ...outbox.all()].map((edit) => ({
        ...edit,
        told: undefined,
        setback: outbox.requestOf(edit) ? edit.setback : setback
      }))
    );
    await outbox.forgetDelivered(lost);
  });
  return null;
}
