import type { RedisClientType } from 'redis';
import type { RedisConfig } from '../config/config';
import type { Log } from './log';

const RETRY_MS = 500;

/**
 * Connects afresh when a ping goes unanswered. The client's own timeout counts what it sends as a sign of life, so on
 * a silent link it would pile up commands for as long as requests keep coming.
 */
function watch(client: RedisClientType, deadlineMs: number): void {
  let awaitsPong = false;
  const timer = setInterval(() => {
    if (!client.isOpen) return clearInterval(timer);
    if (!client.isReady) return;
    if (awaitsPong) {
      client.emit('error', new Error('A ping was not answered'));
      client.destroy();
      client.connect().catch(() => {});
      return;
    }
    awaitsPong = true;
    const settled = () => (awaitsPong = false);
    client.ping().then(settled, settled);
  }, deadlineMs / 3).unref();
}

/** Redis holds nothing that must last. While it is away, commands fail at once and the connection keeps trying. */
export class Redis {
  private constructor(
    readonly commands: RedisClientType,
    readonly subscriber: RedisClientType,
    /** Keeps this factory's keys and channel apart from another's. */
    readonly prefix: string
  ) {}

  static async open({ url, deadlineMs }: RedisConfig, prefix: string, log: Log): Promise<Redis> {
    const { createClient } = await import('redis');
    const connect = async () => {
      const client: RedisClientType = createClient({
        url,
        disableOfflineQueue: true,
        socket: { reconnectStrategy: RETRY_MS, socketTimeout: deadlineMs }
      });
      let reported = false;
      client.on('ready', () => (reported = false));
      client.on('error', (error: Error) => {
        if (!reported) log.warn({ reason: error.message }, 'Redis cannot be reached');
        reported = true;
      });
      await new Promise((settled) => {
        client.once('error', settled).connect().then(settled, settled);
        setTimeout(settled, 4 * RETRY_MS).unref();
      });
      watch(client, deadlineMs);
      return client;
    };
    const [commands, subscriber] = await Promise.all([connect(), connect()]);
    return new Redis(commands, subscriber, prefix);
  }

  onApplicationShutdown(): void {
    for (const client of [this.commands, this.subscriber]) if (client.isOpen) client.destroy();
  }
}
