// An oven with no fuel gets the short checklist, which has no gas or electrical checks.
import { STAGE_RULES, type Task, type Unit } from '../model';
import type { Obstacle, Issue } from '../refusal';
import type { Context } from './context';

export type FuelsKnown = Pick<Context, 'hasHadFuel'>;
type Oven = Pick<Unit, 'model'> & Partial<Pick<Unit, 'fuel'>>;

export const needsFuel = ({ model, fuel }: Oven, { hasHadFuel }: FuelsKnown) => !fuel && hasHadFuel?.(model) === true;

export const fuelRequired = ({ model }: Oven): Issue => ({ field: 'fuel', code: 'fuel_required', params: { model } });

/** Stops an oven that was entered before its model first had a fuel. */
export const fuelBlockers = (unit: Unit, task: Task, known: FuelsKnown): Obstacle[] =>
  STAGE_RULES[task.stage].testsTheOven && needsFuel(unit, known)
    ? [{ code: 'fuel_unknown', params: { field: 'fuel', model: unit.model } }]
    : [];
