import { cellOf, cleaned, contentOf, outcomeName, pictureOf } from './reading';

function wordsFor(part) {
  if (typeof part !== 'object') return part;
  const { person, file, picture, lastOutcome, cell, time, decided, savedAt, ...rest } = part;
  return [person?.id, JSON.stringify(rest)].join(' ').trim();
}

/** A line of the story as text. */
export const inWords = (parts) => parts.filter(Boolean).map(wordsFor).join(' ');

/**
 * What each person did and was shown, which is all that the auditor knows of the phones.
 *
 * A deed is one thing that a person did. Its `state` is `unsure` until the app says that it is `saved` or has
 * `declined` it, and stays so if the app dies first. Unfinished typing is `typed`.
 * It is known on the wire and in the history by its `doneAt`.
 */
export class Diary {
  /** Counts every deed, sight and request, so that any two can be put in order. */
  time = 0;
  deeds = [];
  story = [];
  private byDoneAt = new Map();
  private sightings = new Map();

  /** Adds a line to the story of the run. It is put into words only if someone reads it. */
  note = (...parts) => void this.story.push(parts);

  tick = () => ++this.time;

  /** @param file the unit as it is on the person's screen. */
  begin(person, file, plan) {
    const task = file.tasks[plan.stage];
    const deed = { ...plan, person, file, unitId: file.unit.id, attempt: task?.attempt, state: 'unsure' };
    deed.time = deed.decided = this.tick();
    if (plan.field) {
      deed.cell = cellOf(deed);
      deed.value = cleaned(plan.typed);
      deed.saw = contentOf(file, deed).value;
    }
    if (task) {
      deed.picture = pictureOf(file, task, person);
      deed.lastOutcome = outcomeName(task.attempts.at(-1));
    }
    this.deeds.push(deed);
    return deed;
  }

  date(deed, doneAt) {
    deed.doneAt = doneAt;
    this.byDoneAt.set(doneAt, deed);
  }

  /** The app has made an edit of this typing. Killed at the wrong moment, it makes a second one of the same text. */
  typingSaved(typing, doneAt) {
    const deed = typing.doneAt ? { ...typing, dismissed: false } : typing;
    if (deed !== typing) this.deeds.push(deed);
    this.date(Object.assign(deed, { state: 'saved', time: this.tick() }), doneAt);
    return deed;
  }

  find = (doneAt) => this.byDoneAt.get(doneAt);

  /** The deeds that a request carries, in order. */
  carriedBy({ body }) {
    const parts = body?.answers?.length ? body.answers : [body];
    return [...new Set(parts.flatMap((part) => this.find(part?.doneAt ?? body?.doneAt) ?? []))];
  }

  /** The person has this item before their eyes: its answer, and the failing ones that it had before. */
  show(person, item) {
    for (const { doneAt } of [item, ...(item.replaced ?? [])]) {
      const sighting = `${person.id} ${doneAt}`;
      if (doneAt && !this.sightings.has(sighting)) this.sightings.set(sighting, this.time);
    }
  }

  /** Whether a deed's author had been shown this very answer when they last decided on the deed. */
  hadSeen = ({ person, decided }, { doneAt }) => this.sightings.get(`${person.id} ${doneAt}`) <= decided;

  /** The person is shown these changes under their edit or verdict, and reapplies it. */
  decidedAgain(deed, changes) {
    if (deed.field in changes) deed.saw = changes[deed.field];
    deed.lastOutcome = changes.outcome ?? deed.lastOutcome;
    deed.picture = { ...deed.picture, ...changes };
    deed.decided = this.tick();
  }
}
