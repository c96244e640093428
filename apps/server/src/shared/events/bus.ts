import { randomUUID } from 'node:crypto';
import { Injectable, Optional, type OnModuleInit } from '@nestjs/common';
import { Database, type SharedPatch } from '../database/database';
import { Redis } from '../redis';

/** With null for the topics, some commits may have been missed, so everyone should look. */
type Listener = (topics: string[] | null, patches: SharedPatch[]) => void;

/** Carries the topics and patches of each commit to this server's listeners, and through Redis to the other servers'. */
@Injectable()
export class Bus implements OnModuleInit {
  private readonly origin = randomUUID();
  private readonly listeners: Listener[] = [];

  constructor(
    private readonly database: Database,
    @Optional() private readonly redis?: Redis
  ) {}

  async onModuleInit(): Promise<void> {
    const { redis, origin } = this;
    const channel = `${redis?.prefix}:pokes`;
    this.database.onCommit((topics, patches) => {
      this.deliver(topics, patches);
      redis?.commands.publish(channel, JSON.stringify({ origin, topics, patches })).catch(() => {});
    });
    if (!redis) return;

    const receive = (text: string) => {
      const message = JSON.parse(text) as { origin: string; topics: string[]; patches?: SharedPatch[] };
      if (message.origin !== origin) this.deliver(message.topics, message.patches ?? []);
    };
    const subscribe = () => redis.subscriber.subscribe(channel, receive).catch(() => {});
    redis.subscriber.on('ready', () => subscribe().then(() => this.deliver(null, [])));
    if (redis.subscriber.isReady) await subscribe();
  }

  listen(listener: Listener): void {
    this.listeners.push(listener);
  }

  private deliver(topics: string[] | null, patches: SharedPatch[]): void {
    for (const listener of this.listeners) listener(topics, patches);
  }
}
