import { LIMITS } from '@ovens/domain';
import sharp from 'sharp';
import { FileStore } from '../src/shared/files/file-store';
import { canvas, ok, photo, signature, startServer } from './support';

let server, oven;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => (oven = await server.oven()));
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const upload = (bytes, name?, fields = {}) =>
  server.admin.upload({ taskId: oven.taskId('production'), ...fields }, bytes, name);
const fetched = async (url) => sharp(await ok(server.admin.get(url))).metadata();

test('a photo is stored upright, without where it was taken, and has a thumbnail', async () => {
  const taken = await canvas(1200, 800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(taken).metadata()).exif).toBeDefined();
  const { id, url } = await ok(upload(taken));
  expect(url).toBe(`/attachments/${id}`);
  const [full, thumbnail] = [await fetched(url), await fetched(`${url}?size=thumb`)];
  expect([full.width, full.height, full.exif, full.orientation]).toEqual([800, 1200, undefined, undefined]);
  expect([thumbnail.height, thumbnail.exif]).toEqual([320, undefined]);
  expect((await server.anonymous.get(url)).status).toBe(401);
  expect((await (await server.as('crating')).get(url)).status).toBe(404);
});

test.each([
  ['png', 'image/png'],
  ['webp', 'image/jpeg']
])('%s is taken, whatever its name, and served as %s', async (format, type) => {
  const { url } = await ok(upload(await canvas(40, 30).toFormat(format).toBuffer(), 'x.bin'));
  expect((await server.admin.get(url)).headers.get('content-type')).toBe(type);
});

test('a transparent PNG, which a native app sends as it is, is stored on white', async () => {
  const { url } = await ok(upload(await canvas(40, 30, '#00000000').png().toBuffer(), 'plan.png'));
  const { isOpaque, channels } = await sharp(await ok(server.admin.get(url))).stats();
  expect([isOpaque, ...channels.map(({ min }) => min)]).toEqual([true, 255, 255, 255]);
});

test('the fields may come before the file or after it', async () => {
  const form = new FormData();
  form.set('taskId', oven.taskId('production'));
  form.set('file', new Blob([await photo()]), 'a.jpg');
  expect((await server.admin.post('/attachments', form)).status).toBe(201);
  form.delete('file');
  expect((await server.admin.post('/attachments', form)).body).toMatchObject({
    code: 'required',
    issues: [{ field: 'file' }]
  });
});

const HEIC = Buffer.concat([Buffer.from([0, 0, 0, 24]), Buffer.from('ftypheic\0\0\0\0mif1heic'), Buffer.alloc(200)]);

test.each([
  ['HEIC bytes', async () => HEIC],
  ['text', async () => Buffer.from('not a picture')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => canvas(9, 9).gif().toBuffer()],
  ['half a JPEG', async () => (await photo('red', 900, 900)).subarray(0, 2000)]
])('%s named as a JPEG is refused by name', async (_kind, bytes) => {
  const { status, body } = await upload(await bytes(), 'dént 北.jpg');
  expect([status, body.message]).toEqual([422, '“dént 北.jpg” is not a JPEG, PNG or WebP image']);
  expect((await oven.task('production')).attachments).toEqual([]);
});

test('a refused file is not the damage photo', async () => {
  await oven.upTo('dispatch');
  await (await server.as('dealer')).upload({ id: 'dent', taskId: oven.taskId('shipping') }, HEIC, 'dent.jpg');
  expect((await oven.inspect({ condition: 'damaged', attachmentIds: ['dent'] })).body.code).toBe('unknown_photo');
  expect((await oven.inspect({ condition: 'damaged' })).body.code).toBe('damage_needs_photo');
});

test('the limits on bytes and pixels name the file', async () => {
  const padded = async (size) => Buffer.concat([await photo()], size);
  expect((await upload(await padded(LIMITS.fileBytes))).status).toBe(201);
  expect(await upload(await padded(LIMITS.fileBytes + 1), 'big.jpg')).toMatchObject({
    status: 413,
    body: { message: '“big.jpg” is larger than 15 MB' }
  });

  // Only the header says how large it is, so the refusal cannot have come from decoding it.
  const huge = await photo();
  huge.writeUInt32BE(0x2400_2400, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  expect(await upload(huge, 'huge.jpg')).toMatchObject({
    status: 422,
    body: { message: '“huge.jpg” has more than 64 megapixels' }
  });
});

test('an empty pad or a single tap is refused every time, as a signature or passed off as a photo', async () => {
  await oven.upTo('complete');
  const technician = await server.as('technician');
  const blanks = [
    await signature(0),
    await signature(0),
    await signature(4),
    await canvas(600, 200, '#00000000').png().toBuffer()
  ];
  for (const blank of blanks) {
    const asSignature = await technician.upload({ taskId: oven.taskId('installation'), purpose: 'signature' }, blank);
    expect([asSignature.status, asSignature.body.code]).toEqual([422, 'no_ink']);
    const { id: signatureId } = await oven.photo('installation', {}, 'technician', blank);
    expect((await oven.sign('installation', { signatureId })).body.code).toBe('no_ink');
  }
  expect((await oven.sign('installation', { signatureId: 'still-on-the-phone' })).body.code).toBe('unknown_photo');
  expect((await oven.sign('installation')).status).toBe(201);
});

test('an id that is taken overwrites nothing, and leaves no file behind', async () => {
  const { url } = await ok(upload(await photo('red'), 'a.jpg', { id: 'mine' }));
  const original = await ok(server.admin.get(url));
  const files = server.app.get(FileStore);
  const [put, remove] = [jest.spyOn(files, 'put'), jest.spyOn(files, 'remove')];

  const hold = await oven.hold();
  expect((await upload(await photo('blue'), 'b.jpg', { id: hold.id })).body.code).toBe('id_taken');
  oven = await server.oven();
  expect((await upload(await photo('blue'), 'b.jpg', { id: 'mine' })).body.code).toBe('id_taken');
  expect((await server.admin.post(`/units/${oven.id}/holds`, { id: 'mine', reason: 'Dent' })).body.code).toBe(
    'id_taken'
  );
  expect(await ok(server.admin.get(url))).toEqual(original);
  expect(remove.mock.calls.map(([key]) => key)).toEqual(put.mock.calls.map(([key]) => key));
});

test('a full disk is said plainly, and attaches nothing', async () => {
  jest.spyOn(server.app.get(FileStore), 'put').mockRejectedValue(Object.assign(new Error('full'), { code: 'ENOSPC' }));
  expect(await upload(await photo())).toMatchObject({ status: 507, body: { code: 'disk_full' } });
  expect((await oven.task('production')).attachments).toEqual([]);
});
