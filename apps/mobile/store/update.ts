import { create } from 'zustand';
import { updates } from '@/platform/updates';

interface UpdateState {
  /** The server no longer serves this app. */
  needed: boolean;
  /** The person chose to keep working in this app for now. */
  postponed: boolean;
  /** A newer build has been fetched. */
  ready: boolean;
}

export const useUpdate = create<UpdateState>(() => ({ needed: false, postponed: false, ready: false }));

export const watchForUpdates = () => updates.watch(() => useUpdate.setState({ ready: true }));

export function setUpdateNeeded(needed: boolean): void {
  useUpdate.setState({ needed, postponed: false });
  if (needed) updates.check();
}
