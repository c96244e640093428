import { check, closestTemplate, TEMPLATE_STAGES, variantQuery, type Variant } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { dotted } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const paramsOf = ({ model, fuel }: Variant) => ({ ...(model && { model }), ...(fuel && { fuel }) });

export const editorOf = (variant: Variant) => ({ pathname: `/templates/${variant.stage}`, params: paramsOf(variant) });

export const pageAbout = (
  variant: Variant,
  page: 'import' | 'revisions' | 'revision',
  extra: Record<string, number> = {}
) => ({
  pathname: `/templates/${page}`,
  params: { stage: variant.stage, ...paramsOf(variant), ...extra }
});

/** The variant that the screen's address names, and the template that its tasks get now: its own, or the closest. */
export function useNamedVariant() {
  const params = useLocalSearchParams<Record<string, string>>();
  const templates = useRecords((view) => view.list('template'));
  const stage = TEMPLATE_STAGES.find((known) => known === params.stage);
  const variant: Variant | undefined = stage && { stage, ...check(variantQuery, params).value };
  const basis = variant && closestTemplate(templates, variant);
  return variant && basis && { variant, basis };
}

export function useVariantName() {
  const { t, term } = useWords();
  return ({ model, fuel }: Variant) => dotted(model, fuel && term('fuel', fuel)) || t('templates.default');
}
