import { Injectable } from '@nestjs/common';
import { jsonPage, type Json } from '../common/json';
import { LAST_CHARACTER, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { latestEntries } from './maintenance.repository';

export type MaintenanceQuery = PageQuery & { unitId?: string };

@Injectable()
export class MaintenanceService {
  constructor(private readonly database: Database) {}

  async list({ unitId, cursor, limit }: MaintenanceQuery): Promise<Json> {
    const [before] = readCursor(cursor, 'string') ?? [LAST_CHARACTER];
    const rows = await latestEntries(this.database.reader, unitId, before, limit + 1);
    const { items, nextCursor } = pageOf(rows, limit, ({ place }) => [place]);
    return jsonPage(
      items.map(({ doc }) => doc),
      nextCursor
    );
  }
}
