import type { ApiRequest, Profile } from '@ovens/domain';
import { namespaceOf, NoReply, Scheduler, SyncEngine, type Owner, type Transport } from '@ovens/sync';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { expo } from '@/app.json';
import { newId } from '@/platform/ids';
import { photoFiles } from '@/platform/photo-files';
import { siblingsOf, storage } from '@/platform/storage';
import { listenToServer, type Listener } from './events';
import { send, type Credentials } from './http';
import { keepStopwatch } from './stopwatch';

// Left alone, NetInfo would ping an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const APP_VERSION = expo.version;

/** One person's engine, kept in step with their server. */
export interface Link {
  credentials: Credentials;
  engine: SyncEngine;
  /** The name of this person's part of storage, and of the folder of their photos. */
  folder: string;
  sync(): Promise<void>;
  /** Follows the server's events, which only the person in front of the screen needs. */
  listen(): void;
  stopListening(): void;
  close(): void;
}

/** The present person's link, and those of earlier people whose work is still being sent. */
const openLinks = new Set<Link>();

/** Nobody's edit may overtake a colleague's bad news on the same device, or their Pass would clear a failed oven. */
async function awaitOthersBadNews(own: Link): Promise<void> {
  for (const { engine, credentials } of [...openLinks]) {
    if (engine === own.engine || credentials.server !== own.credentials.server || !engine.status.untold) continue;
    const told = await engine.tellBadNews();
    // News that the server itself turns away would hold up everyone's work for good.
    const turnedAway = engine.status.signedOut || engine.status.trouble?.kind === 'server';
    if (!told && !turnedAway) throw new NoReply('offline');
  }
}

const isEdit = ({ method, path }: ApiRequest) => method !== 'GET' && path !== '/bad-news';

export const openEngine = (owner: Owner, transport: Transport) =>
  SyncEngine.open(
    {
      storage,
      siblings: siblingsOf(namespaceOf(owner)),
      files: photoFiles,
      transport,
      appVersion: APP_VERSION,
      newId,
      now: () => new Date().toISOString()
    },
    owner
  );

/** It sends nothing until its first `sync`, so that every link on the device can be opened before any of them writes. */
export async function openLink(
  credentials: Credentials,
  profile: Profile,
  onOnline: (online: boolean) => void
): Promise<Link> {
  const owner = { server: credentials.server, profile };
  const engine = await openEngine(owner, async (request) => {
    if (isEdit(request)) await awaitOthersBadNews(link);
    const reply = await send(credentials, request);
    // A late reply would put records back on a device that has just been cleared of them.
    if (!openLinks.has(link)) throw new NoReply('offline');
    return reply;
  });
  await keepStopwatch();
  const scheduler = new Scheduler(engine);
  const pull = () => void scheduler.nudge();
  let listener: Listener | undefined;
  const wake = () => {
    listener?.reconnect();
    pull();
  };

  let online = true;
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
    const cameBack = !online && isConnected !== false;
    online = isConnected !== false;
    onOnline(online);
    if (cameBack) wake();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());

  const link: Link = {
    credentials,
    engine,
    folder: namespaceOf(owner),
    sync: scheduler.nudge,
    listen() {
      listener = listenToServer(credentials, {
        onPoke: pull,
        onPatch: (patch) => void engine.receive(patch).then((fitted) => fitted || pull())
      });
    },
    stopListening() {
      listener?.stop();
      listener = undefined;
    },
    close() {
      openLinks.delete(link);
      scheduler.stop();
      link.stopListening();
      stopWatching();
      foreground.remove();
      engine.close();
    }
  };
  openLinks.add(link);
  return link;
}
