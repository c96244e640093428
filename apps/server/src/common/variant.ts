import { notFound, TEMPLATE_STAGES, type Variant } from '@ovens/domain';

export type VariantQuery = Omit<Variant, 'stage'>;

/** The checklist variant that a request's path and query name. */
export function variantOf(name: string, { model, fuel }: VariantQuery): Variant {
  const stage = TEMPLATE_STAGES.find((known) => known === name);
  if (!stage) throw notFound();
  return { stage, model, fuel };
}
