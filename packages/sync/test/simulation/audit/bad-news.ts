import { clearedBetween, fails, opensCommissioningFor } from '../reading';

const itemOf = ({ file, stage, field }) => file.tasks[stage].items.find(({ key }) => key === field);

function isBad(deed) {
  if (deed.kind === 'answer') return fails(itemOf(deed), deed.value);
  return deed.action === 'fail' || deed.action === 'stop' || deed.damaged === true;
}

function isOnTask(deed, file) {
  const task = file.tasks[deed.stage];
  if (!task) return false;
  const records = [task, ...task.attempts];
  if (deed.damaged) return records.some(({ inspections }) => inspections?.some(({ id }) => id === deed.tag));
  if (deed.action) return records.some(({ reason }) => reason === deed.tag);
  const items = records.flatMap(({ attempt, number = attempt, items }) => (number === deed.attempt ? items : []));
  return items.some((item) => item.key === deed.field && holdsAnswer(item, deed));
}

/** A colleague's like answer does not count while it fails, because they could take it back without knowing of this one. */
function holdsAnswer(item, { person, value, doneAt }) {
  if (item.value === value && (item.doneBy?.id === person.id || !fails(item, value))) return true;
  return item.replaced?.some((earlier) => earlier.doneAt === doneAt);
}

/** Whether an admin who reads this hold learns of the deed. */
function tellsOf({ by, news }, deed) {
  if (by.id !== deed.person.id || news?.stage !== deed.stage) return false;
  if (deed.kind !== 'answer') return news.reason === deed.tag;
  return news.answer?.label === itemOf(deed).label && news.answer.value === deed.value;
}

/** No oven clears a gate while a phone that has had contact holds bad news for it that no admin has released. */
export class BadNewsCheck {
  /** Every piece of bad news that is still its author's last word. */
  private news = new Set();
  /** What the server has had to do with each: `contact`, and then `landed` or `released`. A restore undoes this. */
  private fates = new Map();
  /** Those saved before a restore, whose phone has not completed a round since. */
  private awaitingRound = new Set();

  constructor(private findings) {}

  /** A later word that may have been saved withdraws an earlier one, but only one that surely was is news. */
  done(deed) {
    if (deed.state === 'declined' || deed.invalid) return;
    if (deed.kind === 'answer')
      for (const earlier of this.news)
        if (earlier.person === deed.person && earlier.cell === deed.cell) this.news.delete(earlier);
    if (deed.state === 'saved' && isBad(deed)) this.news.add(deed);
  }

  arrived({ request, reply, person, sentAt, deeds, before, after }) {
    const releasedId = reply.status < 300 && /^\/holds\/(.*)\/release$/.exec(request.path)?.[1];
    for (const deed of this.news) {
      if (['landed', 'released'].includes(this.fates.get(deed))) continue;
      const heard = deed.person === person && deed.savedAt < sentAt && reply.status !== 401;
      if (heard && !this.awaitingRound.has(deed)) this.contact(deed);
      if (!heard && !this.fates.has(deed) && !this.awaitingRound.has(deed)) continue;

      const [old, file] = [before[deed.unitId], after[deed.unitId]];
      if (isOnTask(deed, file)) this.fates.set(deed, 'landed');
      else if (old.unit.holds.some((hold) => hold.id === releasedId && tellsOf(hold, deed))) {
        this.fates.set(deed, 'released');
        this.findings.count('late news released');
      } else if (this.fates.has(deed) && !opensCommissioningFor(deeds[0], deed.person.id, deed)) {
        for (const task of clearedBetween(old, file))
          this.findings.fault('bad news', `${task.id} cleared its gate in spite of`, deed);
      }
    }
  }

  /** Bad news that is dismissed before any contact is no longer on the phone. */
  private contact(deed) {
    if (!this.fates.has(deed) && !deed.dismissed) this.fates.set(deed, 'contact');
  }

  completedRound(person) {
    for (const deed of this.awaitingRound) {
      if (deed.person !== person) continue;
      this.awaitingRound.delete(deed);
      this.contact(deed);
    }
  }

  backup() {
    const fates = new Map(this.fates);
    return () => {
      this.fates = fates;
      this.awaitingRound = new Set(this.news);
    };
  }

  /** Once all has settled, news that is neither on its task nor released must hold its oven: any gate could be next. */
  settled(files) {
    for (const deed of this.news) {
      const file = files[deed.unitId];
      if (this.fates.get(deed) !== 'contact' || isOnTask(deed, file)) continue;
      if (file.unit.holds.some((hold) => tellsOf(hold, deed))) this.findings.count('late news holding');
      else this.findings.fault('bad news unheld', 'nothing holds the oven for', deed);
    }
  }
}
