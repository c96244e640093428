// What the register says of the instruments that a checklist names.
import { dayOf } from '../calendar';
import {
  STAGE_RULES,
  type Calibration,
  type Day,
  type Instant,
  type Instrument,
  type InstrumentEntry,
  type InstrumentState,
  type InstrumentUsed,
  type Stage,
  type Task,
  type Unit
} from '../model';
import type { Obstacle } from '../refusal';
import { believedTime } from '../workflow/believed-time';
import type { Context } from '../workflow/context';
import { sameTag, tagsIn, withoutRepeats } from './tags';

export type AtRegister = Pick<Context, 'instruments' | 'settings' | 'now' | 'made' | 'provisional'>;

/** The register as it stood at one moment, and the day on which due dates are judged. */
export interface RegisterThen {
  entries: InstrumentEntry[];
  day: Day;
}

/** An instrument that was entered after a test is judged on its first entry, since the register was only catching up. */
function entryAt(instrument: Instrument, moment: Instant): InstrumentEntry {
  const entries = [...instrument.earlier, instrument];
  return entries.findLast(({ updatedAt }) => updatedAt <= moment) ?? entries[0] ?? instrument;
}

/**
 * The register as it stood when a verdict was given.
 *
 * A phone says when that was by the server's clock, so neither a late sync nor its own clock changes the outcome. Any
 * other caller gives at most its own time, which names the day alone and cannot come before the answers that it covers.
 * Neither is believed from before the oven existed, or a date from before the register would let any instrument pass.
 */
function registerAt(at: AtRegister, unit: Unit, task: Task): RegisterThen {
  const { instruments, settings, made } = at;
  if (!made?.reckonedAt) {
    const lastStep = task.items.reduce((last, { doneAt }) => (doneAt && doneAt > last ? doneAt : last), unit.createdAt);
    return { entries: [...instruments], day: dayOf(believedTime(at, lastStep), settings.timeZone) };
  }
  const moment = believedTime(at, unit.createdAt);
  const entries = instruments.map((instrument) => entryAt(instrument, moment));
  const begun = entries.some(({ updatedAt }) => updatedAt <= moment);
  return { entries: begun ? entries : [], day: dayOf(moment, settings.timeZone) };
}

export function stateOn({ retired, dueOn }: InstrumentEntry, day: Day): InstrumentState {
  if (retired) return 'retired';
  return dueOn < day ? 'overdue' : 'in_date';
}

export function lookUp(tag: string, { entries, day }: RegisterThen): InstrumentUsed {
  // If a tag has passed from one instrument to another, the one that had it first is the one that was in use.
  const [entry] = entries
    .filter((candidate) => sameTag(candidate.tag, tag))
    .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
  if (!entry) return { tag, name: null, dueOn: null, state: 'unknown' };
  return { tag: entry.tag, name: entry.name, dueOn: entry.dueOn, state: stateOn(entry, day) };
}

/** A technician may bring instruments of their own to a site. The record says that they are not in the register. */
export const stopsGate = (state: InstrumentState, stage: Stage) =>
  state !== 'in_date' && !(state === 'unknown' && STAGE_RULES[stage].atSite);

/** A sealed checklist was judged when it was sealed, and can no longer be put right. */
export function instrumentBlockers(unit: Unit, task: Task, at: AtRegister): Obstacle[] {
  const register = registerAt(at, unit, task);
  if (task.sealed || !register.entries.length) return [];
  return task.items.flatMap((item) =>
    tagsIn(item).flatMap((typed): Obstacle[] => {
      const { tag, dueOn, state } = lookUp(typed, register);
      if (state === 'in_date' || !stopsGate(state, task.stage)) return [];
      return [{ code: `instrument_${state}`, params: dueOn ? { tag, dueOn } : { tag }, itemId: item.id }];
    })
  );
}

export function calibrationOf(unit: Unit, task: Task, at: AtRegister): Calibration | undefined {
  const register = registerAt(at, unit, task);
  const tags = withoutRepeats(task.items.flatMap(tagsIn));
  if (!tags.length || !register.entries.length) return undefined;
  return { day: register.day, instruments: tags.map((tag) => lookUp(tag, register)) };
}
