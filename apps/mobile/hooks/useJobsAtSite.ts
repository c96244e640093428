import { jobsAtSite, type Unit } from '@ovens/domain';
import { useMemo } from 'react';
import { useUnits } from './useRecords';

/** The ovens still to be done at this oven's site. Comparing every address is too slow to do for each answer. */
export function useJobsAtSite({ customer, site }: Unit): Unit[] {
  const units = useUnits();
  return useMemo(() => jobsAtSite(units, { customer, site }), [customer, site, units]);
}
