import { asText, durationText, type ItemField, type TemplateClash, type TemplateItem } from '@ovens/domain';
import type { ShownClash } from '@/components/admin/ClashSheet';
import { dotted } from '@/components/common';
import { useWords } from '@/hooks/useWords';

/** A template's items and their fields, in the editor's words. */
export function useItemWords() {
  const { t, term, limits, decimal } = useWords();
  const none = t('common.none');
  const need = (required: boolean) => t(required ? 'templates.required' : 'checklist.optional');
  const textField = (field: 'label' | 'section' | 'unit' | 'help') => ({
    label: term('field', field),
    say: (item: TemplateItem) => asText(item[field]) ?? none
  });
  const limitField = (field: 'min' | 'max' | 'maxSpread' | 'leastPoints') => ({
    label: term('field', field),
    say: (item: TemplateItem) => decimal(item[field] ?? '') || none
  });
  const sayOptions = ({ options }: Pick<TemplateItem, 'options'>) =>
    options?.map(({ label, fails }) => (fails ? t('templates.failingOption', { label }) : label)).join(', ');
  const fields: Record<ItemField, { label: string; say(item: TemplateItem): string }> = {
    label: textField('label'),
    section: textField('section'),
    unit: textField('unit'),
    help: textField('help'),
    min: limitField('min'),
    max: limitField('max'),
    maxSpread: limitField('maxSpread'),
    leastPoints: limitField('leastPoints'),
    points: { label: term('field', 'points'), say: ({ points }) => points?.join(', ') ?? none },
    options: { label: term('field', 'options'), say: (item) => sayOptions(item) ?? none },
    leastSeconds: {
      label: term('field', 'leastSeconds'),
      say: ({ leastSeconds }) => (leastSeconds ? durationText(leastSeconds) : none)
    },
    allowNa: { label: t('templates.allowNa'), say: ({ allowNa }) => term('answer', allowNa ? 'true' : 'false') },
    aboutSite: {
      label: term('field', 'aboutSite'),
      say: ({ aboutSite }) => term('answer', aboutSite ? 'true' : 'false')
    },
    kind: { label: term('field', 'kind'), say: ({ kind }) => t(`kinds.${kind}`) },
    required: { label: t('templates.required'), say: ({ required }) => need(required) },
    photo: { label: t('photos.photo'), say: ({ photo }) => (photo ? t(`photoRules.${photo}`) : none) },
    use: { label: t('templates.use'), say: ({ use }) => (use ? t(`uses.${use}`) : none) }
  };

  const summary = (item: Omit<TemplateItem, 'key'>) =>
    dotted(
      t(`kinds.${item.kind}`),
      sayOptions(item),
      item.points?.join(', '),
      limits(item),
      need(item.required),
      item.allowNa === true && t('templates.allowNa'),
      item.aboutSite === true && term('field', 'aboutSite'),
      item.photo === 'required' && t('checklist.photoRequired')
    );

  function sayClash(clash: TemplateClash): ShownClash {
    const shown = <T>(about: string, { mine, theirs }: { mine: T; theirs: T }, say: (side: T) => string) => ({
      id: clash.id,
      about,
      mine: say(mine),
      theirs: say(theirs)
    });
    switch (clash.about) {
      case 'name':
        return shown(term('field', 'name'), clash, String);
      case 'field':
        return shown(dotted(clash.theirs.label, fields[clash.field].label), clash, fields[clash.field].say);
      case 'removal':
        return shown(clash.label, clash, (item) => (item ? summary(item) : t('templates.removed')));
      case 'order':
        return shown(t('templates.order'), clash, (labels) => labels.join(' → '));
    }
  }
  return { fields, summary, sayClash };
}
