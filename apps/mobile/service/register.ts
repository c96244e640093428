import {
  LIMITS,
  type Instrument,
  type InstrumentEdit,
  type NewInstrument,
  type Page,
  type RecallSearch,
  type Unit
} from '@ovens/domain';
import { photoFiles } from '@/platform/photo-files';
import { api, get } from './api';
import type { KeptPhoto } from './photos';

export const instrumentService = {
  add: (body: NewInstrument) => api<Instrument>({ method: 'POST', path: '/instruments', body }),
  update: (id: string, body: InstrumentEdit) => api<Instrument>({ method: 'PATCH', path: `/instruments/${id}`, body }),
  addCertificate: (id: string, file: KeptPhoto) =>
    api<Instrument>({ method: 'POST', path: `/instruments/${id}/certificate`, file }).finally(() =>
      photoFiles.remove(file.path)
    )
};

export const recallService = {
  /** Every page, since a recall must never act on part of its list. */
  async find(search: RecallSearch): Promise<Unit[]> {
    const units: Unit[] = [];
    let cursor: string | undefined;
    do {
      const page = await get<Page<Unit>>('/units', { ...search, cursor, limit: LIMITS.pageMax });
      units.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return units.sort((a, b) => a.serial.localeCompare(b.serial, 'en', { numeric: true }));
  }
};
