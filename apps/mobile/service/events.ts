import EventSource from 'react-native-sse';
import { bearer, type Credentials } from './http';

const RECONNECT_MS = 3_000;

/**
 * Calls `onPoke` whenever the server has news, and on each connection, to catch what was missed in between.
 * The library does not reconnect after a dropped socket, so each stream is used once.
 */
export function listenForPokes(credentials: Credentials, onPoke: () => void): { reconnect(): void; stop(): void } {
  let source: EventSource<'poke'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const stop = () => {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  };
  const reconnect = () => {
    stop();
    const options = { headers: bearer(credentials), timeoutBeforeConnection: 0, pollingInterval: 500 };
    source = new EventSource<'poke'>(`${credentials.server}/events`, options);
    source.addEventListener('open', onPoke);
    source.addEventListener('poke', onPoke);
    source.addEventListener('error', (event) => {
      if ('xhrStatus' in event && event.xhrStatus === 401) onPoke();
      stop();
      timer = setTimeout(reconnect, RECONNECT_MS * (1 + Math.random()));
    });
  };
  reconnect();
  return { reconnect, stop };
}
