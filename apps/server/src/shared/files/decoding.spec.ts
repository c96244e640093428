import sharp from 'sharp';
import { canvas, photo } from '../../../test/support/images';
import { JOBS } from './decoding';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['would take too much memory anywhere', 8_000, Infinity, { fault: 'too_many_pixels', mostPixels: 48e6 }],
  ['needs more memory than this process may use', 2_000, 64 * 2 ** 20, { fault: 'no_room' }]
])('does not decode a picture that %s', async (_why, width, mostBytes, failure) => {
  const bytes = await canvas(64, 48).toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  const claimed = { ...(await sharp(bytes).metadata()), width, height: 7_000 };
  jest.spyOn(sharp.prototype, 'metadata').mockResolvedValue(claimed);
  const decoding = jest.spyOn(sharp.prototype, 'toBuffer');
  expect(await JOBS.remake(bytes, mostBytes)).toEqual(failure);
  expect(decoding).not.toHaveBeenCalled();
});

it('writes a large picture without the pass that would hold all of it in memory', async () => {
  const bytes = await photo('#8899aa', 2_400, 1_800);
  const encoding = jest.spyOn(sharp.prototype, 'jpeg');
  await JOBS.remake(bytes, Infinity);
  expect(encoding.mock.calls[0][0]).toMatchObject({ optimiseCoding: false });
});

it('never blames its own lack of memory on the picture', async () => {
  const bytes = await photo();
  jest.spyOn(sharp.prototype, 'toBuffer').mockRejectedValue(new Error('VipsJpeg: Insufficient memory (case 4)'));
  expect(await JOBS.remake(bytes, Infinity)).toEqual({ fault: 'no_room' });
  expect(await JOBS.shrink(bytes, 100)).toEqual({ fault: 'no_room' });
});
