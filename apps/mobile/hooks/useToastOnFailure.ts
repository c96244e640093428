import { useCallback } from 'react';
import { toast, useToast } from '@/store/toast';
import { useWords } from './useWords';

/** Runs work that has no form of its own to show a failure in. Resolves with whether it succeeded. */
export function useToastOnFailure() {
  const { failure } = useWords();
  return useCallback(
    async (work: () => Promise<unknown>) => {
      const forCustomer = useToast.getState().withCustomer;
      try {
        await work();
        return true;
      } catch (error) {
        toast(failure(error), { forCustomer });
        return false;
      }
    },
    [failure]
  );
}
