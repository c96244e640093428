// What a customer is shown beside the answers. It may change after the signing without making the signature void.
import type { Body } from '../api/commands';
import {
  STAGE_RULES,
  type Attachment,
  type ChecklistItem,
  type FactorySettings,
  type Instant,
  type Stage,
  type Task,
  type Unit,
  type UnitFile
} from '../model';
import { warrantyEnd } from '../warranty';

export type Shown = NonNullable<Body<'handover'>['shown']>;

/** The factory's terms and the time, from which a warranty is worked out. */
export interface AtSigning {
  settings: FactorySettings;
  now: Instant;
}

/** The tasks that one signature on this stage closes. Sign-off takes in a handover that is still due. */
export function tasksSignedWith({ tasks }: UnitFile, stage: Stage): Task[] {
  const { alsoSigns } = STAGE_RULES[stage];
  const earlier = alsoSigns && tasks[alsoSigns];
  return [earlier?.status === 'approved' ? undefined : earlier, tasks[stage]].filter((task) => task !== undefined);
}

/** As format 1 has it: with every comment, and with no photos and no warranty. */
export function shownInFormat1(file: UnitFile, stage: Stage): Shown {
  const { customer, site, openItems } = file.unit;
  const tasks = tasksSignedWith(file, stage);
  const items = tasks.flatMap((task) => task.items);
  return {
    customer,
    site,
    stages: tasks.map((task) => task.stage),
    // They are sorted because they may reach the server in another order than they were made in.
    openItems: openItems.flatMap(({ closed, text }) => (closed ? [] : [text])).sort(),
    comments: items.flatMap(({ id, comment }) => (comment ? [{ itemId: id, text: comment }] : []))
  };
}

const stoppedVisits = ({ attempts, attempt }: Task) =>
  attempts.filter(({ number, outcome }) => number === attempt && outcome === 'stopped');

const wasOtherwise = (then: readonly ChecklistItem[], now: ChecklistItem | undefined) =>
  then.find(({ id, value }) => id === now?.id && value !== now.value);

/** "Floor still wet" explained the No of a visit that was stopped. Beside today's Yes it would be false. */
function currentComments(task: Task): Shown['comments'] {
  return task.items.flatMap((item) => {
    const outdated = stoppedVisits(task).flatMap((visit) => wasOtherwise(visit.items, item)?.comments ?? []);
    const current = item.comments?.filter(({ text }) => !outdated.some((old) => old.text === text)) ?? [];
    return current.length ? [{ itemId: item.id, text: current.map(({ text }) => text).join('\n') }] : [];
  });
}

/** The photos of the oven as it is handed over, and not those of a hold, a stop or an open item that is past. */
function currentPhotos({ holds, releasedHolds, openItems }: Unit, task: Task): Attachment[] {
  const past = [...holds, ...releasedHolds, ...openItems.filter(({ closed }) => closed)];
  const pastIds = new Set(past.flatMap(({ attachmentIds }) => attachmentIds));
  const openIds = new Set(openItems.flatMap(({ closed, attachmentIds }) => (closed ? [] : attachmentIds)));
  const isOutdated = ({ id, itemId }: Attachment) => {
    const item = task.items.find((candidate) => candidate.id === itemId);
    const visits = stoppedVisits(task).filter(({ attachments }) => attachments.some((photo) => photo.id === id));
    // A photo that the checklist asks for stays, even if its question was answered only later.
    return item?.photo !== 'required' && visits.some((visit) => !item || wasOtherwise(visit.items, item));
  };
  return task.attachments.filter(
    (photo) => photo.purpose === 'photo' && (openIds.has(photo.id) || !(pastIds.has(photo.id) || isOutdated(photo)))
  );
}

export function shownInFormat2(file: UnitFile, stage: Stage, { settings, now }: AtSigning): Shown {
  const tasks = tasksSignedWith(file, stage);
  const endsTheJob = STAGE_RULES[stage].opens.length === 0;
  return {
    ...shownInFormat1(file, stage),
    comments: tasks.flatMap(currentComments),
    photoIds: tasks.flatMap((task) => currentPhotos(file.unit, task).map(({ id }) => id)),
    ...(endsTheJob && { warrantyEndsOn: warrantyEnd(file.unit, settings, now) })
  };
}
