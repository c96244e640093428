import type { SyncStatus } from '@ovens/sync';
import { useOthers } from '@/store/others';

type Contact = Pick<SyncStatus, 'trouble' | 'outdated' | 'syncedAt'> & { online: boolean };

/** The phone cannot vouch for its records: the last round did not finish, whatever stopped it, or none has yet. */
export const isStale = ({ online, trouble, outdated, syncedAt }: Contact) =>
  !online || trouble !== null || outdated || syncedAt === null;

/** Whether someone who used this device earlier has work on it that the server does not have. */
export const useOthersWait = () => useOthers((others) => Object.values(others).some(({ unsent }) => unsent > 0));
