import { scopeKeyOf, type CommentAuthor, type Profile } from '@ovens/domain';
import { laneOf, oldestFirst, type Delivered, type Edit, type Setback } from '../edit';
import { deliveredKeyOf, OUTBOX_KEYS } from '../outbox';
import { supersededBy } from '../overwrites';
import type { LaneState } from '../replay';
import type { Replica } from '../replica';
import type { Shelf } from '../shelf';
import { upgradeCache } from './cache-1';
import { editsFromFormat1 } from './edits-1';
import { KEYS_1, type Delivered1, type Edit1, type OwnRun1, type Setback1 } from './format-1';
import { upgradeTyping } from './typing-1';

const BY_HAND = 0;
const CONFLICT = 409;
const RESTORED = 412;

export const hasFormat1Edits = async (shelf: Shelf) => (await shelf.keys(KEYS_1.edit)).length > 0;

/** 1.0.0 kept no author for a comment. The phone knows its own person's by having sent them. */
function commentAuthorAmong(edits: Edit1[], { id, name }: Profile): CommentAuthor {
  const answers = edits.flatMap(({ command }) => (command.type === 'editTask' ? (command.body.answers ?? []) : []));
  const own = new Set(answers.map(({ itemId, comment }) => `${itemId} ${comment}`));
  return (item) => ({ by: own.has(`${item.id} ${item.comment}`) ? { id, name } : null, doneAt: null });
}

/** Whether the cache holds a later version of an edit's record than the one shown, other than by this phone's writes. */
function hasMovedOn({ cache }: Replica, { subject, base }: Edit1, run: OwnRun1 | undefined): boolean {
  if (base === null) return false;
  const shown = run && base >= run.from && base <= run.to ? run.to : base;
  const record =
    cache.task(subject) ??
    cache.get('unit', subject) ??
    cache.get('recipe', subject) ??
    cache.get('maintenance', subject);
  return (record?.version ?? 0) > shown;
}

/** An edit that only fell with another, or that only met a newer version, is judged afresh on what the phone holds. */
function setbackOf({ status, error, at, causeId }: Setback1, old: Edit1, isRefusedHere: boolean): Setback {
  const byItself = causeId === old.id && status !== CONFLICT;
  return { status, error, at, foreseen: status !== RESTORED && (!byItself || (status !== BY_HAND && isRefusedHere)) };
}

async function upgradedQueue(replica: Replica, queue: Edit1[]): Promise<Edit[]> {
  const { shelf, view } = replica;
  const setbacks = [...(await shelf.all<Setback1>(KEYS_1.setback)).values()];
  const runs = await shelf.all<OwnRun1>(KEYS_1.ownRun);
  const formerKeys = new Map(queue.flatMap(({ sent }) => sent?.editIds.map((id) => [id, sent.key] as const) ?? []));
  const after = (state: LaneState, edits: Edit[]) =>
    edits.reduce((before, { command }) => view.replay(before, command).state, state);

  return [...new Set(queue.map(laneOf))].flatMap((lane) => {
    // A queued edit was made on the queue before it. One that was set aside was made while its fellows were queued too.
    let queuedOnly = view.confirmed(lane);
    let withSetAside = queuedOnly;
    return queue
      .filter((old) => laneOf(old) === lane)
      .flatMap((old) => {
        const fell = setbacks.find(({ editIds }) => editIds.includes(old.id));
        const before = fell ? withSetAside : queuedOnly;
        const edits = editsFromFormat1(
          replica,
          old,
          before,
          hasMovedOn(replica, old, runs.get(KEYS_1.ownRun + old.subject))
        );
        withSetAside = after(withSetAside, edits);
        if (!fell) queuedOnly = after(queuedOnly, edits);
        return edits.map((edit) => ({
          ...edit,
          formerKey: formerKeys.get(old.id),
          setback: fell && setbackOf(fell, old, view.replay(before, edit.command).refusal !== null)
        }));
      });
  });
}

const upgradedLogEntry = (replica: Replica, { key, edits, at }: Delivered1): Delivered => ({
  key,
  at,
  edits: edits.flatMap((old) => editsFromFormat1(replica, old, replica.view.confirmed(laneOf(old)), true))
});

/**
 * Turns what 1.0.0 stored into format 2. Every new key is written before any old one is removed, and an edit that is
 * already there is never written again, so the app can be killed between any two writes.
 */
export async function upgradeFormat1(replica: Replica): Promise<void> {
  const { shelf, cache, outbox, profile, device } = replica;
  const queue = [...(await shelf.all<Edit1>(KEYS_1.edit)).values()].sort(oldestFirst);
  const oldLog = [...(await shelf.all<Delivered1>(KEYS_1.delivered)).values()];
  const everMade = [...oldLog.flatMap(({ edits }) => edits), ...queue];
  await upgradeCache(shelf, commentAuthorAmong(everMade, profile));
  await cache.open(scopeKeyOf(profile), device.appVersion);
  await cache.openUnits(everMade.map(laneOf));
  await outbox.load();

  const log = oldLog.map((entry) => upgradedLogEntry(replica, entry));
  const sent = log.flatMap(({ edits }) => edits);
  // 1.0.0 kept a refused value even after the person had sent a newer one. It must not come back as bad news.
  const isReplaced = (edit: Edit) => edit.setback && sent.some((later) => supersededBy(later, [edit]).length > 0);
  const edits = (await upgradedQueue(replica, queue)).filter((edit) => !outbox.get(edit.id) && !isReplaced(edit));
  for (const edit of edits) await replica.keep([[OUTBOX_KEYS.edit + edit.id, edit]]);
  for (const prefix of [KEYS_1.edit, KEYS_1.setback, KEYS_1.ownRun]) await shelf.remove(await shelf.keys(prefix));
  await upgradeTyping(replica);

  // The server has all that is in the log, so a phone that is too full for it must still be able to open.
  await shelf.setMany(log.map((entry) => [deliveredKeyOf(entry), entry])).catch(() => undefined);
  await shelf.remove(await shelf.keys(KEYS_1.delivered));
}
