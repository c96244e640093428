import type { Access, Actor, Colleague, FactorySettings, Instant, Instrument, Stamp, Template, Unit } from '../model';

/** All that a rule may know beside the records that it is given. */
export interface Context {
  actor: Actor;
  now: Instant;
  templates: readonly Template[];
  /** Revisions that are no longer in force, newest first. An answer that comes late may be to one of their items. */
  formerTemplates?: readonly Template[];
  /** Whether any unit of this model has a fuel. A phone knows only the units that it holds. */
  hasHadFuel?(model: string): boolean;
  settings: FactorySettings;
  /** The whole register. */
  instruments: readonly Instrument[];
  /** When the command in hand was made: by its device's clock, and by the server's as a phone reckons that. */
  made?: { doneAt?: Instant; reckonedAt?: Instant };
  colleague(id: string): Colleague | undefined;
  /** For a recipe: the unit that `unitIdOfRecipe` names. A phone may not have it. */
  unit?(id: string): Pick<Unit, 'serial' | 'model'> | null | undefined;
  /** The roles and dealer IDs that the actor had before. Bad news written under them still counts. */
  formerAccess?: readonly Access[];
  /** For an upload: whether `imageHasInk`. */
  inked?: boolean;
  /** Set by a phone. Its photos are pending, and it may work on an installation whose oven is still on its way. */
  provisional?: boolean;
}

export const stampOf = ({ actor, now }: Context, doneAt?: Instant): Stamp => ({
  by: { id: actor.id, name: actor.name },
  doneAt: doneAt ?? now,
  at: now
});

/** The fields that say who last changed a versioned record. */
export const revisedBy = ({ actor, now }: Pick<Context, 'actor' | 'now'>, version: number) => ({
  version,
  updatedAt: now,
  updatedBy: actor.id,
  updatedByName: actor.name
});
