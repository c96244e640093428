import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { until } from '../support';
import { launch, ownStorage, ROOT, startProcess, temporaryFolder } from '../support/process';
import { freePort, program } from '../support/services';

/** Another address on loopback, so that the log can tell the client from the proxy. */
const CLIENT = '127.0.0.7';
let servers, port, ca, home, settings;

async function send(path, { body, headers, ...options } = {} as never) {
  const authorization = `Bearer ${servers[0].admin.token}`;
  const to = { host: '127.0.0.1', port, servername: 'ovens.localhost', localAddress: CLIENT, ca, agent: false };
  const all = { host: `ovens.localhost:${port}`, authorization, ...headers };
  const [reply] = await once(request({ ...to, path, headers: all, ...options }).end(body), 'response');
  return reply;
}

/** The project's own Caddyfile, kept to loopback and to a certificate of Caddy's own making. */
beforeAll(async () => {
  const env = { ...(await ownStorage()), TRUST_PROXY: '127.0.0.1', LOG_LEVEL: 'info' };
  servers = [await startProcess(env), await startProcess(env)];
  port = await freePort();
  home = temporaryFolder();
  const config = readFileSync(join(ROOT, 'Caddyfile'), 'utf8')
    .replace(
      'skip_install_trust',
      'skip_install_trust\nlocal_certs\ndefault_bind 127.0.0.1\nauto_https disable_redirects'
    )
    .replace('{$DOMAIN} {', '{$DOMAIN} {\ntls internal');
  for (const line of ['skip_install_trust', 'local_certs', 'tls internal']) expect(config).toContain(line);
  writeFileSync(join(home, 'Caddyfile'), config);

  const UPSTREAMS = servers.map(({ url }) => new URL(url).host).join(' ');
  const ADMIN_SOCKET = join(home, 'admin.sock');
  settings = { HOME: home, XDG_DATA_HOME: home, DOMAIN: `ovens.localhost:${port}`, UPSTREAMS, ADMIN_SOCKET };
  const caddy = launch([program('caddy'), 'run'], settings, home);
  const root = join(home, 'caddy/pki/authorities/local/root.crt');
  await until(() => caddy.over || (caddy.output.includes('serving initial configuration') && existsSync(root)));
  if (caddy.over) throw new Error(caddy.output);
  ca = readFileSync(root);
  await until(() => send('/health').then(buffer, () => false), 'a certificate');
});

test('the server logs the client’s own address, whatever the client claims', async () => {
  const { headers } = (await send('/me', { headers: { 'x-forwarded-for': '203.0.113.9' } })).resume();
  const lines = () => servers.flatMap(({ running }) => running.output.split('\n').slice(0, -1));
  const logged = () => lines().find((line) => line.includes(headers['x-request-id']));
  await until(logged, 'the log line');
  expect(JSON.parse(logged())).toMatchObject({ path: '/me', status: 200, ip: CLIENT });
});

test('the connect page gives the HTTPS address', async () => {
  expect(String(await buffer(await send('/connect')))).toContain(`https://ovens.localhost:${port}/app/`);
});

test('a poke comes through at once, on a stream that stays open', async () => {
  const stream = await send('/events', { headers: { 'accept-encoding': 'gzip' } });
  let text = '';
  stream.on('data', (chunk) => (text += chunk));
  await servers[0].oven();
  await until(() => text.includes('event: poke'), 'a poke');
  expect(stream.complete).toBe(false);
  stream.destroy();
});

test('a photo of several megabytes goes up and comes back', async () => {
  const raw = { width: 1_800, height: 1_800, channels: 3 } as const;
  const picture = await sharp(randomBytes(1_800 * 1_800 * 3), { raw })
    .png()
    .toBuffer();
  expect(picture.length).toBeGreaterThan(9_000_000);
  const form = new FormData();
  form.set('taskId', (await servers[0].oven()).taskId('production'));
  form.set('file', new Blob([picture]), 'photo.png');
  const encoded = new Response(form);
  const [headers, body] = [Object.fromEntries(encoded.headers), Buffer.from(await encoded.arrayBuffer())];
  const reply = await send('/attachments', { method: 'POST', headers, body });
  expect(reply.statusCode).toBe(201);
  const { url } = JSON.parse(String(await buffer(reply)));
  expect((await sharp(await buffer(await send(url))).metadata()).width).toBeGreaterThan(1_000);
});

test('a reload, as systemd asks for it, takes up a changed Caddyfile through a private socket', async () => {
  const file = join(home, 'Caddyfile');
  writeFileSync(file, readFileSync(file, 'utf8').replace('max-age=31536000', 'max-age=600'));
  const reload = launch([program('caddy'), 'reload', '--config', file, '--force'], settings, home);
  expect(await reload.ended).toMatchObject({ status: 0 });
  const header = async () => (await send('/health')).resume().headers['strict-transport-security'];
  await until(async () => (await header().catch(() => '')) === 'max-age=600', 'the new header');
  expect(statSync(settings.ADMIN_SOCKET).mode & 0o077).toBe(0);
});

test('with one server stopped, every request is still answered', async () => {
  await servers[1].stop();
  for (let count = 0; count < 10; count++) expect((await send('/me')).resume().statusCode).toBe(200);
});
