import type { TemplateItem } from '../model';
import { searchKey } from '../text';

type Asked = Pick<TemplateItem, 'label' | 'kind' | 'section' | 'photo' | 'use'>;

/**
 * A leak check, or a look at the data plate, is a plain Yes or No, and only its wording tells it from a question about
 * the hood. Marked by mistake, it would pass ovens that nobody had tested.
 */
const ONE_OVEN_WORDS = [
  /\b(leak\w*|(gas|air).?tight\w*|tightness|soundness|soap\w*|bubbles?|sniff\w*|manometer|let.?by)\b/,
  /\b(joints?|unions?|(pressure|drop).(drop|test|hold|decay)\w*|(data|name|rating|type).?(plate|tag|label)|serial)\b/,
  /\b(fugas?|estan(c|qu)\w+|hermetic\w+|jabon\w*|burbujas?|manometro|juntas?|uniones|placa|numero de serie)\b/
];

/** Whether one answer could be true of every oven in a kitchen. A reading, a timing and a required photo never are. */
export function canBeAboutSite({ label, kind, section, photo, use }: Asked): boolean {
  const isStated = kind === 'bool' || kind === 'choice' || kind === 'text';
  const wording = searchKey(`${section ?? ''} ${label}`);
  const namesOneOven = ONE_OVEN_WORDS.some((words) => words.test(wording));
  return isStated && photo !== 'required' && (!use || use === 'trained') && !namesOneOven;
}

export const isAboutSite = (item: Asked & Pick<TemplateItem, 'aboutSite'>) =>
  item.aboutSite === true && canBeAboutSite(item);

/** Whether the site's answers alone would complete this list. Whatever its wording, an oven could then pass unseen. */
export function asksNothingOfOven(items: readonly Pick<TemplateItem, 'required' | 'aboutSite'>[]): boolean {
  const required = items.filter((item) => item.required);
  return required.length > 0 && required.every(({ aboutSite }) => aboutSite);
}
