import { useCallback } from 'react';
import { toast } from '@/store/toast';
import { useWords } from './useWords';

/** Runs work that has no form of its own to show a failure in. Resolves with whether it succeeded. */
export function useToastOnFailure() {
  const { failure } = useWords();
  return useCallback(
    async (work: () => Promise<unknown>) => {
      try {
        await work();
        return true;
      } catch (error) {
        toast(failure(error));
        return false;
      }
    },
    [failure]
  );
}
