import { starterTemplates } from '@ovens/domain/starter';
import { Clock } from '../src/shared/clock';
import { Database } from '../src/shared/database/database';
import { saveTemplate } from '../src/store/templates.repository';
import { StarterListsService } from '../src/templates/starter-lists.service';
import { ok, startServer } from './support';
import { readPdf } from './support/pdf';

const START = '2027-03-01T08:00:00.000Z';
let server;
const setMinute = (minute) =>
  (server.app.get(Clock).now = () => new Date(Date.parse(START) + minute * 60_000).toISOString());
beforeEach(async () => {
  server = await startServer();
  await server.as('production');
  setMinute(0);
});
afterEach(() => server.stop());

it('takes every kind of answer, and puts it in the record, the charts and the spreadsheet', async () => {
  const oven = await server.oven({ fuel: 'natural' });
  await oven.fill('production');
  const give = (label, value) => oven.answer('production', label, value);
  await ok(give('Leak hold', `${START}?/PT20S`));
  await ok(give('Heat-up', `${START}/..`));
  setMinute(1);
  expect((await give('Heat-up', `${START}/PT14400S`)).body.code).toBe('impossible_time');
  setMinute(32);
  await ok(give('Heat-up', `${START}/PT1890S`));
  await ok(give('Belt time', 'n/a'));
  await ok(give('Flame at', 'Yellow'));
  await ok(give('Oven temperature', '251,5;268;;260'));
  await ok(give('Evenness', '255;295;258;260'));
  await ok(give('Evenness', '255;262;258;260'));
  await ok(oven.act('production', 'fail', 'Deck 2 runs hot'));

  const pdf = await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`));
  const { text } = await readPdf(pdf);
  for (const phrase of [
    'Starter limits',
    'Timer started with no signal',
    '20 s FAIL: stopped too soon',
    '31 min 30 s at least 3 min',
    'Not applicable',
    'Yellow FAIL',
    'Deck 1: 251.5 °C Deck 2: 268 °C Deck 4: 260 °C spread 16.5 °C FAIL: spread too wide',
    'Replaced failing value: Front left: 255 °C; Front right: 295 °C'
  ]) {
    expect(text).toContain(phrase);
  }

  const { readings, mostFailed } = await ok(server.admin.get('/quality'));
  expect(mostFailed.map(({ label }) => label)).toContain('Flame at full fire');
  expect(readings.map(({ label }) => label)).not.toContain('Belt time when set to 5 minutes');
  const { key } = readings.find(({ label }) => label.endsWith('260 °C: max − min'));
  expect((await ok(server.admin.get(`/quality/readings?key=${key}`))).items).toMatchObject([
    { value: '16.5', max: 15, outOfRange: true }
  ]);
  const csv = String(await ok(server.admin.get('/quality/readings.csv')));
  expect(csv).toMatch(/260 °C: Deck 2.*,268,.*250,270,/);
  expect(csv).toMatch(/Heat-up from cold.*,31\.5,"?min"?,3,/);
});

it('names the steps that nobody timed in both forms of the test log', async () => {
  await server.oven({ fuel: 'natural' }, 'pass');
  const { text } = await readPdf(await ok(server.admin.get('/quality/log.pdf')));
  expect(text).toContain('Not timed: Leak hold; Heat-up from cold to 260 °C');
  expect(String(await ok(server.admin.get('/quality/log.csv')))).toContain('Leak hold\nHeat-up from cold to 260 °C');
});

it('names the oven again where its entry in the test log runs over a page', async () => {
  const items = Array.from({ length: 70 }, (_, index) => ({ label: `Probe ${index}`, kind: 'number', required: true }));
  await ok(server.admin.put('/templates/production', { items }));
  const { serial } = await server.oven({}, 'pass');
  const { pages } = await readPdf(await ok(server.admin.get('/quality/log.pdf')));
  expect(pages.map((page) => page.includes(serial))).toEqual([true, true]);
});

it('moves only the starter lists that no admin has saved to a new revision, once', async () => {
  const earlier = {
    ...starterTemplates(START)[0],
    revision: 2,
    items: [{ key: 'a', label: 'Old', kind: 'bool', required: true }]
  };
  await server.app.get(Database).write((write) => saveTemplate(write, earlier, null));
  await ok(server.admin.put('/templates/crating', { items: earlier.items }));
  const oven = await server.oven();

  await server.app.get(StarterListsService).onModuleInit();
  await server.app.get(StarterListsService).onModuleInit();
  const { items } = starterTemplates(START)[0];
  expect(await ok(server.admin.get('/templates/production'))).toMatchObject({ revision: 3, starter: true, items });
  expect(await ok(server.admin.get('/templates/crating'))).toMatchObject({ revision: 2, items: earlier.items });
  expect(await oven.task('production')).toMatchObject({
    template: { revision: 2, starter: true },
    items: [{ label: 'Old' }]
  });
});
