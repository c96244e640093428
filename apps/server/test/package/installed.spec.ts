import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ADMIN, ok } from '../support';
import { everythingIn } from '../support/audit';
import { launch, refusal, ROOT, startProcess, temporaryFolder } from '../support/process';

const home = temporaryFolder();
const [installed, program] = ['oven-production', '.bin/oven-production'].map((at) => join(home, 'node_modules', at));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe' });
const run = (...args) => launch([program, ...args], {}, home).ended;
let server;

beforeAll(async () => {
  npm(ROOT, 'pack', '--pack-destination', home);
  const [tarball] = readdirSync(home);
  const allowScripts = { 'better-sqlite3': true, bcrypt: true, '@scarf/scarf': false };
  writeFileSync(join(home, 'package.json'), JSON.stringify({ allowScripts }));
  npm(home, 'install', '--no-audit', '--no-fund', `./${tarball}`);
  server = await startProcess({}, [program], home);
}, 1_200_000);

test('the package holds what was built, and brings no workspace, Expo or build tool with it', () => {
  expect(readdirSync(join(installed, 'dist')).sort()).toEqual(['server', 'web']);
  const unwanted = ['@ovens', 'expo', 'react-native', 'esbuild', 'husky', 'oven-production/apps'];
  expect(unwanted.filter((name) => existsSync(join(home, 'node_modules', name)))).toEqual([]);
});

test('it keeps its data where it is run, and never inside node_modules', async () => {
  expect(existsSync(join(home, 'data/ovens.db'))).toBe(true);
  expect(await launch([program], { PORT: '0' }, installed).ended).toEqual(refusal('DATA_DIR must be set'));
});

test('it serves the app, with every file that the page names, and the API’s own pages', async () => {
  const page = String(await ok(server.anonymous.get('/app/')));
  const named = [...page.matchAll(/(?:src|href)="(\/app\/[^"]+)"/g)].map(([, path]) => path);
  const worker = String(await ok(server.anonymous.get('/app/sw.js')));
  const cached = [...worker.matchAll(/url:"(\/app\/[^"]+)"/g)].map(([, path]) => path);
  expect([named, cached].map((paths) => paths.some((path) => path.endsWith('.js')))).toEqual([true, true]);
  for (const path of [...named, ...cached, '/api-docs/swagger-ui-bundle.js', '/connect']) {
    const { status, body } = await server.anonymous.get(path);
    expect([path, status, String(body) === page]).toEqual([path, 200, path.endsWith('index.html')]);
  }
});

test('a unit is stopped at a gate, passes it, and gets its test record', async () => {
  const oven = await server.oven({ customer: 'Żółć 北京' });
  expect((await oven.act('production', 'pass')).status).toBe(422);
  await oven.photo('production');
  await oven.upTo('pass');
  expect((await oven.task('crating')).status).toBe('pending');
  const pdf = (await ok(server.admin.get(`/units/${oven.id}/test-record.pdf`))).toString('latin1');
  expect(pdf).toMatch(/^%PDF-[^]*NotoSansSC[^]*%%EOF\s*$/);
});

test('the same command backs up, restores, resets a password and knows how to move', async () => {
  const before = await everythingIn(server);
  const [, backup] = /files to (.+)/.exec((await run('backup')).output);
  await server.oven();
  await server.stop();
  expect(await run('restore', backup)).toMatchObject({ status: 0 });
  await server.start();
  expect(await everythingIn(server)).toEqual(before);

  const [code] = /\w{4}-\w{4}-\w{4}$/m.exec((await run('reset-password', ADMIN.email)).output);
  await ok(server.anonymous.post('/auth/accept-invite', { ...ADMIN, code }));
  expect(await run('move')).toEqual(refusal('Set DATABASE_URL'));
});
