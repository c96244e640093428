import { Injectable } from '@nestjs/common';
import {
  canSeeUnit,
  identityKey,
  LIMITS,
  notFound,
  scopeOf,
  viewEvent,
  viewUnit,
  type Actor,
  type HistoryLine,
  type Page,
  type RecallSearch,
  type Unit,
  type UnitChoices
} from '@ovens/domain';
import { LAST_CHARACTER, pageOf, readCursor, type PageQuery } from '../common/paging';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { allUsers } from '../store/users.repository';
import { recalledUnits } from '../store/recall.repository';
import { readFuelledModels } from '../store/derived/fuels';
import { historyOf } from '../store/history.repository';
import { firstUnitOfEach, newestUnits, reachesUnits, searchUnits } from '../store/unit-lists.repository';
import { findUnit } from '../store/units.repository';
import { searchPage } from './unit-search';

export type UnitsQuery = PageQuery & RecallSearch & { serial?: string; q?: string };

/** Each value once, as it was first typed. */
function distinct(values: (string | null)[]): string[] {
  const byKey = new Map(values.flatMap((value) => (value ? [[identityKey(value), value] as const] : [])).reverse());
  return [...byKey.values()].sort((a, b) => a.localeCompare(b));
}

@Injectable()
export class UnitsService {
  constructor(private readonly database: Database) {}

  async list(actor: Actor, query: UnitsQuery): Promise<Page<Unit>> {
    const scope = scopeOf(actor);
    if (!reachesUnits(scope)) return { items: [], nextCursor: null };
    if (query.q) return searchPage(this.database.reader, actor, { ...query, q: query.q });
    const { items, nextCursor } = await (query.part || query.instrument
      ? recalledUnits(this.database.reader, scope.dealerKey, query)
      : this.page(scope.dealerKey, query));
    return { items: items.map(({ doc }) => viewUnit(actor, decode<Unit>(doc))), nextCursor };
  }

  async get(actor: Actor, id: string): Promise<Unit> {
    const unit = await findUnit(this.database.reader, id);
    if (!unit || !canSeeUnit(actor, unit)) throw notFound();
    return viewUnit(actor, unit);
  }

  async choices(): Promise<UnitChoices> {
    const { reader } = this.database;
    const withDealers = [...(await firstUnitOfEach(reader, 'dealerKey')), ...(await allUsers(reader))];
    const models = distinct((await firstUnitOfEach(reader, 'modelKey')).map(({ model }) => model));
    return {
      models,
      modelsWithFuel: models.filter(await readFuelledModels(reader)),
      dealerIds: distinct(withDealers.map(({ dealerId }) => dealerId))
    };
  }

  async history(actor: Actor, id: string, { cursor, limit }: PageQuery): Promise<Page<HistoryLine>> {
    await this.get(actor, id);
    let [before] = readCursor(cursor, 'number') ?? [Number.MAX_SAFE_INTEGER];
    const lines: HistoryLine[] = [];
    while (lines.length <= limit) {
      const events = await historyOf(this.database.reader, id, before, LIMITS.pageMax);
      lines.push(...events.flatMap(({ seq, record }) => viewEvent(actor, String(seq), record) ?? []));
      if (events.length < LIMITS.pageMax) break;
      before = events.at(-1)?.seq ?? 0;
    }
    return pageOf(lines, limit, (line) => [Number(line.id)]);
  }

  private async page(dealerKey: string | null, { serial, cursor, limit }: UnitsQuery): Promise<Page<{ doc: string }>> {
    const { reader } = this.database;
    if (serial) {
      const rows = await searchUnits(reader, serial, dealerKey, limit + 1, readCursor(cursor, 'string', 'string'));
      return pageOf(rows, limit, ({ tail, unitId }) => [tail, unitId]);
    }
    const [before] = readCursor(cursor, 'string') ?? [LAST_CHARACTER];
    return pageOf(await newestUnits(reader, dealerKey, before, limit + 1), limit, ({ place }) => [place]);
  }
}
