// What a person can do about edits that were not applied.
import { isJudged, refuse } from '@ovens/domain';
import { dueBadNews } from './bad-news';
import { isVerdict, laneOf, type Edit } from './edit';
import { withBody } from './guards';
import { notAppliedIn, withoutPhotos, type NotApplied, type Unapplied } from './not-applied';
import { supersededBy } from './overwrites';
import type { Replica } from './replica';
import { discard, leaveRequest } from './set-aside';

const withEarlierValues = ({ outbox }: Replica, edit: Edit) => [
  ...supersededBy(edit, outbox.setAsideIn(laneOf(edit))),
  edit
];

/** Puts edits back in their old places in the queue, oldest first. */
async function requeue(replica: Replica, edits: Edit[]): Promise<void> {
  const { outbox } = replica;
  for (const edit of edits) {
    if (isJudged(edit.setback?.status ?? 0)) await leaveRequest(replica, edit);
    await outbox.put([{ ...edit, setback: undefined }]);
  }
}

/** Sends again all of a lane's edits that need no decision. A clash or a review stays until it has had one. */
export async function retry(replica: Replica, lane: string, leftOut: Edit[] = []): Promise<void> {
  const undecided = notAppliedIn(replica, lane)?.entries.filter(({ state }) => state === 'clash' || state === 'review');
  const staying = [...leftOut, ...(undecided ?? []).flatMap(({ edit }) => withEarlierValues(replica, edit))];
  const going = replica.outbox.setAsideIn(lane).filter(({ id }) => !staying.some((edit) => edit.id === id));
  await requeue(replica, going);
}

/**
 * Sends an edit on top of the values that the person was shown. Reapplying a verdict writes no answer, and lets the
 * edits that waited with it follow.
 */
export async function reapply(replica: Replica, { edit: { id }, state, reapplied }: Unapplied): Promise<void> {
  const { outbox } = replica;
  const edit = outbox.get(id);
  if (!edit?.setback || (state !== 'clash' && state !== 'review')) return;
  const lane = laneOf(edit);
  if (outbox.lane(lane).some((later) => supersededBy(later, [edit]).length > 0)) return;
  await discard(replica, supersededBy(edit, outbox.setAsideIn(lane)));
  await leaveRequest(replica, edit);
  // The verdict now covers what was entered since, so its instruments must be in date today.
  const redated = isVerdict(edit.command) ? { reckonedAt: replica.reckonedNow() } : {};
  await outbox.put([
    { ...edit, command: withBody(reapplied.command, redated), seen: reapplied.seen, setback: undefined }
  ]);
  if (state === 'review') await retry(replica, lane);
}

/**
 * Deletes these edits, and nothing that was set aside after the person looked. Bad news that the server has yet to hear
 * is not deleted, or whether it held its oven would depend on the signal.
 */
export async function dismiss(replica: Replica, entries: readonly Unapplied[]): Promise<void> {
  const edits = replica.outbox.find(entries.map(({ edit }) => edit.id)).filter(({ setback }) => setback);
  if (dueBadNews(replica).some(({ edit }) => edits.includes(edit))) throw refuse('news_untold');
  await discard(replica, [...new Set(edits.flatMap((edit) => withEarlierValues(replica, edit)))]);
}

/** Sends a report without the photos that were refused. They stay on the phone until they are dismissed. */
export async function retryWithoutPhotos(replica: Replica, { lane, refusedPhotos }: NotApplied): Promise<void> {
  const { outbox } = replica;
  const photoIds = refusedPhotos.map(({ command }) => command.id);
  for (const edit of outbox.setAsideIn(lane)) {
    const needs = edit.needs.filter((id) => !refusedPhotos.some((photo) => photo.id === id));
    if (needs.length === edit.needs.length) continue;
    await leaveRequest(replica, edit);
    await outbox.put([{ ...edit, needs, command: withoutPhotos(edit.command, photoIds) }]);
  }
  await retry(replica, lane, refusedPhotos);
}
