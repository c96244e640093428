import type { Start } from '@ovens/domain';
import { Stopwatch } from '@ovens/sync';
import { AppState } from 'react-native';
import { storage } from '@/platform/storage';

/** The most that a timer loses, until the next contact, if the app is killed. */
const SAVE_EVERY_MS = 2_000;

/** One for the device, so that a timer runs on when another person takes over the tablet. */
export const stopwatch = new Stopwatch({ steady: () => performance.now(), wall: () => Date.now() }, storage);

AppState.addEventListener('change', (state) => state !== 'active' && stopwatch.loseStep());

/** If storage fails, a timer only counts short until the next contact. */
const ignore = () => undefined;
let loaded: Promise<void> | undefined;
let saving: ReturnType<typeof setTimeout> | undefined;

const load = () => (loaded ??= stopwatch.load().catch(ignore));

/** Saves now, and again for as long as a timer runs. */
export async function keepStopwatch(): Promise<void> {
  await load();
  clearTimeout(saving);
  if (stopwatch.isTiming) saving = setTimeout(() => void keepStopwatch(), SAVE_EVERY_MS);
  await stopwatch.save().catch(ignore);
}

/** Makes sure that a running timer is being counted, whoever started it. */
export async function followTimer(start: Start): Promise<void> {
  await load();
  if (stopwatch.adopt(start)) await keepStopwatch();
}

/** @param date a reply's Date header. */
export function hearServerTime(date: unknown): void {
  const time = Date.parse(String(date));
  if (!Number.isNaN(time) && stopwatch.hear(time)) void keepStopwatch();
}
