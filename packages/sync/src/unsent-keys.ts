import { DRAFT } from './drafts';
import { KEYS_1 } from './formats/format-1';
import { OUTBOX_KEYS } from './outbox';

/** An edit without its stored request would go again under a new key, and without its format it could be misread. */
const UNSENT = [OUTBOX_KEYS.edit, OUTBOX_KEYS.request, DRAFT, 'format', KEYS_1.edit, KEYS_1.setback, KEYS_1.ownRun];

/** Whether a key of the device's storage is part of someone's unsent work, which no pull could bring back. */
export function isUnsentWork(key: string): boolean {
  const afterNamespace = key.indexOf('/') + 1;
  return afterNamespace > 0 && UNSENT.some((start) => key.startsWith(start, afterNamespace));
}
