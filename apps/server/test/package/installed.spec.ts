import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ADMIN, ok } from '../support';
import { everythingIn } from '../support/audit';
import { folderStorage, launch, refusal, ROOT, startProcess, temporaryFolder } from '../support/process';

const [home, installed] = [temporaryFolder(), temporaryFolder()];
const program = join(installed, 'bin/oven-production.mjs');
const modules = join(installed, 'dist/node_modules');
const execute = (cwd, name, ...args) => execFileSync(name, args, { cwd, stdio: 'pipe' });
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;
const run = (...args) => launch([program, ...args], {}, home).ended;
let server;

/** The steps of docs/running.md, and of the Dockerfile. */
beforeAll(async () => {
  execute(ROOT, 'npm', 'pack', '--pack-destination', home);
  const [tarball] = readdirSync(home);
  execute(home, 'tar', '-xzf', tarball, '-C', installed, '--strip-components=1');
  execute(join(installed, 'dist'), 'npm', 'ci', '--no-audit', '--no-fund');
  server = await startProcess({}, [program], home);
}, 1_200_000);

test('the package holds what was built, and brings no workspace, Expo or build tool with it', () => {
  const built = ['node_modules', 'package-lock.json', 'package.json', 'server', 'web'];
  expect([readdirSync(join(installed, 'dist')).sort(), existsSync(join(installed, 'apps'))]).toEqual([built, false]);
  const unwanted = ['@ovens', 'expo', 'react-native', 'esbuild', 'husky'];
  expect(unwanted.filter((name) => existsSync(join(modules, name)))).toEqual([]);
});

test('it holds a built file for each worker', () => {
  const workersIn = (folder) =>
    readdirSync(folder, { recursive: true }).flatMap((path) => /\w+\.worker(?=\.[jt]s$)/.exec(path) ?? []);
  const sources = workersIn(join(ROOT, 'apps/server/src')).sort();
  expect(sources).toContain('picture.worker');
  expect(workersIn(join(installed, 'dist/server')).sort()).toEqual(sources);
});

test('it installs the very versions that were tested, and names no registry', () => {
  const tested = packagesIn(join(ROOT, 'package-lock.json'));
  const paths = Object.keys(packagesIn(join(modules, '.package-lock.json')));
  const versionAt = (path) => JSON.parse(readFileSync(join(installed, 'dist', path, 'package.json'), 'utf8')).version;
  expect(paths).toContain('node_modules/fastify');
  expect(paths.filter((path) => versionAt(path) !== tested[path]?.version)).toEqual([]);
  expect(readFileSync(join(installed, 'dist/package-lock.json'), 'utf8')).not.toContain('"resolved"');
});

test('it keeps its data where it is run, and never inside node_modules', async () => {
  expect(existsSync(join(home, 'data/ovens.db'))).toBe(true);
  expect(await launch([program], { PORT: '0' }, modules).ended).toEqual(refusal('DATA_DIR must be set'));
});

test('in a checkout, a SIGTERM to `npm start` reaches the server, and npm waits for it', async () => {
  const env = { ...folderStorage(), HOME: home, npm_config_update_notifier: 'false' };
  const started = await startProcess(env, ['npm', 'start'], ROOT);
  expect((await started.stop('SIGTERM')).status).toBe(0);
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
