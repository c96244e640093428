import { term, type FactorySettings, type Unit } from '@ovens/domain';
import type { Labels } from '../content';

export const unitLabels = (units: Unit[], { companyName }: FactorySettings): Labels => ({
  kind: 'labels',
  title: 'Unit labels',
  company: companyName,
  labels: units.map(({ serial, model, fuel }) => ({ serial, model, fuel: fuel && term('fuel', fuel) }))
});
