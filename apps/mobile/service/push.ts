import type { Notification } from '@ovens/domain';
import type { SyncEngine } from '@ovens/sync';

type Handler = (notification: Notification) => void;

/** Where a push vendor would plug in. With none, nothing arrives while the app is closed. */
export interface PushGateway {
  /** The device's token, or null if the person declined. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(handler: Handler): () => void;
}

/** Gives a fixed token and emits what it is told to. */
export class LocalPushGateway implements PushGateway {
  static readonly TOKEN = 'local-push-token';
  private readonly handlers = new Set<Handler>();

  constructor(private readonly permitted = true) {}

  register = async () => (this.permitted ? LocalPushGateway.TOKEN : null);

  onReceive(handler: Handler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(notification: Notification): void {
    this.handlers.forEach((handler) => handler(notification));
  }
}

/** Emits each notification that the server's events bring while the app is open. */
export class LivePushGateway implements PushGateway {
  constructor(private readonly engine: SyncEngine) {}

  register = async () => 'live';

  onReceive(handler: Handler): () => void {
    const { engine } = this;
    let known = engine.status.loaded ? engine.view.list('notification') : null;
    return engine.subscribe(() => {
      const inbox = engine.view.list('notification');
      if (inbox === known || !engine.status.loaded) return;
      const ids = new Set((known ?? inbox).map(({ id }) => id));
      known = inbox;
      inbox.filter(({ id, readAt }) => !ids.has(id) && !readAt).forEach(handler);
    });
  }
}
