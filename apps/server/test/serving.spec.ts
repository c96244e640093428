import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROUTES } from '@ovens/domain';
import { FileStore } from '../src/shared/files/file-store';
import { ok, startServer } from './support';

const SCRIPT = '_expo/entry-0123456789abcdef0123456789abcdef.js';
let server, web;

beforeAll(async () => {
  web = mkdtempSync(join(tmpdir(), 'ovens-web-'));
  mkdirSync(join(web, '_expo'));
  const files = { 'index.html': '<p>App', 'sw.js': 'worker', [SCRIPT]: 'script', [`${SCRIPT}.gz`]: gzipSync('script') };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(web, name), content);
  server = await startServer({ WEB_DIR: web, TRUST_PROXY: 'true' });
});
afterAll(async () => {
  await server.stop();
  rmSync(web, { recursive: true });
});

const get = (path, headers?) => server.anonymous.get(path, headers);

test('any screen of the app is its index page, which is never cached', async () => {
  for (const path of ['/', '/app']) expect((await get(path)).headers.get('location')).toBe('/app/');
  for (const path of ['/app/', '/app/setup', '/app/tasks/u1~production?item=a.b', '/app/units/v1.2']) {
    const { status, body, headers } = await get(path);
    expect([path, status, String(body), headers.get('cache-control')]).toEqual([path, 200, '<p>App', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  }
});

test('hashed files are compressed and cached for good, and a missing one is not a page', async () => {
  const { body, headers } = await get(`/app/${SCRIPT}`);
  expect([String(body), headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'script',
    'gzip',
    'public, max-age=31536000, immutable'
  ]);
  expect((await get('/app/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect(await get('/app/_expo/gone.js')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('large replies are compressed for those who ask, and small ones never', async () => {
  const encoding = async (path, accepted) =>
    (await server.admin.get(path, { 'accept-encoding': accepted })).headers.get('content-encoding');
  expect([
    await encoding('/templates', 'gzip'),
    await encoding('/templates', 'identity'),
    await encoding('/me', 'gzip')
  ]).toEqual(['gzip', null, null]);
});

test('the connect page shows a QR code, and its address stays text', async () => {
  const page = String(
    await ok(get('/connect', { 'x-forwarded-host': 'ovens.example"><b>', 'x-forwarded-proto': 'https' }))
  );
  expect(page).toContain('<svg');
  expect(page).toContain('https://ovens.example&#34;&#62;&#60;b&#62;/app/');
});

test('a page on another origin may call the API with a token', async () => {
  const asked = {
    origin: 'https://app.example',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,idempotency-key'
  };
  const { headers } = await server.anonymous.send('OPTIONS', '/tasks/x', undefined, asked);
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(headers.get('access-control-allow-headers')).toBe('authorization,idempotency-key');
  expect((await get('/me', { origin: asked.origin })).headers.get('access-control-allow-origin')).toBe('*');
});

test('OpenAPI describes every route, with the schemas that validate requests', async () => {
  const { paths } = await ok(get('/api-docs-json'));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(ROUTES).length);
  const { schema } = paths['/units'].post.requestBody.content['application/json'];
  expect([schema.required, schema.properties.serial.maxLength]).toEqual([['serial', 'model', 'customer', 'site'], 64]);
  expect(String(await ok(get('/api-docs')))).toContain('swagger-ui');
  expect((await get('/api-docs/swagger-ui-bundle.js')).status).toBe(200);
});

test('the health check names the part that fails', async () => {
  expect(await get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  jest.spyOn(server.app.get(FileStore), 'check').mockRejectedValueOnce(new Error('gone'));
  expect(await get('/health')).toMatchObject({ status: 503, body: { params: { part: 'file store' } } });
});
