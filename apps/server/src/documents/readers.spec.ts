import { loadIdOf } from '@ovens/domain';
import { ok, signature, startServer } from '../../test/support';
import { readPdf } from '../../test/support/pdf';
import { Clock } from '../shared/clock';
import { localeIn } from './locale';
import { ARRIVAL } from './words/arrival';
import { CERTIFICATE } from './words/certificate';
import { CHECKLIST } from './words/checklist';
import { CLAIM } from './words/claim';
import { COMMON } from './words/common';
import { EVIDENCE_PACK } from './words/evidence-pack';
import { INSPECTION_REPORT } from './words/inspection-report';
import { LOAD_REPORT } from './words/load-report';
import { TEST_LOG } from './words/test-log';
import { TEST_RECORD } from './words/test-record';

const ENGLISH = [
  ARRIVAL,
  CERTIFICATE,
  CHECKLIST,
  CLAIM,
  COMMON,
  EVIDENCE_PACK,
  INSPECTION_REPORT,
  LOAD_REPORT,
  TEST_LOG,
  TEST_RECORD
]
  .flatMap(({ en }) => Object.values(en))
  .filter((phrase) => typeof phrase === 'string' && phrase.length > 20);

let server;
let paths;
let signed;
beforeAll(async () => {
  server = await startServer();
  let now = Date.parse('2027-03-01T08:00:00Z');
  server.app.get(Clock).now = () => new Date((now += 1000)).toISOString();
  const factory = { companyName: 'Test Ovens', companyAddress: '1 Works Road', timeZone: 'Europe/Madrid' };
  await ok(server.admin.patch('/settings', factory));
  const oven = await server.oven({ fuel: 'natural' });
  await ok(oven.answer('production', 'Manifold', '4.4'));
  await ok(oven.act('production', 'fail', 'Pressure high'));
  await ok(oven.act('production', 'retest', 'New regulator'));
  await oven.upTo('dispatch');
  const attachmentIds = [(await oven.photo('shipping', { purpose: 'closeup' }, 'dealer')).id];
  const { id: signatureId } = await oven.photo('shipping', { purpose: 'signature' }, 'dealer', await signature());
  const findings = [{ kind: 'damaged', place: 'Left door', severity: 'major', attachmentIds }];
  const { id } = await ok(oven.inspect({ condition: 'damaged', findings, signatureId }));
  await ok(server.admin.patch(`/inspections/${id}/claim`, { amount: '17654.3', currency: 'EUR' }));
  const installed = await server.oven({ fuel: 'natural' }, 'complete');
  await installed.fill('commissioning');
  signed = await ok(installed.sign('commissioning', { language: 'en' }));
  paths = {
    'Registro de pruebas': `/units/${oven.id}/test-record.pdf`,
    'Diario de pruebas': '/quality/log.pdf?from=2027-03-01&to=2027-03-31',
    'Informe de inspección de entrega': `/inspections/${id}/report.pdf`,
    'Informe de la carga': `/loads/${loadIdOf('D-1', { carrier: 'Freight Co', trackingNo: 'TRK1234' })}/report.pdf`,
    'Dosier de pruebas del transporte': `/units/${oven.id}/evidence.pdf`,
    'Reclamación al transportista': `/inspections/${id}/claim.pdf`,
    'Certificado del cliente': `/units/${installed.id}/certificate.pdf`,
    'Gas natural': `/units/labels.pdf?ids=${Array(8).fill(oven.id)}`
  };
});
afterAll(() => server.stop());

const bytesOf = (title, language) => ok(server.admin.get(paths[title], { 'accept-language': language }));
const textOf = async (title, language) => (await readPdf(await bytesOf(title, language))).text;

it('prints every document in Spanish on Letter, with nothing off the sheet', async () => {
  await ok(server.admin.patch('/settings', { paper: 'letter' }));
  for (const title of Object.keys(paths)) {
    const bytes = await bytesOf(title, 'es-ES');
    const { text, pieces } = await readPdf(bytes);
    expect(text).toContain(title);
    expect(ENGLISH.filter((phrase) => text.includes(phrase))).toEqual([]);
    expect(text).not.toMatch(/2027-03|Page \d/);
    expect(new Set(bytes.toString('latin1').match(/MediaBox \[.*\]/g))).toEqual(new Set(['MediaBox [0 0 612 792]']));
    // Office printers leave up to a quarter of an inch blank at each edge.
    expect(pieces.filter(({ x, y, width }) => x < 18 || x + width > 594 || y < 18 || y > 774)).toEqual([]);
  }
});

it('writes dates, readings and sums as the reader’s country does', async () => {
  const spanish = await textOf('Registro de pruebas', 'es-ES');
  expect(spanish).toContain('4,4 in WC FALLA: fuera de rango 3,2 – 3,8 in WC');
  expect(spanish).toMatch(/1 mar\.? 2027, 9:0\d/);
  expect(await textOf('Reclamación al transportista', 'es')).toContain('17.654,30 EUR');
  expect(await textOf('Reclamación al transportista', 'es-MX')).toContain('17,654.30 EUR');
  expect(await textOf('Reclamación al transportista', 'en-US')).toContain('handed it to you on Mar 1, 2027');
});

it('leaves what was signed as it was', async () => {
  const text = await textOf('Certificado del cliente', 'es');
  for (const kept of [signed.statement.declaration, signed.digest]) expect(text).toContain(kept);
});

it.each([
  ['es-mx', 'es-MX'],
  ['fr-CA, en;q=0.5, es-419;q=0.8', 'es-419'],
  ['en-US-u-ca-hebrew', 'en-US'],
  ['es-Latn-MX', 'es'],
  ['es;q=0, de', undefined],
  ['est', undefined],
  ['*', undefined],
  ['-;;,', undefined],
  [undefined, undefined]
])('reads Accept-Language %s as %s', (header, locale) => expect(localeIn(header)).toBe(locale));

it('takes no other paper', async () =>
  expect((await server.admin.patch('/settings', { paper: 'legal' })).body.code).toBe('not_one_of'));
