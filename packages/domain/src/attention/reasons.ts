import { canOpen, canWork, isAdmin } from '../access';
import { daysBefore, daysBetween } from '../calendar';
import { claimDeadlines, lastStepOf, type ClaimDeadline } from '../claims';
import { awaitsReinspection } from '../damage';
import { stillOpen } from '../jobs';
import { isLeftBehind } from '../loads';
import {
  SITE_STAGES,
  STAGES,
  type Actor,
  type DamageCase,
  type Day,
  type Hold,
  type OpenItem,
  type Stage,
  type Unit
} from '../model';
import { instrumentsDue } from '../register';
import { canPlan } from '../workflow/planning';
import { countedStatus } from '../workflow/standing';
import type { Concern, Place, Reader, ReasonRule } from './concern';

/** A job is usually signed for on the visit that completes it, so until then it is not a concern. */
const DAYS_TO_SIGN = 1;
/** A missed deadline cannot be met any more. Once its case is settled, it is listed only for this long. */
const DAYS_MISSED = 7;
/** A claim needs a repair quote or an invoice, which can take weeks to get. */
const DAYS_TO_PREPARE = 45;
const DAYS_TO_CHASE = 7;

type OfUnit = Omit<Concern, 'id' | 'subject' | 'place'> & { stage?: Stage; place?: Place };

/** A reason that gives an oven at most one row. */
const eachUnit =
  (find: (unit: Unit, reader: Reader) => OfUnit | undefined): ReasonRule['find'] =>
  ({ units }, reader) =>
    units.flatMap((unit) => {
      const found = find(unit, reader);
      if (!found) return [];
      const { stage, ...concern } = found;
      return {
        ...concern,
        id: unit.id,
        subject: unit.serial,
        detail: concern.detail ?? unit.customer,
        place: concern.place ?? { unitId: unit.id, stage }
      };
    });

/** Whoever works a stage in the factory deals with any oven there. A job is its own technician's, once it has one. */
function dealsWith(actor: Actor, unit: Unit, stage: Stage): boolean {
  const assigneeId = SITE_STAGES.includes(stage) ? unit.stages[stage]?.assigneeId : null;
  return canWork(actor, stage) && (isAdmin(actor) || !assigneeId || assigneeId === actor.id);
}

/** The first of these stages whose task is stalled, either by a rejection or for want of a signature. */
function stalled(unit: Unit, actor: Actor, stages: readonly Stage[], rejected: boolean): OfUnit | undefined {
  for (const stage of stages) {
    const standing = unit.stages[stage];
    if (!standing?.stalledAt || (standing.status === 'rejected') !== rejected) continue;
    if (dealsWith(actor, unit, stage))
      return { stage, since: standing.stalledAt, detail: standing.stallReason ?? null };
  }
  return undefined;
}

const rejectedIn = (...stages: Stage[]) => eachUnit((unit, { actor }) => stalled(unit, actor, stages, true));

const handlesFreight = (actor: Actor, unit: Unit) => canOpen(actor, unit, 'shipping');
const isUndecided = ({ decision }: DamageCase) => decision === null;
const aboutDamage = (damage: DamageCase, count: number): OfUnit => ({
  since: damage.doneAt,
  detail: damage.notes || null,
  others: count - 1
});

/** An admin releases holds. Anyone else is concerned only if a hold stops work that is theirs. */
function mindsHolds(actor: Actor, unit: Unit): boolean {
  const stopsWork = (stage: Stage) =>
    (countedStatus(unit, stage) ?? 'approved') !== 'approved' && dealsWith(actor, unit, stage);
  return isAdmin(actor) || STAGES.some(stopsWork);
}

/** A recall is one row, however many ovens it holds, or it would bury everything else. Its author sees it too. */
const recalls: ReasonRule['find'] = ({ units }, { actor }) => {
  const found = new Map<string, Concern>();
  const minded = new Set<string>();
  for (const unit of units) {
    for (const { groupId, doneAt, reason, by } of unit.holds) {
      if (!groupId) continue;
      const known = found.get(groupId);
      const first = known && known.since <= doneAt ? known : { subject: '', since: doneAt, detail: reason };
      found.set(groupId, { ...first, id: groupId, ovens: (known?.ovens ?? 0) + 1, place: { recallId: groupId } });
      if (by.id === actor.id || mindsHolds(actor, unit)) minded.add(groupId);
    }
  }
  return [...found.values()].filter(({ id }) => minded.has(id));
};

function held(unit: Unit, { actor }: Reader): OfUnit | undefined {
  const listedAsDamage = ({ id }: Hold) =>
    handlesFreight(actor, unit) && unit.damageCases.some((damage) => damage.holdId === id && isUndecided(damage));
  const [oldest, ...others] = unit.holds.filter((hold) => !hold.groupId && !listedAsDamage(hold));
  if (!oldest || !mindsHolds(actor, unit)) return undefined;
  return { since: oldest.doneAt, detail: oldest.reason, news: oldest.news, others: others.length };
}

function undecidedDamage(unit: Unit, { actor }: Reader): OfUnit | undefined {
  const cases = unit.damageCases.filter(isUndecided);
  return cases[0] && handlesFreight(actor, unit) ? aboutDamage(cases[0], cases.length) : undefined;
}

function untoldCarrier(unit: Unit, { actor, today }: Reader): OfUnit | undefined {
  const stillMatters = (damage: DamageCase) =>
    isUndecided(damage) || awaitsReinspection(damage) || daysBetween(damage.tellCarrierBy, today) <= DAYS_MISSED;
  const cases = unit.damageCases.filter((damage) => damage.damaged && !lastStepOf(damage) && stillMatters(damage));
  if (!cases[0] || !handlesFreight(actor, unit)) return undefined;
  return { ...aboutDamage(cases[0], cases.length), dueOn: cases[0].tellCarrierBy };
}

/** A claim's deadline is listed from some days ahead. A carrier's stays until it is met, since it can still be chased. */
const claimDue = (duty: ClaimDeadline['duty'], daysAhead: number, daysAfter = Infinity) =>
  eachUnit((unit, { actor, today, settings }) => {
    const isNear = (dueOn: Day) => daysBetween(today, dueOn) <= daysAhead && daysBetween(dueOn, today) <= daysAfter;
    const due = (canWork(actor, 'shipping') ? unit.damageCases : []).flatMap((damage) =>
      claimDeadlines(damage, settings)
        .filter((deadline) => deadline.duty === duty && isNear(deadline.dueOn))
        .map(({ dueOn }) => ({ damage, dueOn }))
    );
    const [first] = due.sort((a, b) => daysBetween(b.dueOn, a.dueOn));
    return (
      first && { ...aboutDamage(first.damage, due.length), detail: first.damage.carrier ?? null, dueOn: first.dueOn }
    );
  });

function leftBehind(unit: Unit, { actor }: Reader): OfUnit | undefined {
  const { leftBehindAt, carrier, trackingNo } = unit.delivery ?? {};
  if (!leftBehindAt || !isLeftBehind(unit) || !canWork(actor, 'shipping')) return undefined;
  return { stage: 'shipping', since: leftBehindAt, detail: `${carrier} ${trackingNo}` };
}

function unsignedJob(unit: Unit, { actor, now }: Reader): OfUnit | undefined {
  // The sign-off also signs for the installation, so the later stage is the one to open.
  const found = stalled(unit, actor, [...SITE_STAGES].reverse(), false);
  return found && (found.detail !== null || found.since < daysBefore(now, DAYS_TO_SIGN)) ? found : undefined;
}

const aboutOpenItems = (oldest: OpenItem, others: OpenItem[]) => ({
  detail: oldest.text,
  openItem: oldest,
  others: others.length
});

function openItems(unit: Unit, { actor }: Reader): OfUnit | undefined {
  const [oldest, ...others] = stillOpen(unit);
  if (!oldest || unit.returnVisit) return undefined;
  const begun = SITE_STAGES.filter((stage) => countedStatus(unit, stage));
  const stages = begun.length ? begun : SITE_STAGES;
  if (!stages.some((stage) => dealsWith(actor, unit, stage))) return undefined;
  return { since: oldest.doneAt, ...aboutOpenItems(oldest, others) };
}

function returnVisit(unit: Unit, { actor }: Reader): OfUnit | undefined {
  const [oldest, ...others] = stillOpen(unit);
  const visit = unit.returnVisit;
  if (!oldest || !visit || !canPlan(actor, visit)) return undefined;
  return { since: visit.since, dueOn: visit.returnBy, ...aboutOpenItems(oldest, others), place: { returnTo: unit.id } };
}

function unsentCopy({ customerCopy: copy }: Unit, { actor, now }: Reader): OfUnit | undefined {
  if (copy?.status !== 'failed' && copy?.status !== 'unsure') return undefined;
  const isTheirs = isAdmin(actor) || copy.by.id === actor.id;
  // The customer may have been given the certificate some other way, which nothing records.
  const isRecent = copy.statusAt >= daysBefore(now, DAYS_MISSED);
  return isTheirs && isRecent ? { since: copy.statusAt, detail: null } : undefined;
}

/** Testers are told too, since it is their next Pass that an overdue instrument stops. */
const calibrationsDue: ReasonRule['find'] = ({ instruments }, { actor, today }) =>
  instrumentsDue(canWork(actor, 'production') ? instruments : [], today).map(({ id, tag, name, dueOn, updatedAt }) => ({
    id,
    subject: tag,
    since: updatedAt,
    dueOn,
    detail: name,
    place: { instrumentId: id }
  }));

/** Every reason why something needs attention. The app does not compile until a new one has its words and its icon. */
export const ATTENTION_REASONS = {
  stopped: { rank: 10, find: rejectedIn(...SITE_STAGES) },
  damage: { rank: 20, find: eachUnit(undecidedDamage) },
  recall: { rank: 25, find: recalls },
  held: { rank: 30, find: eachUnit(held) },
  leftBehind: { rank: 35, find: eachUnit(leftBehind) },
  failed: { rank: 40, find: rejectedIn('production') },
  payment: { rank: 50, find: rejectedIn('accounting') },
  unsigned: { rank: 60, find: eachUnit(unsignedJob) },
  returnVisit: { rank: 65, find: eachUnit(returnVisit) },
  carrier: { rank: 70, find: eachUnit(untoldCarrier) },
  claimToFile: { rank: 71, find: claimDue('file', DAYS_TO_PREPARE, DAYS_MISSED) },
  claimUnanswered: { rank: 72, find: claimDue('answer', DAYS_TO_CHASE) },
  claimUnacknowledged: { rank: 73, find: claimDue('acknowledge', DAYS_TO_CHASE) },
  calibration: { rank: 75, find: calibrationsDue },
  unsentCopy: { rank: 78, find: eachUnit(unsentCopy) },
  openItem: { rank: 80, find: eachUnit(openItems) }
} satisfies Record<string, ReasonRule>;

export type AttentionReason = keyof typeof ATTENTION_REASONS;
