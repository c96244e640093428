import { isJudged, type Command, type ErrorBody } from '@ovens/domain';
import { dependants, isAnswersOnly, isPhoto, isVerdict, laneOf, type Edit, type Setback } from './edit';
import { versionIn, type LaneState } from './replay';
import type { Replica } from './replica';
import { differences, type Difference } from './values';

/** The phone's own word for a setback caused by a restore. */
export const RESTORED = 412;

const isConflict = ({ status }: Setback) => status === 409 || status === RESTORED;

/** A setback as the person is shown it. */
export interface NotApplied extends Pick<Setback, 'id' | 'status' | 'error' | 'at'> {
  title: string;
  edits: Edit[];
  /** The record has changed, so trying again means reapplying on top of it. */
  conflict: boolean;
  /** The person must be shown `differences` before reapplying. */
  hasVerdict: boolean;
  differences: Difference[];
  /** The version that `differences` describes. A retry covers no later one. */
  version: number;
  /** The photo that was refused, if the rest could go without it. */
  refusedPhoto: Edit | null;
  /** The edits that could go without the one that was refused, because it has been done already or never can be. */
  stillApplying: string[];
}

export async function park(replica: Replica, editIds: string[], status: number, error: ErrorBody): Promise<void> {
  const { outbox, cache, device } = replica;
  const refused = outbox.editsOf({ editIds });
  const [cause] = refused;
  if (!cause) return;
  const later = outbox.lane(laneOf(cause)).filter((edit) => edit.id > cause.id && !editIds.includes(edit.id));
  const fallen = dependants(refused, later, (taskId) => cache.get('task', taskId)?.reach === 'reached');
  const { current, ...kept } = error;
  await outbox.park({
    id: cause.subject,
    status,
    error: kept,
    causeId: cause.id,
    editIds: [...refused, ...fallen].map(({ id }) => id),
    reportedIds: [],
    at: device.now()
  });
  // After any other refusal an earlier try may have got through, so the request is kept for a retry.
  if (isJudged(status)) await outbox.put([{ ...cause, sent: undefined }]);
}

/** Those of these edits that the rulebook takes as things stand. No verdict goes without its own attempt's answers. */
function applying({ view }: Replica, edits: Edit[], confirmed: LaneState): string[] {
  const workOf = ({ subject, command }: Edit) => `${subject}/${'attempt' in command.body ? command.body.attempt : ''}`;
  const incomplete = new Set<string>();
  let state = confirmed;
  return edits.flatMap((edit) => {
    if (
      isVerdict(edit) &&
      (incomplete.has(workOf(edit)) || (edit.command.type === 'handover' && incomplete.has(edit.subject)))
    )
      return [];
    const next = view.step(state, edit.command);
    state = next.state;
    if (next.refusal && isAnswersOnly(edit)) incomplete.add(workOf(edit)).add(edit.subject);
    return next.refusal ? [] : [edit.id];
  });
}

export function describe(replica: Replica, setback: Setback): NotApplied {
  const { outbox, view } = replica;
  const { id, status, error, at } = setback;
  const edits = outbox.editsOf(setback);
  const confirmed = view.confirmed(
    edits[0] ? laneOf(edits[0]) : '',
    edits.map(({ command }) => command)
  );
  const conflict = isConflict(setback);
  const cause = outbox.get(setback.causeId);
  const rest = status === 422 && error.code !== 'on_hold' ? applying(replica, edits, confirmed) : [];
  return {
    ...{ id, status, error, at, edits, conflict },
    stillApplying: rest.includes(setback.causeId) ? [] : rest,
    title: edits[0]?.title ?? '',
    hasVerdict: edits.some(isVerdict),
    differences: conflict ? differences(edits, id, confirmed) : [],
    version: versionIn(confirmed, id) ?? 0,
    refusedPhoto: cause && isPhoto(cause) && !conflict && edits.length > 1 ? cause : null
  };
}

/** Puts a setback's edits back in the queue. After a conflict they move onto the version that the person was shown. */
export async function retry({ outbox }: Replica, { id, version }: Pick<NotApplied, 'id' | 'version'>): Promise<void> {
  const setback = outbox.setback(id);
  if (!setback) return;
  const conflict = isConflict(setback);
  await outbox.put(
    outbox.editsOf(setback).map((edit) => ({
      ...edit,
      base: conflict && edit.subject === id && edit.base !== null ? version : edit.base
    }))
  );
  await outbox.unpark(id);
}

/** Puts back in the queue what still applies. What does not stays on show. */
export async function sendTheRest({ outbox }: Replica, { id, stillApplying }: NotApplied): Promise<void> {
  const setback = outbox.setback(id);
  if (setback)
    await outbox.replace({ ...setback, editIds: setback.editIds.filter((editId) => !stillApplying.includes(editId)) });
}

async function discard({ outbox, device }: Replica, edits: Edit[]): Promise<void> {
  await outbox.remove(edits.map(({ id }) => id));
  for (const { file } of edits) if (file) await device.files.remove(file.path);
}

export async function dismiss(replica: Replica, id: string): Promise<void> {
  await discard(replica, replica.outbox.editsOf(replica.outbox.setback(id) ?? { editIds: [] }));
  await replica.outbox.unpark(id);
}

function withoutPhoto(command: Command, photoId: string): Command {
  if (command.type !== 'inspect') return command;
  const strip = <T extends { attachmentIds?: string[] }>(part: T): T => ({
    ...part,
    attachmentIds: part.attachmentIds?.filter((id) => id !== photoId)
  });
  const { findings, signatureId } = command.body;
  const body = {
    ...strip(command.body),
    findings: findings?.map(strip),
    signatureId: signatureId === photoId ? null : signatureId
  };
  return { ...command, body };
}

/** Gives up a refused photo and sends the rest. */
export async function retryWithoutPhoto(
  replica: Replica,
  { id, version, edits, refusedPhoto }: NotApplied
): Promise<void> {
  if (!refusedPhoto) return;
  const rest = replica.outbox.editsOf({
    editIds: edits.filter((edit) => edit.id !== refusedPhoto.id).map((edit) => edit.id)
  });
  await replica.outbox.put(
    rest.map((edit) => ({ ...edit, command: withoutPhoto(edit.command, refusedPhoto.command.id) }))
  );
  await discard(replica, [refusedPhoto]);
  await retry(replica, { id, version });
}
