import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwip from 'bwip-js/node';
import sharp from 'sharp';
import { withFactory } from './support';

const folder = mkdtempSync(join(tmpdir(), 'camera-'));
const film = join(folder, 'label.mjpeg');
const factory = withFactory({
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`]
});
const WITH_CAMERA = { permissions: ['camera'] };

/** The camera shows one frame for ever: the label of SN-77. */
beforeAll(async () => {
  const label = await bwip.toBuffer({
    bcid: 'qrcode',
    text: 'SN-77',
    scale: 5,
    padding: 20,
    backgroundcolor: 'ffffff'
  });
  await sharp(label).resize(640, 480, { fit: 'contain', background: '#fff' }).jpeg().toFile(film);
});
afterAll(() => rmSync(folder, { recursive: true }));

it('opens a task from a camera scan, offline, asking no other host', async () => {
  await factory.server.oven({ serial: 'SN-77' });
  const tester = await factory.phoneOf('production', WITH_CAMERA);
  await tester.seesButton(/^SN-77/);
  await tester.goOffline();
  await tester.tap('Scan a label');
  await tester.page.getByRole('heading', { name: 'SN-77' }).waitFor();
  expect(tester.page.url()).toContain('production');
});

it('says loudly that the crate holds the wrong oven, and lets a mistaken scan be taken back', async () => {
  await factory.server.oven({ serial: 'SN-1' }, 'dispatch');
  const dealer = await factory.phoneOf('dealer', WITH_CAMERA);
  await dealer.tap(/^SN-1/);
  await dealer.tap('Scan the crate label');
  expect(await dealer.page.getByRole('alert').first().innerText()).toContain(
    'Wrong oven: the label says SN-77, not SN-1'
  );
  await dealer.tap('That was not an oven’s label');
  await dealer.choose('OK');
  await dealer.type('Receiver’s name', 'Receiver');
  await dealer.confirm('Submit report');
  await dealer.find('heading', 'Inspected').waitFor();
});

it('shows how to allow a camera that is denied, and takes typing instead', async () => {
  await factory.server.oven({ serial: 'SN-1' });
  const tester = await factory.phoneOf('production', { permissions: [] });
  await tester.tap('Scan a label');
  await tester.sees('Camera access is off');
  await tester.type('Serial number', 'sn-1');
  await tester.tap('Use this');
  await tester.page.getByRole('heading', { name: 'SN-1' }).waitFor();
  expect(tester.page.url()).toContain('production');
});
