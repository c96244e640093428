import { contentOf, isEntryUnder, isVerdict } from '../reading';
import { isRuledOut } from './grounds';

/** No edit is refused, or left behind on the phone, for a change that it did not touch. */
export class RefusalCheck {
  /** While it is set, what leaves the queue is being set aside by its author. */
  byHand = false;
  /** Once the server has been restored, each phone sets aside all that it holds. */
  restores = false;
  /** When each deed last met grounds for refusal, since it was put in the queue. */
  private grounds = new Map();
  /** By idempotency key, the deeds that met grounds. The server answers a repeat as it answered the first try. */
  private judged = new Map();
  /** The deeds that the phone's own records ruled out when it was asked to save them. */
  private hopeless = new Set();
  /** By person, the deeds that were off the queue when their phone was last looked at. */
  private aside = new Map();

  constructor(
    private findings,
    private diary,
    private overwrites
  ) {}

  /** @param screen the unit as the phone shows it. Typing may have begun on an older one. */
  offered(deed, screen) {
    const moved = () => deed.cell && contentOf(screen, deed).doneAt !== contentOf(deed.file, deed).doneAt;
    if (isRuledOut(deed, screen, true) || moved() || this.clashes(deed, screen)) this.hopeless.add(deed);
  }

  done(deed) {
    if (!this.hopeless.delete(deed) && deed.state === 'declined' && !isVerdict(deed))
      this.findings.fault('refused', 'nothing on the screen rules out', deed);
  }

  arrived({ request, deeds, before }) {
    const key = request.headers?.['idempotency-key'];
    const refusable = this.judged.get(key) ?? new Set();
    const written = new Map();
    for (const deed of deeds) {
      const file = before[deed.unitId];
      if (isRuledOut(deed, file) || this.clashes(deed, file, written)) refusable.add(deed);
      if (refusable.has(deed)) this.grounds.set(deed, this.diary.time);
      else if (deed.cell) written.set(deed.cell, deed.value);
    }
    if (key) this.judged.set(key, refusable);
  }

  /** @param written what earlier deeds of the same request have put in their cells. */
  private clashes(deed, file, written = new Map()) {
    if (!deed.cell) return false;
    const { value, failing } = contentOf(file, deed);
    const hidden = failing && value !== deed.value && this.overwrites.hidesAnswerFrom(deed);
    return hidden || (written.has(deed.cell) ? written.get(deed.cell) : value) !== deed.saw;
  }

  /** @param rows all that this person's phone shows as not applied, with whether it says that a restore is why. */
  looked(person, rows, files) {
    const earlier = this.aside.get(person) ?? [];
    const deeds = rows.map(({ deed }) => deed);
    this.aside.set(person, deeds);
    for (const deed of earlier) if (!deeds.includes(deed)) this.grounds.delete(deed);
    for (const { deed, afterRestore } of rows.filter((row) => !earlier.includes(row.deed))) {
      this.findings.count('edits not applied');
      if (this.byHand || (afterRestore && this.restores) || this.hasGrounds(deed, files[deed.unitId], deeds)) continue;
      this.findings.fault('refused', 'nothing that it touches rules out', deed);
    }
  }

  private hasGrounds(deed, file, aside) {
    if (this.grounds.has(deed) || this.hopeless.has(deed) || isRuledOut(deed, file) || this.clashes(deed, file))
      return true;
    // A recovery from a restore that was cut short offers a dismissed photo again, and its file has gone by then.
    if (deed.kind === 'photo' && deed.dismissed) return true;
    // A verdict cannot go without its author's entries, nor a value without the one that it says it replaces.
    const restsOn = (other) => (isVerdict(deed) ? isEntryUnder(deed, other) : deed.cell && other.cell === deed.cell);
    const fell = [...this.grounds].flatMap(([other, time]) => (time > deed.time ? [other] : []));
    return [...fell, ...(isVerdict(deed) ? aside : [])].some((other) => other.person === deed.person && restsOn(other));
  }
}
