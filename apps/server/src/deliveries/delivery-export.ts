import { setImmediate } from 'node:timers/promises';
import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  canSeeUnit,
  CLAIM_STEPS,
  currentCases,
  dayOf,
  isHeld,
  scopeOf,
  stateOf,
  term,
  viewFile,
  type Actor,
  type DamageCase,
  type Inspection,
  type Instant,
  type Shipment,
  type Unit
} from '@ovens/domain';
import { csvFile, type CsvCell } from '../common/csv';
import { download } from '../common/download';
import { LAST_CHARACTER } from '../common/paging';
import { Database } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import { readSettings } from '../store/settings.repository';
import { newestUnits, reachesUnits } from '../store/unit-lists.repository';
import { loadFile } from '../store/units.repository';

const UNITS_A_PAGE = 20;

/** One oven's latest shipment, as the reader of the file may see it. */
interface Delivery {
  unit: Unit;
  shipment: Partial<Shipment>;
  reports: Inspection[];
  /** The last case of an oven that was sent back, which keeps the days of a shipment that has ended. */
  returned?: DamageCase;
  cases: DamageCase[];
  day(instant: Instant | null | undefined): string | null;
}

type Column = [heading: string, cellOf: (delivery: Delivery) => CsvCell];

/** An oven with two cases has two lines in each such cell. */
const eachCase =
  (textOf: (damage: DamageCase) => string | null): Column[1] =>
  ({ cases }) =>
    cases.map((damage) => textOf(damage) ?? '').join('\n');

const findingsOf = ({ findings, checks, notes, wrongSerial }: DamageCase) =>
  [
    wrongSerial && `The label scanned says ${wrongSerial}`,
    ...findings.map(({ kind, place }) => `${term('finding', kind)} ${place}`.trim()),
    ...checks.map((label) => `No: ${label}`),
    notes
  ]
    .filter(Boolean)
    .join('; ');

/** It has no sums for anyone, so that the factory can pass its own copy on to a dealer. */
const COLUMNS: Column[] = [
  ['Serial number', ({ unit }) => unit.serial],
  ['Model', ({ unit }) => unit.model],
  ['Fuel', ({ unit }) => unit.fuel && term('fuel', unit.fuel)],
  ['Dealer ID', ({ unit }) => unit.dealerId],
  ['Customer', ({ unit }) => unit.customer],
  ['Site', ({ unit }) => unit.site],
  ['Carrier', ({ shipment }) => shipment.carrier ?? null],
  ['Tracking number', ({ shipment }) => shipment.trackingNo ?? null],
  [
    'Status',
    ({ unit }) => (unit.delivery?.dispatchedAt ? term('state', stateOf(unit, 'shipping')) : 'Back at the factory')
  ],
  ['On hold', ({ unit }) => term('answer', isHeld(unit) ? 'true' : 'false')],
  ['Dispatched', ({ shipment, returned, day }) => returned?.dispatchedOn ?? day(shipment.dispatchedAt)],
  [
    'Delivered',
    ({ shipment, returned, day }) => (returned && !returned.refused ? returned.deliveredOn : day(shipment.deliveredAt))
  ],
  ['Received by', ({ reports }) => reports[0]?.receiverName ?? null],
  [
    'Reports',
    ({ reports }) =>
      reports.map(({ kind, condition }) => `${term('report', kind)}: ${term('condition', condition)}`).join('\n')
  ],
  ['What is wrong', eachCase(findingsOf)],
  ['Decision', eachCase(({ decision }) => decision && term('decision', decision.type))],
  ['Tell the carrier by', eachCase(({ damaged, tellCarrierBy }) => (damaged ? tellCarrierBy : null))],
  ['Claim reference', eachCase(({ claimReference }) => claimReference)],
  ...CLAIM_STEPS.map((step): Column => [term('claimStep', step), eachCase((damage) => damage[step])])
];

@Injectable()
export class DeliveryExport {
  constructor(private readonly database: Database) {}

  file(actor: Actor): StreamableFile {
    const headings = COLUMNS.map(([heading]) => heading);
    return download('deliveries', 'csv', csvFile(headings, this.rows(actor)));
  }

  private async *rows(actor: Actor): AsyncGenerator<CsvCell[][]> {
    const scope = scopeOf(actor);
    if (!reachesUnits(scope)) return;
    const { timeZone } = await readSettings(this.database.reader);
    const day: Delivery['day'] = (instant) => (instant ? dayOf(instant, timeZone) : null);
    let before: string | undefined = LAST_CHARACTER;
    while (before !== undefined) {
      const page = await newestUnits(this.database.reader, scope.dealerKey, before, UNITS_A_PAGE);
      const rows: CsvCell[][] = [];
      for (const { doc } of page) {
        const delivery = await this.deliveryOf(actor, decode<Unit>(doc));
        if (delivery) rows.push(COLUMNS.map(([, cellOf]) => cellOf({ ...delivery, day })));
      }
      if (rows.length) yield rows;
      before = page.at(-1)?.place;
      // Other requests get their turn between pages.
      await setImmediate();
    }
  }

  private async deliveryOf(actor: Actor, { id, delivery, damageCases }: Unit): Promise<Omit<Delivery, 'day'> | null> {
    const isOut = Boolean(delivery?.dispatchedAt);
    const file =
      isOut || damageCases.length ? await this.database.snapshot((db) => loadFile(db, id, 'shipping')) : null;
    if (!file || !canSeeUnit(actor, file.unit)) return null;
    const { unit, tasks } = viewFile(actor, file);
    const cases = currentCases(unit);
    if (isOut)
      return { unit, cases, shipment: tasks.shipping?.shipment ?? {}, reports: tasks.shipping?.inspections ?? [] };
    // A dealer is not sent a shipment that has ended, but its case names the carrier.
    const last = cases.at(-1);
    return last
      ? { unit, cases, shipment: { carrier: last.carrier, trackingNo: last.trackingNo }, reports: [], returned: last }
      : null;
  }
}
