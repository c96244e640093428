import {
  HEADERS,
  LIMITS,
  type CarrierDamage,
  type HistoryLine,
  type ImportReport,
  type Invitation,
  type ListImportReport,
  type Page,
  type Period,
  type QualitySummary,
  type ReadingSeries,
  type RecallSearch,
  type Reading,
  type Revision,
  type RevisionRow,
  type TaskRow,
  type Template,
  type TestedUnit,
  type Unit,
  type UnitChoices,
  type User,
  type Variant
} from '@ovens/domain';
import i18n from 'i18next';
import { localeFor } from '@/locales/locale';
import { documents } from '@/platform/documents';
import { api, get } from './api';
import type { HttpRequest } from './http';

type Query = NonNullable<HttpRequest['query']>;
const at = encodeURIComponent;

export const accountService = {
  update: (body: object) => api({ method: 'PATCH', path: '/me', body }),
  changePassword: (body: object) => api({ method: 'POST', path: '/me/password', body }),
  readInbox: () => api({ method: 'POST', path: '/notifications/read', body: {} })
};

/** A repeat of a request under its key gets the first reply. */
const keyed = (key: string) => ({ [HEADERS.idempotencyKey]: key });

export const userService = {
  page: (cursor?: string) => get<Page<User>>('/users', { cursor, limit: LIMITS.pageMax }),
  invite: (body: object, key: string) => api<Invitation>({ method: 'POST', path: '/users', body, headers: keyed(key) }),
  update: (id: string, body: object) => api<User>({ method: 'PATCH', path: `/users/${at(id)}`, body }),
  reset: (id: string, key: string) =>
    api<Invitation>({
      method: 'POST',
      path: `/users/${at(id)}/reset`,
      body: { keepSession: true },
      headers: keyed(key)
    })
};

export const unitService = {
  withSerial: (serial: string) => get<Page<Unit>>('/units', { serial }),
  search: (q: string, cursor?: string) => get<Page<Unit>>('/units', { q, cursor }),
  choices: () => get<UnitChoices>('/units/choices'),
  history: (id: string, cursor?: string) => get<Page<HistoryLine>>(`/units/${at(id)}/history`, { cursor }),
  importTable: (part: Blob, query: Query) => api<ImportReport>({ method: 'POST', path: '/units/import', query, part })
};

export const taskService = { list: (query: Query) => get<Page<TaskRow>>('/tasks', query) };

const variantAt = ({ stage, model, fuel }: Variant, under = '', query: Query = {}) => ({
  path: `/templates/${stage}${under}`,
  query: { model: model ?? undefined, fuel: fuel ?? undefined, ...query }
});

export const templateService = {
  save: (variant: Variant, body: object) => api<Template>({ method: 'PUT', ...variantAt(variant), body }),
  remove: (variant: Variant) => api({ method: 'DELETE', ...variantAt(variant) }),
  revisions: (variant: Variant, cursor?: string) =>
    api<Page<RevisionRow>>({ method: 'GET', ...variantAt(variant, '/revisions', { cursor }) }),
  revision: (variant: Variant, number: number) =>
    api<Revision>({ method: 'GET', ...variantAt(variant, `/revisions/${number}`) }),
  importTable: (variant: Variant, part: Blob, query: Query) =>
    api<ListImportReport>({ method: 'POST', ...variantAt(variant, '/import', query), part }),
  outdatedTests: () => get<{ count: number }>('/templates/outdated-tests'),
  moveOutdatedTests: () => api<{ count: number }>({ method: 'POST', path: '/templates/outdated-tests/move', body: {} })
};

export const settingsService = { update: (body: object) => api({ method: 'PATCH', path: '/settings', body }) };

export const reportService = {
  quality: (period: Period) => get<QualitySummary>('/quality', { ...period }),
  chart: (query: Query) => get<{ series: ReadingSeries[] }>('/quality/chart', query),
  attempts: (query: Query) => get<Page<TestedUnit>>('/quality/attempts', query),
  readings: (query: Query) => get<Page<Reading>>('/quality/readings', query),
  carriers: () => get<CarrierDamage>('/deliveries/carriers')
};

async function share(path: string, title: string, query?: Query): Promise<void> {
  const headers = { 'Accept-Language': localeFor(i18n.language) };
  const bytes = await api<ArrayBuffer>({ method: 'GET', path, query, headers, binary: true });
  const name = `${title.replace(/[^\w.-]+/g, '_')}${title && '-'}${path.split('/').at(-1)}`;
  await documents.share(name, name.endsWith('.pdf') ? 'application/pdf' : 'text/csv', bytes);
}

export const documentService = {
  testRecord: (unit: Unit) => share(`/units/${unit.id}/test-record.pdf`, unit.serial),
  evidence: (unit: Unit) => share(`/units/${unit.id}/evidence.pdf`, unit.serial),
  certificate: (unit: Unit) => share(`/units/${unit.id}/certificate.pdf`, unit.serial),
  report: (unit: Unit, inspectionId: string) => share(`/inspections/${inspectionId}/report.pdf`, unit.serial),
  claim: (unit: Unit, inspectionId: string) => share(`/inspections/${inspectionId}/claim.pdf`, unit.serial),
  deliveries: () => share('/deliveries/export.csv', 'deliveries'),
  load: (loadId: string, trackingNo: string) => share(`/loads/${loadId}/report.pdf`, trackingNo),
  labels: (unitIds: readonly string[]) => share('/units/labels.pdf', '', { ids: unitIds.join() }),
  checklist(template: Template) {
    const { path, query } = variantAt(template, '/export.csv', { revision: template.revision });
    return share(path, `${template.name} ${template.revision}`, query);
  },
  units: () => share('/units/export.csv', 'units'),
  readings: (period: Period) => share('/quality/readings.csv', '', { ...period }),
  testLog: (period: Period, format: 'pdf' | 'csv') =>
    share(`/quality/log.${format}`, [period.from, period.to, 'test'].filter(Boolean).join('_'), { ...period }),
  recall: (search: RecallSearch) => share('/units/recall.csv', search.part ?? search.instrument ?? '', { ...search })
};
