import { Global, Module, type DynamicModule, type OnApplicationShutdown, type Provider } from '@nestjs/common';
import { Config, type RedisConfig } from '../config/config';
import { Clock } from './clock';
import { Database } from './database/database';
import { Bus } from './events/bus';
import { FileStore } from './files/file-store';
import { openFileStore } from './files/open';
import { RateLimits } from './limits/rate-limits';
import { Log, openLog } from './log';
import { Mailer } from './mail/mailer';
import { Redis } from './redis';
import { Secrets } from './secrets';

const redisAt = (config: RedisConfig): Provider => ({
  provide: Redis,
  inject: [Secrets, Log],
  useFactory: (secrets: Secrets, log: Log) => Redis.open(config, `ovens:${secrets.digest('redis').slice(0, 12)}`, log)
});

/** What every feature may inject. */
@Global()
@Module({})
export class SharedModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static over(config: Config, database: Database): DynamicModule {
    const providers: Provider[] = [
      { provide: Config, useValue: config },
      { provide: Database, useValue: database },
      { provide: Log, useValue: openLog(config) },
      { provide: Secrets, useFactory: () => Secrets.read(database.reader) },
      { provide: FileStore, useFactory: () => openFileStore(config) },
      ...(config.redis ? [redisAt(config.redis)] : []),
      Bus,
      Clock,
      Mailer,
      RateLimits
    ];
    return { module: SharedModule, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
