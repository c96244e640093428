import type { Unit } from '@ovens/domain';
import type { Labels } from '../content';
import { COMMON } from '../words/common';
import type { Printing } from './printing';

export const unitLabels = (units: Unit[], { settings, language, words, term }: Printing): Labels => ({
  kind: 'labels',
  language,
  paper: settings.paper,
  title: words(COMMON).labels,
  company: settings.companyName,
  labels: units.map(({ serial, model, fuel }) => ({ serial, model, fuel: fuel && term('fuel', fuel) }))
});
