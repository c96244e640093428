// The people who used this device before the present one, and the work that they left on it.
import { Refusal, type ErrorBody, type Profile } from '@ovens/domain';
import { clearShelfOfFormat1, shelvesOfFormat1 } from '@ovens/sync';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { documents } from '@/platform/documents';
import { secrets } from '@/platform/secrets';
import { storage } from '@/platform/storage';
import { authService } from '@/service/auth';
import { clearLeftovers, removeUnusedPhotos } from '@/service/leftovers';
import { openLink, type Link } from '@/service/link';
import { pins } from './pins';
import { usePreferences } from './preferences';
import { setOnline, unsentIn } from './queue';
import { wasShutOut } from './session-end';

interface Leaver {
  server: string;
  profile: Profile;
  unsent: number;
  /** What their token is kept for: their whole queue after Switch user, and only their bad news after Sign out. */
  sends: 'queue' | 'bad news' | null;
  /** Their copy of the factory has yet to be removed. */
  toClear: boolean;
}

/** All that the present person is shown of an earlier one's work. */
export interface Waiting {
  name: string | null;
  unsent: number;
  sending: boolean;
}

/** By the name of each person's part of storage. */
export const useOthers = create<Record<string, Waiting>>(() => ({}));

const LEAVER = 'left/';
const tokenKeyOf = (namespace: string) => `token.${namespace}`;
const senders = new Map<string, Link>();
/** Someone who signs in again must not find their storage in the middle of being cleared. */
const changes = new Mutex();

async function leavers(): Promise<Map<string, Leaver>> {
  const entries = await storage.entries(LEAVER);
  return new Map(entries.map(([key, value]) => [key.slice(LEAVER.length), JSON.parse(value) as Leaver]));
}

/** 1.0.0 kept no note of who had left, but their storage is still here. */
const leftUnderFirstRelease = () => shelvesOfFormat1(storage, usePreferences.getState().server);

const show = (namespace: string, { profile, unsent, sends }: Leaver) =>
  useOthers.setState({ [namespace]: { name: profile.name, unsent, sending: sends !== null } });

function save(namespace: string, leaver: Leaver): Promise<void> {
  show(namespace, leaver);
  return storage.setMany([[LEAVER + namespace, JSON.stringify(leaver)]]);
}

async function forget(namespace: string): Promise<void> {
  useOthers.setState(({ [namespace]: gone, ...others }) => others, true);
  await storage.removeMany([LEAVER + namespace]);
}

/** With no signal the server is not told, and the session there runs out by itself. */
export const revoke = (credentials: Link['credentials']) => void authService.logout(credentials).catch(() => undefined);

/** A session that a PIN leads back to stays open. */
async function revokeUnlessPinned({ folder, credentials }: Link): Promise<void> {
  if (!(await pins.sessionOf(folder))) revoke(credentials);
}

/** Those who have a PIN keep their records, to work on with no signal. */
async function leaversToClear(): Promise<[string, Leaver][]> {
  const pinned = await pins.all();
  return [...(await leavers())].filter(([namespace]) => !pinned.has(namespace));
}

/** A link that is still sending pulls the records again, so its person stays marked until it has finished. */
async function clear(namespace: string, leaver: Leaver): Promise<void> {
  const sender = senders.get(namespace);
  await clearLeftovers(leaver, sender?.engine);
  if (!sender) await (leaver.unsent ? save(namespace, { ...leaver, toClear: false }) : forget(namespace));
}

async function stopSending(link: Link, refusal: ErrorBody | null): Promise<void> {
  const { folder, engine } = link;
  const earlier = (await leavers()).get(folder);
  if (senders.get(folder) !== link) return;
  senders.delete(folder);
  link.close();
  // Another tab may have signed this person in again.
  if (!earlier) return;
  await secrets.set(tokenKeyOf(folder), null);
  await (refusal ? pins.forget(folder) : revokeUnlessPinned(link));
  const toClear = earlier.toClear || wasShutOut(refusal);
  const leaver: Leaver = { ...earlier, unsent: unsentIn(engine.status), sends: null, toClear };
  await save(folder, leaver);
  if (toClear) await clear(folder, leaver);
}

function keepSending(link: Link, leaver: Leaver): void {
  senders.set(link.folder, link);
  const unsubscribe = link.engine.subscribe(() => {
    const { status } = link.engine;
    show(link.folder, { ...leaver, unsent: unsentIn(status) });
    const left = status.untold + (leaver.sends === 'queue' ? status.queued : 0);
    if (status.syncing || (left > 0 && !status.signedOut)) return;
    unsubscribe();
    changes.runExclusive(() => stopSending(link, status.signedOut)).catch(console.warn);
  });
}

/** Takes over the link of a person who is leaving the screen. What they have yet to send decides whether it lives on. */
export const handOver = (link: Link, wanted: Leaver['sends']) =>
  changes.runExclusive(async () => {
    const { folder, credentials, engine } = link;
    const { profile, queued, untold, signedOut } = engine.status;
    const sends = untold > 0 || (wanted === 'queue' && queued > 0) ? wanted : null;
    const leaver = { server: credentials.server, profile, unsent: unsentIn(engine.status), sends, toClear: false };
    if (sends) await secrets.set(tokenKeyOf(folder), credentials.token ?? null);
    await save(folder, leaver);
    await pins.follow(folder, profile);
    link.stopListening();
    if (sends) {
      keepSending(link, leaver);
      return void link.sync();
    }
    link.close();
    if (!signedOut) await revokeUnlessPinned(link);
  });

/** Ends the sending for a person who is back, since their new session sends the same queue. */
export const takeBack = (namespace: string, newToken: string) =>
  changes.runExclusive(async () => {
    senders.get(namespace)?.close();
    senders.delete(namespace);
    const server = (await leavers()).get(namespace)?.server;
    const token = await secrets.get(tokenKeyOf(namespace));
    await secrets.set(tokenKeyOf(namespace), null);
    await forget(namespace);
    if (server && token && token !== newToken) revoke({ server, token });
    // A PIN belongs to one session. Otherwise it would outlive a reset that this device had not heard of.
    const pinned = await pins.sessionOf(namespace);
    if (!pinned || pinned.token === newToken) return;
    await pins.forget(namespace);
    if (pinned.token !== token) revoke(pinned);
  });

/** Gives the session that a right PIN leads back to. After the last wrong one, unsent work still goes. */
export async function tryPin(namespace: string, digits: string) {
  const guess = await pins.guess(namespace, digits);
  if (!guess.right && guess.ended && !senders.has(namespace)) revoke(guess.ended);
  return guess;
}

/** Asks the server about each session that a PIN leads back to, and drops those that it has ended. */
export async function checkPins(): Promise<void> {
  const check = async ([namespace, { server, token }]: [string, Link['credentials']]) => {
    const error: unknown = await authService.me({ server, token }).catch((failure: unknown) => failure);
    if (!(error instanceof Refusal) || error.status !== 401) return;
    await changes.runExclusive(async () => {
      if ((await pins.sessionOf(namespace))?.token !== token) return;
      const earlier = wasShutOut(error.body) ? (await leavers()).get(namespace) : undefined;
      const leaver = earlier && { ...earlier, toClear: true };
      if (leaver) await save(namespace, leaver);
      await pins.forget(namespace);
      if (leaver) await clear(namespace, leaver);
    });
  };
  await Promise.all([...(await pins.all())].map(check));
}

/** Comes before `clearDevice`, so that an app which is closed in the middle of that finishes it at its next start. */
export const markForClearing = () =>
  changes.runExclusive(async () => {
    for (const [namespace, leaver] of await leaversToClear()) await save(namespace, { ...leaver, toClear: true });
  });

/** Leaves on the device only unsent work, whoever it belongs to, and the records of those with a PIN. */
export const clearDevice = () =>
  changes.runExclusive(async () => {
    documents.forgetShared();
    for (const [namespace, leaver] of await leaversToClear()) await clear(namespace, leaver);
    for (const { namespace } of await leftUnderFirstRelease()) {
      await clearShelfOfFormat1(storage, namespace);
      await removeUnusedPhotos(namespace);
    }
  });

export const countFirstReleaseWork = () =>
  changes.runExclusive(async () => {
    for (const { namespace, name, unsent } of await leftUnderFirstRelease()) {
      useOthers.setState({ [namespace]: { name, unsent, sending: false } });
    }
  });

/** Carries on, at the app's start, with whatever earlier people left. It never waits for the network. */
export const resumeOthers = () =>
  changes.runExclusive(async () => {
    for (const [namespace, stored] of await leavers()) {
      if (senders.has(namespace)) continue;
      const token = await secrets.get(tokenKeyOf(namespace));
      const leaver = token ? stored : { ...stored, sends: null };
      show(namespace, leaver);
      if (token) keepSending(await openLink({ server: leaver.server, token }, leaver.profile, setOnline), leaver);
      else if (leaver.toClear) await clear(namespace, leaver);
    }
    for (const link of senders.values()) void link.sync();
  });
