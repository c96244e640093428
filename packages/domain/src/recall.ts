// Finding the ovens that have a part, or were tested with an instrument.
import { dayOf } from './calendar';
import { isNotApplicable } from './checklist';
import { LIMITS } from './limits';
import type { Attempt, ChecklistItem, Day, Hold, Instrument, Task, Unit } from './model';
import { entriesIn, keysFinding, tagKey, tagsIn } from './register';
import { digestOf, identityKey } from './text';

export interface RecallSearch {
  part?: string;
  instrument?: string;
  from?: Day;
  to?: Day;
}

/** One way in which one attempt at a task can be found. */
export interface Trace {
  kind: 'part' | 'instrument';
  key: string;
  /** The key of the whole entry in which `key` was found. */
  entry: string;
  /** The days over which the attempt was worked on. While it is open, it has no last day. */
  firstDay: Day;
  lastDay: Day | null;
}

function keysOf(item: ChecklistItem): Pick<Trace, 'kind' | 'key' | 'entry'>[] {
  if (item.use === 'part' && item.value !== null && !isNotApplicable(item)) {
    const keys = new Set([item.value, ...entriesIn(item.value)].map(identityKey));
    return [...keys].map((key) => ({ kind: 'part', key, entry: '' }));
  }
  return tagsIn(item).flatMap((typed) => {
    const entry = tagKey(typed).slice(0, LIMITS.line);
    return keysFinding(typed).map((key) => ({ kind: 'instrument', key, entry }));
  });
}

const isTraced = ({ use, value }: ChecklistItem) => value !== null && (use === 'part' || use === 'instruments');

const earliestOf = ({ items, updatedAt }: Task) =>
  items.reduce((earliest, { doneAt }) => (doneAt && doneAt < earliest ? doneAt : earliest), updatedAt);

/** Most answers name no part or instrument and leave an open task's first day alone, so they change no trace. */
export function mayChangeTraces(was: Task | undefined, task: Task): boolean {
  const hasTraces = ({ items }: Task | Attempt) => items.some(isTraced);
  if (was?.attempts !== task.attempts)
    return [task, was ?? [], task.attempts, was?.attempts ?? []].flat().some(hasTraces);
  if (!hasTraces(task) && !hasTraces(was)) return false;
  if (was.sealed || task.sealed || earliestOf(was) !== earliestOf(task)) return true;
  const [before, after] = [was.items.filter(isTraced), task.items.filter(isTraced)];
  return before.length !== after.length || before.some((item, index) => item !== after[index]);
}

/** A recall must not miss an oven, so where the device's clock and the server's disagree, both days count. */
function tracesOfWork(work: Task | Attempt, timeZone: string): Trace[] {
  const ended = 'outcome' in work ? work : work.sealed;
  const moments = [
    ...work.items.flatMap(({ doneAt }) => doneAt ?? []),
    ...(ended ? [ended.doneAt, ended.at] : []),
    ...('updatedAt' in work && !ended ? [work.updatedAt] : [])
  ].sort();
  const days = [moments[0], moments.at(-1)].flatMap((moment) => (moment ? dayOf(moment, timeZone) : []));
  const [firstDay, ...later] = [...days, ...(work.calibration ? [work.calibration.day] : [])].sort();
  if (!firstDay) return [];
  const lastDay = ended ? (later.at(-1) ?? firstDay) : null;
  // A key longer than any search could never be found.
  const keys = work.items.flatMap(keysOf).filter(({ key }) => key.length <= LIMITS.line);
  return keys.map((key) => ({ ...key, firstDay, lastDay }));
}

/** Those of every attempt, since a part that was fitted for an earlier test may still be in the oven. */
export function tracesOf(task: Task, timeZone: string): Trace[] {
  const traces = [...task.attempts, task].flatMap((work) => tracesOfWork(work, timeZone));
  return [...new Map(traces.map((trace) => [JSON.stringify(trace), trace])).values()];
}

/** Which traces a search finds. */
export interface TraceFilter extends Pick<RecallSearch, 'from' | 'to'> {
  kind: Trace['kind'];
  keys: string[];
  /** Entries that are the whole tag of another instrument, such as "Fluke 87 V" in a search for "Fluke 87". */
  otherTags: string[];
}

/** An instrument is found under every tag that it has had. */
export function traceFilterOf(search: RecallSearch, instruments: readonly Instrument[]): TraceFilter {
  const { part, instrument = '', from, to } = search;
  if (part) return { kind: 'part', keys: [identityKey(part)], otherTags: [], from, to };
  const key = tagKey(instrument);
  const tagsOfEach = instruments.map((one) => [...one.earlier, one].map(({ tag }) => tagKey(tag)));
  const keys = [...new Set([key, ...tagsOfEach.filter((tags) => tags.includes(key)).flat()])];
  return { kind: 'instrument', keys, otherTags: tagsOfEach.flat().filter((tag) => !keys.includes(tag)), from, to };
}

export const isFoundBy = ({ kind, keys, otherTags, from, to }: TraceFilter, trace: Trace) =>
  trace.kind === kind &&
  keys.includes(trace.key) &&
  !otherTags.includes(trace.entry) &&
  (!from || trace.lastDay === null || trace.lastDay >= from) &&
  (!to || trace.firstDay <= to);

/** The same search always has the same group, so a recall that was cut short can be finished from any device. */
export function groupIdOf({ part, instrument = '', from, to }: RecallSearch): string {
  const subject = part ? ['part', identityKey(part)] : ['instrument', tagKey(instrument)];
  return digestOf([...subject, from ?? '', to ?? '']).slice(0, 32);
}

export const holdOfGroup = (unit: Pick<Unit, 'holds'> | undefined, groupId: string): Hold | undefined =>
  unit?.holds.find((hold) => hold.groupId === groupId);
