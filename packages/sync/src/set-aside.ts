import { isJudged, type ErrorBody, type Obstacle } from '@ovens/domain';
import { attemptOf, isEntry, laneOf, type Edit } from './edit';
import { valuesWritten } from './edit-rules';
import { isAchieved, mootEdits } from './moot';
import { supersededAmong, supersededBy } from './overwrites';
import type { Replica } from './replica';

/** Whether the phone's rulebook refuses this edit as things stand on the server. */
function isForeseen({ view }: Replica, edit: Edit): boolean {
  return view.replay(view.confirmed(laneOf(edit)), edit.command).refusal !== null;
}

/**
 * The person's later words on the same item or field, as far as they say that they replace this edit's value, which the
 * server never got. One that was written over the value which the server does have can still go.
 */
function restingOn({ outbox, view }: Replica, edit: Edit): Edit[] {
  const lane = laneOf(edit);
  const resting: Edit[] = [];
  let state = view.confirmed(lane);
  for (const later of outbox.queuedIn(lane)) {
    if (outbox.requestOf(later) || !supersededBy(later, [edit]).length) continue;
    const replayed = view.replay(view.including(state, later.command), later.command);
    if (replayed.refusal) resting.push(later);
    state = replayed.state;
  }
  return resting;
}

/** Takes an edit off the queue, with those that rest on it. */
export async function setAside(replica: Replica, edit: Edit, status: number, given: ErrorBody, foreseen?: boolean) {
  const { outbox, device } = replica;
  const { current, changes, items, ...error } = given;
  const setback = {
    status,
    error,
    foreseen: foreseen ?? isForeseen(replica, edit),
    forestalled: isAchieved(replica, edit) || undefined,
    at: device.now()
  };
  await outbox.put([...restingOn(replica, edit), edit].map((fallen) => ({ ...fallen, setback })));
}

/** Makes an edit free to go in a new request. */
export async function leaveRequest({ outbox }: Replica, edit: Edit): Promise<void> {
  const request = outbox.requestOf(edit);
  if (!request) return;
  // A request that was judged will get the same reply again, so its other edits can go on using it.
  const editIds = request.editIds.map((id) => (id === edit.id ? null : id));
  const stillUsed = isJudged(edit.setback?.status ?? 0) && outbox.find(editIds).length > 0;
  await (stillUsed ? outbox.putRequest({ ...request, editIds }) : outbox.removeRequest(request));
}

/** Deletes edits that will never be sent, with their photos. */
export async function discard(replica: Replica, edits: Edit[]): Promise<void> {
  for (const edit of edits) await leaveRequest(replica, edit);
  await replica.outbox.remove(edits);
  for (const { file } of edits) if (file) await replica.device.files.remove(file.path);
}

/** Takes away the cards that have nothing left to offer, with the earlier values that they hide. Call it in a turn. */
export async function discardMoot(replica: Replica): Promise<void> {
  const withHidden = (edit: Edit) => [...supersededBy(edit, replica.outbox.setAsideIn(laneOf(edit))), edit];
  const moot = new Set(mootEdits(replica).flatMap(withHidden));
  if (moot.size) await discard(replica, [...moot]);
}

/** Names an answer, comment or field among a verdict's blockers, and leads to its place on the screen. */
export function obstacleFor(
  code: 'own_input_refused' | 'own_input_unsaved',
  about: Edit['questions'][number] | string
): Obstacle {
  return typeof about === 'string'
    ? { code, params: { field: about } }
    : { code, params: { field: about.label }, itemId: about.id };
}

/** The person's own entries among these that are not on the record which this verdict would freeze. */
export function ownEntriesRefused(refused: readonly Edit[], verdict: Pick<Edit, 'subject' | 'command'>): Obstacle[] {
  const superseded = supersededAmong(refused);
  return refused
    .filter(({ subject, command }) => subject === verdict.subject && attemptOf(command) === attemptOf(verdict.command))
    .filter((edit) => isEntry(edit.command) && !superseded.has(edit))
    .flatMap(({ questions, command }) =>
      (questions.length ? questions : Object.keys(valuesWritten(command))).map((about) =>
        obstacleFor('own_input_refused', about)
      )
    );
}
