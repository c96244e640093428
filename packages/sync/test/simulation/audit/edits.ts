import { contentOf } from '../reading';
import { isRuledOut } from './grounds';

/** The line that each kind of deed leaves in a unit's history. */
const MARKS = {
  answer: ['answered', 'answer_changed'],
  field: ['notes_changed', 'shipment_changed', 'payment_changed'],
  comment: 'commented',
  photo: 'photo_added',
  hold: 'held',
  release: 'released',
  sendBack: 'sent_back',
  unitField: 'unit_changed',
  unassign: 'unassigned',
  inspection: 'inspected',
  handover: 'signed'
};

const marksOf = ({ kind, action }) => [MARKS[kind] ?? action].flat();

function isInPlace(deed, file) {
  if (deed.cell) return contentOf(file, deed)?.value === deed.value;
  return deed.kind === 'comment' && file.tasks[deed.stage]?.items.some(({ comment }) => comment?.includes(deed.tag));
}

/** Every saved edit was applied once, or is on show, or its author gave it up. */
export class EditCheck {
  /** Deeds whose value was in place when they arrived. They need leave no line in the history. */
  private inPlace = new Set();
  /** Each unit as it stood whenever one of its checklists was closed, by task and attempt. */
  private closed = new Map();

  constructor(
    private findings,
    private diary
  ) {}

  arrived({ deeds, before, after }) {
    for (const deed of deeds)
      if ([before, after].some((files) => isInPlace(deed, files[deed.unitId]))) this.inPlace.add(deed);
    for (const file of [before, after].flatMap(Object.values)) {
      for (const task of Object.values(file?.tasks ?? {}).filter(({ sealed }) => sealed)) {
        const key = `${file.unit.id} ${task.stage} ${task.attempt}`;
        this.closed.set(key, (this.closed.get(key) ?? new Set()).add(file));
      }
    }
  }

  /** The same work reached the server by another edit, so the phone need not go on showing this one. */
  private wentAnotherWay(deed) {
    return [...(this.closed.get(`${deed.unitId} ${deed.stage} ${deed.attempt}`) ?? [])].some((file) => {
      const { status, handover } = file.tasks[deed.stage];
      if (deed.kind === 'handover' || deed.signature) return Boolean(handover);
      if (['pass', 'confirm', 'verify'].includes(deed.action)) return status === 'approved';
      if (['dispatch', 'complete'].includes(deed.action)) return status !== 'rejected';
      return Boolean(deed.cell) && isInPlace(deed, file);
    });
  }

  backup() {
    const inPlace = new Set(this.inPlace);
    return () => (this.inPlace = inPlace);
  }

  private isReplaced = (deed) =>
    Boolean(deed.cell) &&
    this.diary.deeds.some(
      ({ person, cell, time, state, invalid }) =>
        person === deed.person &&
        cell === deed.cell &&
        time > deed.time &&
        state !== 'declined' &&
        state !== 'typed' &&
        !invalid
    );

  /** Once a phone has caught up, typing that has no place left to be typed in must have become an edit. */
  checkTyping(deed, files) {
    if (this.wentAnotherWay(deed)) return;
    if (deed.state === 'typed' && isRuledOut({ ...deed, invalid: false }, files[deed.unitId], true))
      this.findings.fault('lost', 'typing was overtaken and is not on show', deed);
  }

  /** @param onShow the deeds that the phones show as not applied. */
  settled(history, onShow) {
    const lines = new Map();
    for (const { doneAt, code, stage, params } of history) {
      const deed = this.diary.find(params?.deviceTime ?? doneAt);
      if (deed && marksOf(deed).includes(code) && (code !== 'signed' || stage === deed.stage))
        lines.set(deed, (lines.get(deed) ?? 0) + 1);
    }
    for (const deed of this.diary.deeds) {
      const times = lines.get(deed) ?? 0;
      if (times > 1) this.findings.fault('doubled', `applied ${times} times`, deed);
      if (times > 0 || this.inPlace.has(deed)) this.findings.count('edits applied');
      else if (this.wentAnotherWay(deed)) this.findings.count('edits done another way');
      else if (deed.state === 'saved' && !onShow.includes(deed) && !deed.dismissed && !this.isReplaced(deed))
        this.findings.fault('lost', 'neither applied nor on show', deed);
    }
  }
}
