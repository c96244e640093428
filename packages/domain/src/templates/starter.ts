import { parse } from '../input';
import type { FactorySettings, Instant, Template } from '../model';
import starter from './starter.json';
import { reviseTemplate, templateSchema, type Variant } from './templates';

/** Model-written starter content. The maker must check every limit against its own data plates and certification. */
export const starterTemplates = (now: Instant): Template[] =>
  starter.map((entry) => ({
    ...reviseTemplate(undefined, entry as Variant, parse(templateSchema, entry), now),
    starter: true
  }));

export const starterSettings = (timeZone: string): FactorySettings => ({
  companyName: '',
  claimBusinessDays: 5,
  timeZone
});
