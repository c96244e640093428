import type { Stage } from '@ovens/domain';
import { router } from 'expo-router';
import { useContext } from 'react';
import { DetailPaneContext } from '@/components/navigation/panes';

/** A task that is open beside its list only has to close. */
export function useReturnToQueue(stage: Stage): () => void {
  return useContext(DetailPaneContext)?.close ?? (() => router.dismissTo(`/queue/${stage}`));
}
