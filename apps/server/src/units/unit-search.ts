import {
  fieldMatching,
  matches,
  scopeOf,
  SEARCH_FIELDS,
  viewUnit,
  type Actor,
  type Page,
  type Unit
} from '@ovens/domain';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import { decode } from '../shared/database/docs';
import type { Db } from '../shared/database/schema';
import { searchUnitsBy, type TailCursor } from '../store/unit-lists.repository';

interface Found {
  unit: Unit;
  /** The place of the field that matched, and the row within that field's tails. */
  position: [field: number, ...TailCursor];
}

/** Every unit in the reader's scope with this text, field by field. One that has it in several comes under the first. */
async function* unitsWith(db: Db, actor: Actor, text: string, batch: number, from?: Found['position']) {
  const { dealerKey, stages } = scopeOf(actor);
  const firstMatch = fieldMatching(text);
  for (const [place, field] of SEARCH_FIELDS.entries()) {
    if (place < (from?.[0] ?? 0) || (field === 'trackingNo' && !stages.includes('shipping'))) continue;
    let after: TailCursor | undefined = from?.[0] === place ? [from[1], from[2]] : undefined;
    for (;;) {
      const rows = await searchUnitsBy(db, field, text, dealerKey, batch, after);
      for (const { tail, unitId, doc } of rows) {
        after = [tail, unitId];
        const unit = viewUnit(actor, decode<Unit>(doc));
        if (firstMatch(unit) === field) yield { unit, position: [place, tail, unitId] } satisfies Found;
      }
      if (rows.length < batch) break;
    }
  }
}

/** A page of `GET /units?q=`. The caller has checked `reachesUnits`. */
export async function searchPage(
  db: Db,
  actor: Actor,
  { q, serial = '', cursor, limit }: PageQuery & { q: string; serial?: string }
): Promise<Page<Unit>> {
  const found: Found[] = [];
  for await (const next of unitsWith(db, actor, q, limit + 1, readCursor(cursor, 'number', 'string', 'string'))) {
    if (matches(next.unit.serial, serial) && found.push(next) > limit) break;
  }
  const { items, nextCursor } = pageOf(found, limit, ({ position }) => position);
  return { items: items.map(({ unit }) => unit), nextCursor };
}
