import type { TemplateItem } from '../model';
import { searchKey } from '../text';

type Asked = Pick<TemplateItem, 'label' | 'kind' | 'section' | 'photo' | 'use'>;

/**
 * A leak check, or a look at the data plate, is a plain Yes or No, and only its wording tells it from a question about
 * the hood. Marked by mistake, it would pass ovens that nobody had tested.
 */
const ONE_OVEN_WORDS =
  /\b(leak\w*|gas.?tight\w*|data ?plate|name ?plate|serial|fugas?|estan(c|qu)\w+|placa|numero de serie)\b/;

/** Whether one answer could be true of every oven in a kitchen. A reading, a timing and a required photo never are. */
export function canBeAboutSite({ label, kind, section, photo, use }: Asked): boolean {
  const isStated = kind === 'bool' || kind === 'choice' || kind === 'text';
  const namesOneOven = ONE_OVEN_WORDS.test(searchKey(`${section ?? ''} ${label}`));
  return isStated && photo !== 'required' && (!use || use === 'trained') && !namesOneOven;
}

export const isAboutSite = (item: Asked & Pick<TemplateItem, 'aboutSite'>) =>
  item.aboutSite === true && canBeAboutSite(item);
