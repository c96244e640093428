import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { FileStore } from '../shared/files/file-store';
import { Log } from '../shared/log';
import { deleteDiscardedFiles, discardRemovedPhotos } from './photos';
import { beginRound, type Chore, type Round } from './round';
import { pruneInbox, pruneRemovals, slimReceipts } from './rows';

const LOOK_EVERY_MS = 60 * 60_000;
const BETWEEN_BATCHES_MS = 10;

/** Once a day, on whichever server comes first, deletes what no phone and no record can still need. */
@Injectable()
export class PruningService implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;
  private stopping = false;

  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  onApplicationBootstrap(): void {
    const report = ({ stack }: Error) => this.log.error({ error: { stack } }, 'pruning failed');
    this.timer = setInterval(() => {
      this.running ??= this.pruneIfDue()
        .catch(report)
        .finally(() => (this.running = undefined));
    }, LOOK_EVERY_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    clearInterval(this.timer);
    await this.running;
  }

  async pruneIfDue(): Promise<void> {
    const round = await beginRound(this.database, this.clock.now());
    if (!round) return;
    const chores = this.chores(round);
    while (!this.stopping && !(await chores.next()).done) await sleep(BETWEEN_BATCHES_MS);
  }

  private async *chores(round: Round): Chore {
    yield* pruneRemovals(round);
    for (const { id } of await this.database.reader.selectFrom('users').select('id').execute()) {
      yield* pruneInbox(round, id);
      yield* slimReceipts(round, id);
    }
    yield* discardRemovedPhotos(round);
    yield* deleteDiscardedFiles(round, this.files);
  }
}
