import { parse } from 'csv-parse/sync';
import { ok, startServer } from '../../test/support';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

function send(file, query, path = '/templates/production/import') {
  const form = new FormData();
  form.set('file', new Blob([file]), 'sheet.csv');
  return server.admin.post(`${path}?${new URLSearchParams(query)}`, form);
}
const get = (path) => ok(server.admin.get(path));
const messages = ({ errors }) => errors.map(({ row, message }) => `${row}: ${message}`);

it('reads back every starter list as it is, and makes no revision of it', async () => {
  for (const { stage, fuel, items } of (await server.admin.all('/templates')).filter(({ items }) => items.length)) {
    const query = { ...(fuel && { fuel }) };
    const file = await get(`/templates/${stage}/export.csv?${new URLSearchParams(query)}`);
    const report = await ok(send(file, query, `/templates/${stage}/import`));
    expect(report).toEqual({
      saved: false,
      revision: 1,
      items,
      changes: [],
      errors: [],
      errorCount: 0,
      ignoredColumns: [],
      unclear: [],
      freeFields: [],
      encoding: 'utf-8'
    });
  }
});

it('exports people’s text as text and a negative limit as a number, and reads both back', async () => {
  const items = [
    {
      label: '=SUM(A1)',
      section: '+Gas',
      help: '@bench\nline two',
      kind: 'number',
      required: true,
      min: -5,
      unit: '-C'
    },
    {
      label: 'Flame',
      kind: 'choice',
      required: false,
      options: [{ label: '-blue' }, { label: 'Yellow; sooty', fails: true }]
    }
  ];
  const saved = await ok(server.admin.put('/templates/production?model=Formula', { items }));
  const file = await get('/templates/production/export.csv?model=Formula&revision=1');
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { Label: "'=SUM(A1)", Section: "'+Gas", 'Help text': "'@bench\nline two", Minimum: '-5', Unit: "'-C" },
    { Options: "'-blue\nYellow; sooty" }
  ]);
  expect((await ok(send(file, { model: 'Formula', preview: 'true' }))).items).toEqual(saved.items);
});

it('previews a Spanish sheet without saving, then saves it with its author and reason', async () => {
  const file = [
    'Pruebas de hornos',
    'Sección;Comprobación;Tipo;Obligatorio;Mínimo;Máximo;Opciones;Opciones que fallan;Duración;Norma',
    'Gas;Presión;Número;Sí;3,2;3,8;;;;EN 203',
    'Gas;Llama;Elección;No;;;Azul|Amarilla;amarilla;;',
    'Gas;Estanqueidad;Paso cronometrado;;;;;;1,5 min;'
  ].join('\r\n');
  const items = [
    { section: 'Gas', label: 'Presión', kind: 'number', required: true, min: 3.2, max: 3.8 },
    { required: false, options: [{ label: 'Azul' }, { label: 'Amarilla', fails: true }] },
    { kind: 'timer', required: true, leastSeconds: 90 }
  ];
  expect(await ok(send(file, { model: 'Sol', preview: 'true' }))).toMatchObject({
    saved: false,
    revision: 0,
    items,
    ignoredColumns: ['Norma']
  });
  expect((await get('/templates/production/revisions?model=Sol')).items).toEqual([]);
  expect(await ok(send(file, { model: 'Sol', revision: '0', reason: 'Auditoría' }))).toMatchObject({
    saved: true,
    revision: 1
  });
  expect(await get('/templates/production/revisions/1?model=Sol')).toMatchObject({
    by: { name: 'Admin' },
    reason: 'Auditoría',
    template: { items }
  });
  expect(await send(file.replace('3,8', '9'), { model: 'Sol', revision: '0' })).toMatchObject({ status: 409 });
});

it('names each error by its row, and saves nothing', async () => {
  const file = [
    'Label,Kind,Required,Min,Max,Options,Failing options,Least duration,Special use',
    'Sound,Yes/No',
    ',Text',
    'A,Slider',
    'B,Yes/No,maybe,,5',
    'C,Number,,9,1',
    'D,Number,,"1,200"',
    'E,Choice,,,,Blue|Red,Yellow',
    'F,Timed step,,,,,,5',
    'G,Number,,,,,,,Instrument IDs',
    'H,Text,,,,,,,,stray',
    'I,'
  ].join('\n');
  const report = await ok(send(file, { model: 'Bad' }));
  expect(messages(report)).toEqual([
    '3: Label is required',
    '4: Kind must be one of: Yes or No, Number, Text, Choice, Several readings, Timed step',
    '5: Required must be one of: Yes, No',
    '5: An item of the kind “Yes/No” takes no “Maximum”. Empty that cell, or change the kind',
    '6: “C”: the minimum is above the maximum',
    '7: Minimum: “1,200” could be 1200 or 1.20. Write one of those, or save the file as .xlsx',
    '8: “Yellow” is listed as failing, but is not among the options',
    '9: Least duration needs a number and its unit, such as 90 s, 5 min or 2 h',
    '10: The special use “Instrument IDs” does not fit this kind of item in Production',
    expect.stringMatching(/^11: “stray” is under no column/),
    '12: Kind is required'
  ]);
  expect((await get('/templates/production?model=Bad')).model).toBeNull();
});

it('does not guess at 1.200 in a file that may use points for thousands', async () => {
  const preview = (file) => ok(send(file, { preview: 'true' }));
  expect(messages(await preview('Label;Kind;Min\nHipot;Number;1.200'))).toEqual([
    '2: Minimum: “1.200” could be 1200 or 1.20. Write one of those, or save the file as .xlsx'
  ]);
  expect((await preview('Label;Kind;Min\nGap;Number;1.2000')).items).toMatchObject([{ min: 1.2 }]);
  expect((await preview('Label,Kind,Min\nGap,Number,1.125')).errors).toMatchObject([{ code: 'csv_ambiguous_number' }]);
  expect((await preview('Label,Kind,Min\nLeak,Number,1.5E-05')).items).toMatchObject([{ min: 0.000015 }]);
});

it('asks a new unit’s row for a fuel once its model has had one, in the factory or in the file', async () => {
  await server.oven({ serial: 'OLD', model: 'Gas 1', customer: 'C', site: 'S' });
  await server.oven({ model: 'Gas 1', fuel: 'natural' });
  const rows = ['OLD,Gas 1,C,S,', 'A,gas 1,C,S,', 'B,Gas 2,C,S,', 'C,Gas 2,C,S,propane', 'D,Wood,C,S,'];
  const { errors } = await ok(send(['serial,model,customer,site,fuel', ...rows].join('\n'), {}, '/units/import'));
  expect(errors).toMatchObject([
    { row: 3, code: 'fuel_required' },
    { row: 4, code: 'fuel_required' }
  ]);
});

it('reads which checks are about the site, and names a row that cannot be', async () => {
  const preview = (stage, ...rows) =>
    ok(send(['Label,Kind,About the site', ...rows].join('\n'), { preview: 'true' }, `/templates/${stage}/import`));
  const { items } = await preview('installation', 'Hood,Yes or No,Yes', 'Level,Yes or No,');
  expect(items.map(({ aboutSite }) => aboutSite)).toEqual([true, undefined]);
  expect((await preview('installation', 'Volts,Number,Yes')).errors).toMatchObject([
    { row: 2, code: 'not_about_site' }
  ]);
  expect((await preview('crating', 'Lid,Yes or No,Yes')).errors).toMatchObject([{ row: 2, code: 'no_site_in_stage' }]);
});
