// No one request takes the factory down. Each test counts or holds back the heavy work, and none times it.
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { getPriority } from 'node:os';
import { LIMITS } from '@ovens/domain';
import bcrypt from 'bcrypt';
import { PdfRenderer } from '../src/documents/pdf-renderer';
import { Darkroom } from '../src/shared/files/darkroom';
import { FileStore } from '../src/shared/files/file-store';
import { DARKROOMS } from '../src/shared/files/images';
import { HEAVY_WORK } from '../src/shared/limits/heavy-work';
import { ADMIN, canvas, ok, photo, startServer, until } from './support';
import { TaskOnPhone } from './support/app';
import { beginUpload } from './support/uploads';

const { passwords, pictures, largest, uploads, downloads } = HEAVY_WORK;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

let server, oven, tester, taskId;
beforeAll(async () => {
  server = await startServer();
  tester = await server.as('production');
});
beforeEach(async () => {
  oven = await server.oven();
  taskId = oven.taskId('production');
  for (const { capacity } of Object.values(HEAVY_WORK)) jest.replaceProperty(capacity, 'patienceMs', 600_000);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

/** Keeps each call of a method waiting until `release`, and counts the calls. */
function holdBack(object, method, then = object[method]) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = jest.spyOn(object, method).mockImplementation(async function (...args) {
    await released;
    return then.apply(this, args);
  });
  return { release, calls: () => spy.mock.calls.length };
}

async function fileHandleMethods() {
  const handle = await open(__filename);
  await handle.close();
  return Object.getPrototypeOf(handle);
}

async function expectOthersServed(photoUrl) {
  await ok(server.anonymous.get('/health'));
  await ok(tester.get(photoUrl));
  await ok(oven.edit('production', { notes: 'Still saving' }));
}

describe('a request with too much in it', () => {
  test('340,000 empty answers are refused unread, and a failing answer among them still holds the oven', async () => {
    const phone = await TaskOnPhone.open(server, oven, 'production');
    const item = phone.task.items.find(({ kind, required }) => kind === 'bool' && required);
    const answers = [phone.answerTo(item, 'false'), ...times(340_000, () => ({}))];
    const { status, body } = await phone.send(answers);
    expect(status).toBe(422);
    expect(body.issues).toMatchObject([{ field: 'answers', code: 'too_many_values' }]);
    expect((await oven.unit()).holds).toMatchObject([{ news: { answer: { itemId: item.id } } }]);
  });

  test('a failing answer holds the oven wherever it stands in a list that is too long, unless it was corrected', async () => {
    const phone = await TaskOnPhone.open(server, oven, 'production');
    const [failed, corrected] = phone.task.items.filter(({ kind, required }) => kind === 'bool' && required);
    const earlier = times(LIMITS.answersPerEdit, () => phone.answerTo(failed, 'true'));
    const last = [phone.answerTo(failed, 'false'), phone.answerTo(corrected, 'true')];
    expect((await phone.send([phone.answerTo(corrected, 'false'), ...earlier, ...last])).status).toBe(422);
    expect((await oven.unit()).holds).toMatchObject([{ news: { answer: { itemId: failed.id } } }]);
  });

  test('every route that reads JSON refuses it, however it is nested', async () => {
    const deep = `{"answers":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    const wide = JSON.stringify(Object.fromEntries(times(LIMITS.jsonValues + 1, (index) => [`k${index}`, 0])));
    const readsNoJson = /logout|attachments|import|certificate/;
    const routes = server.routes.filter((route) => /^(POST|PUT|PATCH) /.test(route) && !readsNoJson.test(route));
    expect(routes.length).toBeGreaterThan(30);
    for (const route of routes) {
      const [method, path] = route.replace(':stage', 'production').replace(/:\w+/g, taskId).split(' ');
      for (const body of [deep, wide]) {
        const reply = await server.admin.send(method, path, body, { 'content-type': 'application/json' });
        expect([route, reply.status < 500]).toEqual([route, true]);
        if (reply.status === 422) expect(reply.body.code).toMatch(/^(too_deep|too_many_values)$/);
      }
    }
  });

  test('bad news with too many details to read still holds every oven', async () => {
    const other = await server.oven();
    const checks = times(LIMITS.jsonValues, () => 'Dented');
    const report = ({ id }) => ({ unitId: id, stage: 'production', attempt: 1, kind: 'fail', reason: 'Leak', checks });
    expect((await tester.post('/bad-news', { reports: [oven, other].map(report) })).status).toBe(422);
    for (const held of [oven, other]) expect((await held.unit()).holds).toHaveLength(1);
  });
});

test('200 sign-ins hash two at a time, while photos, health and saves go on', async () => {
  const { url } = await oven.photo('production');
  const hashing = holdBack(bcrypt, 'compare', () => true);
  const signIns = times(200, () => server.anonymous.post('/auth/login', ADMIN));
  await until(() => passwords.waiting === 198, 'the sign-ins to queue');
  await expectOthersServed(url);
  expect(hashing.calls()).toBe(2);
  hashing.release();
  await Promise.all(signIns.map(ok));
});

describe('pictures', () => {
  test('20 uploads are decoded one at a time, while photos, health and saves go on', async () => {
    const { url } = await oven.photo('production');
    const progressive = await canvas(64, 48).jpeg({ progressive: true }).toBuffer();
    const decoding = holdBack(DARKROOMS.ordinary, 'run');
    const many = times(20, () => server.admin.upload({ taskId }, progressive));
    await until(() => pictures.waiting === 7 && uploads.waiting === 12, 'the uploads to queue');
    const one = tester.upload({ taskId }, progressive);
    await until(() => pictures.waiting === 8, 'the colleague’s upload to queue');
    await expectOthersServed(url);
    expect(decoding.calls()).toBe(1);

    decoding.release();
    await Promise.all([one, ...many].map(ok));
    expect((await oven.task('production')).attachments).toHaveLength(22);
  });

  test('one that cannot have its turn gets a 503 that leaves its key unused', async () => {
    const bytes = await photo();
    const decoding = holdBack(DARKROOMS.ordinary, 'run');
    const first = server.admin.upload({ taskId }, bytes);
    await until(() => decoding.calls() === 1, 'the first upload');
    pictures.capacity.patienceMs = 1;
    const send = () => tester.upload({ taskId }, bytes, 'photo.jpg', { 'idempotency-key': 'put-off' });
    const { status, body, headers } = await send();
    expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'busy', '5']);
    decoding.release();
    await ok(first);
    await ok(send());
    expect((await oven.task('production')).attachments).toHaveLength(2);
  });

  test('they are decoded in a process below the server, whose death costs only a second try', async () => {
    const { ordinary } = DARKROOMS;
    await oven.photo('production');
    expect(getPriority(ordinary.child.pid)).toBe(Math.min(19, getPriority() + 5));
    jest.spyOn(ordinary.child, 'send').mockImplementation(() => ordinary.child.kill('SIGKILL'));
    expect((await tester.upload({ taskId }, await photo())).status).toBe(503);
    await oven.photo('production');
  });

  test('a huge one and a large PDF take turns and never both have a process, while ordinary ones go on', async () => {
    const huge = await canvas(4_000, 3_000).jpeg({ progressive: true }).toBuffer();
    const renderer = server.app.get(PdfRenderer);
    const press = renderer.presses.large;
    const content = { kind: 'report', language: 'en', paper: 'a4', title: '', serial: '', company: '', footer: '' };
    const print = async () =>
      (await renderer.render('user', 'large', async () => ({ ...content, blocks: [] }))).file.destroy();
    await print();
    expect(press.child).toBeDefined();

    const decoding = holdBack(DARKROOMS.large, 'run');
    const upload = tester.upload({ taskId }, huge);
    await until(() => decoding.calls() === 1, 'the huge picture');
    const printed = print();
    await until(() => largest.waiting === 1, 'the PDF to queue');
    await oven.photo('production');
    expect(press.child).toBeUndefined();

    decoding.release();
    await Promise.all([ok(upload), printed]);
    expect(DARKROOMS.large.child).toBeUndefined();
  });

  test('the very largest is decoded with no other picture process, and an ordinary one waits for it', async () => {
    const { ordinary, large } = DARKROOMS;
    await oven.photo('production');
    const decoding = holdBack(large, 'run');
    for (const darkroom of [ordinary, large]) jest.spyOn(darkroom, 'run').mockResolvedValueOnce({ fault: 'no_room' });
    const upload = tester.upload({ taskId }, await photo());
    await until(() => decoding.calls() === 2, 'its last try');
    const next = oven.photo('production');
    await until(() => pictures.waiting === 1, 'the ordinary one to queue');
    expect(ordinary.child).toBeUndefined();

    decoding.release();
    await Promise.all([ok(upload), next]);
    expect(large.child).toBeUndefined();
  });

  test('the server’s own lack of memory or disk is never blamed on the photo', async () => {
    const bytes = await photo();
    const decoding = jest.spyOn(Darkroom.prototype, 'run').mockResolvedValue({ fault: 'no_room' });
    expect((await tester.upload({ taskId }, bytes)).status).toBe(503);
    decoding.mockRestore();

    const full = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
    jest.spyOn(await fileHandleMethods(), 'appendFile').mockRejectedValueOnce(full);
    expect((await tester.upload({ taskId }, bytes)).status).toBe(507);

    const broken = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'fdatasync' });
    jest.spyOn(await fileHandleMethods(), 'datasync').mockRejectedValueOnce(broken);
    expect((await tester.upload({ taskId }, Buffer.alloc(2 ** 20))).status).toBe(507);
  });

  test('uploads reach the disk one chunk at a time, and are flushed after each megabyte', async () => {
    const bytes = Buffer.concat([await photo(), Buffer.alloc(2 * 2 ** 20)]);
    const writing = holdBack(await fileHandleMethods(), 'appendFile');
    const flushing = jest.spyOn(await fileHandleMethods(), 'datasync');
    const sent = times(3, () => tester.upload({ taskId }, bytes));
    await until(() => uploads.running === 3 && writing.calls() > 0, 'the uploads to arrive');
    await ok(server.anonymous.get('/health'));
    const atOnce = writing.calls();
    writing.release();
    await Promise.all(sent.map(ok));
    expect([atOnce, flushing.mock.calls.length]).toEqual([1, 6]);
  });
});

describe('a connection on which nothing moves', () => {
  let sockets;
  const noteSocket = ({ socket }) => sockets.add(socket);
  /** What Node does once STALL_SECONDS have passed without a byte. */
  const timeOut = () => sockets.forEach((socket) => socket.emit('timeout'));
  const watch = () => server.app.getHttpServer().on('request', noteSocket);
  const unwatch = () => server.app.getHttpServer().off('request', noteSocket);
  beforeEach(() => (sockets = new Set()));
  afterEach(unwatch);

  test('40 stalled uploads hold up nobody else, and are dropped without a refusal', async () => {
    watch();
    const stalled = times(40, () => beginUpload(server, server.admin, taskId, Buffer.alloc(1_000)));
    await until(() => uploads.running === 8 && uploads.waiting === 32, 'the uploads to arrive');
    unwatch();
    await oven.photo('production');
    expect([...sockets].map(({ timeout }) => timeout)).toEqual(times(40, () => 30_000));

    timeOut();
    expect(await Promise.all(stalled.map(({ outcome }) => outcome))).toEqual(times(40, () => 'dropped'));
    await until(() => uploads.running + uploads.waiting === 0, 'their turns to end');
  });

  test('an upload that drips in is taken, and so is one that only waits for the server', async () => {
    const bytes = await photo();
    const decoding = holdBack(DARKROOMS.ordinary, 'run');
    watch();
    const upload = beginUpload(server, tester, taskId, bytes.subarray(0, 10));
    for (let at = 10; at < bytes.length; at += 10) await upload.send(bytes.subarray(at, at + 10));
    upload.finish();
    await until(() => decoding.calls() === 1, 'the whole upload');
    timeOut();
    decoding.release();
    expect(await upload.outcome).toBe(201);
  });

  test('stalled downloads take four turns a person, and are dropped', async () => {
    const { url } = await oven.photo('production');
    // This is more than the buffers of a connection hold.
    const large = Buffer.alloc(64 * 2 ** 20);
    const reading = jest.spyOn(server.app.get(FileStore), 'get').mockResolvedValue(large);
    watch();
    const headers = { authorization: `Bearer ${server.admin.token}` };
    const stalled = times(5, () =>
      request(server.url + url, { headers, agent: false }, () => {})
        .on('error', () => {})
        .end()
    );
    const stuck = () => [...sockets].filter(({ writableLength }) => writableLength > 0);
    await until(() => stuck().length === 4 && downloads.waiting === 1, 'the downloads to stall');
    unwatch();
    expect(reading).toHaveBeenCalledTimes(4);
    reading.mockRestore();
    await ok(tester.get(url));

    const dropped = stuck();
    timeOut();
    expect([...sockets].filter(({ destroyed }) => destroyed)).toEqual(dropped);
    await until(() => downloads.running + downloads.waiting === 0, 'their turns to end');
    stalled.forEach((download) => download.destroy());
  });
});

test('downloads that were asked for on one connection give their turns back when it closes', async () => {
  const { url } = await oven.photo('production');
  const reading = holdBack(server.app.get(FileStore), 'get');
  const { hostname, port } = new URL(server.url);
  const connection = connect(Number(port), hostname);
  connection.write(
    `GET ${url} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${tester.token}\r\n\r\n`.repeat(6)
  );
  await until(() => downloads.running === 4 && downloads.waiting === 2, 'the downloads to queue');
  connection.destroy();
  await until(() => downloads.running + downloads.waiting === 0, 'their turns to end');
  reading.release();
  await ok(tester.get(url));
});
