import { CLAIM_SETTINGS } from '../claims';
import { parse } from '../input';
import type { FactorySettings, Instant, Template } from '../model';
import { digestOf } from '../text';
import { WARRANTY_SETTINGS } from '../warranty';
import starter from './starter.json';
import { reviseTemplate, templateSchema, type Variant } from './templates';

/** Model-written starter content. The maker must check every limit against its own data plates and certification. */
export const starterTemplates = (now: Instant): Template[] =>
  starter.map((entry) => ({
    ...reviseTemplate(undefined, entry as Variant, parse(templateSchema, entry), now),
    starter: true
  }));

/** The next revision of each starter list in force that no admin has saved, and that this release words differently. */
export const newerStarters = (inForce: readonly Template[], now: Instant): Template[] =>
  starterTemplates(now).flatMap((latest) => {
    const current = inForce.find(({ id }) => id === latest.id);
    const isOutdated = current?.starter && digestOf(current.items) !== digestOf(latest.items);
    return isOutdated ? [{ ...latest, revision: current.revision + 1 }] : [];
  });

export const starterSettings = (timeZone: string): FactorySettings => ({
  companyName: '',
  ...CLAIM_SETTINGS,
  ...WARRANTY_SETTINGS,
  timeZone,
  paper: 'a4'
});
