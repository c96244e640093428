import type { SyncStatus } from '@ovens/sync';
import { create } from 'zustand';

type QueueState = Omit<SyncStatus, 'profile' | 'signedOut'> & { online: boolean };

/** The signed-in user's queue, as the engine last reported it. */
export const useQueue = create<QueueState>(() => ({
  queued: 0,
  notApplied: [],
  syncing: false,
  syncedAt: null,
  loaded: false,
  trouble: null,
  online: true
}));

/** No network, or a network on which our server does not answer. */
export const isOffline = ({ online, trouble }: QueueState) =>
  !online || (trouble !== null && ['offline', 'timeout', 'foreign'].includes(trouble.kind));
