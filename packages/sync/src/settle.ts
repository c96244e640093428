// What the phone does with the reply to one of its requests.
import { answerPositionOf, isJudged, type Applied, type ErrorBody } from '@ovens/domain';
import { laneOf, type Edit, type StoredRequest } from './edit';
import { supersededBy } from './overwrites';
import type { Replica } from './replica';
import { discard, setAside } from './set-aside';

export async function markDelivered(replica: Replica, key: string, edits: Edit[], firstId = edits[0]?.id) {
  const { outbox, device } = replica;
  if (!edits[0] || !firstId) return;
  const setAsideEarlier = outbox.setAsideIn(laneOf(edits[0]));
  await discard(replica, [...new Set(edits.flatMap((edit) => supersededBy(edit, setAsideEarlier)))]);
  // A phone that is too full to log what it sent must still be able to empty its queue.
  await outbox.logDelivered({ key, edits, at: device.now() }, firstId).catch(() => undefined);
  await outbox.remove(edits);
}

/** Stores the records, then empties the queue, then forgets the request: cut short anywhere, it is sent again. */
export async function settleApplied(replica: Replica, sent: StoredRequest, { changes, patch }: Applied): Promise<void> {
  const { outbox } = replica;
  await replica.absorb(changes);
  if (patch) await replica.absorbPatch(patch);
  await markDelivered(replica, sent.key, outbox.find(sent.editIds), sent.editIds[0] ?? undefined);
  await outbox.removeRequest(sent);
}

/** Each answer in a request stands or falls alone, unless the refusal is of the request as a whole. */
function refusalsOf(
  sent: StoredRequest,
  edits: Edit[],
  status: number,
  error: ErrorBody
): Map<string, [number, ErrorBody]> {
  const byAnswer = edits.every(({ command }) => command.type === 'answer') && isJudged(status);
  const issues = byAnswer ? (error.issues ?? []).filter((issue) => answerPositionOf(issue) >= 0) : [];
  if (!issues.length) return new Map(sent.editIds.map((id) => [id ?? '', [status, error]]));
  return new Map(
    issues.map(({ field, ...reason }) => [
      sent.editIds[answerPositionOf({ field })] ?? '',
      [reason.code === 'stale' ? 409 : 422, reason]
    ])
  );
}

export async function settleRefused(replica: Replica, sent: StoredRequest, status: number, error: ErrorBody) {
  const { outbox } = replica;
  if (error.changes) await replica.absorb(error.changes);
  else replica.behind = true;
  const edits = outbox.find(sent.editIds);
  const refusals = refusalsOf(sent, edits, status, error);
  for (const edit of edits) {
    const refusal = refusals.get(edit.id);
    if (refusal) await setAside(replica, edit, ...refusal);
  }
  const appliedIds = sent.editIds.filter((id) => id !== null && !refusals.has(id));
  await markDelivered(replica, sent.key, outbox.find(appliedIds), appliedIds[0] ?? undefined);
  // After a refusal that did not judge it, an earlier try may have got through, so a retry must be this same request.
  if (isJudged(status)) await outbox.removeRequest(sent);
}
