import { LIMITS, ROUTES } from '@ovens/domain';
import { operationOf } from '../src/openapi/operations';
import { ok, photo, startServer } from './support';

const JUNK = [
  ...[
    null,
    true,
    0,
    -1,
    1.5,
    1e308,
    '',
    '   ',
    '\u0000',
    '\ud800',
    'İ'.repeat(64),
    '🔥'.repeat(32),
    "'; --%_\\",
    '__proto__'
  ],
  ...[
    'x'.repeat(10_001),
    '2027-02-30',
    '9999-99-99T99:99:99Z',
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    { constructor: 1 }
  ]
];
const SAMPLES = { email: 'a@test.example', date: '2027-01-05', password: 'a-long-password', version: 1 };

/** A value of the right shape, with every required field. */
function sample(field, name = '') {
  if (name in SAMPLES) return SAMPLES[name];
  if (field.oneOf?.length) return field.oneOf[0];
  if (field.type === 'array') return [sample(field.innerType)];
  if (field.type !== 'object') return { string: 'x', number: 1, boolean: true }[field.type];
  const required = Object.entries(field.fields).filter(([, inner]) => !inner.optional);
  return Object.fromEntries(required.map(([key, inner]) => [key, sample(inner, key)]));
}

/** The sample, with each place in it, at any depth, spoilt in each way. */
function spoilt(field, known = {}) {
  if (field.type === 'array') return [...JUNK, ...spoilt(field.innerType, known).map((item) => [item])];
  if (field.type !== 'object') return JUNK;
  const whole = {
    ...sample(field),
    ...Object.fromEntries(Object.entries(known).filter(([key]) => key in field.fields))
  };
  const inherited = ['constructor', 'toString', 'valueOf'].map((key) => ({ ...whole, [key]: 'x' }));
  const within = Object.entries(field.fields).flatMap(([key, inner]) =>
    spoilt(inner, known).map((value) => ({ ...whole, [key]: value }))
  );
  return [...JUNK, ...inherited, ...within];
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const fieldsOf = (value) => Object.entries(value).map(([key, inner]) => [key, asText(inner)]);
const isForm = (value) => value?.constructor !== Array && typeof value === 'object' && value !== null;

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

/** Real records, so that bad input gets past the lookup and reaches the rules and the database. */
async function recordsFor(route) {
  const step = route.includes('handover') ? 'complete' : route.includes('inspections') ? 'dispatch' : undefined;
  // One route's bad input can give its oven a fuel, which every later oven of that model would then need.
  const oven = await server.oven({ model: `For ${route}` }, step);
  const task = await oven.task({ complete: 'installation', dispatch: 'shipping' }[step] ?? 'production');
  const made = (path, body) => async () => (await ok(server.admin.post(path, body))).id;
  const ids = {
    tasks: () => task.id,
    users: async () => (await server.as('nobody')).profile.id,
    holds: async () => (await oven.hold()).id,
    attachments: async () => (await oven.photo('production')).id,
    inspections: async () =>
      (
        await ok(
          oven.inspect({ condition: 'damaged', attachmentIds: [(await oven.photo('shipping', {}, 'dealer')).id] })
        )
      ).id,
    maintenance: made('/maintenance', { unitId: oven.id, date: '2027-01-05', work: 'Oiled' }),
    recipes: made('/recipes', { title: 'Bread', tempC: 240, minutes: 30 })
  };
  const id = route.includes(':id') && (await (ids[route.split('/')[1]] ?? (() => oven.id))());
  const version = route.includes('tasks') || step ? task.version : undefined;
  return { id, known: { taskId: task.id, unitId: oven.id, itemId: task.items[0].id, ...(version && { version }) } };
}

test.each(Object.keys(ROUTES).filter((route) => !/logout|events/.test(route)))(
  '%s never answers bad input with a 500',
  async (route) => {
    const [method, pattern] = route.split(' ');
    const { body, query } = operationOf(route);
    const { id, known } = await recordsFor(route);
    const path = pattern.replace(':id', id).replace(':stage', 'crating').replace(':itemId', 'x');
    const image = await photo();
    const plain = method === 'GET' ? undefined : body ? { ...sample(body.describe()), ...known } : {};
    const faults = [];
    const note = (sent, { status, body: reply }) => {
      const worded = status < 400 || (typeof reply.code === 'string' && !/\{\{|^refusal\./.test(reply.message));
      if (status >= 500 || !worded) faults.push([JSON.stringify(sent).slice(0, 200), status, reply.message]);
      if (status === 409 && known.version) known.version = reply.current.version;
      return status;
    };

    for (const sent of body ? spoilt(body.describe(), known) : []) {
      const isUpload = route === 'POST /attachments' && isForm(sent);
      const send = () => {
        if (isUpload) return server.admin.upload(Object.fromEntries(fieldsOf(sent)), image);
        const fresh = sent?.version === plain.version && known.version ? { ...sent, version: known.version } : sent;
        return server.admin.send(method, path, JSON.stringify(fresh), { 'content-type': 'application/json' });
      };
      if (note(sent, await send()) === 409) note(sent, await send());
    }
    for (const sent of query ? spoilt(query.describe(), known).filter(isForm) : []) {
      const text = new URLSearchParams(fieldsOf(sent)).toString();
      for (const search of [text, `${text}&${text}`].filter(({ length }) => length < 12_000)) {
        note(search, await server.admin.send(method, `${path}?${search}`, plain));
      }
    }
    for (const junk of pattern.includes(':')
      ? ['%00', '%E0%A4%A', '~', 'a~b~c', 'a~constructor', '%F0%9F%94%A5', 'x'.repeat(999)]
      : []) {
      note(junk, await server.admin.send(method, pattern.replace(/:\w+/g, junk), plain));
    }
    for (const type of method === 'GET'
      ? []
      : ['application/json', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=b', ';']) {
      for (const text of ['', '{"a":', '{"__proto__":{}}', '--b\r\nbroken'])
        note([type, text], await server.admin.send(method, path, text, { 'content-type': type }));
    }
    expect(faults.slice(0, 5)).toEqual([]);
  }
);

test('the framework’s own refusals are in the same words as ours', async () => {
  const json = { 'content-type': 'application/json' };
  const replies = [
    await server.admin.post('/units', '{"serial":', json),
    await server.admin.post('/units', { serial: 'x'.repeat(LIMITS.jsonBytes) }),
    await server.admin.get('/nowhere'),
    await server.admin.get('/units?cursor=nonsense'),
    await server.admin.get('/units?limit=201'),
    await server.admin.patch('/settings', {}, { 'idempotency-key': 'k'.repeat(500) })
  ];
  expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '422 malformed',
    '413 body_too_large',
    '404 not_found',
    '422 bad_cursor',
    '422 too_big',
    '422 too_long'
  ]);
});

test('notes and templates are taken up to their limits, and refused one past them', async () => {
  const oven = await server.oven();
  const notes = async (length) => (await oven.edit('production', { notes: '北'.repeat(length) })).body;
  expect([(await notes(10_000)).notes.length, (await notes(10_001)).code]).toEqual([10_000, 'too_long']);
  const items = (length) =>
    Array.from({ length }, (_, index) => ({ label: `Check ${index}`, kind: 'bool', required: true }));
  const template = async (length) =>
    (await server.admin.put('/templates/production?model=Long', { items: items(length) })).body;
  expect([(await template(500)).items.length, (await template(501)).code]).toEqual([500, 'too_many']);
  expect((await (await server.oven({ model: 'long' }, 'pass')).task('production')).status).toBe('approved');
});
