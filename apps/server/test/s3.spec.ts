import { hash } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { S3Store } from '../src/shared/files/s3-store';
import { ok, photo, startServer } from './support';
import { listenOn } from './support/link';

/** A stand-in for a store that knows only S3's older headers. It shows what we send, not that a real one agrees. */
const store = { objects: new Map(), isReadOnly: false, stalls: undefined };

async function answer(request, reply) {
  const [path] = request.url.split('?');
  const body = await buffer(request);
  const fail = (status, code) => reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  if (store.stalls === 'at once') return;
  if (store.stalls === 'in the body') return reply.writeHead(200, { 'content-length': 100 }).write('half');
  if (Object.keys(request.headers).some((name) => /^x-amz-(sdk-)?(checksum|trailer)/.test(name))) {
    return fail(400, 'InvalidArgument');
  }
  if (request.method === 'PUT') {
    if (store.isReadOnly) return fail(403, 'AccessDenied');
    if (request.headers['content-md5'] !== hash('md5', body, 'base64')) return fail(400, 'BadDigest');
    store.objects.set(path, body);
  } else if (request.method === 'DELETE') store.objects.delete(path);
  else if (path !== '/ovens/' && !store.objects.has(path)) return fail(404, 'NoSuchKey');
  reply.end(request.method === 'GET' ? store.objects.get(path) : undefined);
}

const AWAY = { status: 503, body: { code: 'unavailable', params: { part: 'file store' } } };
let endpoint, server, oven;

beforeAll(async () => {
  endpoint = `http://127.0.0.1:${await listenOn(createServer(answer))}`;
  const keys = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };
  server = await startServer({ S3_ENDPOINT: endpoint, S3_BUCKET: 'ovens', ...keys });
  oven = await server.oven();
});
beforeEach(() => Object.assign(store, { isReadOnly: false, stalls: undefined }));
afterAll(() => server.stop());

const upload = async () => server.admin.upload({ taskId: oven.taskId('production') }, await photo());

test('a store that refuses the newer checksum headers takes a photo and gives it back', async () => {
  const { url } = await ok(upload());
  expect([...store.objects.values()]).toContainEqual(await ok(server.admin.get(url)));
});

test('/health fails while the store refuses uploads, and leaves nothing in it', async () => {
  const before = [...store.objects.keys()];
  store.isReadOnly = true;
  expect(await upload()).toMatchObject(AWAY);
  expect(await server.anonymous.get('/health')).toMatchObject(AWAY);
  store.isReadOnly = false;
  await ok(server.anonymous.get('/health'));
  expect([...store.objects.keys()]).toEqual(before);
});

test.each(['at once', 'in the body'])('a store that stalls %s is given up on', async (stalls) => {
  store.stalls = stalls;
  const keys = { accessKeyId: 'id', secretAccessKey: 'secret' };
  const files = new S3Store({ endpoint, bucket: 'ovens', region: 'us-east-1', deadlineMs: 300, ...keys });
  const outcomes = await Promise.allSettled([files.get('a'), files.put('a', Buffer.from('a')), files.check()]);
  files.onApplicationShutdown();
  expect(outcomes).toMatchObject(Array(3).fill({ reason: AWAY }));
});
