import { Controller, Get, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { ROUTES } from '@ovens/domain';
import { AccessGuard } from '../src/access/access.guard';
import { RefusalFilter } from '../src/common/refusal.filter';
import { Client, startServer } from './support';

const ROLES = ['production', 'crating', 'accounting', 'shipping', 'dealer', 'technician', 'admin'];
const STAFF = ['production', 'crating', 'accounting', 'shipping', 'technician', 'admin'];
const SIGNED_IN = [...ROLES, 'nobody'];
const ANYONE = [...SIGNED_IN, 'anonymous'];

/** Written from the specification, on purpose apart from the table that the guard reads. */
const RULES: [string[], string][] = [
  [ANYONE, 'GET /health, GET /connect, POST /auth/setup, POST /auth/login, POST /auth/accept-invite'],
  [SIGNED_IN, 'GET /me, PATCH /me, POST /me/password, POST /auth/logout, GET /sync, POST /sync/receipts, GET /events'],
  [SIGNED_IN, 'POST /sync/receipts/release'],
  [SIGNED_IN, 'POST /bad-news'],
  [STAFF, 'PATCH /tasks/:id/items'],
  [ROLES, 'GET /dashboard, GET /notifications, POST /notifications/read, GET /settings, GET /templates/:stage'],
  [ROLES, 'GET /units, GET /units/:id, GET /units/:id/changes, GET /units/:id/history'],
  [ROLES, 'GET /tasks, GET /tasks/:id, GET /tasks/:id/items, POST /attachments, GET /attachments/:id'],
  [STAFF, 'PATCH /tasks/:id, POST /tasks/:id/assign, DELETE /attachments/:id, GET /recipes'],
  [STAFF, 'POST /units/:id/holds, POST /units/:id/open-items/:itemId/close'],
  [STAFF, 'GET /maintenance, POST /maintenance, PATCH /maintenance/:id, DELETE /maintenance/:id'],
  [['production', 'admin'], 'GET /quality, GET /quality/attempts, GET /quality/readings, GET /quality/readings.csv'],
  [['production', 'admin'], 'GET /units/:id/test-record.pdf'],
  [['production', 'admin'], 'GET /quality/chart, GET /quality/log.pdf, GET /quality/log.csv, GET /units/recall.csv'],
  [STAFF, 'GET /instruments'],
  [['admin'], 'POST /instruments, PATCH /instruments/:id, POST /instruments/:id/certificate'],
  [['accounting', 'shipping', 'admin'], 'GET /tasks/:id/payment'],
  [['shipping', 'admin'], 'GET /deliveries/carriers, GET /units/:id/evidence.pdf, GET /inspections/:id/claim.pdf'],
  [['dealer', 'shipping', 'admin'], 'GET /deliveries/export.csv'],
  [['dealer', 'shipping', 'admin'], 'GET /tasks/:id/shipment, GET /tasks/:id/inspections, POST /inspections'],
  [['dealer', 'shipping', 'admin'], 'GET /inspections/:id/report.pdf, PATCH /inspections/:id/claim'],
  [['dealer', 'shipping', 'admin'], 'POST /tasks/:id/left-behind, GET /loads/:id/report.pdf'],
  [['technician', 'admin'], 'POST /handovers, GET /tasks/:id/handover, POST /units/:id/open-items'],
  [['technician', 'admin'], 'GET /units/:id/certificate.pdf, POST /units/:id/customer-copy'],
  [['technician', 'admin'], 'PATCH /units/:id/visit, PATCH /units/:id/return-visit'],
  [['technician', 'admin'], 'PATCH /units/:id/open-items/:itemId'],
  [['admin'], 'GET /users, POST /users, PATCH /users/:id, POST /users/:id/reset, PATCH /settings'],
  [['admin'], 'POST /units, PATCH /units/:id, DELETE /units/:id, GET /units/choices, POST /units/:id/send-back'],
  [['admin'], 'POST /units/import, GET /units/export.csv, GET /units/labels.pdf'],
  [['admin'], 'POST /holds/:id/release, POST /inspections/:id/decision, POST /tasks/:id/freight-correction'],
  [['admin'], 'POST /units/:id/warranty-correction'],
  [['production', 'admin'], 'POST /units/:id/fuel'],
  [['admin'], 'GET /templates/:stage/revisions, GET /templates/:stage/revisions/:revision'],
  [['admin'], 'GET /templates/:stage/export.csv, POST /templates/:stage/import'],
  [['admin'], 'GET /templates/outdated-tests, POST /templates/outdated-tests/move'],
  [['admin'], 'GET /templates, PUT /templates/:stage, DELETE /templates/:stage'],
  [['admin'], 'POST /recipes, PATCH /recipes/:id, DELETE /recipes/:id']
];
const TABLE = RULES.flatMap(([allowed, routes]) => routes.split(', ').map((route) => [route, allowed] as const));

/** The web app and the API's own manual hold no data, and are outside the guard. */
const PAGES = /^GET \/($|app|api-docs)/;

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('every route that is served has a rule, and every rule has a route', () => {
  const served = server.routes.filter(
    (route) => !route.startsWith('HEAD') && !PAGES.test(route) && route !== 'OPTIONS *'
  );
  const ruled = TABLE.map(([route]) => route).sort();
  expect(served.sort()).toEqual(ruled);
  expect(Object.keys(ROUTES).sort()).toEqual(ruled);
});

async function statusFor(who, route) {
  let client = who === 'anonymous' ? server.anonymous : await server.as(who);
  if (route === 'POST /auth/logout' && client.profile) client = await server.signIn(client.profile.email);
  if (route === 'GET /events') {
    const stream = await client.listen();
    stream.close();
    return stream.status;
  }
  const [method, path] = route.split(' ');
  return (await client.send(method, path.replace(/:\w+/g, 'missing'), method === 'GET' ? undefined : {})).status;
}

test.each(TABLE)('%s is for %j alone', async (route, allowed) => {
  const got = {};
  const expected = {};
  for (const who of ANYONE) {
    const status = await statusFor(who, route);
    got[who] = [200, 201, 404, 422].includes(status) ? 'let in' : status;
    expected[who] = allowed.includes(who) ? 'let in' : who === 'anonymous' ? 401 : 403;
  }
  expect(got).toEqual(expected);
});

test('a route that nobody listed is refused', async () => {
  @Controller()
  class Forgotten {
    @Get('forgotten')
    secret() {
      return { secret: true };
    }
  }
  const providers = [
    { provide: APP_GUARD, useValue: new AccessGuard(undefined, undefined, undefined) },
    { provide: APP_FILTER, useValue: new RefusalFilter(undefined) }
  ];
  @Module({ controllers: [Forgotten], providers })
  class Root {}
  const app = await NestFactory.create(Root, new FastifyAdapter(), { logger: false });
  await app.listen(0, '127.0.0.1');
  const reply = await new Client({ url: await app.getUrl() }, server.admin.token).get('/forgotten');
  await app.close();
  expect(reply).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test('each role opens, edits and photographs only the tasks of its own stages', async () => {
  const oven = await server.oven({}, 'complete');
  const own = {
    production: ['production'],
    crating: ['crating'],
    accounting: ['accounting'],
    shipping: ['shipping'],
    dealer: ['shipping'],
    technician: ['installation', 'commissioning']
  };
  for (const [who, stages] of Object.entries(own)) {
    const client = await server.as(who);
    expect((await client.all('/tasks')).map(({ stage }) => stage)).toEqual(stages);
    expect((await client.get('/dashboard')).body.stages.map(({ stage }) => stage)).toEqual(stages);
    for (const stage of new Set(Object.values(own).flat())) {
      const path = `/tasks/${oven.taskId(stage)}`;
      expect([who, stage, (await client.get(path)).status]).toEqual([who, stage, stages.includes(stage) ? 200 : 403]);
      if (stages.includes(stage)) continue;
      expect(await client.all(`/tasks?stage=${stage}&unitId=${oven.id}`)).toEqual([]);
      expect((await client.patch(path, { version: 0, notes: 'x' })).status).toBe(403);
      expect((await client.upload({ taskId: oven.taskId(stage) }, Buffer.from('x'))).status).toBe(403);
    }
  }
  const shipping = await (await server.as('shipping')).get(`/tasks/${oven.taskId('shipping')}`);
  expect(shipping.body.payment).toEqual({ status: 'verified' });
});
