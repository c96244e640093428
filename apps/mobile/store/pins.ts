// The people who can take this device back with a PIN. Their session stays open for that, beside the present one.
import { digestOf, LIMITS, type Profile } from '@ovens/domain';
import { namespaceOf } from '@ovens/sync';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { newId } from '@/platform/ids';
import { secrets } from '@/platform/secrets';
import { storage } from '@/platform/storage';
import type { StoredSession } from './stored-session';

/** No digest can hide a few digits from someone who can read secure storage. The count of tries is the real guard. */
interface Pin {
  session: StoredSession;
  salt: string;
  digest: string;
  triesLeft: number;
}

/** By the name of each person's part of storage. */
export const usePinHolders = create<Record<string, Profile>>(() => ({}));

/** Secure storage cannot be listed, so ordinary storage says whose PINs it holds. */
const HOLDER = 'pin/';
const secretKeyOf = (namespace: string) => `pin.${namespace}`;
/** Guesses that overlap must not count as one. */
const turns = new Mutex();

async function read(namespace: string): Promise<Pin | null> {
  const text = await secrets.get(secretKeyOf(namespace));
  return text ? (JSON.parse(text) as Pin) : null;
}

async function write(namespace: string, pin: Pin): Promise<void> {
  await secrets.set(secretKeyOf(namespace), JSON.stringify(pin));
  usePinHolders.setState({ [namespace]: pin.session.profile });
}

async function remove(namespace: string): Promise<void> {
  await secrets.set(secretKeyOf(namespace), null);
  usePinHolders.setState(({ [namespace]: gone, ...others }) => others, true);
  await storage.removeMany([HOLDER + namespace]);
}

/** A guess that used up the last try gives the session that it ended, which is yet to be revoked. */
export type Guess =
  { right: true; session: StoredSession } | { right: false; triesLeft: number; ended?: StoredSession };

export const pins = {
  sessionOf: async (namespace: string) => (await read(namespace))?.session ?? null,

  /** Reads them afresh, since another browser tab may have changed them. */
  all: () =>
    turns.runExclusive(async () => {
      const sessions = new Map<string, StoredSession>();
      for (const [key] of await storage.entries(HOLDER)) {
        const namespace = key.slice(HOLDER.length);
        const pin = await read(namespace);
        if (pin) sessions.set(namespace, pin.session);
      }
      usePinHolders.setState(
        Object.fromEntries([...sessions].map(([namespace, { profile }]) => [namespace, profile])),
        true
      );
      return sessions;
    }),

  set: (session: StoredSession, digits: string) =>
    turns.runExclusive(async () => {
      const [namespace, salt] = [namespaceOf(session), newId()];
      await storage.setMany([[HOLDER + namespace, 'true']]);
      await write(namespace, { session, salt, digest: digestOf([salt, digits]), triesLeft: LIMITS.pinTries });
    }),

  /** Keeps the name and role that a person had when they last used the device. */
  follow: (namespace: string, profile: Profile) =>
    turns.runExclusive(async () => {
      const pin = await read(namespace);
      if (pin) await write(namespace, { ...pin, session: { ...pin.session, profile } });
    }),

  forget: (namespace: string) => turns.runExclusive(() => remove(namespace)),

  guess: (namespace: string, digits: string) =>
    turns.runExclusive(async (): Promise<Guess> => {
      const pin = await read(namespace);
      const triesLeft = Math.max(0, (pin?.triesLeft ?? 0) - 1);
      if (pin?.triesLeft) {
        // The try is spent before it is judged, so that closing the app at that moment wins nothing.
        await write(namespace, { ...pin, triesLeft });
        if (digestOf([pin.salt, digits]) === pin.digest) {
          await write(namespace, { ...pin, triesLeft: LIMITS.pinTries });
          return { right: true, session: pin.session };
        }
      }
      if (triesLeft > 0) return { right: false, triesLeft };
      await remove(namespace);
      return { right: false, triesLeft, ended: pin?.session };
    })
};
