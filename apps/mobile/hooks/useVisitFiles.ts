import { customerIdOf, ownedAmong } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOpenedFiles } from './useOpenedFiles';

/**
 * The ovens of a visit or a signature, sorted by whether they are still its customer's. The address names that customer
 * as `?customer=`. Where it does not, it is whoever has the first oven when the screen opens.
 */
export function useVisitFiles(unitIds: readonly string[]) {
  const { files, searching } = useOpenedFiles(unitIds);
  const { customer } = useLocalSearchParams<{ customer?: string }>();
  const [atOpening, setAtOpening] = useState<string>();
  if (!atOpening && files[0]) setAtOpening(customerIdOf(files[0].unit));
  return { ...ownedAmong(files, customer ?? atOpening), searching };
}
