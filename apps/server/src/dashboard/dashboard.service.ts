import { Injectable } from '@nestjs/common';
import type { Actor, Dashboard } from '@ovens/domain';
import { Database } from '../shared/database/database';
import { dashboardFor } from '../store/derived/counts';

@Injectable()
export class DashboardService {
  constructor(private readonly database: Database) {}

  get(actor: Actor): Promise<Dashboard> {
    return dashboardFor(this.database.reader, actor);
  }
}
