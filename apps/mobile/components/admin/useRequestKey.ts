import { digestOf } from '@ovens/domain';
import { useState } from 'react';
import { newId } from '@/platform/ids';

/** Gives the same request the same key while a sheet is open, so that trying again after a lost reply gets that reply. */
export function useRequestKey() {
  const [visit] = useState(newId);
  return (request: unknown) => digestOf([visit, request]);
}
