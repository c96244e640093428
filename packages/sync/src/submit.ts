import {
  COMMANDS,
  parse,
  photoIdsIn,
  sameName,
  serialTaken,
  type Body,
  type Command,
  type CommandType,
  type UploadFile
} from '@ovens/domain';
import { laneOf, isPhoto, isVerdict, subjectOf, type Edit } from './edit';
import { taskIn, carriesVersion, versionIn, withVersion, type LaneState } from './replay';
import type { Replica } from './replica';
import { seenBy } from './values';

/** A command as a screen gives it. The version is the queue's business. */
export type Intent = {
  [T in CommandType]: {
    type: T;
    id: string;
    unitId: string | null;
    body: Omit<Body<T>, 'version'>;
    file?: UploadFile;
    /** The version on which a form was opened, if the record may have changed behind it since. */
    openedAt?: number;
  };
}[CommandType];

/** An edit names the attempt on show, so that no retry can carry old readings onto a reworked oven. */
function read({ type, id, unitId, body }: Intent, now: string, shown: LaneState): Command {
  const attempt = taskIn(shown, id)?.attempt;
  const sent = withVersion({ type, id, unitId, body: { doneAt: now, attempt, ...body } } as Command, 0);
  return { ...sent, body: parse(COMMANDS[type].schema, JSON.parse(JSON.stringify(sent.body))) } as Command;
}

/** The ids of the photos that a command cannot do without. */
function photosNeeded(command: Command, shown: LaneState): string[] {
  if (command.type === 'detach') return [command.id];
  if (command.type === 'inspect') return [...photoIdsIn(command.body), command.body.signatureId ?? ''];
  const task = isVerdict({ command }) ? taskIn(shown, subjectOf(command)) : undefined;
  const required = new Set(task?.items.filter((item) => item.photo === 'required').map((item) => item.id));
  const ids = task?.attachments.filter((photo) => required.has(photo.itemId ?? '')).map((photo) => photo.id) ?? [];
  return command.type === 'handover' ? [...ids, command.body.signatureId] : ids;
}

function editFor(
  { outbox, view, device }: Replica,
  intent: Intent,
  command: Command,
  shown: LaneState,
  after: LaneState
): Edit {
  const lane = laneOf({ command });
  const subject = subjectOf(command);
  const queued = outbox.lane(lane);
  const confirmed = versionIn(view.confirmed(lane, [command]), subject) ?? 0;
  const first = queued.find((edit) => edit.subject === subject && edit.base !== null);
  const photos = photosNeeded(command, shown);
  const needed = (edit: Edit) =>
    isPhoto(edit) ? photos.includes(edit.command.id) : edit.command.type === 'createUnit';
  return {
    id: outbox.nextId(device.now(), device.newId()),
    command,
    subject,
    title: (after.recipe ?? shown.recipe)?.title ?? (after.file ?? shown.file)?.unit.serial ?? '',
    base: carriesVersion(command) ? (first?.base ?? Math.min(intent.openedAt ?? confirmed, confirmed)) : null,
    seen: seenBy(command, subject, shown),
    needs: queued.filter(needed).map(({ id }) => id),
    file: intent.file
  };
}

function assertSerialFree({ view }: Replica, command: Command): void {
  const serial = (command.type === 'createUnit' || command.type === 'editUnit') && command.body.serial;
  if (serial && view.list('unit').some((unit) => unit.id !== command.id && sameName(unit.serial, serial))) {
    throw serialTaken(serial);
  }
}

/**
 * Judges intents on one unit or recipe together, then saves them one by one. It resolves, with the edits' ids, only
 * once they are stored, and rejects with the `Refusal` that the server would give.
 */
export async function submit(replica: Replica, intents: Intent[]): Promise<string[]> {
  const { cache, outbox, view, device } = replica;
  const lane = intents[0]?.unitId ?? intents[0]?.id ?? '';
  if (!cache.isOpened(lane)) await cache.openUnits([lane]);

  let state = view.state(lane);
  const steps = intents.map((intent) => {
    const command = read(intent, device.now(), state);
    assertSerialFree(replica, command);
    const shown = view.including(state, command);
    const next = view.step(shown, command);
    if (next.refusal && !next.tooLate) throw next.refusal;
    state = next.state;
    return { intent, command, shown, after: state };
  });

  const ids: string[] = [];
  for (const { intent, command, shown, after } of steps) {
    const edit = editFor(replica, intent, command, shown, after);
    await outbox.add(edit);
    view.advance(lane, command, after);
    ids.push(edit.id);
  }
  return ids;
}
