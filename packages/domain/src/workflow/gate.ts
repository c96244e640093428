import { faultIn, gapsIn } from '../checklist';
import type { Stage, Standing, Task, Unit } from '../model';
import type { Obstacle } from '../refusal';

/** Payment is not listed after Shipping: it cannot be reopened once the oven has left. */
const EARLIER: Record<Stage, readonly Stage[]> = {
  production: [],
  accounting: [],
  crating: ['production'],
  shipping: ['production', 'crating'],
  installation: ['production', 'crating', 'shipping'],
  commissioning: ['production', 'crating', 'shipping', 'installation']
};

/** Installation is done once it is marked complete; its handover may come with the sign-off. */
const isDone = (stage: Stage, standing?: Standing) =>
  standing?.status === 'approved' ||
  (stage === 'installation' && standing?.status === 'in_progress' && standing.sealed);

export const missing = (field: string): Obstacle => ({ code: 'required', params: { field } });

export const holdBlockers = (unit: Unit): Obstacle[] =>
  unit.holds.map(({ reason }) => ({ code: 'on_hold', params: { reason } }));

export const checklistBlockers = ({ items, attachments }: Task): Obstacle[] =>
  items.flatMap((item) => [...faultIn(item), ...gapsIn(item, attachments)]);

export const shipmentGaps = ({ shipment }: Task): Obstacle[] =>
  (['carrier', 'trackingNo'] as const).filter((field) => shipment && !shipment[field]).map(missing);

/**
 * The gate: all that stands between a task and Pass, Confirm, dispatch, Mark complete, handover or sign-off.
 * Nobody overrides it.
 * @param provisional on a phone, an oven that is on its way counts as delivered. The server judges again.
 */
export function gateBlockers(unit: Unit, task: Task, provisional = false): Obstacle[] {
  const unpaid = task.stage === 'shipping' && unit.stages.accounting?.status !== 'approved';
  const onItsWay = provisional && unit.delivery?.status === 'dispatched';
  const undone = EARLIER[task.stage].filter(
    (stage) => !isDone(stage, unit.stages[stage]) && !(stage === 'shipping' && onItsWay)
  );
  return [
    ...(unpaid ? [{ code: 'payment_not_verified' } as const] : []),
    ...holdBlockers(unit),
    ...undone.map((stage): Obstacle => ({ code: 'stage_undone', params: { stage } })),
    ...shipmentGaps(task),
    ...checklistBlockers(task)
  ];
}
