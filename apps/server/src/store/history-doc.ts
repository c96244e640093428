import type { HistoryEvent } from '@ovens/domain';
import { decode } from '../shared/database/docs';

/** What few lines have. A field that is added to `HistoryEvent` is kept here without any change to this file. */
type Extras = Partial<Omit<HistoryEvent, 'unitId' | 'code' | 'stage' | 'audience' | 'by' | 'at' | 'doneAt' | 'params'>>;

/** Every answer adds a line, so field names alone would be a fifth of the database. Times are in milliseconds. */
type HistoryDoc = [
  code: HistoryEvent['code'],
  stage: HistoryEvent['stage'],
  audience: HistoryEvent['audience'],
  byId: string,
  byName: string,
  at: number,
  doneEarlierBy: number,
  params: HistoryEvent['params'],
  extras?: Extras
];

export function historyDocOf(event: HistoryEvent): string {
  const { unitId, code, stage, audience, by, at, doneAt, params, detail, dealerId, ...others } = event;
  const extras = { detail: detail ?? undefined, dealerId: dealerId ?? undefined, ...others };
  const time = Date.parse(at);
  const ownParams = Object.fromEntries(
    Object.entries(params).filter(([name, value]) => name !== 'stage' || value !== stage)
  );
  const doc: HistoryDoc = [code, stage, audience, by.id, by.name, time, time - Date.parse(doneAt), ownParams];
  if (Object.values(extras).some((value) => value !== undefined)) doc.push(extras);
  return JSON.stringify(doc);
}

export function historyEventIn(unitId: string, doc: string): HistoryEvent {
  const [code, stage, audience, id, name, at, doneEarlierBy, params, extras] = decode<HistoryDoc>(doc);
  return {
    unitId,
    code,
    stage,
    audience,
    by: { id, name },
    at: new Date(at).toISOString(),
    doneAt: new Date(at - doneEarlierBy).toISOString(),
    params: stage ? { stage, ...params } : params,
    detail: null,
    dealerId: null,
    ...extras
  };
}
