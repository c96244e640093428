import { identityKey, type UnitChoices } from '@ovens/domain';
import { useMemo } from 'react';
import { useUnits } from '@/hooks/useRecords';
import { useRemote } from '@/hooks/useRemote';
import { unitService } from '@/service/resources';

const distinct = (names: (string | null)[]) =>
  [...new Map(names.flatMap((name) => (name ? [[identityKey(name), name] as const] : []))).values()].sort();

/** The models and dealer IDs in use: those on the phone and, with a connection, all the rest. */
export function useChoices(): UnitChoices {
  const units = useUnits();
  const { data } = useRemote(['choices'], unitService.choices);
  return useMemo(
    () => ({
      models: distinct([...units.map(({ model }) => model), ...(data?.models ?? [])]),
      modelsWithFuel: distinct([...units.map(({ model, fuel }) => fuel && model), ...(data?.modelsWithFuel ?? [])]),
      dealerIds: distinct([...units.map(({ dealerId }) => dealerId), ...(data?.dealerIds ?? [])])
    }),
    [data, units]
  );
}
