import type { Updates } from './types';

/** A native app is updated by installing a new build over it. */
export const updates: Updates = { watch: () => undefined, check: () => undefined, install: null };
