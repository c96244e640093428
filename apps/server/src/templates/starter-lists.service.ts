import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Template } from '@ovens/domain';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { liveTemplates, saveTemplate } from '../store/templates.repository';

/** Moves the starter lists that no admin has saved to this release's. Tasks keep the revision that they began on. */
@Injectable()
export class StarterListsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock
  ) {}

  private async revisionsDue(db: Db): Promise<Template[]> {
    const { newerStarters } = await import('@ovens/domain/starter');
    return newerStarters(await liveTemplates(db), this.clock.now());
  }

  async onModuleInit(): Promise<void> {
    if (!(await this.revisionsDue(this.database.reader)).length) return;
    // Another server that shares the database may have done it meanwhile.
    await this.database.write(async (write) => {
      for (const template of await this.revisionsDue(write.db)) await saveTemplate(write, template, null);
    });
  }
}
