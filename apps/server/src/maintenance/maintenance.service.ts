import { Injectable } from '@nestjs/common';
import type { MaintenanceEntry, Page } from '@ovens/domain';
import { LAST_CHARACTER, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { latestEntries } from '../store/maintenance.repository';

export type MaintenanceQuery = PageQuery & { unitId?: string };

@Injectable()
export class MaintenanceService {
  constructor(private readonly database: Database) {}

  async list({ unitId, cursor, limit }: MaintenanceQuery): Promise<Page<MaintenanceEntry>> {
    const [before] = readCursor(cursor, 'string') ?? [LAST_CHARACTER];
    const rows = await latestEntries(this.database.reader, unitId, before, limit + 1);
    const { items, nextCursor } = pageOf(rows, limit, ({ place }) => [place]);
    return { items: items.map(({ doc }) => decode<MaintenanceEntry>(doc)), nextCursor };
  }
}
