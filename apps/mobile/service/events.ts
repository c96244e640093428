import type { TaskPatch } from '@ovens/domain';
import EventSource from 'react-native-sse';
import { headersOf, type Credentials } from './http';

const RECONNECT_MS = 3_000;

export interface ServerNews {
  /** There is something to pull. It is also called on each connection, to catch what was missed in between. */
  onPoke(): void;
  /** What one write changed in one task. */
  onPatch(patch: TaskPatch): void;
}

export interface Listener {
  reconnect(): void;
  stop(): void;
}

/** The library does not reconnect after a dropped socket, so each stream is used once. */
export function listenToServer(credentials: Credentials, { onPoke, onPatch }: ServerNews): Listener {
  let source: EventSource<'poke'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const stop = () => {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  };
  const reconnect = () => {
    stop();
    const options = { headers: headersOf(credentials), timeoutBeforeConnection: 0, pollingInterval: 500 };
    source = new EventSource<'poke'>(`${credentials.server}/events`, options);
    source.addEventListener('open', onPoke);
    source.addEventListener('poke', onPoke);
    source.addEventListener('message', ({ data }) => {
      if (data) onPatch(JSON.parse(data) as TaskPatch);
    });
    source.addEventListener('error', (event) => {
      // The pull meets the same refusal, and the engine then reports that the session is over or the app too old.
      if ('xhrStatus' in event && [401, 426].includes(event.xhrStatus)) onPoke();
      stop();
      timer = setTimeout(reconnect, RECONNECT_MS * (1 + Math.random()));
    });
  };
  reconnect();
  return { reconnect, stop };
}
