import { contentOf } from '../reading';

/** No answer, note or field is overwritten by someone who had not seen it. */
export class OverwriteCheck {
  /** By cell, the deeds that its value stands for: more than one when people gave the same answer. */
  private standing = new Map();

  constructor(
    private findings,
    private diary
  ) {}

  /** Whether a colleague's answer stands in a deed's cell that its author had not been shown. */
  hidesAnswerFrom(deed) {
    const latest = new Map((this.standing.get(deed.cell) ?? []).map((other) => [other.person, other]));
    return [...latest.values()].some((other) => other.person !== deed.person && !this.diary.hadSeen(deed, other));
  }

  arrived({ deeds: carried, reply, before, after }) {
    const fell = (position) => reply.body.issues?.some(({ field }) => field.startsWith(`answers[${position}]`));
    const deeds = carried.filter((_deed, position) => !fell(position));
    for (const cell of new Set(deeds.flatMap((deed) => deed.cell ?? []))) {
      const writes = deeds.filter((deed) => deed.cell === cell);
      const [old, now] = [before, after].map((files) => contentOf(files[writes[0].unitId], writes[0]));
      const last = writes.findLast(({ value }) => value === now?.value);
      if (!old || !last) continue;
      if (old.value === now.value && old.doneAt === now.doneAt) continue;
      const joins = old.value === now.value && writes.every(({ value }) => value === now.value);
      if (old.value !== null && !joins) this.checkReplaced(old, writes, last);
      this.standing.set(cell, [...((joins && this.standing.get(cell)) || []), this.diary.find(now.doneAt) ?? last]);
    }
  }

  private checkReplaced(old, writes, last) {
    const standing = this.standing.get(last.cell) ?? [];
    const byColleague = standing.some(({ person }) => person !== last.person);
    const unseen = this.hidesAnswerFrom(last);
    if (byColleague) this.findings.count('answers replaced by a colleague');
    if (unseen && (old.failing || !writes.some(({ saw }) => saw === old.value)))
      this.findings.fault('overwritten', `${old.value} was overwritten unseen by`, last);
    if (standing.some(({ person, time }) => person === last.person && time > last.time))
      this.findings.fault('overwritten', `${old.value} was overwritten by its author's older answer`, last);
  }

  backup() {
    const standing = new Map(this.standing);
    return () => (this.standing = standing);
  }
}
