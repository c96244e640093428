import type { SyncStatus } from '@ovens/sync';
import { create } from 'zustand';

type QueueState = Omit<SyncStatus, 'profile' | 'signedOut'> & { online: boolean };

/** The signed-in user's queue, as the engine last reported it. */
export const useQueue = create<QueueState>(() => ({
  queued: 0,
  untold: 0,
  outdated: false,
  notApplied: [],
  syncing: false,
  syncedAt: null,
  loaded: false,
  trouble: null,
  online: true
}));

export const setOnline = (online: boolean) => useQueue.setState({ online });

/** How many edits the server does not have, whether they are queued or were not applied. */
export const unsentIn = ({ queued, notApplied }: Pick<SyncStatus, 'queued' | 'notApplied'>) =>
  notApplied.reduce((sum, { entries }) => sum + entries.length, queued);

/** No network, or a network on which our server does not answer. */
export const isOffline = ({ online, trouble }: QueueState) =>
  !online || (trouble !== null && ['offline', 'timeout', 'untrusted', 'foreign'].includes(trouble.kind));
