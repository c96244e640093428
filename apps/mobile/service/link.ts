import type { Profile } from '@ovens/domain';
import { namespaceOf, Scheduler, SyncEngine } from '@ovens/sync';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { newId } from '@/platform/ids';
import { photoFiles } from '@/platform/photo-files';
import { siblings, storage } from '@/platform/storage';
import { listenForPokes } from './events';
import { send, type Credentials } from './http';

// Left alone, NetInfo would ping an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** One signed-in user's engine, kept in step with their server. */
export interface Link {
  credentials: Credentials;
  engine: SyncEngine;
  /** The folder of this user's photos. */
  folder: string;
  sync(): Promise<void>;
  close(): void;
}

export async function openLink(
  credentials: Credentials,
  profile: Profile,
  onOnline: (online: boolean) => void
): Promise<Link> {
  const owner = { server: credentials.server, profile };
  const engine = await SyncEngine.open(
    {
      storage,
      siblings,
      files: photoFiles,
      transport: (request) => send(credentials, request),
      newId,
      now: () => new Date().toISOString()
    },
    owner
  );
  const scheduler = new Scheduler(engine);
  const pokes = listenForPokes(credentials, () => void scheduler.nudge());
  const wake = () => {
    pokes.reconnect();
    void scheduler.nudge();
  };

  let online = true;
  const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
    const cameBack = !online && isConnected !== false;
    online = isConnected !== false;
    onOnline(online);
    if (cameBack) wake();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  void scheduler.nudge().then(engine.tidy).catch(console.warn);

  return {
    credentials,
    engine,
    folder: namespaceOf(owner),
    sync: scheduler.nudge,
    close() {
      scheduler.stop();
      pokes.stop();
      stopWatching();
      foreground.remove();
      engine.close();
    }
  };
}
