import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok, photo } from '../support';
import { expectWhole } from '../support/audit';
import { BUILT, launch, refusal, startProcess, temporaryFolder } from '../support/process';

/** Mounts a small disk that only this process sees, which needs no root and ends with it. Linux only. */
const onSmallDisk = (folder, size) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  ...[`mount -t tmpfs -o size=${size} tmpfs "$0" && exec "$@"`, folder, ...BUILT]
];

test('on a full disk a write or an upload is refused whole, reads go on, and the same request succeeds later', async () => {
  const DATA_DIR = temporaryFolder();
  const server = await startProcess({ DATA_DIR }, onSmallDisk(DATA_DIR, '16m'));
  const [oven, tester, picture] = [await server.oven(), await server.as('production'), await photo()];
  const [taskId, { version }] = [oven.taskId('production'), await oven.task('production')];
  const notes = '北'.repeat(10_000);
  const send = async () => [
    await tester.patch(`/tasks/${taskId}`, { version, notes }, { 'idempotency-key': 'notes' }),
    await tester.upload({ taskId }, picture, 'photo.jpg', { 'idempotency-key': 'photo' })
  ];

  const disk = `/proc/${server.running.pid}/root${DATA_DIR}`;
  const filler = join(disk, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(17 * 2 ** 20))).toThrow('ENOSPC');
  const full = { status: 507, body: { code: 'disk_full' } };
  expect(await send()).toMatchObject([full, full]);
  expect(await oven.task('production')).toMatchObject({ version, notes: '', attachments: [] });
  expect(readdirSync(join(disk, 'files'), { recursive: true }).filter((name) => name.includes('.'))).toEqual([]);

  rmSync(filler);
  expect(await send()).toMatchObject([{ status: 200 }, { status: 201 }]);
  expect(await oven.task('production')).toMatchObject({ notes, attachments: [expect.anything()] });
  await oven.upTo('pass');
  await expectWhole(server);
});

test('a backup onto a disk that is too small says so, and the server is none the worse', async () => {
  const [server, small] = [await startProcess({ DATA_DIR: temporaryFolder() }), temporaryFolder()];
  const oven = await server.oven({}, 'pass');
  const { status, output } = await launch([...onSmallDisk(small, '128k'), 'backup', small], server.env).ended;
  expect({ status, output }).toEqual(refusal('disk is full\nNo backup was made.'));
  await ok(oven.act('crating', 'start'));
});
