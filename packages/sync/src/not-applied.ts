// The edits that are off the queue, as the person is shown them.
import { blocked, type Command, type ErrorBody } from '@ovens/domain';
import { differencesAt, keysThatDiffer, type Difference } from './differences';
import { isVerdict, type Edit, type Setback } from './edit';
import { ruleOf, valuesWritten } from './edit-rules';
import { covering, rebased, valuesOverwritten, withBody } from './guards';
import { supersededAmong } from './overwrites';
import type { LaneState } from './replay';
import type { Replica } from './replica';
import { ownEntriesRefused } from './set-aside';

export interface Unapplied {
  edit: Edit;
  /**
   * - `clash`: a colleague changed the same item or field. The person reapplies their value, or dismisses it.
   * - `review`: it covers values that have changed. The person looks at the differences, and reapplies it.
   * - `stopped`: something else stands, or may still stand, in its way.
   * - `ready`: what stopped it has gone.
   */
  state: 'clash' | 'review' | 'stopped' | 'ready';
  /** Why it is not applied, as things stand now. */
  error: ErrorBody | null;
  differences: Difference[];
  /** The edit as Reapply would send it. It rests on the values in `differences`, and on no later ones. */
  reapplied: Edit;
}

/** One unit's or recipe's edits that are not applied. They stay until they are sent or dismissed. */
export interface NotApplied {
  lane: string;
  title: string;
  /** Oldest first. Of several values for one item or field, only the last is here. */
  entries: Unapplied[];
  /** The photos that were refused as files, if the report that cites them could go without them. */
  refusedPhotos: Edit[];
}

/** @param refused the lane's earlier edits that still cannot be applied. */
function describe(replica: Replica, edit: Edit, setback: Setback, state: LaneState, refused: Edit[]): Unapplied {
  const { view, profile } = replica;
  const { command } = edit;
  const { refusal } = view.replay(state, command);
  const seen = ruleOf(command).covers?.(state, command, profile.id);
  const reapplied = { ...edit, seen, command: covering(rebased(command, state, profile.id), seen) };

  if (!seen && refusal?.status === 409) {
    const mine = valuesWritten(command);
    const keys = refusal.body.fields ?? Object.keys(mine);
    const differences = differencesAt(keys, mine, valuesOverwritten(command, state), edit, state, profile);
    return { edit, state: 'clash', error: refusal.body, differences, reapplied };
  }
  const [before, now] = [edit.seen ?? {}, seen ?? {}];
  const differences =
    state.file || state.recipe ? differencesAt(keysThatDiffer(before, now), before, now, edit, state, profile) : [];
  const ownEntries = isVerdict(command) ? blocked(ownEntriesRefused(refused, edit)) : null;
  const obstacle = ownEntries ?? (refusal?.status === 409 ? view.replay(state, reapplied.command).refusal : refusal);
  if (!obstacle && refusal) return { edit, state: 'review', error: refusal.body, differences, reapplied };

  // What the server alone can know, such as a file that is too large, is not for the phone to call mended.
  const error = setback.foreseen ? (obstacle?.body ?? null) : (ownEntries?.body ?? setback.error);
  return { edit, state: error ? 'stopped' : 'ready', error, differences, reapplied };
}

export function withoutPhotos(command: Command, photoIds: string[]): Command {
  if (command.type !== 'inspect') return command;
  const others = (ids?: string[]) => ids?.filter((id) => !photoIds.includes(id));
  const { attachmentIds, findings, signatureId } = command.body;
  return withBody(command, {
    attachmentIds: others(attachmentIds),
    findings: findings?.map((finding) => ({ ...finding, attachmentIds: others(finding.attachmentIds) })),
    signatureId: signatureId && photoIds.includes(signatureId) ? null : signatureId
  });
}

/** A photo that the rulebook takes and the server does not was refused as a file, and will be again. */
const isBadFile = ({ file, setback }: Edit) =>
  file !== undefined && (setback?.status === 413 || (setback?.status === 422 && !setback.foreseen));

/** Replays a lane with its edits back in their old places, to say of each what would become of it now. */
export function notAppliedIn(replica: Replica, lane: string): NotApplied | null {
  const { outbox, view } = replica;
  const [first] = outbox.setAsideIn(lane);
  if (!first) return null;
  const superseded = supersededAmong(outbox.lane(lane));
  const shown: NotApplied = { lane, title: first.title, entries: [], refusedPhotos: [] };
  const refused: Edit[] = [];
  let state = view.confirmed(lane);
  for (const edit of outbox.lane(lane)) {
    state = view.including(state, edit.command);
    const { setback } = edit;
    if (setback && !superseded.has(edit)) shown.entries.push(describe(replica, edit, setback, state, refused));

    const badPhotos = outbox.find(edit.needs).filter(isBadFile);
    const without = withoutPhotos(
      edit.command,
      badPhotos.map(({ command }) => command.id)
    );
    if (setback && badPhotos.length && !view.replay(state, without).refusal) shown.refusedPhotos.push(...badPhotos);

    const next = view.replay(state, edit.command);
    if (setback && next.refusal && !superseded.has(edit)) refused.push(edit);
    if (!isBadFile(edit)) state = next.state;
  }
  return shown.entries.length ? shown : null;
}
