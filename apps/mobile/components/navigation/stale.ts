import type { SyncStatus } from '@ovens/sync';

type Contact = Pick<SyncStatus, 'trouble' | 'outdated' | 'syncedAt'> & { online: boolean };

/** The phone cannot vouch for its records: the last round did not finish, whatever stopped it, or none has yet. */
export const isStale = ({ online, trouble, outdated, syncedAt }: Contact) =>
  !online || trouble !== null || outdated || syncedAt === null;
