// The checks that a site visit answers once, and records on each of its ovens.
import { hasColleagueNo, isAboutSite, isAmiss } from './checklist';
import type { ChecklistItem, Task } from './model';
import { acceptsAnswers } from './workflow/workable';

/** One oven's copy of a check. */
export interface OvenCheck {
  task: Task;
  item: ChecklistItem;
}

export interface SiteCheck {
  /** The same on every oven that asks this question. */
  id: string;
  /** The ovens that an answer is recorded on. There is at least one. */
  ovens: OvenCheck[];
  /** The ovens that have a No of their own. It can be changed only on that oven's own list. */
  apart: OvenCheck[];
  /** What all of `ovens` hold. It is null if any lacks it, so an oven that joins later never looks checked. */
  value: string | null;
}

/** Ovens of two fuels, or on two revisions, may ask different things under one key. */
const questionOf = ({ key, label, kind, options, allowNa }: ChecklistItem) =>
  JSON.stringify([key, label, kind, options ?? null, allowNa === true]);

const agree = (checks: readonly OvenCheck[]) => checks.every(({ item }) => item.value === checks[0]?.item.value);

/**
 * The site's checks on these tasks, in the order of their checklists. Nothing here copies an answer: each oven gets one
 * only at the moment when the technician gives it, and only if they have put that oven in their visit.
 */
export function siteChecks(tasks: readonly Task[], personId: string): SiteCheck[] {
  const byQuestion = new Map<string, OvenCheck[]>();
  for (const task of tasks.filter(acceptsAnswers)) {
    for (const item of task.items.filter(isAboutSite)) {
      const id = questionOf(item);
      byQuestion.set(id, [...(byQuestion.get(id) ?? []), { task, item }]);
    }
  }
  return [...byQuestion].flatMap(([id, all]): SiteCheck[] => {
    const uncontested = all.filter(({ item }) => !hasColleagueNo(item, personId));
    // The person's own No was for the site only if every oven has it.
    const ovens = agree(uncontested) ? uncontested : uncontested.filter(({ item }) => !isAmiss(item));
    const apart = all.filter((check) => !ovens.includes(check));
    const [first] = ovens;
    return first ? [{ id, ovens, apart, value: agree(ovens) ? first.item.value : null }] : [];
  });
}

/** What is left to be answered on one oven's own list. */
export function ownChecks(task: Task, checks: readonly SiteCheck[]): ChecklistItem[] {
  const shared = new Set(checks.flatMap(({ ovens }) => ovens.map(({ item }) => item.id)));
  return task.items.filter(({ id }) => !shared.has(id));
}
